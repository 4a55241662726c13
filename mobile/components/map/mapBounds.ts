import type { Position } from '@rugiada/contract';

/** The extent of the bundled map, in degrees. */
export const MAP_BOUNDS = { west: 14.25, south: 40.6, east: 15.7, north: 41.6 };

export function isInMapBounds({ lat, lon }: Position): boolean {
  const { west, south, east, north } = MAP_BOUNDS;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}
