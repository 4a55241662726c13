import { getDatabaseUrl } from '@rugiada/dev/server/databases';

import { startDatabaseProxy } from '../../support/databaseProxy';
import { runCli } from '../../support/runCli';
import { createTestEnvironment } from '../../support/testApp';
import { setUpTestClock, SYSTEM_TIME_NODE_ARGUMENTS } from '../../support/testClock';
import { setUpTestDatabase } from '../../support/testDatabase';
import { createErrorResponse, setUpTestWeatherApi } from '../../support/testWeatherApi';

const SYSTEM_TIME = '2027-01-15T06:30Z';
const SHOW_ARGUMENTS = ['bulletin', 'show', '--lat', '41.26', '--lon', '14.60'];

const storage = setUpTestDatabase();
const weatherApi = setUpTestWeatherApi(setUpTestClock(SYSTEM_TIME));

function runCommand(cliArguments, databaseUrl = storage.databaseUrl) {
  const environment = {
    ...createTestEnvironment(databaseUrl, weatherApi.url),
    TEST_SYSTEM_TIME: SYSTEM_TIME,
  };
  return runCli(cliArguments, environment, SYSTEM_TIME_NODE_ARGUMENTS);
}

describe('bulletin show', () => {
  it('prints each risk with its level and the scores of its varieties', async () => {
    expect(await runCommand(SHOW_ARGUMENTS)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(
        /2027-01-15, cell 4125_1460.*downy_mildew, low \(aglianico 0,/s
      ),
    });
  });

  it('fails with the reason when there is no weather', async () => {
    weatherApi.intercept(() => createErrorResponse(400));

    expect(await runCommand(SHOW_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /HTTP 400.*error: The weather forecast .* not available yet\n$/s
      ),
    });
  });
});

describe('weather ingest', () => {
  it('prints its progress, and how to resume after a rate limit', async () => {
    const failure = createErrorResponse(429, 'Limit exceeded', { 'retry-after': '3600' });
    weatherApi.intercept(() => weatherApi.requests.length > 3 && failure);

    expect(await runCommand(['weather', 'ingest'])).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('forecast: 50/257 cells'),
      stderr: expect.stringContaining('Run this command again to resume'),
    });
  });

  it('names the address and the fix when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(storage.databaseUrl);
    await proxy.stopListening();

    expect(await runCommand(['weather', 'ingest'], proxy.databaseUrl)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^error: Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+.*\nStart PostgreSQL.*\n$/
      ),
    });
  });

  it('names the cause when the migrations cannot be applied', async () => {
    const databaseUrl = new URL(storage.databaseUrl);
    databaseUrl.searchParams.set('options', '--search_path=absent_schema');

    expect(await runCommand(['weather', 'ingest'], databaseUrl.href)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^error: Cannot migrate the database: .+\nThe role .+\n$/),
    });
  });

  it('names a certificate file that does not exist', async () => {
    const databaseUrl = new URL(storage.databaseUrl);
    databaseUrl.searchParams.set('sslrootcert', 'absent.crt');

    expect(await runCommand(['weather', 'ingest'], databaseUrl.href)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^error: DATABASE_URL has an invalid parameter: .*absent\.crt/),
    });
  });

  it('names the fix when the database does not exist', async () => {
    const databaseUrl = getDatabaseUrl('rugiada_test_absent');

    expect(await runCommand(['weather', 'ingest'], databaseUrl)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Create the database with createdb'),
    });
  });
});
