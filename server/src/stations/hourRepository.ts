import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../database/connection';

import { STATION_VARIABLES, type StationHour, type StationVariable } from './readings';

/** Chooses between two values of a variable when both cover only part of the hour. */
type PartialValueSelector = (
  variable: StationVariable,
  storedValue: number,
  newValue: number
) => number;

const HOUR_COLUMNS = ['timeMs', ...STATION_VARIABLES, 'partialVariables'] as const;

/** PostgreSQL accepts at most 65,535 parameters in a statement. */
const HOURS_PER_INSERT = 2_000;

type HourColumns = { [Column in keyof StationHour]: StationHour[Column][] };

/**
 * Returns the station's hours from `startMs` to `endMs` inclusive, in ascending order. One JSON
 * array per column transfers a year in less than half the time that one row per hour takes.
 */
export async function listStationHours(
  database: Database,
  stationId: number,
  startMs: number,
  endMs: number
): Promise<StationHour[]> {
  const hours = database
    .selectFrom('stationHours')
    .select(HOUR_COLUMNS)
    .where('stationId', '=', stationId)
    .where('timeMs', '>=', startMs)
    .where('timeMs', '<=', endMs)
    .orderBy('timeMs');
  const keysAndArrays = HOUR_COLUMNS.map(
    column => sql`${sql.lit(column)}, coalesce(json_agg(${sql.ref(column)}), '[]')`
  );
  const { columns } = await database
    .selectFrom(hours.as('hours'))
    .select(sql<HourColumns>`json_build_object(${sql.join(keysAndArrays)})`.as('columns'))
    .executeTakeFirstOrThrow();
  return columns.timeMs.map((timeMs, index) => ({
    timeMs,
    temperatureC: columns.temperatureC[index] ?? null,
    relativeHumidityPct: columns.relativeHumidityPct[index] ?? null,
    precipitationMm: columns.precipitationMm[index] ?? null,
    windSpeedKmh: columns.windSpeedKmh[index] ?? null,
    windGustKmh: columns.windGustKmh[index] ?? null,
    partialVariables: columns.partialVariables[index] ?? [],
  }));
}

function mergeHours(
  storedHour: StationHour,
  newHour: StationHour,
  selectPartialValue: PartialValueSelector
): StationHour {
  const mergedHour: StationHour = { ...newHour, partialVariables: [] };
  for (const variable of STATION_VARIABLES) {
    const storedValue = storedHour[variable];
    const newValue = newHour[variable];
    const isNewPartial = newHour.partialVariables.includes(variable);
    const isStoredKept = newValue === null || (isNewPartial && storedValue !== null);
    const sourceHour = isStoredKept ? storedHour : newHour;
    mergedHour[variable] = sourceHour[variable];
    if (sourceHour.partialVariables.includes(variable)) {
      mergedHour.partialVariables.push(variable);
      if (storedValue !== null && newValue !== null) {
        mergedHour[variable] = selectPartialValue(variable, storedValue, newValue);
      }
    }
  }
  return mergedHour;
}

/**
 * Stores ascending hours, variable by variable. A missing value erases nothing, and a value for
 * part of an hour never replaces one for the whole hour.
 */
export async function saveStationHours(
  transaction: Database,
  stationId: number,
  hours: StationHour[],
  selectPartialValue: PartialValueSelector
): Promise<void> {
  for (const batch of chunk(hours, HOURS_PER_INSERT)) {
    const timesMs = batch.map(hour => hour.timeMs);
    const storedHours = await transaction
      .deleteFrom('stationHours')
      .where('stationId', '=', stationId)
      .where('timeMs', 'in', timesMs)
      .returningAll()
      .execute();
    const storedHoursByTime = new Map(storedHours.map(hour => [hour.timeMs, hour]));
    const rows = batch.map(hour => {
      const storedHour = storedHoursByTime.get(hour.timeMs);
      return {
        stationId,
        ...(storedHour ? mergeHours(storedHour, hour, selectPartialValue) : hour),
      };
    });
    await transaction.insertInto('stationHours').values(rows).execute();
  }
}
