import { parseConfig } from '@rugiada/server/config';
import { OpenMeteoClient } from '@rugiada/server/weather/providers/openMeteoClient';
import {
  AIFS_QUERY,
  ICON_QUERY,
  IFS_QUERY,
} from '@rugiada/server/weather/providers/openMeteoQueries';
import { delay } from 'es-toolkit';

import { createTestEnvironment } from '../../support/testApp';
import { setUpTestClock } from '../../support/testClock';
import { setUpTestDatabase } from '../../support/testDatabase';
import { createErrorResponse, setUpTestWeatherApi } from '../../support/testWeatherApi';
import { DISTRICT_CELL } from '../../support/testWeatherServer';

jest.mock('es-toolkit', () => ({ ...jest.requireActual('es-toolkit'), delay: jest.fn() }));

const clock = setUpTestClock('2027-01-15T06:30Z');
const storage = setUpTestDatabase();
const weatherApi = setUpTestWeatherApi(clock);

function createClient({ environment = {}, signal = new AbortController().signal } = {}) {
  const config = parseConfig({
    ...createTestEnvironment(storage.databaseUrl, weatherApi.url),
    ...environment,
  });
  return new OpenMeteoClient({ config, database: storage.database, clock }, signal);
}

function fetchForecast(client = createClient()) {
  return client.fetchWeather(ICON_QUERY, [DISTRICT_CELL], 'scheduled_forecast');
}

async function getDailyCallCount() {
  const counter = await storage.database
    .selectFrom('quotaCounters')
    .select('callCount')
    .where('name', '=', 'district_day')
    .executeTakeFirstOrThrow();
  return counter.callCount;
}

describe('retries', () => {
  it('does not retry a 400', async () => {
    weatherApi.intercept(() => createErrorResponse(400, 'No data is available'));

    await expect(fetchForecast()).rejects.toThrow('HTTP 400 No data is available');
    expect(weatherApi.requests).toHaveLength(1);
  });

  it.each([
    ['a 429 for concurrent requests', createErrorResponse(429, 'Too many concurrent requests')],
    ['a 503', { status: 503, body: '<html>Service Unavailable</html>' }],
    ['a 200 with truncated JSON', { body: '{"elevation":630,"hourly":{"time":[17' }],
  ])('retries %s', async (_description, failure) => {
    weatherApi.intercept(() => weatherApi.requests.length === 1 && failure);

    await expect(fetchForecast()).resolves.toMatchObject([{ elevationM: 630 }]);
    expect(weatherApi.requests).toHaveLength(2);
  });

  it('fails after four attempts', async () => {
    weatherApi.intercept(() => createErrorResponse(503));

    await expect(fetchForecast()).rejects.toThrow('HTTP 503');
    expect(weatherApi.requests).toHaveLength(4);
  });

  it('times out when the provider does not respond', async () => {
    weatherApi.intercept(() => new Promise(() => {}));
    const client = createClient({ environment: { WEATHER_TIMEOUT_MS: '20' } });

    await expect(fetchForecast(client)).rejects.toThrow('no response within 20 ms');
  });

  it('stops a request in progress when its signal is aborted', async () => {
    const abortController = new AbortController();
    weatherApi.intercept(() => new Promise(() => abortController.abort(new Error('stopped'))));

    await expect(fetchForecast(createClient({ signal: abortController.signal }))).rejects.toThrow(
      'stopped'
    );
  });

  it("omits coordinates from the provider's reason", async () => {
    weatherApi.intercept(() => createErrorResponse(400, 'Invalid latitude. Given: 41.275'));

    await expect(fetchForecast()).rejects.toThrow(/Given: #$/);
  });
});

describe('rate limits', () => {
  it('waits for the next minute after a minutely limit, then succeeds', async () => {
    clock.setCurrentTime('2027-01-15T06:30:15Z');
    const failure = createErrorResponse(429, 'Minutely API request limit exceeded.');
    weatherApi.intercept(() => weatherApi.requests.length === 1 && failure);
    jest.mocked(delay).mockImplementation(async () => clock.setCurrentTime('2027-01-15T06:31Z'));

    await expect(fetchForecast()).resolves.toHaveLength(1);
    expect(delay).toHaveBeenCalledWith(45_000, expect.anything());
  });

  it.each([
    ['Hourly API request limit exceeded.', {}, '2027-01-15T07:00'],
    ['Daily API request limit exceeded.', {}, '2027-01-16T00:00'],
    ['Daily API request limit exceeded.', { 'retry-after': '600' }, '2027-01-15T06:40'],
  ])('after "%s" with headers %j, suspends until %s', async (reason, headers, expectedTime) => {
    weatherApi.intercept(() => createErrorResponse(429, reason, headers));

    await expect(fetchForecast()).rejects.toThrow(`exhausted until ${expectedTime}`);
  });

  it('sends no request from another server during a suspension', async () => {
    weatherApi.intercept(() => createErrorResponse(429, 'Daily API request limit exceeded.'));

    await expect(fetchForecast(createClient())).rejects.toThrow('provider_limit');
    await expect(fetchForecast(createClient())).rejects.toThrow('provider_limit');

    expect(weatherApi.requests).toHaveLength(1);
  });

  it.each([
    ['counts a truncated response', { body: '{' }, 2],
    ['does not count a 503', createErrorResponse(503), 1],
  ])('%s against the quota', async (_description, failure, expectedCallCount) => {
    weatherApi.intercept(() => weatherApi.requests.length === 1 && failure);

    await fetchForecast();

    expect(await getDailyCallCount()).toBe(expectedCallCount);
  });

  it('counts a 400 as one call', async () => {
    weatherApi.failSources(['icon']);

    await expect(fetchForecast()).rejects.toThrow('HTTP 400');

    expect(await getDailyCallCount()).toBe(1);
  });
});

describe('queue', () => {
  it('sends one request at a time', async () => {
    const startedRequestCounts: number[] = [];
    weatherApi.intercept(async () => {
      startedRequestCounts.push(await getDailyCallCount());
    });
    const client = createClient();

    await Promise.all([fetchForecast(client), fetchForecast(client), fetchForecast(client)]);

    expect(startedRequestCounts).toEqual([1, 2, 3]);
  });

  it("sends a grower's request ahead of queued scheduled requests", async () => {
    const client = createClient();

    await Promise.all([
      client.fetchWeather(ICON_QUERY, [DISTRICT_CELL], 'scheduled_forecast'),
      client.fetchWeather(AIFS_QUERY, [DISTRICT_CELL], 'scheduled_forecast'),
      client.fetchWeather(IFS_QUERY, [DISTRICT_CELL], 'district_request'),
    ]);

    expect(weatherApi.listSources()).toEqual(['icon', 'ifs', 'aifs']);
  });
});
