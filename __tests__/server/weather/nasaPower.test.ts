import { DISTRICT_CELLS } from '@rugiada/contract';
import { parseConfig } from '@rugiada/server/config';
import { NasaPowerClient } from '@rugiada/server/weather/providers/nasaPowerClient';
import { parseNasaPowerResponse } from '@rugiada/server/weather/providers/nasaPowerResponse';

import { createTestEnvironment } from '../../support/testApp';
import { DISTRICT_CELL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const DATE_RANGE = { startDate: '2027-01-02', endDate: '2027-01-07' };

const server = setUpTestWeatherServer('2027-01-15T06:30Z');
const { weatherApi } = server;

function createBody(parameter, rainUnit = 'mm/hour') {
  return {
    geometry: { coordinates: [14.375, 41.5, 430] },
    header: { fill_value: -999 },
    parameters: { PRECTOTCORR: { units: rainUnit } },
    properties: { parameter },
  };
}

function createClient() {
  const config = parseConfig(createTestEnvironment(server.storage.databaseUrl, weatherApi.url));
  return new NasaPowerClient(config, new AbortController().signal);
}

describe('parseNasaPowerResponse', () => {
  it('converts wind from m/s to km/h', () => {
    const { hours } = parseNasaPowerResponse(createBody({ WS10M: { 2027010205: 2.5 } }));

    expect(hours).toMatchObject([{ timeMs: Date.parse('2027-01-02T05:00Z'), windSpeedKmh: 9 }]);
  });

  it('moves rain to the end of its hour', () => {
    const { hours } = parseNasaPowerResponse(createBody({ PRECTOTCORR: { 2027010223: 1.6 } }));

    expect(hours).toMatchObject([
      { timeMs: Date.parse('2027-01-03T00:00Z'), precipitationMm: 1.6 },
    ]);
  });

  it('converts a rain rate in mm/day', () => {
    const body = createBody({ PRECTOTCORR: { 2027010205: 36 } }, 'mm/day');

    expect(parseNasaPowerResponse(body).hours).toMatchObject([{ precipitationMm: 1.5 }]);
  });

  it('rejects an unknown rain unit', () => {
    expect(() => parseNasaPowerResponse(createBody({}, 'in'))).toThrow('unexpected format');
  });

  it('reads the fill value as missing', () => {
    const body = createBody({ T2M: { 2027010205: -999 }, RH2M: { 2027010205: 80 } });

    expect(parseNasaPowerResponse(body).hours).toMatchObject([{ temperatureC: null }]);
  });
});

describe('NasaPowerClient', () => {
  it('requests the nearest grid node in UTC', async () => {
    await createClient().fetchHistory(DISTRICT_CELL, DATE_RANGE);

    expect(weatherApi.listQueries('nasa')).toEqual([
      {
        parameters: 'T2M,RH2M,PRECTOTCORR,WS10M',
        community: 'AG',
        latitude: '41.5',
        longitude: '14.375',
        start: '20270101',
        end: '20270107',
        format: 'JSON',
        'time-standard': 'UTC',
      },
    ]);
  });

  it('covers the district with six requests', async () => {
    const client = createClient();

    await Promise.all(DISTRICT_CELLS.map(cell => client.fetchHistory(cell, DATE_RANGE)));

    expect(weatherApi.requests).toHaveLength(6);
  });

  it('lowers the temperature by 1.3 °C for a cell 200 m above the node', async () => {
    weatherApi.intercept(() => ({ body: JSON.stringify(createBody({ T2M: { 2027010205: 10 } })) }));

    const hours = await createClient().fetchHistory(DISTRICT_CELL, DATE_RANGE);

    expect(hours).toMatchObject([{ temperatureC: 8.7 }]);
  });

  it.each([408, 429])('retries a %i', async status => {
    weatherApi.intercept(() => weatherApi.requests.length === 1 && { status, body: '{}' });

    await createClient().fetchHistory(DISTRICT_CELL, DATE_RANGE);

    expect(weatherApi.requests).toHaveLength(2);
  });

  it('does not retry a 422', async () => {
    weatherApi.intercept(() => ({ status: 422, body: '{"messages":["Range too long"]}' }));

    const result = createClient().fetchHistory(DISTRICT_CELL, DATE_RANGE);

    await expect(result).rejects.toThrow('HTTP 422 Range too long');
    expect(weatherApi.requests).toHaveLength(1);
  });
});
