import { range } from 'es-toolkit';

export const TILE_SIZE_PX = 256;
export const MIN_ZOOM = 9;
export const MAX_ZOOM = 13;

/** Only these two zooms are stored, which leaves room for a high pixel ratio. The rest are scaled. */
export const OVERVIEW_ZOOM = 10;
export const DETAIL_ZOOM = 12;

export interface TileCoordinates {
  x: number;
  y: number;
  z: number;
}

export function getTileKey({ x, y, z }: TileCoordinates): string {
  return `${z}/${x}/${y}`;
}

/** Returns the stored tiles that cover a tile of OVERVIEW_ZOOM to DETAIL_ZOOM, in row-major order. */
export function listStoredTiles({ x, y, z }: TileCoordinates): TileCoordinates[] {
  const storedZoom = z > OVERVIEW_ZOOM ? DETAIL_ZOOM : OVERVIEW_ZOOM;
  const scale = 2 ** (storedZoom - z);
  return range(scale).flatMap(row =>
    range(scale).map(column => ({ x: x * scale + column, y: y * scale + row, z: storedZoom }))
  );
}
