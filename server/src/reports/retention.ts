import { subDays } from 'date-fns/subDays';

import { getLocalDate } from '../calendar';
import type { Database } from '../database/connection';

const NOTE_AND_PHOTO_RETENTION_DAYS = 90;

/** Deletes old notes and photos, and the counters of past days. The reports themselves are kept. */
export async function deleteExpiredReportData(
  database: Database,
  currentTime: Date
): Promise<void> {
  const currentDate = getLocalDate(currentTime);
  await database.deleteFrom('dailyReportCounts').where('date', '<', currentDate).execute();
  await database.deleteFrom('dailyPhotoTotals').where('date', '<', currentDate).execute();

  const cutoffTime = subDays(currentTime, NOTE_AND_PHOTO_RETENTION_DAYS);
  await database
    .deleteFrom('reportPhotos')
    .using('reports')
    .whereRef('reports.publicId', '=', 'reportPhotos.publicId')
    .where('observedAt', '<', cutoffTime)
    .execute();
  await database
    .updateTable('reports')
    .set({ note: '' })
    .where('observedAt', '<', cutoffTime)
    .where('note', '<>', '')
    .execute();
}
