import { MAX_REPORTS_PER_DAY, type ReportContent } from '@rugiada/contract';
import type { TFunction } from 'i18next';

import type { FieldReport } from '@/services/reports/reportStore';

import type { Formatters } from './formatters';

/** Positions are rounded to about 1 km, so a distance has no finer meaning. */
const DISTANCE_RESOLUTION_KM = 1;

export function formatReportTitle(
  { category, suspectedRiskCode }: Pick<ReportContent, 'category' | 'suspectedRiskCode'>,
  t: TFunction
): string {
  return suspectedRiskCode
    ? t(`terms.alertType.${suspectedRiskCode}`)
    : t(`reports.category.${category}`);
}

export function formatReportDistance(distanceKm: number, formatters: Formatters): string {
  return distanceKm < DISTANCE_RESOLUTION_KM
    ? `<\u00a0${formatters.formatQuantity(DISTANCE_RESOLUTION_KM, 'km')}`
    : formatters.formatQuantity(Math.round(distanceKm), 'km');
}

/** Says why a report has its status, or what happens to it next. */
export function formatUploadProgress(
  report: FieldReport,
  isOnline: boolean,
  t: TFunction,
  formatters: Formatters
): string {
  if (report.status === 'sent') return t('reports.own.progress.sent');
  if (report.failureReason) {
    return t(`reports.own.failure.${report.failureReason}`, { maxCount: MAX_REPORTS_PER_DAY });
  }
  if (report.nextAttemptAt === null) return t('reports.own.progress.retryOnOpen');
  if (!isOnline) return t('reports.own.progress.offline');
  if (report.attempts === 0) return t('reports.own.progress.sending');
  return t('reports.own.progress.retryAt', { time: formatters.formatTime(report.nextAttemptAt) });
}
