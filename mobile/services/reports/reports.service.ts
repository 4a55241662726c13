import {
  type NearbyReport,
  type Position,
  type ReportContent,
  roundPosition,
} from '@rugiada/contract';
import { difference } from 'es-toolkit';

import type { Adapters } from '@/device/adapters';

import type { StorageService, StoredValue } from '../storage.service';

import { createReportApi } from './reportApi';
import { createReportQueue, type ReportQueue } from './reportQueue';
import { createReportStore, type FieldReport, type ReportState } from './reportStore';
import { resetAttempts } from './retryPolicy';

interface ReportDraft extends ReportContent, Pick<FieldReport, 'localId' | 'photoUri'> {
  position: Position;
}

/** `deleted` covers the reports whose withdrawal is already queued. */
type WithdrawalScope = 'all' | 'deleted';

export interface ReportService extends Pick<
  ReportQueue,
  'sendDueRequests' | 'sendPendingRequests'
> {
  state: StoredValue<ReportState>;
  isDailyLimitReached(): boolean;
  /** Idempotent on `localId`. Resolves before the upload, and rejects if the write fails. */
  submitReport(draft: ReportDraft): Promise<'queued' | 'daily_limit'>;
  retryReport(localId: string): Promise<void>;
  /** Hides the report and queues its withdrawal from the server. */
  deleteReport(localId: string): Promise<void>;
  /** Bypasses the queue. Resolves with the number of reports that could not be withdrawn. */
  withdrawReports(scope: WithdrawalScope): Promise<number>;
  fetchNearbyReports(position: Position): Promise<NearbyReport[]>;
  /** Also deletes the photo of an open form. Logs a file system error instead of throwing it. */
  deleteUnusedPhotos(): void;
  /** Deletes every report, photo and the install id. A late response then writes nothing. */
  resetService(): Promise<void>;
}

interface ReportServiceDependencies extends Pick<
  Adapters,
  'apiClient' | 'clock' | 'generateUuid' | 'network' | 'photos'
> {
  storage: StorageService;
}

function createQueuedReport({ position, ...content }: ReportDraft, currentTime: Date): FieldReport {
  const { lat, lon } = roundPosition(position);
  return {
    ...content,
    note: content.note.trim(),
    serverId: null,
    latRounded: lat,
    lonRounded: lon,
    observedAt: currentTime.toISOString(),
    status: 'queued',
    failureReason: null,
    attempts: 0,
    nextAttemptAt: currentTime.toISOString(),
    mayBeOnServer: false,
    isDeleted: false,
  };
}

function requeueFailedReport(report: FieldReport, currentTime: Date): FieldReport {
  if (report.status !== 'failed') return report;
  return { ...resetAttempts(report, currentTime), status: 'queued', failureReason: null };
}

/** Returns null for a report that needs no withdrawal. */
function markAsDeleted(report: FieldReport, currentTime: Date): FieldReport | null {
  if (!report.mayBeOnServer) return null;
  return { ...resetAttempts(report, currentTime), isDeleted: true, note: '', photoUri: null };
}

export function createReportService(dependencies: ReportServiceDependencies): ReportService {
  const { apiClient, clock, generateUuid, network, photos, storage } = dependencies;
  const store = createReportStore(storage, generateUuid);
  const api = createReportApi({ apiClient, photos, getInstallId: store.getInstallId });
  const queue = createReportQueue({ api, clock, network, store });

  function deleteUnusedPhotos(): void {
    const usedFileNames = store.listReports().flatMap(report => report.photoUri ?? []);
    try {
      difference(photos.listFileNames(), usedFileNames).forEach(photos.deletePhoto);
    } catch (error) {
      console.warn('Unused report photos were not deleted', error);
    }
  }

  function listReportsToWithdraw(scope: WithdrawalScope): FieldReport[] {
    return store
      .listReports()
      .filter(report => report.mayBeOnServer && (scope === 'all' || report.isDeleted));
  }

  return {
    state: store.state,
    sendDueRequests: queue.sendDueRequests,
    sendPendingRequests: queue.sendPendingRequests,
    fetchNearbyReports: api.fetchNearbyReports,
    deleteUnusedPhotos,
    isDailyLimitReached: () => store.isDailyLimitReached(clock.getCurrentTime()),

    async submitReport(draft) {
      await store.addReport(createQueuedReport(draft, clock.getCurrentTime()));
      if (!store.findReport(draft.localId)) return 'daily_limit';
      void queue.sendDueRequests();
      return 'queued';
    },

    async retryReport(localId) {
      const currentTime = clock.getCurrentTime();
      await store.updateReport(localId, report => requeueFailedReport(report, currentTime));
      void queue.sendDueRequests();
    },

    async deleteReport(localId) {
      await store.updateReport(localId, report => markAsDeleted(report, clock.getCurrentTime()));
      deleteUnusedPhotos();
      void queue.sendDueRequests();
    },

    async withdrawReports(scope) {
      if (await network.isOnline()) {
        await Promise.allSettled(listReportsToWithdraw(scope).map(queue.withdrawReport));
      }
      return listReportsToWithdraw(scope).length;
    },

    async resetService() {
      await store.state.clear();
      queue.cancelRequests();
      photos.listFileNames().forEach(photos.deletePhoto);
      photos.clearPickerCache();
    },
  };
}
