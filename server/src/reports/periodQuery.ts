import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { addCalendarDays, DISTRICT_TIME_ZONE, type LocalDate } from '../calendar';
import type { ReportTables } from './tables';
import type { Database } from '../database/connection';

/** Inclusive dates of observation. An absent date leaves that end open. */
export interface ReportPeriod {
  from?: LocalDate;
  to?: LocalDate;
}

function getStartOfDay(date: LocalDate): RawBuilder<Date> {
  return sql`${date}::timestamp at time zone ${DISTRICT_TIME_ZONE}`;
}

export function selectReportsInPeriod(
  database: Database,
  { from, to }: ReportPeriod
): SelectQueryBuilder<ReportTables, 'reports', object> {
  let query = database.selectFrom('reports');
  if (from) {
    query = query.where('observedAt', '>=', getStartOfDay(from));
  }
  if (to) {
    query = query.where('observedAt', '<', getStartOfDay(addCalendarDays(to, 1)));
  }
  return query;
}
