import { sql, type Updateable } from 'kysely';

import type { Database } from '../database/connection';

import { type DateRange, getHistoryPeriod } from './historyPeriod';
import type { WeatherCellRow } from './tables';

export type WeatherCell = Pick<WeatherCellRow, 'id' | 'elevationM'>;

export interface CellStatus extends WeatherCellRow {
  /** Spans every history day that Open-Meteo has not supplied. Null when there is none. */
  historyGap: DateRange | null;
  /** The number of history days that no provider has supplied. */
  missingDayCount: number;
}

/** Inserts the cells that are new, and postpones the expiry of the others. */
export async function registerCells(
  database: Database,
  cells: readonly WeatherCell[],
  currentTime: Date
): Promise<void> {
  await database
    .insertInto('weatherCells')
    .values(cells.map(({ id, elevationM }) => ({ id, elevationM, lastUsedAt: currentTime })))
    .onConflict(conflict => conflict.column('id').doUpdateSet({ lastUsedAt: currentTime }))
    .execute();
}

export async function updateCell(
  database: Database,
  cellId: string,
  changes: Updateable<WeatherCellRow>
): Promise<void> {
  await database.updateTable('weatherCells').set(changes).where('id', '=', cellId).execute();
}

/** Returns the status of each registered cell among `cellIds`, in id order. */
export async function listCellStatuses(
  database: Database,
  cellIds: readonly string[],
  currentTime: Date
): Promise<CellStatus[]> {
  const { startDate, endDate } = getHistoryPeriod(currentTime);
  const { rows } = await sql<CellStatus>`
    select
      weather_cells.*,
      gap.missing_day_count,
      case when gap.start_date is not null
        then json_build_object('startDate', gap.start_date, 'endDate', gap.end_date)
      end as history_gap
    from weather_cells
    cross join lateral (
      select
        min(utc_date) as start_date,
        max(utc_date) as end_date,
        count(*) filter (where quality = 'provisional') as missing_day_count
      from (
        select utc_date, max(quality) as quality
        from (
          select utc_date, quality from weather_days
          where cell_id = weather_cells.id and utc_date between ${startDate} and ${endDate}
          union all
          select generate_series(${startDate}::timestamp, ${endDate}, '1 day')::date, 'provisional'
        ) as stored_and_required_days
        group by utc_date
      ) as history_days
      where quality < 'archive'
    ) as gap
    where id = any(${cellIds})
    order by id
  `.execute(database);
  return rows;
}

export async function isCellRegistered(database: Database, cellId: string): Promise<boolean> {
  const query = database.selectFrom('weatherCells').select('id').where('id', '=', cellId);
  return (await query.executeTakeFirst()) !== undefined;
}
