import { HttpStatusCode, isAxiosError } from 'axios';
import { addMinutes } from 'date-fns/addMinutes';

import type { FieldReport } from './reportStore';

/** The delays after the first three failures. Later attempts wait for the app to be opened. */
const RETRY_DELAYS_MINUTES = [1, 5, 30];
const MAX_UPLOAD_ATTEMPTS = 5;

/**
 * The statuses with which `POST /reports` refuses a report that it has never stored. Any other
 * 4xx comes from a proxy or a captive portal, and is retried.
 */
const REFUSAL_REASONS_BY_STATUS = new Map<number | undefined, FieldReport['failureReason']>([
  [HttpStatusCode.BadRequest, 'rejected'],
  [HttpStatusCode.PayloadTooLarge, 'rejected'],
  [HttpStatusCode.UnsupportedMediaType, 'rejected'],
  [HttpStatusCode.TooManyRequests, 'daily_limit'],
]);

export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function isRefusal(error: unknown): boolean {
  return REFUSAL_REASONS_BY_STATUS.has(getResponseStatus(error));
}

/** Returns true if the report awaits an upload or a withdrawal. */
export function isPending(report: FieldReport): boolean {
  return report.isDeleted || report.status === 'queued';
}

export function resetAttempts(report: FieldReport, currentTime: Date): FieldReport {
  return { ...report, attempts: 0, nextAttemptAt: currentTime.toISOString() };
}

export function applyBackoff(report: FieldReport, currentTime: Date): FieldReport {
  const delayMinutes = RETRY_DELAYS_MINUTES[report.attempts];
  return {
    ...report,
    attempts: report.attempts + 1,
    nextAttemptAt:
      delayMinutes === undefined ? null : addMinutes(currentTime, delayMinutes).toISOString(),
  };
}

export function applyUploadError(
  report: FieldReport,
  error: unknown,
  currentTime: Date
): FieldReport {
  const attempts = report.attempts + 1;
  const failureReason = REFUSAL_REASONS_BY_STATUS.get(getResponseStatus(error));
  if (failureReason) {
    return { ...report, attempts, status: 'failed', failureReason, mayBeOnServer: false };
  }
  return attempts < MAX_UPLOAD_ATTEMPTS
    ? applyBackoff(report, currentTime)
    : { ...report, attempts, status: 'failed', failureReason: 'unreachable' };
}
