import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';

import { range } from 'es-toolkit';
import { sql } from 'kysely';

import { startDatabaseProxy } from '../support/databaseProxy';
import { createImageFixture, createSubmissionFixture } from '../support/reportFixtures';
import { createReportForm } from '../support/reportForm';
import { setUpServerProcesses, waitUntil } from '../support/serverProcess';

jest.setTimeout(120_000);

const SYSTEM_TIME = '2027-01-02T06:30:00Z';
const CLIENT_COUNT = 10;
const REPORTS_PER_CLIENT = 15;

const { startServer, storage, weatherApi } = setUpServerProcesses(SYSTEM_TIME);

beforeEach(() => weatherApi.intercept(() => new Promise(() => {})));

/** Returns a multipart request with a photo, for a new report from a new installation. */
async function createUpload() {
  const report = createSubmissionFixture({ installId: randomUUID(), observedAt: SYSTEM_TIME });
  const photo = await createImageFixture().jpeg().toBuffer();
  const encodedForm = new Response(createReportForm(report, photo));
  return {
    method: 'POST',
    headers: Object.fromEntries(encodedForm.headers),
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

/** Sends 150 reports from 10 clients. Like the app, each repeats a report until it gets 201. */
function startReportLoad(getServerUrl) {
  const statuses = new Set<number>();
  const serverIds: string[] = [];

  async function sendReport(upload) {
    const response = await fetch(`${getServerUrl()}/reports`, upload);
    statuses.add(response.status);
    const { serverId } = await response.json();
    expect(response.status).toBe(201);
    serverIds.push(serverId);
  }

  async function runClient() {
    for (const upload of await Promise.all(range(REPORTS_PER_CLIENT).map(createUpload))) {
      await waitUntil(() => sendReport(upload));
    }
  }

  return {
    statuses,
    serverIds,
    completion: Promise.all(range(CLIENT_COUNT).map(runClient)),
    waitForReportCount: reportCount =>
      waitUntil(() => expect(serverIds.length).toBeGreaterThanOrEqual(reportCount)),
  };
}

async function countRows(tableName) {
  return (await storage.database.selectFrom(tableName).select('publicId').execute()).length;
}

async function assertEachReportIsStoredOnce(load) {
  await load.completion;
  const storedReports = await storage.database
    .selectFrom('reports')
    .innerJoin('reportPhotos', 'reportPhotos.publicId', 'reports.publicId')
    .innerJoin('reportReceipts', 'reportReceipts.publicId', 'reports.publicId')
    .select('serverId')
    .execute();
  expect(storedReports.map(report => report.serverId).sort()).toEqual(load.serverIds.sort());
  expect(await countRows('reports')).toBe(150);
}

/** Resolves when the server has accepted the headers and all but the last bytes are sent. */
async function startPartialUpload(serverUrl, { method, headers, body }) {
  // Like a reverse proxy, the agent keeps its connection open after the response.
  const agent = new Agent({ keepAlive: true });
  const options = { agent, method, headers: { ...headers, expect: '100-continue' } };
  const clientRequest = request(`${serverUrl}/reports`, options);
  await once(clientRequest, 'continue');
  clientRequest.write(body.subarray(0, -100));
  return {
    finish: () => clientRequest.end(body.subarray(-100)),
    result: once(clientRequest, 'response').then(
      ([response]) => response.resume().statusCode,
      () => 'connection failed'
    ),
  };
}

describe('under load, loses and duplicates no report', () => {
  it('when PostgreSQL is unreachable for a time', async () => {
    const proxy = await startDatabaseProxy(storage.databaseUrl);
    const server = await startServer({ DATABASE_URL: proxy.databaseUrl });
    const load = startReportLoad(() => server.url);

    await load.waitForReportCount(20);
    await proxy.stopListening();
    await waitUntil(() => expect(load.statuses).toContain(503));
    await proxy.startListening();

    await assertEachReportIsStoredOnce(load).finally(proxy.stopListening);
    expect([...load.statuses].sort()).toEqual([201, 503]);
  });

  it('when PostgreSQL terminates its connections', async () => {
    const server = await startServer({ PGAPPNAME: 'server_under_test' });
    const load = startReportLoad(() => server.url);

    for (const reportCount of [20, 50, 80]) {
      await load.waitForReportCount(reportCount);
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'server_under_test'
      `.execute(storage.database);
    }

    await assertEachReportIsStoredOnce(load);
    expect(load.statuses).not.toContain(500);
  });

  it('when one of two servers is killed and the clients move to the other', async () => {
    const [killedServer, otherServer] = await Promise.all([startServer(), startServer()]);
    let serverUrl = killedServer.url;
    const load = startReportLoad(() => serverUrl);

    await load.waitForReportCount(20);
    await killedServer.kill('SIGKILL');
    serverUrl = otherServer.url;

    await assertEachReportIsStoredOnce(load);
  });
});

it('stores a report once when two servers receive it together', async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const uploads = await Promise.all(range(10).map(createUpload));

  const responses = await Promise.all(
    uploads.flatMap(upload => servers.map(server => fetch(`${server.url}/reports`, upload)))
  );

  expect(responses.filter(response => response.status === 201)).toHaveLength(20);
  expect(await countRows('reports')).toBe(10);
});

it('stores nothing when the server is killed during an upload', async () => {
  const server = await startServer();
  const upload = await startPartialUpload(server.url, await createUpload());

  await server.kill('SIGKILL');

  expect(await upload.result).toBe('connection failed');
  expect(await countRows('reportReceipts')).toBe(0);
});

it('finishes an upload in progress before it exits on SIGTERM', async () => {
  const server = await startServer();
  const upload = await startPartialUpload(server.url, await createUpload());

  const exit = server.kill('SIGTERM');
  await server.waitForLogEntry(entry => entry.msg === 'Shutting down');
  upload.finish();

  expect(await upload.result).toBe(201);
  expect(await exit).toMatchObject({ exitCode: 0 });
});
