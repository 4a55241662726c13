import {
  addOutline,
  applyOpacity,
  fillCircles,
  fillPath,
  parsePoints,
  repeatShapes,
  type Shape,
  strokePath,
} from '@/components/artwork/shapes';
import { SYMPTOM_COLORS as COLORS } from '@/theme/illustrationColors';

const HALF_LEAF_PATH =
  'M0-99 9-85 14-86 17-77 22-76 23-67 27-64 23-57 19-47 30-58 37-65 41-63 49-67 52-64 68-69 66-54 70-52 67-43 70-39 64-32 65-28 57-23 46-17 56-14 65-12 65-7 76 3 64 12 66 16 58 22 58 27 48 29 47 34 37 35 35 39 25 37 21 39 14 31Q4 20 7 9 6 2 0 0';

export function drawVineLeaf(bladeColor: string): Shape[] {
  const halves = ['translate(80 106)', 'translate(80 106) scale(-1 1)'];
  return [
    ...repeatShapes(halves, [
      addOutline(COLORS.vineLeafOutline, 1, fillPath(bladeColor, HALF_LEAF_PATH)),
    ]),
    strokePath(COLORS.greenStem, 3.5, 'M80 107q-1 26 4 47'),
    ...repeatShapes(halves, [
      strokePath(COLORS.vineVein, 1.5, 'M0 0v-90M0 0q28-26 61-62M0 0q34-4 67 3M0 0q20 2 34 28'),
      strokePath(
        COLORS.vineVein,
        0.7,
        'M0-26l12-15M0-48l16-18M0-67l9-11M25-24l4-25M25-24l24-3M41-41l3-17M41-41l19-3M28-2l20 21M44-1l10-8M46 0l11 12M19 9l1 20'
      ),
    ]),
  ];
}

/** Every berry is drawn around the origin with this radius, and scaled by `repeatBerry`. */
const BERRY_RADIUS = 10;

function drawBerry(skinColor: string, shadowColor: string): Shape[] {
  return [
    fillCircles(shadowColor, BERRY_RADIUS, '0,0'),
    fillCircles(skinColor, 8.9, '-.5,-.6'),
    applyOpacity(0.45, strokePath(COLORS.highlight, 1.2, 'M-6.5-2.5q.8-3 3.8-4')),
  ];
}

export const GREEN_BERRY = drawBerry(COLORS.greenBerry, COLORS.greenBerryShadow);
export const BLACK_BERRY = drawBerry(COLORS.blackBerry, COLORS.blackBerryShadow);
export const ROTTEN_BERRY = [
  ...drawBerry(COLORS.necrosis, COLORS.necrosisShadow),
  strokePath(
    COLORS.necrosisShadow,
    0.35,
    'M-7.5 1q1 1.5 1.3 3.5M-5 1.5q.3 3 2.5 5M6.5-4q-.3 2 1 4M1 7.5q2-1.5 3.5-1.5M5 4.5q.3-1.5 1.8-2.7'
  ),
];

/** `centers` has the syntax of `parsePoints`. */
export function repeatBerry(berry: Shape[], radius: number, centers: string): Shape[] {
  const transforms = parsePoints(centers).map(
    ([x, y]) => `translate(${x} ${y}) scale(${radius / BERRY_RADIUS})`
  );
  return repeatShapes(transforms, berry);
}

/** The stalk and the healthy berries behind the subject of a close-up. */
export const CLOSE_UP_BACKGROUND = [
  strokePath(COLORS.greenStem, 4.5, 'M98 6q-9 14-12 70'),
  ...repeatBerry(GREEN_BERRY, 29, '60,46 114,52 34,86'),
];
