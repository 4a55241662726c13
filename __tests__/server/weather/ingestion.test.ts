import { DISTRICT_CELLS } from '@rugiada/contract';

import { createErrorResponse, replaceHourlyValues } from '../../support/testWeatherApi';
import { DISTRICT_CELL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const FIRST_RUN_TIME = '2027-01-15T04:30:00.000Z';
const SECOND_RUN_TIME = '2027-01-15T16:00:00.000Z';
const DAY_2_NOON = '2027-01-16T12:00Z';
const DAY_8_NOON = '2027-01-22T12:00Z';

const server = setUpTestWeatherServer(FIRST_RUN_TIME);
const { clock, weatherApi } = server;

function ingestCell() {
  return server.app.ingestion.ingestCells([DISTRICT_CELL]);
}

describe('on an empty database', () => {
  it('stores the forecast and the whole history', async () => {
    expect(await ingestCell()).toBe('complete');
    expect(await server.getCellStatus()).toMatchObject({
      forecastIssuedAt: new Date(FIRST_RUN_TIME),
      historyGap: null,
    });
  });

  it('uses ICON within its horizon, and AIFS beyond it', async () => {
    await ingestCell();

    expect(await server.getStoredHour(DAY_2_NOON)).toMatchObject({ source: 'numeric' });
    expect(await server.getStoredHour(DAY_8_NOON)).toMatchObject({ source: 'ai' });
  });

  it('stores dust only within its horizon', async () => {
    await ingestCell();

    expect(await server.getStoredHour(DAY_2_NOON)).toMatchObject({ dustUgPerM3: 4 });
    expect(await server.getStoredHour(DAY_8_NOON)).toMatchObject({ dustUgPerM3: null });
  });

  it.each([
    ['is retired', body => ({ body: replaceHourlyValues(body, { temperature_2m: null }) })],
    ['fails', () => createErrorResponse(503)],
  ])('falls back to IFS when AIFS %s', async (_description, createResponse) => {
    weatherApi.intercept(({ source, body }) =>
      source === 'aifs'
        ? createResponse(body)
        : { body: replaceHourlyValues(body, { temperature_2m: 7 }) }
    );

    await ingestCell();

    expect(await server.getStoredHour(DAY_8_NOON)).toMatchObject({
      source: 'numeric',
      temperatureC: 7,
    });
  });

  it('logs a model that returns only nulls', async () => {
    weatherApi.intercept(
      ({ source, body }) =>
        source === 'icon' && { body: replaceHourlyValues(body, { temperature_2m: null }) }
    );

    await ingestCell();

    expect(server.logLines.map(line => JSON.parse(line).reason)).toEqual([
      'italia_meteo_arpae_icon_2i: every temperature is null',
    ]);
  });

  it('issues a first forecast from AIFS alone', async () => {
    weatherApi.failSources(['icon', 'ifs']);

    await ingestCell();

    expect((await server.getCellStatus())?.forecastIssuedAt).toEqual(new Date(FIRST_RUN_TIME));
  });

  it('resumes with the cells that a rate limit left out', async () => {
    const cells = DISTRICT_CELLS.slice(0, 52);
    const failure = createErrorResponse(429, 'Hourly API request limit exceeded.');
    weatherApi.intercept(() => weatherApi.requests.length > 4 && failure);
    expect(await server.app.ingestion.ingestCells(cells)).toBe('incomplete');
    weatherApi.resetState();
    clock.setCurrentTime('2027-01-15T05:01Z');

    expect(await server.createApp().ingestion.ingestCells(cells)).toBe('complete');

    const queries = weatherApi.listQueries('icon');
    expect(queries.map(query => query.latitude?.split(',').length)).toEqual([2]);
  });

  it('fetches only dust again after the air-quality API failed', async () => {
    weatherApi.failSources(['dust']);
    await ingestCell();
    weatherApi.resetState();

    await ingestCell();

    expect(weatherApi.listSources()).toEqual(['dust']);
  });

  it('does not run while another server is ingesting', async () => {
    const otherApp = server.createApp();
    const otherResults = new Set();
    weatherApi.intercept(async () => {
      otherResults.add(await otherApp.ingestion.ingestCells([DISTRICT_CELL]));
    });

    await ingestCell();

    expect([...otherResults]).toEqual(['locked']);
  });
});

describe('after a complete run', () => {
  beforeEach(async () => {
    await ingestCell();
    weatherApi.resetState();
  });

  it('sends no request before the next scheduled time', async () => {
    clock.setCurrentTime('2027-01-15T15:59Z');

    await ingestCell();

    expect(weatherApi.requests).toEqual([]);
  });

  it('fetches no history on the next day', async () => {
    clock.setCurrentTime('2027-01-16T04:30Z');

    await ingestCell();

    expect(weatherApi.listSources()).toEqual(['icon', 'aifs', 'ifs', 'dust']);
  });

  it('replaces old forecasts with history for the days of a ten-day outage', async () => {
    clock.setCurrentTime('2027-01-25T04:30Z');

    await ingestCell();

    expect(weatherApi.listQueries('history')).toMatchObject([
      { start_date: '2027-01-15', end_date: '2027-01-21' },
    ]);
  });

  it('keeps the issue time of the stored gusts and storms when only AIFS responds', async () => {
    clock.setCurrentTime(SECOND_RUN_TIME);
    weatherApi.failSources(['icon', 'ifs']);

    await ingestCell();

    expect((await server.getCellStatus())?.forecastIssuedAt).toEqual(new Date(FIRST_RUN_TIME));
  });

  it("replaces an older IFS run's dry hour with AIFS's rain when IFS fails", async () => {
    clock.setCurrentTime(SECOND_RUN_TIME);
    weatherApi.intercept(({ source, body }) =>
      source === 'ifs'
        ? createErrorResponse(503)
        : { body: replaceHourlyValues(body, { precipitation: 3 }) }
    );

    await ingestCell();

    expect(await server.getStoredHour(DAY_8_NOON)).toMatchObject({ numericPrecipitationMm: 3 });
  });

  it.each([
    ['fails', () => createErrorResponse(503)],
    ['truncates its responses', ({ body }) => ({ body: body.slice(0, 500) })],
    [
      'returns null temperatures',
      ({ body }) => ({ body: replaceHourlyValues(body, { temperature_2m: null }) }),
    ],
    [
      'returns null rain',
      ({ body }) => ({ body: replaceHourlyValues(body, { precipitation: null }) }),
    ],
  ])('keeps the weather and its issue time when the provider %s', async (_name, interceptor) => {
    const storedHour = await server.getStoredHour(DAY_2_NOON);
    clock.setCurrentTime(SECOND_RUN_TIME);
    weatherApi.intercept(interceptor);

    expect(await ingestCell()).toBe('incomplete');

    expect(await server.getStoredHour(DAY_2_NOON)).toEqual(storedHour);
    expect((await server.getCellStatus())?.forecastIssuedAt).toEqual(new Date(FIRST_RUN_TIME));
  });
});
