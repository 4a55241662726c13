import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase } from '@rugiada/dev/server/databases';
import { startDevServer } from '@rugiada/dev/server/devServer';

/** Starts one real server, with its own database, per simulated date and time. */
export function createServerPool() {
  const entriesByStartTime = new Map();

  return {
    async getServer(date, time) {
      const startTime = `${date} ${time}`;
      if (!entriesByStartTime.has(startTime)) {
        const databaseName = `rugiada_e2e_${randomBytes(6).toString('hex')}`;
        const databaseUrl = await createDatabase(databaseName);
        const server = await startDevServer({ databaseUrl, date, time, port: 0 });
        entriesByStartTime.set(startTime, { databaseName, server });
      }
      return entriesByStartTime.get(startTime).server;
    },

    async close() {
      for (const { databaseName, server } of entriesByStartTime.values()) {
        await server.close();
        await dropDatabase(databaseName);
      }
    },
  };
}
