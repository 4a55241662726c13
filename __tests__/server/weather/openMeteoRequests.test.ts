import { DISTRICT_CELLS } from '@rugiada/contract';
import {
  AIFS_QUERY,
  calculateCallsPerCell,
  createHistoryQuery,
  ICON_QUERY,
  IFS_QUERY,
} from '@rugiada/server/weather/providers/openMeteoQueries';

import { DISTRICT_CELL, setUpTestWeatherServer } from '../../support/testWeatherServer';

const BASE = 'temperature_2m,relative_humidity_2m,precipitation,wind_speed_10m,cloud_cover';

const server = setUpTestWeatherServer('2027-01-15T06:30Z');
const { weatherApi } = server;

it.each([
  [
    'icon',
    {
      models: 'italia_meteo_arpae_icon_2i',
      hourly: `${BASE},wind_gusts_10m,cape,weather_code,freezing_level_height`,
      past_days: '3',
      forecast_days: '4',
    },
  ],
  ['aifs', { models: 'ecmwf_aifs025_single', hourly: BASE, past_days: '0', forecast_days: '15' }],
  [
    'ifs',
    {
      models: 'ecmwf_ifs',
      hourly: `${BASE},wind_gusts_10m,cape,weather_code`,
      past_days: '3',
      forecast_days: '15',
    },
  ],
  ['dust', { hourly: 'dust', past_days: '0', forecast_days: '5' }],
  [
    'history',
    { models: 'ecmwf_ifs', hourly: BASE, start_date: '2026-11-30', end_date: '2027-01-11' },
  ],
])("requests %s in GMT for the cell's centre and elevation", async (source, expectedQuery) => {
  await server.app.ingestion.ingestCells([DISTRICT_CELL]);

  expect(weatherApi.listQueries(source)).toEqual([
    {
      latitude: '41.275',
      longitude: '14.625',
      elevation: '630',
      timezone: 'GMT',
      timeformat: 'unixtime',
      ...expectedQuery,
    },
  ]);
});

it('sends at most 50 cells in a request', async () => {
  await server.app.ingestion.ingestCells(DISTRICT_CELLS.slice(0, 53));

  const cellCounts = weatherApi.listQueries('icon').map(query => query.latitude?.split(',').length);
  expect(cellCounts).toEqual([50, 3]);
});

it('sends fewer cells in a request for a long history', async () => {
  server.clock.setCurrentTime('2027-12-31T06:30Z');

  await server.app.ingestion.ingestCells(DISTRICT_CELLS.slice(0, 8));

  const queries = weatherApi.listQueries('history');
  expect(queries.map(query => query.latitude?.split(',').length)).toEqual([7, 1]);
});

it.each([
  ['9 variables for 7 days', ICON_QUERY, 1],
  ['5 variables for 15 days', AIFS_QUERY, 1],
  ['8 variables for 18 days', IFS_QUERY, 1.029],
  [
    '5 variables for 364 days',
    createHistoryQuery({ startDate: '2027-01-01', endDate: '2027-12-30' }),
    13,
  ],
])('weighs %s as Open-Meteo does', (_description, query, expectedCallCount) => {
  expect(calculateCallsPerCell(query)).toBeCloseTo(expectedCallCount, 3);
});
