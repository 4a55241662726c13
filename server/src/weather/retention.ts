import { DISTRICT_CELLS } from '@rugiada/contract';
import { subDays } from 'date-fns/subDays';

import type { Database } from '../database/connection';

import { getHistoryPeriod } from './historyPeriod';

const OUTSIDE_CELL_RETENTION_DAYS = 30;

/** Deletes unused cells outside the district, days that no model reads, and old quota counters. */
export async function deleteExpiredWeather(database: Database, currentTime: Date): Promise<void> {
  const districtCellIds = DISTRICT_CELLS.map(cell => cell.id);
  await database
    .deleteFrom('weatherCells')
    .where('id', 'not in', districtCellIds)
    .where('lastUsedAt', '<', subDays(currentTime, OUTSIDE_CELL_RETENTION_DAYS))
    .execute();
  await database
    .deleteFrom('weatherDays')
    .where('utcDate', '<', getHistoryPeriod(currentTime).startDate)
    .execute();
  await database.deleteFrom('quotaCounters').where('expiresAt', '<', currentTime).execute();
}
