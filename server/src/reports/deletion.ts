import { difference } from 'es-toolkit';

import type { Database } from '../database/connection';
import { UsageError } from '../errors';
import { HttpError } from '../http/problems';

/** Deletes a report and its photo for its author. Succeeds when the report is already deleted. */
export async function deleteReportByServerId(database: Database, serverId: string): Promise<void> {
  const receipt = await database
    .selectFrom('reportReceipts')
    .select('publicId')
    .where('serverId', '=', serverId)
    .executeTakeFirst();
  if (!receipt) {
    throw new HttpError(404, 'serverId: must be an id that POST /reports returned');
  }
  await database.deleteFrom('reports').where('publicId', '=', receipt.publicId).execute();
}

/** Deletes reports and their photos for the operator, or none if an id is unknown. */
export function deleteReportsByPublicId(database: Database, publicIds: string[]): Promise<number> {
  return database.transaction().execute(async transaction => {
    const deletedReports = await transaction
      .deleteFrom('reports')
      .where('publicId', 'in', publicIds)
      .returning('publicId')
      .execute();
    const deletedIds = deletedReports.map(report => report.publicId);
    const unknownIds = difference(publicIds, deletedIds);
    if (unknownIds.length > 0) {
      throw new UsageError(`no report has the id ${unknownIds.join(', ')}; nothing was deleted`);
    }
    return deletedIds.length;
  });
}
