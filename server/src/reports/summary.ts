import type { Crop, PestCode, ReportCategory, ReportSeverity } from '@rugiada/contract';
import { sql } from 'kysely';

import { DISTRICT_TIME_ZONE, type LocalDate } from '../calendar';
import type { Database } from '../database/connection';

import { type ReportPeriod, selectReportsInPeriod } from './periodQuery';

export interface SummaryRow {
  /** A Monday. */
  weekStartDate: LocalDate;
  municipality: string | null;
  crop: Crop;
  category: ReportCategory;
  suspectedRiskCode: PestCode | null;
  reportCount: number;
  maxSeverity: ReportSeverity;
}

const GROUP_COLUMNS = ['municipality', 'crop', 'category', 'suspectedRiskCode'] as const;

/** Counts each kind of report by week and municipality. */
export function summarizeReports(database: Database, period: ReportPeriod): Promise<SummaryRow[]> {
  const weekStartDate = sql<LocalDate>`
    date_trunc('week', observed_at at time zone ${DISTRICT_TIME_ZONE})::date`;
  return selectReportsInPeriod(database, period)
    .select(({ fn }) => [
      weekStartDate.as('weekStartDate'),
      ...GROUP_COLUMNS,
      fn.countAll<number>().as('reportCount'),
      fn.max('severity').as('maxSeverity'),
    ])
    .groupBy(['weekStartDate', ...GROUP_COLUMNS])
    .orderBy('weekStartDate')
    .orderBy('municipality')
    .orderBy('crop')
    .orderBy('category')
    .orderBy('suspectedRiskCode')
    .execute();
}
