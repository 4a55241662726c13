import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { groupBy, range } from 'es-toolkit';
import type { Insertable } from 'kysely';

import { getUtcDate } from './historyPeriod';
import type { HourlyValues, WeatherDayRow, WeatherQuality } from './tables';
import type { WeatherHour } from './weatherHour';
import { WEATHER_VARIABLES } from './weatherVariables';

const HOUR_INDEXES = range(24);

export type StoredDay = Omit<WeatherDayRow, 'cellId' | 'quality'>;

export interface FetchedWeather {
  cellId: string;
  /** Entries with the same `timeMs` complete each other. */
  hours: readonly WeatherHour[];
  fetchedAt: Date;
  /** Applies to each day that is complete and ended before `fetchedAt`. */
  pastDayQuality: WeatherQuality;
}

function getHourlyValues<Value>(
  dayHours: WeatherHour[],
  getValue: (hour: WeatherHour) => Value | null
): HourlyValues<Value> {
  const values = new Array<Value | null>(HOUR_INDEXES.length).fill(null);
  for (const hour of dayHours) {
    values[(hour.timeMs % millisecondsInDay) / millisecondsInHour] ??= getValue(hour);
  }
  return values.some(value => value !== null) ? values : null;
}

function isDayComplete(row: Insertable<WeatherDayRow>): boolean {
  return [row.temperatureC, row.relativeHumidityPct, row.precipitationMm].every(
    values => values && !values.includes(null)
  );
}

function createDayRow(
  weather: FetchedWeather,
  utcDate: string,
  dayHours: WeatherHour[]
): Insertable<WeatherDayRow> {
  const row: Insertable<WeatherDayRow> = {
    cellId: weather.cellId,
    utcDate,
    quality: 'provisional',
    // The source belongs to the temperature: an hour without one keeps its stored source.
    isAi: getHourlyValues(dayHours, hour =>
      hour.temperatureC === null ? null : hour.source === 'ai'
    ),
  };
  for (const variable of WEATHER_VARIABLES) {
    row[variable] = getHourlyValues(dayHours, hour => hour[variable]);
  }
  if (utcDate < getUtcDate(weather.fetchedAt) && isDayComplete(row)) {
    row.quality = weather.pastDayQuality;
  }
  return row;
}

/** Returns one row for each UTC day, in ascending date order. */
export function convertHoursToRows(weather: FetchedWeather): Insertable<WeatherDayRow>[] {
  const hoursByEpochDay = groupBy(weather.hours, hour =>
    Math.floor(hour.timeMs / millisecondsInDay)
  );
  return Object.entries(hoursByEpochDay).map(([epochDay, dayHours]) =>
    createDayRow(weather, getUtcDate(Number(epochDay) * millisecondsInDay), dayHours)
  );
}

/** One object literal is several times faster than assigning the variables in a loop. */
function createHour(row: StoredDay, dayStartMs: number, hourIndex: number): WeatherHour {
  return {
    timeMs: dayStartMs + hourIndex * millisecondsInHour,
    source: row.isAi?.[hourIndex] ? 'ai' : 'numeric',
    temperatureC: row.temperatureC?.[hourIndex] ?? null,
    relativeHumidityPct: row.relativeHumidityPct?.[hourIndex] ?? null,
    precipitationMm: row.precipitationMm?.[hourIndex] ?? null,
    windSpeedKmh: row.windSpeedKmh?.[hourIndex] ?? null,
    windGustKmh: row.windGustKmh?.[hourIndex] ?? null,
    cloudCoverPct: row.cloudCoverPct?.[hourIndex] ?? null,
    capeJPerKg: row.capeJPerKg?.[hourIndex] ?? null,
    weatherCode: row.weatherCode?.[hourIndex] ?? null,
    freezingLevelM: row.freezingLevelM?.[hourIndex] ?? null,
    dustUgPerM3: row.dustUgPerM3?.[hourIndex] ?? null,
    numericTemperatureC: row.numericTemperatureC?.[hourIndex] ?? null,
    numericPrecipitationMm: row.numericPrecipitationMm?.[hourIndex] ?? null,
  };
}

export function convertRowsToHours(rows: StoredDay[]): WeatherHour[] {
  const hours: WeatherHour[] = [];
  for (const row of rows) {
    const dayStartMs = Date.parse(row.utcDate);
    for (const hourIndex of HOUR_INDEXES) {
      hours.push(createHour(row, dayStartMs, hourIndex));
    }
  }
  return hours;
}
