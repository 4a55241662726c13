import { readFileSync } from 'node:fs';

import { createThermalYearLookup } from '@rugiada/server/models/degreeDays';
import { createEmptyWeatherHour } from '@rugiada/server/weather/weatherHour';
import { parse } from 'csv-parse/sync';

import { getReferenceDataPath } from './referenceData';

/** Numeric cells become numbers. An empty cell stays an empty string. */
export function readReferenceRows(relativePath) {
  return parse(readFileSync(getReferenceDataPath(relativePath)), { columns: true, cast: true });
}

/** Humidity stands for the leaf sensor, so an hour is wet exactly when it has 30 wet minutes. */
export function readChanginsHours() {
  return readReferenceRows('reference/changins_2024_hourly_input.csv').map(row => ({
    ...createEmptyWeatherHour(Date.parse(`${row.time}+02:00`)),
    temperatureC: row.temperature_c,
    relativeHumidityPct: row.wet_minutes >= 30 ? 100 : 0,
  }));
}

export function createThermalYearsFromRecords(records) {
  return createThermalYearLookup(
    records.map(({ date, minC, maxC }) => ({
      date,
      temperature: { minC, maxC, meanC: (minC + maxC) / 2 },
    }))
  );
}
