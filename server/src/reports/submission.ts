import { randomUUID } from 'node:crypto';

import { findNearestMunicipality, type ReportSubmission, roundPosition } from '@rugiada/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';

import type { Database } from '../database/connection';
import { formatValidationIssue, HttpError } from '../http/problems';
import type { ServerDependencies } from '../http/routePlugin';

import { incrementDailyPhotoTotal, incrementDailyReportCount } from './dailyLimits';
import { reencodePhoto } from './photo';
import type { ReportRow } from './tables';

/** How long a report can stay queued on an offline phone. */
const MAX_REPORT_AGE_DAYS = 60;
const MAX_CLOCK_SKEW_MINUTES = 15;

/** Validates `observedAt` and clamps it to `currentTime`, so that no report has a negative age. */
function parseObservedAt(submission: ReportSubmission, currentTime: Date): Date {
  const observedAt = new Date(submission.observedAt);
  if (observedAt > addMinutes(currentTime, MAX_CLOCK_SKEW_MINUTES)) {
    const message = `must not be later than the server time ${currentTime.toISOString()}`;
    throw new HttpError(400, formatValidationIssue(['observedAt'], message, submission));
  }
  if (observedAt < subDays(currentTime, MAX_REPORT_AGE_DAYS)) {
    const message = `must be at most ${MAX_REPORT_AGE_DAYS} days old`;
    throw new HttpError(400, formatValidationIssue(['observedAt'], message, submission));
  }
  return min([observedAt, currentTime]);
}

function createReportRow(submission: ReportSubmission, currentTime: Date): ReportRow {
  const position = roundPosition({ lat: submission.latRounded, lon: submission.lonRounded });
  return {
    publicId: randomUUID(),
    observedAt: parseObservedAt(submission, currentTime),
    ...position,
    municipality: findNearestMunicipality(position)?.name ?? null,
    category: submission.category,
    crop: submission.crop,
    variety: submission.variety,
    suspectedRiskCode: submission.suspectedRiskCode,
    severity: submission.severity,
    note: submission.note.trim(),
  };
}

/**
 * Inserts the receipt of `localId`, or returns the stored one. The update changes nothing: it
 * makes PostgreSQL wait for a concurrent transaction with the same `localId` and return its row.
 */
function upsertReceipt(
  transaction: Database,
  localId: string,
  publicId: string
): Promise<{ serverId: string; publicId: string }> {
  return transaction
    .insertInto('reportReceipts')
    .values({ localId, publicId, serverId: randomUUID() })
    .onConflict(conflict => conflict.column('localId').doUpdateSet({ localId }))
    .returning(['serverId', 'publicId'])
    .executeTakeFirstOrThrow();
}

async function insertReport(
  { clock, config, database }: ServerDependencies,
  submission: ReportSubmission,
  photo: Buffer | null
): Promise<string> {
  const currentTime = clock.getCurrentTime();
  const report = createReportRow(submission, currentTime);
  const jpeg = photo && (await reencodePhoto(photo));

  return database.transaction().execute(async transaction => {
    const { serverId, publicId } = await upsertReceipt(
      transaction,
      submission.localId,
      report.publicId
    );
    const isDuplicate = publicId !== report.publicId;
    if (isDuplicate) {
      return serverId;
    }
    await incrementDailyReportCount(transaction, submission.installId, currentTime);
    await transaction.insertInto('reports').values(report).execute();
    if (jpeg) {
      await transaction.insertInto('reportPhotos').values({ publicId, jpeg }).execute();
      await incrementDailyPhotoTotal(
        transaction,
        jpeg.length,
        config.MAX_DAILY_PHOTO_MB,
        currentTime
      );
    }
    return serverId;
  });
}

/**
 * Stores a report and returns its `serverId`. A known `localId` returns the original `serverId`
 * and changes nothing, regardless of the daily limits, the report's age or its deletion.
 */
export async function submitReport(
  dependencies: ServerDependencies,
  submission: ReportSubmission,
  photo: Buffer | null
): Promise<string> {
  const receipt = await dependencies.database
    .selectFrom('reportReceipts')
    .select('serverId')
    .where('localId', '=', submission.localId)
    .executeTakeFirst();
  return receipt?.serverId ?? insertReport(dependencies, submission, photo);
}
