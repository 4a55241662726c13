import {
  NEARBY_DAY_COUNT,
  NEARBY_RADIUS_KM,
  type NearbyReport,
  nearbyReportSchema,
  type Position,
  reportReceiptSchema,
  reportSubmissionSchema,
  roundPosition,
} from '@rugiada/contract';
import { type AxiosInstance, type AxiosResponse, HttpStatusCode } from 'axios';

import type { PhotoAdapter } from '@/device/photos';

import type { FieldReport } from './reportStore';
import { getResponseStatus, isRefusal } from './retryPolicy';

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

export interface ReportApi {
  /** Resolves with the `serverId`. A report whose photo file is missing is sent without it. */
  uploadReport(report: FieldReport): Promise<string>;
  /** Resolves once the server does not hold the report. */
  withdrawReport(report: FieldReport): Promise<void>;
  fetchNearbyReports(position: Position): Promise<NearbyReport[]>;
  abortUploads(): void;
}

interface ReportApiDependencies {
  apiClient: AxiosInstance;
  photos: PhotoAdapter;
  getInstallId(): string;
}

export function createReportApi({
  apiClient,
  photos,
  getInstallId,
}: ReportApiDependencies): ReportApi {
  let abortController = new AbortController();

  async function postReport(report: FieldReport): Promise<AxiosResponse<unknown>> {
    const { signal } = abortController;
    // Parsing drops the fields that exist only on the phone.
    const submission = reportSubmissionSchema.parse({ ...report, installId: getInstallId() });
    const photoUri = report.photoUri && photos.findPhotoUri(report.photoUri);
    if (!photoUri) {
      return apiClient.post('/reports', submission, { signal });
    }
    const form = new FormData();
    form.append('report', JSON.stringify(submission));
    await photos.appendPhoto(form, 'photo', photoUri);
    return apiClient.post('/reports', form, { signal, timeout: PHOTO_UPLOAD_TIMEOUT_MS });
  }

  async function uploadReport(report: FieldReport): Promise<string> {
    return reportReceiptSchema.parse((await postReport(report)).data).serverId;
  }

  /** Repeats the idempotent POST. Resolves with null if the server never stored the report. */
  async function recoverServerId(report: FieldReport): Promise<string | null> {
    if (!report.mayBeOnServer) return null;
    try {
      return await uploadReport({ ...report, note: '', photoUri: null });
    } catch (error) {
      if (isRefusal(error)) return null;
      throw error;
    }
  }

  async function withdrawReport(report: FieldReport): Promise<void> {
    const serverId = report.serverId ?? (await recoverServerId(report));
    if (serverId === null) return;
    try {
      await apiClient.delete(`/reports/${serverId}`);
    } catch (error) {
      if (getResponseStatus(error) !== HttpStatusCode.NotFound) throw error;
    }
  }

  async function fetchNearbyReports(position: Position): Promise<NearbyReport[]> {
    const response = await apiClient.get<unknown>('/reports/nearby', {
      params: { ...roundPosition(position), radiusKm: NEARBY_RADIUS_KM, days: NEARBY_DAY_COUNT },
    });
    return nearbyReportSchema.array().parse(response.data);
  }

  function abortUploads(): void {
    abortController.abort();
    abortController = new AbortController();
  }

  return { uploadReport, withdrawReport, fetchNearbyReports, abortUploads };
}
