import type { Position } from '@rugiada/contract';
import { memoize, minBy, range, round } from 'es-toolkit';
import RBush, { type BBox } from 'rbush';

import { measureTextWidthPx } from './labelFont';
import {
  LABEL_LINE_HEIGHT,
  LABEL_OFFSET_PX,
  LABEL_STYLES,
  type LabelKind,
  type PlacedLabel,
} from './labelStyles';
import { getBoundingBox, getWorldSizePx, MAP_BOUNDING_BOX, projectPosition } from './projection';
import { MAX_ZOOM } from './tileGrid';

export interface LabelCandidate extends Position {
  name: string;
  kind: LabelKind;
}

type Direction = [x: number, y: number];

interface Placement {
  minZoom: number;
  direction: Direction;
}

/** From the position to the text, in order of preference: below, above, right, left. */
const DIRECTIONS: Direction[] = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
];

const MAX_SINGLE_LINE_LENGTH = 14;

/** About 10 m, which is under a pixel at the highest zoom. */
const COORDINATE_DECIMAL_COUNT = 4;

/** Free space around a label. It is wider at low zooms, where the names would hide the map. */
const MARGIN_PX_BY_ZOOM: Record<number, number> = { 9: 9, 10: 7, 11: 3, 12: 3 };
const DEFAULT_MARGIN_PX = 1;

/** Breaks a long name at the space nearest to its middle. */
function wrapName(name: string): string[] {
  const spaceIndexes = range(name.length).filter(index => name[index] === ' ');
  const breakIndex = minBy(spaceIndexes, index => Math.abs(index - name.length / 2));
  if (name.length <= MAX_SINGLE_LINE_LENGTH || breakIndex === undefined) return [name];
  return [name.slice(0, breakIndex), name.slice(breakIndex + 1)];
}

/** Returns the box of the text, the symbol and the margin, in the units of WorldPoint. */
function getLabelBox(
  candidate: LabelCandidate,
  [directionX, directionY]: Direction,
  zoom: number
): BBox {
  const { fontSizePx, symbolSizePx } = LABEL_STYLES[candidate.kind];
  const lines = wrapName(candidate.name);
  const halfWidthPx = Math.max(...lines.map(line => measureTextWidthPx(line, fontSizePx))) / 2;
  const halfHeightPx = (lines.length * fontSizePx * LABEL_LINE_HEIGHT) / 2;
  const centerXPx = directionX * (halfWidthPx + LABEL_OFFSET_PX);
  const centerYPx = directionY * (halfHeightPx + LABEL_OFFSET_PX);
  const boxPx = getBoundingBox([
    { x: centerXPx - halfWidthPx, y: centerYPx - halfHeightPx },
    { x: centerXPx + halfWidthPx, y: centerYPx + halfHeightPx },
    { x: -symbolSizePx / 2, y: -symbolSizePx / 2 },
    { x: symbolSizePx / 2, y: symbolSizePx / 2 },
  ]);

  const { x, y } = projectPosition([candidate.lon, candidate.lat]);
  const marginPx = MARGIN_PX_BY_ZOOM[zoom] ?? DEFAULT_MARGIN_PX;
  const worldSizePx = getWorldSizePx(zoom);
  return {
    minX: x + (boxPx.minX - marginPx) / worldSizePx,
    minY: y + (boxPx.minY - marginPx) / worldSizePx,
    maxX: x + (boxPx.maxX + marginPx) / worldSizePx,
    maxY: y + (boxPx.maxY + marginPx) / worldSizePx,
  };
}

function isInsideMap(box: BBox): boolean {
  const { minX, minY, maxX, maxY } = MAP_BOUNDING_BOX;
  return box.minX >= minX && box.minY >= minY && box.maxX <= maxX && box.maxY <= maxY;
}

/** In order of preference: the lowest zoom first, then by direction. */
function listPlacements({ kind }: LabelCandidate): Placement[] {
  return range(LABEL_STYLES[kind].minZoom, MAX_ZOOM + 1).flatMap(minZoom =>
    DIRECTIONS.map(direction => ({ minZoom, direction }))
  );
}

function listZoomBoxes(
  candidate: LabelCandidate,
  { minZoom, direction }: Placement
): { zoom: number; box: BBox }[] {
  return range(minZoom, MAX_ZOOM + 1).map(zoom => ({
    zoom,
    box: getLabelBox(candidate, direction, zoom),
  }));
}

function createPlacedLabel(
  { name, kind, lat, lon }: LabelCandidate,
  { minZoom, direction }: Placement
): PlacedLabel {
  const text = wrapName(name).join('\n');
  const roundedLat = round(lat, COORDINATE_DECIMAL_COUNT);
  const roundedLon = round(lon, COORDINATE_DECIMAL_COUNT);
  return [text, kind, roundedLat, roundedLon, minZoom, ...direction];
}

/**
 * Gives each candidate, in order, the lowest zoom from which it overlaps no earlier label. A label
 * therefore neither moves nor disappears when the user zooms in.
 */
export function placeLabels(candidates: LabelCandidate[]): PlacedLabel[] {
  const getBoxIndex = memoize((_zoom: number) => new RBush<BBox>());
  const labels: PlacedLabel[] = [];
  for (const candidate of candidates) {
    const freePlacement = listPlacements(candidate).find(placement =>
      listZoomBoxes(candidate, placement).every(
        ({ zoom, box }) => isInsideMap(box) && !getBoxIndex(zoom).collides(box)
      )
    );
    if (!freePlacement) continue;
    for (const { zoom, box } of listZoomBoxes(candidate, freePlacement)) {
      getBoxIndex(zoom).insert(box);
    }
    labels.push(createPlacedLabel(candidate, freePlacement));
  }
  return labels;
}
