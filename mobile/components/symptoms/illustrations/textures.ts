import { range, round } from 'es-toolkit';

import {
  applyOpacity,
  fillPath,
  formatEllipsePath,
  type Point,
  type Shape,
  transformShapes,
} from '@/components/artwork/shapes';

/** A roughly circular area of a drawing. */
export type Patch = readonly [x: number, y: number, radius: number];

/** An irregular outline of radius 1 around the origin. */
const UNIT_BLOTCH_PATH = 'M-1 0C-1.1-.6-.6-.8-.2-.95S.6-1 .8-.55 1.1.2.75.6.1 1.05-.35.9-.9.5-1 0Z';
const BLOTCH_LAYER_SCALES = [1.15, 1, 0.85, 0.65];

/** Overlays translucent outlines, so that the colour fades towards the edge. */
export function drawBlotch(color: string, layerOpacity: number, [x, y, radius]: Patch): Shape[] {
  return BLOTCH_LAYER_SCALES.flatMap(scale =>
    // The position doubles as the angle, so that no two blotches have the same outline.
    transformShapes(`translate(${x} ${y}) rotate(${x * y}) scale(${radius * scale})`, [
      applyOpacity(layerOpacity, fillPath(color, UNIT_BLOTCH_PATH)),
    ])
  );
}

const SPECKLES_PER_SQUARE_UNIT = 0.13;

/** Scatters dots at fixed, irregular positions that are denser towards the centre. */
export function drawSpeckles(color: string, dotRadius: number, [x, y, radius]: Patch): Shape {
  const dotCount = Math.round(Math.PI * radius ** 2 * SPECKLES_PER_SQUARE_UNIT);
  const dotPaths = range(dotCount).map(index => {
    const angleRad = index ** 2;
    const distance = radius * (index / dotCount) ** 0.6;
    const center: Point = [
      round(x + distance * Math.cos(angleRad), 1),
      round(y + distance * Math.sin(angleRad), 1),
    ];
    return formatEllipsePath(center, dotRadius, dotRadius);
  });
  return fillPath(color, dotPaths.join(''));
}
