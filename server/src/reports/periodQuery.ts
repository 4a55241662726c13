import type { SelectQueryBuilder } from 'kysely';

import { getLocalTimeMs, type LocalDate } from '../calendar';
import type { Database } from '../database/connection';

import type { ReportTables } from './tables';

/** Inclusive dates of observation. An absent date leaves that end open. */
export interface ReportPeriod {
  from?: LocalDate;
  to?: LocalDate;
}

export function selectReportsInPeriod(
  database: Database,
  { from, to }: ReportPeriod
): SelectQueryBuilder<ReportTables, 'reports', object> {
  let query = database.selectFrom('reports');
  if (from) {
    query = query.where('observedAt', '>=', new Date(getLocalTimeMs(from, 0)));
  }
  if (to) {
    query = query.where('observedAt', '<', new Date(getLocalTimeMs(to, 24)));
  }
  return query;
}
