import { once } from 'node:events';

import { createServerPool } from '../e2e/support/serverPool';

/**
 * The entry point of a forked process, for tests whose React Native environment cannot load the
 * server. It sends the dev server's URL, and stops when the parent disconnects.
 */
async function serveUntilDisconnected(date, time) {
  const disconnection = once(process, 'disconnect');
  const serverPool = createServerPool();
  process.send((await serverPool.getServer(date, time)).url);
  await disconnection;
  await serverPool.close();
}

serveUntilDisconnected(...process.argv.slice(2));
