import closeWithGrace from 'close-with-grace';

import { createApp } from './app';
import { systemClock } from './clock';
import { loadEnvironment, parseConfig } from './config';
import { openDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './errors';
import { startListening } from './http/listen';
import { startScheduledJobs } from './scheduledJobs';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const config = parseConfig(loadEnvironment());
  const database = await openDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const dependencies = { config, database, clock: systemClock };
  const app = createApp(dependencies);
  await startListening(app, { host: config.HOST, port: config.PORT }, 'HOST and PORT');
  const stopScheduledJobs = startScheduledJobs(app, dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) {
      app.log.error({ err }, 'Uncaught error');
    }
    app.log.info({ signal }, 'Shutting down');
    // A proxy's keep-alive connection would otherwise stay open after its last response.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), stopScheduledJobs()]);
    await database.destroy();
  });
}

startServer().catch(exitWithError);
