import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';

import type { UtcDate } from './tables';
import {
  convertHoursToRows,
  convertRowsToHours,
  type FetchedWeather,
  type StoredDay,
} from './weatherDayRows';
import type { WeatherHour } from './weatherHour';
import { WEATHER_VARIABLES } from './weatherVariables';

const HOURLY_COLUMNS = ['isAi' as const, ...WEATHER_VARIABLES];

function createMergeExpression(column: string): RawBuilder<unknown> {
  const fetchedValues = sql.ref(`excluded.${column}`);
  const storedValues = sql.ref(`weatherDays.${column}`);
  return sql`case
    when excluded.quality >= weather_days.quality
    then coalesce_elements(${fetchedValues}, ${storedValues})
    else coalesce_elements(${storedValues}, ${fetchedValues})
  end`;
}

/**
 * A fetched value replaces the stored one unless it is null or the stored day has a higher
 * quality. PostgreSQL merges under the row lock, so concurrent writers lose nothing.
 */
export async function saveWeather(database: Database, weather: FetchedWeather): Promise<void> {
  if (weather.hours.length === 0) {
    return;
  }
  const mergedColumns = HOURLY_COLUMNS.map(column => [column, createMergeExpression(column)]);
  await database
    .insertInto('weatherDays')
    .values(convertHoursToRows(weather))
    .onConflict(conflict =>
      conflict.columns(['cellId', 'utcDate']).doUpdateSet({
        ...Object.fromEntries(mergedColumns),
        quality: sql`greatest(excluded.quality, weather_days.quality)`,
      })
    )
    .execute();
}

/** Returns the hours of every stored day from `startDate` on, in ascending time order. */
export async function listWeatherHours(
  database: Database,
  cellId: string,
  startDate: UtcDate
): Promise<WeatherHour[]> {
  // JSON parses several times faster than PostgreSQL's array literals.
  const keysAndValues = ['utcDate', ...HOURLY_COLUMNS].flatMap(column => [
    sql.lit(column),
    sql.ref(column),
  ]);
  const rows = await database
    .selectFrom('weatherDays')
    .select(sql<StoredDay>`json_build_object(${sql.join(keysAndValues)})`.as('day'))
    .where('cellId', '=', cellId)
    .where('utcDate', '>=', startDate)
    .orderBy('utcDate')
    .execute();
  return convertRowsToHours(rows.map(row => row.day));
}
