import { Mutex } from 'async-mutex';
import { minBy } from 'es-toolkit';

import type { Clock } from '@/device/adapters';
import type { NetworkAdapter } from '@/device/network';

import type { ReportApi } from './reportApi';
import type { FieldReport, ReportStore } from './reportStore';
import { applyBackoff, applyUploadError, isPending } from './retryPolicy';

const STORAGE_RETRY_DELAY_MS = 60_000;

export interface ReportQueue {
  /** Sends the due uploads and withdrawals one at a time, and schedules the next. Never rejects. */
  sendDueRequests(): Promise<void>;
  /** Like `sendDueRequests`, but bypasses the backoff. */
  sendPendingRequests(): Promise<void>;
  /** Removes the report from the server and then from the store. */
  withdrawReport(report: FieldReport): Promise<void>;
  cancelRequests(): void;
}

interface ReportQueueDependencies {
  api: ReportApi;
  clock: Clock;
  network: NetworkAdapter;
  store: ReportStore;
}

interface ScheduledAttempt {
  report: FieldReport;
  delayMs: number;
}

function findNextAttempt(reports: FieldReport[], currentTime: Date): ScheduledAttempt | undefined {
  const attempts = reports
    .filter(isPending)
    .flatMap(report =>
      report.nextAttemptAt === null
        ? []
        : { report, delayMs: Date.parse(report.nextAttemptAt) - currentTime.getTime() }
    );
  return minBy(attempts, attempt => attempt.delayMs);
}

export function createReportQueue({
  api,
  clock,
  network,
  store,
}: ReportQueueDependencies): ReportQueue {
  const mutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attemptUpload({ localId }: FieldReport): Promise<void> {
    await store.updateReport(localId, stored => ({ ...stored, mayBeOnServer: true }));
    // The report can be deleted during that write.
    const report = store.findReport(localId);
    if (!report || report.isDeleted) return;

    await api.uploadReport(report).then(
      serverId => store.updateReport(localId, stored => ({ ...stored, serverId, status: 'sent' })),
      error =>
        store.updateReport(localId, stored =>
          applyUploadError(stored, error, clock.getCurrentTime())
        )
    );
  }

  async function withdrawReport(report: FieldReport): Promise<void> {
    await api.withdrawReport(report);
    await store.updateReport(report.localId, () => null);
  }

  /** A withdrawal has no attempt limit, because a hidden report cannot be retried manually. */
  function attemptWithdrawal(report: FieldReport): Promise<void> {
    return withdrawReport(report).catch(() =>
      store.updateReport(report.localId, stored => applyBackoff(stored, clock.getCurrentTime()))
    );
  }

  function scheduleRun(delayMs: number): void {
    timer = setTimeout(() => void sendDueRequests(), delayMs);
  }

  async function drainQueue(): Promise<void> {
    while (await network.isOnline()) {
      const attempt = findNextAttempt(store.listReports(), clock.getCurrentTime());
      if (!attempt) return;
      const { report, delayMs } = attempt;
      if (delayMs > 0) return scheduleRun(delayMs);
      await (report.isDeleted ? attemptWithdrawal(report) : attemptUpload(report));
    }
  }

  function sendDueRequests(): Promise<void> {
    return mutex.runExclusive(async () => {
      clearTimeout(timer);
      try {
        await drainQueue();
      } catch (error) {
        console.warn(`Report queue stopped and restarts in ${STORAGE_RETRY_DELAY_MS} ms`, error);
        scheduleRun(STORAGE_RETRY_DELAY_MS);
      }
    });
  }

  /** Stored, so that an app opened offline also bypasses the backoff when it reconnects. */
  async function clearBackoff(): Promise<void> {
    for (const { localId } of store.listReports().filter(isPending)) {
      const nextAttemptAt = clock.getCurrentTime().toISOString();
      await store.updateReport(localId, stored => ({ ...stored, nextAttemptAt }));
    }
  }

  async function sendPendingRequests(): Promise<void> {
    await clearBackoff().catch(error => console.warn('Report backoff was not cleared', error));
    await sendDueRequests();
  }

  function cancelRequests(): void {
    clearTimeout(timer);
    api.abortUploads();
  }

  return { sendDueRequests, sendPendingRequests, withdrawReport, cancelRequests };
}
