import { NEARBY_DAY_COUNT, NEARBY_RADIUS_KM, type Position } from '@rugiada/contract';

import type { RecentReport } from '../bulletins/bulletinInput';
import type { Database } from '../database/connection';

import { selectReportsInArea } from './areaQuery';

const GROUP_COLUMNS = ['lat', 'lon', 'category', 'crop', 'suspectedRiskCode', 'severity'] as const;

/**
 * Lists the reports that can adjust the risks at `center`. Of reports that differ only in age, the
 * newest is the strongest and the only one returned, which bounds the result per rounded position.
 */
export function listRecentReports(
  database: Database,
  center: Position,
  currentTime: Date
): Promise<RecentReport[]> {
  const area = { center, radiusKm: NEARBY_RADIUS_KM, dayCount: NEARBY_DAY_COUNT };
  return selectReportsInArea(database, area, currentTime)
    .select(GROUP_COLUMNS)
    .select(({ fn }) => fn.max('observedAt').as('observedAt'))
    .groupBy(GROUP_COLUMNS)
    .execute();
}
