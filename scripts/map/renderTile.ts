import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';

import type { Layer, Shape } from './layers';
import { OUTSIDE_DISTRICT_STYLE } from './layerStyles';
import { DETAIL_ZOOM, TILE_SIZE_PX, type TileCoordinates } from './tileGrid';

const PIXEL_RATIO = 2.5;
const IMAGE_SIZE_PX = TILE_SIZE_PX * PIXEL_RATIO;
const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const MIN_COVERAGE_ALPHA = 128;

/** A line just outside the tile reaches into it by half its width. */
const SEARCH_MARGIN_TILES = 0.02;

const maskContext = createCanvas(IMAGE_SIZE_PX, IMAGE_SIZE_PX).getContext('2d');

function findShapes(layer: Layer, { x, y, z }: TileCoordinates): Shape[] {
  return layer.shapeIndex.search({
    minX: (x - SEARCH_MARGIN_TILES) / 2 ** z,
    minY: (y - SEARCH_MARGIN_TILES) / 2 ** z,
    maxX: (x + 1 + SEARCH_MARGIN_TILES) / 2 ** z,
    maxY: (y + 1 + SEARCH_MARGIN_TILES) / 2 ** z,
  });
}

function createPath(shapes: Shape[], tile: TileCoordinates): Path2D {
  const path = new Path2D();
  for (const points of shapes.flatMap(shape => shape.paths)) {
    points.forEach((point, index) => {
      const x = (point.x * 2 ** tile.z - tile.x) * IMAGE_SIZE_PX;
      const y = (point.y * 2 ** tile.z - tile.y) * IMAGE_SIZE_PX;
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
  }
  return path;
}

function parseColor(color: string): Buffer {
  return Buffer.from(color.slice(1), 'hex');
}

/**
 * Returns the byte offsets of the pixels that `draw` covers by at least half. Without
 * anti-aliasing a tile has about a dozen colours, which lossless WebP stores as a palette.
 */
function findCoveredOffsets(draw: (context: SKRSContext2D) => void): number[] {
  maskContext.reset();
  draw(maskContext);
  const { data } = maskContext.getImageData(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  const offsets = [];
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) {
    if ((data[offset + ALPHA_OFFSET] ?? 0) >= MIN_COVERAGE_ALPHA) offsets.push(offset);
  }
  return offsets;
}

function drawShapes(context: SKRSContext2D, layer: Layer, tile: TileCoordinates): void {
  const { lineWidthPx, dashPatternPx = [] } = layer.style;
  const shapes = findShapes(layer, tile);
  if (!lineWidthPx) {
    shapes.forEach(shape => context.fill(createPath([shape], tile), 'evenodd'));
    return;
  }
  const widthPx = tile.z === DETAIL_ZOOM ? lineWidthPx.detail : lineWidthPx.overview;
  if (widthPx === undefined) return;
  context.lineWidth = widthPx * PIXEL_RATIO;
  context.lineJoin = 'round';
  context.lineCap = 'round';
  context.setLineDash(dashPatternPx.map(lengthPx => lengthPx * PIXEL_RATIO));
  context.stroke(createPath(shapes, tile));
}

function muteOutsideDistrict(pixels: Buffer, districtPath: Path2D): void {
  const landColor = parseColor(OUTSIDE_DISTRICT_STYLE.landColor);
  const outsidePath = new Path2D(districtPath);
  outsidePath.rect(0, 0, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  for (const offset of findCoveredOffsets(context => context.fill(outsidePath, 'evenodd'))) {
    const alpha = pixels.readUInt8(offset + ALPHA_OFFSET);
    if (alpha === 0) pixels.set(landColor, offset);
    else pixels[offset + ALPHA_OFFSET] = alpha * OUTSIDE_DISTRICT_STYLE.featureOpacity;
  }
}

/** Returns the tile as a lossless WebP image. */
export function renderTile(
  tile: TileCoordinates,
  baseLayers: Layer[],
  districtBoundary: Layer
): Promise<Buffer> {
  const pixels = Buffer.alloc(IMAGE_SIZE_PX ** 2 * CHANNEL_COUNT);
  const districtPath = createPath(districtBoundary.shapeIndex.all(), tile);

  const drawLayer = (layer: Layer): void => {
    const color = parseColor(layer.style.color);
    const offsets = findCoveredOffsets(context => {
      if (!layer.style.isShownOutsideDistrict) context.clip(districtPath, 'evenodd');
      drawShapes(context, layer, tile);
    });
    offsets.forEach(offset => pixels.set(color, offset));
  };

  baseLayers.forEach(drawLayer);
  muteOutsideDistrict(pixels, districtPath);
  drawLayer(districtBoundary);

  const raw = { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX, channels: CHANNEL_COUNT } as const;
  return sharp(pixels, { raw }).webp({ lossless: true, quality: 100, effort: 5 }).toBuffer();
}
