import { calculateDistanceKm, type NearbyReport } from '@rugiada/contract';
import { round } from 'es-toolkit';

import type { Database } from '../database/connection';

import { type ReportArea, selectReportsInArea } from './areaQuery';

export const MAX_NEARBY_REPORT_COUNT = 200;

export async function listNearbyReports(
  database: Database,
  area: ReportArea,
  currentTime: Date
): Promise<NearbyReport[]> {
  const reports = await selectReportsInArea(database, area, currentTime)
    .select(['publicId', 'lat', 'lon', 'observedAt'])
    .select(['category', 'crop', 'suspectedRiskCode', 'severity'])
    .orderBy('observedAt', 'desc')
    .limit(MAX_NEARBY_REPORT_COUNT)
    .execute();
  return reports.map(report => ({
    serverId: report.publicId,
    category: report.category,
    crop: report.crop,
    suspectedRiskCode: report.suspectedRiskCode,
    severity: report.severity,
    distanceKm: round(calculateDistanceKm(area.center, report), 1),
    observedAt: report.observedAt.toISOString(),
  }));
}
