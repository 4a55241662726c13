import { getDatabaseUrl } from '@rugiada/dev/server/databases';
import { systemClock } from '@rugiada/server/clock';

import { startDatabaseProxy } from '../../support/databaseProxy';
import { runCli } from '../../support/runCli';
import { createTestEnvironment } from '../../support/testApp';
import { setUpTestDatabase } from '../../support/testDatabase';
import { createErrorResponse, setUpTestWeatherApi } from '../../support/testWeatherApi';

const SHOW_ARGUMENTS = ['bulletin', 'show', '--lat', '41.26', '--lon', '14.60'];

const storage = setUpTestDatabase();
// The CLI process uses the system clock.
const weatherApi = setUpTestWeatherApi(systemClock);

function runCommand(cliArguments, databaseUrl = storage.databaseUrl) {
  return runCli(cliArguments, createTestEnvironment(databaseUrl, weatherApi.url));
}

describe('bulletin show', () => {
  it('prints each risk with its level and the scores of its varieties', async () => {
    expect(await runCommand(SHOW_ARGUMENTS)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/cell 4125_1460.*downy_mildew, [a-z ]+ \(aglianico \d+/s),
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
    await proxy.stop();

    expect(await runCommand(['weather', 'ingest'], proxy.databaseUrl)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /^error: Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+.*\nStart PostgreSQL.*\n$/
      ),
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
