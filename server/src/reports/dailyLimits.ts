import { createHash } from 'node:crypto';

import { MAX_REPORTS_PER_DAY } from '@rugiada/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';

import { getLocalDate, getLocalTimeMs, type LocalDate } from '../calendar';
import type { Database } from '../database/connection';
import { HttpError } from '../http/problems';

// Each upsert locks its counter row until the transaction ends, which serializes concurrent
// requests from every server. An error rolls the increment back.

const BYTES_PER_MB = 1024 * 1024;

/** Includes the date, so that the counters of two days cannot be linked to each other. */
function hashInstallId(installId: string, date: LocalDate): Buffer {
  return createHash('sha256').update(`${date}:${installId.toLowerCase()}`).digest();
}

function getSecondsUntilMidnight(currentTime: Date): number {
  const midnightMs = getLocalTimeMs(getLocalDate(currentTime), 24);
  return differenceInSeconds(midnightMs, currentTime, { roundingMethod: 'ceil' });
}

/** Counts one report for `installId`, and throws a 429 above the daily limit. */
export async function incrementDailyReportCount(
  transaction: Database,
  installId: string,
  currentTime: Date
): Promise<void> {
  const date = getLocalDate(currentTime);
  const { reportCount } = await transaction
    .insertInto('dailyReportCounts')
    .values({ date, installHash: hashInstallId(installId, date), reportCount: 1 })
    .onConflict(conflict =>
      conflict
        .columns(['date', 'installHash'])
        .doUpdateSet({ reportCount: sql`daily_report_counts.report_count + 1` })
    )
    .returning('reportCount')
    .executeTakeFirstOrThrow();
  if (reportCount > MAX_REPORTS_PER_DAY) {
    throw new HttpError(
      429,
      `installId has reached the limit of ${MAX_REPORTS_PER_DAY} reports on ${date}`,
      getSecondsUntilMidnight(currentTime)
    );
  }
}

/** Adds `byteCount` to the photo bytes stored today, and throws a 503 above `maxDailyPhotoMb`. */
export async function incrementDailyPhotoTotal(
  transaction: Database,
  byteCount: number,
  maxDailyPhotoMb: number,
  currentTime: Date
): Promise<void> {
  const date = getLocalDate(currentTime);
  const total = await transaction
    .insertInto('dailyPhotoTotals')
    .values({ date, byteCount })
    .onConflict(conflict =>
      conflict
        .column('date')
        .doUpdateSet({ byteCount: sql`daily_photo_totals.byte_count + ${byteCount}` })
    )
    .returning('byteCount')
    .executeTakeFirstOrThrow();
  if (total.byteCount > maxDailyPhotoMb * BYTES_PER_MB) {
    throw new HttpError(
      503,
      `The server has reached its limit of ${maxDailyPhotoMb} MB of photos on ${date}`,
      getSecondsUntilMidnight(currentTime)
    );
  }
}
