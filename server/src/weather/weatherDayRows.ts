import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { groupBy, range } from 'es-toolkit';
import type { Insertable } from 'kysely';

import { getUtcDate } from './historyPeriod';
import type { HourlyValues, WeatherDayRow, WeatherQuality } from './tables';
import { createEmptyWeatherHour, type WeatherHour } from './weatherHour';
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

export function convertRowToHours(row: StoredDay): WeatherHour[] {
  const dayStartMs = Date.parse(row.utcDate);
  const storedVariables = WEATHER_VARIABLES.filter(variable => row[variable] !== null);
  return HOUR_INDEXES.map(hourIndex => {
    const hour = createEmptyWeatherHour(dayStartMs + hourIndex * millisecondsInHour);
    hour.source = row.isAi?.[hourIndex] ? 'ai' : 'numeric';
    for (const variable of storedVariables) {
      hour[variable] = row[variable]?.[hourIndex] ?? null;
    }
    return hour;
  });
}
