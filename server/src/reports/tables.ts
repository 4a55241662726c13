import type { Position, ReportContent } from '@rugiada/contract';

import type { LocalDate } from '../calendar';

/** `lat` and `lon` are rounded to two decimals. */
export interface ReportRow extends ReportContent, Position {
  publicId: string;
  observedAt: Date;
  /** Name of the nearest town of the district, or null when none is near. */
  municipality: string | null;
}

interface ReportPhotoRow {
  publicId: string;
  jpeg: Buffer;
}

/** Kept after its report is deleted, so that a delayed POST cannot insert the report again. */
interface ReportReceiptRow {
  localId: string;
  serverId: string;
  publicId: string;
}

/** Has no id or timestamp that could be joined to a report. */
interface DailyReportCountRow {
  date: LocalDate;
  installHash: Buffer;
  reportCount: number;
}

interface DailyPhotoTotalRow {
  date: LocalDate;
  byteCount: number;
}

export interface ReportTables {
  reports: ReportRow;
  reportPhotos: ReportPhotoRow;
  reportReceipts: ReportReceiptRow;
  dailyReportCounts: DailyReportCountRow;
  dailyPhotoTotals: DailyPhotoTotalRow;
}
