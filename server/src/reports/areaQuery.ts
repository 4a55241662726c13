import type { Position } from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';

import type { ReportTables } from './tables';

/** The equatorial radius, which `calculateDistanceKm` also uses. */
const EARTH_RADIUS_KM = 6378.137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Stored positions are rounded to two decimals. */
const STEPS_PER_DEGREE = 100;

export interface ReportArea {
  center: Position;
  radiusKm: number;
  dayCount: number;
}

function listRoundedLatitudes(minLat: number, maxLat: number): number[] {
  const minStep = Math.ceil(minLat * STEPS_PER_DEGREE);
  const maxStep = Math.floor(maxLat * STEPS_PER_DEGREE);
  return range(minStep, maxStep + 1).map(step => step / STEPS_PER_DEGREE);
}

/** The spherical law of cosines, with the radius as a central angle. */
function createRadiusCondition(center: Position, radiusDegrees: number): RawBuilder<boolean> {
  return sql`
    sind(lat) * sind(${center.lat}) + cosd(lat) * cosd(${center.lat}) * cosd(lon - ${center.lon})
      >= cosd(${radiusDegrees})`;
}

/** Starts a query for the reports within `radiusKm` of `center` from the last `dayCount` days. */
export function selectReportsInArea(
  database: Database,
  { center, radiusKm, dayCount }: ReportArea,
  currentTime: Date
): SelectQueryBuilder<ReportTables, 'reports', object> {
  const radiusDegrees = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const lonRadiusDegrees = radiusDegrees / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const latitudes = listRoundedLatitudes(center.lat - radiusDegrees, center.lat + radiusDegrees);
  // The bounding box does not change the result. It lets PostgreSQL use the indexes.
  return database
    .selectFrom('reports')
    .where('observedAt', '>=', new Date(currentTime.getTime() - dayCount * millisecondsInDay))
    .where('lat', 'in', latitudes)
    .where('lon', '>=', center.lon - lonRadiusDegrees)
    .where('lon', '<=', center.lon + lonRadiusDegrees)
    .where(createRadiusCondition(center, radiusDegrees));
}
