import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { isNull, omitBy } from 'es-toolkit';
import { sql } from 'kysely';

import { addCalendarDays, getLocalDate, getLocalTimeMs, type LocalDate } from '../../calendar';
import type { Database } from '../../database/connection';
import { saveStationHours } from '../hourRepository';
import { advanceLastReadingTime } from '../stationRepository';

import { aggregateUploads } from './aggregateUploads';
import type { StationUpload } from './parseUpload';

const UPLOAD_RETENTION_MS = 7 * millisecondsInDay;

/** How far before midnight to look for the value that the rain counter had then. */
const COUNTER_LOOKBACK_MS = 3 * millisecondsInHour;

/** Stations upload as often as every few seconds; one row per minute bounds the work per day. */
async function upsertUpload(
  transaction: Database,
  stationId: number,
  upload: StationUpload
): Promise<void> {
  const { timeMs, ...values } = upload;
  const minuteEndMs = Math.ceil(timeMs / millisecondsInMinute) * millisecondsInMinute;
  await transaction
    .insertInto('stationUploads')
    .values({ stationId, timeMs: minuteEndMs, ...values })
    .onConflict(conflict =>
      conflict.columns(['stationId', 'timeMs']).doUpdateSet({
        ...omitBy(values, isNull),
        windGustKmh: sql`greatest(station_uploads.wind_gust_kmh, excluded.wind_gust_kmh)`,
      })
    )
    .execute();
}

async function recalculateDay(
  transaction: Database,
  stationId: number,
  date: LocalDate
): Promise<void> {
  const dayStartMs = getLocalTimeMs(date, 0);
  const uploads = await transaction
    .selectFrom('stationUploads')
    .selectAll()
    .where('stationId', '=', stationId)
    .where('timeMs', '>', dayStartMs - COUNTER_LOOKBACK_MS)
    .where('timeMs', '<=', getLocalTimeMs(addCalendarDays(date, 1), 0))
    .orderBy('timeMs')
    .execute();
  const hours = aggregateUploads(uploads, dayStartMs);
  // A recalculated partial value already includes the uploads behind the stored one.
  await saveStationHours(transaction, stationId, hours, (_variable, _stored, value) => value);
}

/** Recalculates the upload's whole day, so that late and repeated uploads count exactly once. */
export async function saveUpload(
  database: Database,
  stationId: number,
  upload: StationUpload
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await advanceLastReadingTime(transaction, stationId, upload.timeMs);
    await upsertUpload(transaction, stationId, upload);
    // An upload at midnight belongs to the day that it ends.
    await recalculateDay(transaction, stationId, getLocalDate(upload.timeMs - 1));
    await transaction
      .deleteFrom('stationUploads')
      .where('stationId', '=', stationId)
      .where('timeMs', '<', upload.timeMs - UPLOAD_RETENTION_MS)
      .execute();
  });
}
