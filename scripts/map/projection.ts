import { range } from 'es-toolkit';
import type { Position as GeoJsonPosition } from 'geojson';
import type { BBox } from 'rbush';

import { MAP_BOUNDS } from '../../mobile/components/map/mapBounds';

import { TILE_SIZE_PX, type TileCoordinates } from './tileGrid';

/** Web Mercator, from 0 to 1, with the origin at the north-west corner of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectPosition([lon = NaN, lat = NaN]: GeoJsonPosition): WorldPoint {
  const latRadians = (lat * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

export function getBoundingBox(points: WorldPoint[]): BBox {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}

export const MAP_BOUNDING_BOX = getBoundingBox([
  projectPosition([MAP_BOUNDS.west, MAP_BOUNDS.north]),
  projectPosition([MAP_BOUNDS.east, MAP_BOUNDS.south]),
]);

export function listTiles(zoom: number): TileCoordinates[] {
  const { minX, minY, maxX, maxY } = MAP_BOUNDING_BOX;
  const listIndexes = (min: number, max: number): number[] =>
    range(Math.floor(min * 2 ** zoom), Math.ceil(max * 2 ** zoom));
  return listIndexes(minX, maxX).flatMap(x =>
    listIndexes(minY, maxY).map(y => ({ x, y, z: zoom }))
  );
}
