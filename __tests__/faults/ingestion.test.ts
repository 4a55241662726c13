import { sumBy } from 'es-toolkit';

import { startDatabaseProxy } from '../support/databaseProxy';
import { setUpServerProcesses, waitUntil } from '../support/serverProcess';

jest.setTimeout(120_000);

const { startServer, storage, weatherApi } = setUpServerProcesses('2027-01-02T06:30Z');

function countRequestedCells(source) {
  return sumBy(weatherApi.listQueries(source), query => query.latitude?.split(',').length ?? 0);
}

/** Resolves when ingestion has stored 100 cells and waits for a response that never comes. */
function stallThirdBatch() {
  const isThirdBatch = () => weatherApi.listQueries('icon').length === 3;
  weatherApi.intercept(() => isThirdBatch() && new Promise(() => {}));
  return waitUntil(() => expect(isThirdBatch()).toBe(true));
}

it('resumes with the remaining cells after the server is killed', async () => {
  const [killedServer] = await Promise.all([startServer(), stallThirdBatch()]);
  await killedServer.kill('SIGKILL');
  weatherApi.resetState();

  const server = await startServer();

  expect(await server.waitForIngestionResult()).toBe('complete');
  expect(countRequestedCells('icon')).toBe(157);
});

it('fetches each cell once when two servers start together', async () => {
  const servers = await Promise.all([startServer(), startServer()]);

  await Promise.all(servers.map(server => server.waitForIngestionResult()));

  expect(['icon', 'dust', 'history'].map(countRequestedCells)).toEqual([257, 257, 257]);
});

it('exits with code 0 on SIGTERM while a provider request is pending', async () => {
  const [server] = await Promise.all([startServer(), stallThirdBatch()]);

  expect(await server.kill('SIGTERM')).toEqual({ exitCode: 0, stderr: '' });
});

it('stops a run that has lost its lock with its connection, and keeps serving', async () => {
  const proxy = await startDatabaseProxy(storage.databaseUrl);
  weatherApi.intercept(async () => {
    weatherApi.intercept(undefined);
    await proxy.stopListening();
    await proxy.startListening();
  });
  const server = await startServer({ DATABASE_URL: proxy.databaseUrl });

  await server.waitForIngestionResult();
  const response = await fetch(`${server.url}/health`);
  await proxy.stopListening();

  expect(await response.json()).toMatchObject({ database: 'up', outdatedCellCount: 257 });
});
