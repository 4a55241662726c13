import { parseWeatherCsv } from '@rugiada/server/stations/csv/parseWeatherCsv';
import { listStationHours } from '@rugiada/server/stations/hourRepository';
import { importReadings } from '@rugiada/server/stations/importReadings';
import { addStation } from '@rugiada/server/stations/stationRepository';
import { createEmptyWeatherHour } from '@rugiada/server/weather/weatherHour';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { createTestApp } from './testApp';
import { setUpTestClock } from './testClock';
import { setUpTestDatabase } from './testDatabase';

/** Benevento, 0.7 km from the centre of `STATION_CELL`. */
export const STATION_SITE = { name: 'Vigna', lat: 41.13, lon: 14.78, elevationM: 150 };
export const STATION_CELL = { id: '4110_1475', elevationM: 150 };

export function parseCsvLines(lines, options = {}) {
  return parseWeatherCsv(lines.join('\n'), options);
}

/** Returns consecutive hours, each with the values that `getValues` returns for its index. */
export function createModelledHours(firstTime, hourCount, getValues) {
  return range(hourCount).map(index => ({
    ...createEmptyWeatherHour(Date.parse(firstTime) + index * millisecondsInHour),
    ...getValues(index),
  }));
}

/** Returns the lines of a one-variable CSV file with a row every `intervalMinutes`. */
export function createSeriesLines(label, firstTime, values, intervalMinutes = 60) {
  const formatTime = index =>
    new Date(Date.parse(firstTime) + index * intervalMinutes * 60_000).toISOString();
  return [`time_utc,${label}`, ...values.map((value, index) => `${formatTime(index)},${value}`)];
}

/** Gives each test an app and one station at `STATION_SITE`. */
export function setUpTestStation(currentTime) {
  const storage = setUpTestDatabase();
  const clock = setUpTestClock(currentTime);
  const station = {
    id: undefined,
    token: undefined,
    app: undefined,
    logLines: [] as string[],
    storage,
    clock,
    listHours: () => listStationHours(storage.database, station.id, 0, Number.MAX_SAFE_INTEGER),
    importLines: (lines, stationId = station.id) =>
      importReadings(storage.database, stationId, parseCsvLines(lines)),
    sendEcowittUpload: (payload, token = station.token) =>
      station.app.inject({
        method: 'POST',
        url: `/stations/ecowitt/${token}`,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload,
      }),
    sendWundergroundUpload: query =>
      station.app.inject(`/weatherstation/updateweatherstation.php?${query}`),
  };

  beforeAll(() => {
    station.app = createTestApp({ ...storage, clock, logLines: station.logLines });
  });

  beforeEach(async () => {
    station.logLines.length = 0;
    Object.assign(station, await addStation(storage.database, STATION_SITE));
  });

  afterAll(() => station.app.close());

  return station;
}
