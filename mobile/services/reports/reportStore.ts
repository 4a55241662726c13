import {
  latitudeSchema,
  longitudeSchema,
  MAX_REPORTS_PER_DAY,
  reportContentSchema,
} from '@rugiada/contract';
import { z } from 'zod';

import { formatIsoDate } from '@/utils/dates';

import { createStoredListSchema, type StorageService, type StoredValue } from '../storage.service';

const fieldReportSchema = reportContentSchema.extend({
  localId: z.guid(),
  serverId: z.guid().nullable(),
  /** A file name, which `PhotoAdapter` resolves. */
  photoUri: z.string().nullable(),
  latRounded: latitudeSchema,
  lonRounded: longitudeSchema,
  observedAt: z.iso.datetime(),
  status: z.enum(['queued', 'sent', 'failed']),
  /** Null unless `status` is failed. */
  failureReason: z.enum(['unreachable', 'rejected', 'daily_limit']).nullable(),
  /** Failed attempts of the upload or, once `isDeleted` is true, of the withdrawal. */
  attempts: z.int().nonnegative(),
  /** Null defers the next attempt until the app is opened. */
  nextAttemptAt: z.iso.datetime().nullable(),
  /** Written before the first upload, because its response can be lost. */
  mayBeOnServer: z.boolean(),
  /** A deleted report is hidden, and stays stored until it is withdrawn from the server. */
  isDeleted: z.boolean(),
});

/** One stored value, so that a report and the daily counter are written atomically. */
const reportStateSchema = z.object({
  installId: z.guid().nullable().catch(null),
  dailyCounter: z.object({ date: z.iso.date(), count: z.int() }).nullable().catch(null),
  /** Newest first. */
  reports: createStoredListSchema(fieldReportSchema),
});

export type FieldReport = z.infer<typeof fieldReportSchema>;
export type ReportState = z.infer<typeof reportStateSchema>;

export interface ReportStore {
  state: StoredValue<ReportState>;
  /** Returns a new id until the first report stores one. */
  getInstallId(): string;
  listReports(): FieldReport[];
  findReport(localId: string): FieldReport | undefined;
  isDailyLimitReached(time: Date): boolean;
  /** Writes nothing if `localId` is already stored or the daily limit is reached. */
  addReport(report: FieldReport): Promise<void>;
  /** `getNextReport` returns null to remove the report. Writes nothing for an unknown `localId`. */
  updateReport(
    localId: string,
    getNextReport: (report: FieldReport) => FieldReport | null
  ): Promise<void>;
}

function countSubmissions({ dailyCounter }: ReportState, date: string): number {
  return dailyCounter?.date === date ? dailyCounter.count : 0;
}

export function createReportStore(
  storage: StorageService,
  generateUuid: () => string
): ReportStore {
  const state = storage.defineValue({
    key: 'reports',
    schema: reportStateSchema,
    defaultValue: { installId: null, dailyCounter: null, reports: [] },
  });

  function getInstallId(): string {
    return state.getValue().installId ?? generateUuid();
  }

  function listReports(): FieldReport[] {
    return state.getValue().reports;
  }

  function findReport(localId: string): FieldReport | undefined {
    return listReports().find(report => report.localId === localId);
  }

  function isDailyLimitReached(time: Date): boolean {
    return countSubmissions(state.getValue(), formatIsoDate(time)) >= MAX_REPORTS_PER_DAY;
  }

  return {
    state,
    getInstallId,
    listReports,
    findReport,
    isDailyLimitReached,
    addReport: report =>
      state.update(current => {
        const time = new Date(report.observedAt);
        if (findReport(report.localId) || isDailyLimitReached(time)) return current;
        const date = formatIsoDate(time);
        return {
          installId: getInstallId(),
          dailyCounter: { date, count: countSubmissions(current, date) + 1 },
          reports: [report, ...current.reports],
        };
      }),
    updateReport: (localId, getNextReport) =>
      state.update(current => {
        if (!findReport(localId)) return current;
        const reports = current.reports.flatMap(report =>
          report.localId === localId ? (getNextReport(report) ?? []) : report
        );
        return { ...current, reports };
      }),
  };
}
