import { range } from 'es-toolkit';

import { createErrorResponse, replaceHourlyValues } from '../support/testWeatherApi';
import { BULLETIN_URL, DISTRICT_CELL, setUpTestWeatherServer } from '../support/testWeatherServer';

const LAST_RUN_TIME = '2027-03-21T04:30:00.000Z';
const OUTAGE_HOUR_COUNT = 72;
const NULL_VALUES = { temperature_2m: null, precipitation: null, cloud_cover: null, dust: null };

const server = setUpTestWeatherServer(LAST_RUN_TIME);
const { clock, weatherApi } = server;

const withholdResponse = () => new Promise(() => {});

beforeEach(() => server.app.ingestion.ingestCells([DISTRICT_CELL]));

describe.each([
  ['times out', withholdResponse],
  ['returns 429', () => createErrorResponse(429, 'Hourly API request limit exceeded.')],
  ['truncates', ({ body }) => ({ body: body.slice(0, -100) })],
  ['returns nulls', ({ body }) => ({ body: replaceHourlyValues(body, NULL_VALUES) })],
])('after three days in which the weather API %s', (_description, interceptor) => {
  let app;

  beforeEach(async () => {
    const environment = interceptor === withholdResponse ? { WEATHER_TIMEOUT_MS: '20' } : {};
    app = server.createApp({ environment });
    weatherApi.intercept(interceptor);
    for (const hourCount of range(24, OUTAGE_HOUR_COUNT + 1, 24)) {
      clock.setCurrentTime(Date.parse(LAST_RUN_TIME) + hourCount * 3_600_000);
      await app.ingestion.ingestCells([DISTRICT_CELL]);
    }
  });

  it("announces the stored forecast's frost with its true issue time", async () => {
    const response = await app.inject('/alerts?lat=41.26&lon=14.60');

    expect(response.json()).toEqual({
      issuedAt: LAST_RUN_TIME,
      alerts: expect.arrayContaining([expect.objectContaining({ type: 'frost', level: 3 })]),
    });
  });

  it('completes the first run after the recovery', async () => {
    weatherApi.resetState();
    clock.setCurrentTime('2027-03-24T05:01Z');

    expect(await server.app.ingestion.ingestCells([DISTRICT_CELL])).toBe('complete');
  });
});

it('responds before a pending provider request times out', async () => {
  const app = server.createApp({ environment: { WEATHER_TIMEOUT_MS: '600000' } });
  weatherApi.intercept(withholdResponse);
  clock.setCurrentTime('2027-03-22T04:30Z');

  const [storedCellResponse, emptyCellResponse] = await Promise.all([
    app.inject(BULLETIN_URL),
    app.inject('/bulletin?lat=41.13&lon=14.78'),
  ]);

  expect(storedCellResponse.json().issuedAt).toBe(LAST_RUN_TIME);
  expect(emptyCellResponse.statusCode).toBe(503);
});
