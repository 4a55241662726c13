import {
  addOutline,
  applyOpacity,
  fillPath,
  repeatShapes,
  type Shape,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { SYMPTOM_COLORS as COLORS } from '@/theme/illustrationColors';

import { drawBlotch, drawSpeckles, type Patch } from './textures';
import {
  BLACK_BERRY,
  CLOSE_UP_BACKGROUND,
  drawVineLeaf,
  GREEN_BERRY,
  repeatBerry,
  ROTTEN_BERRY,
} from './vineParts';

const OIL_SPOTS: Patch[] = [
  [50, 68, 14],
  [110, 86, 13],
  [87, 46, 9],
  [42, 113, 9],
  [123, 55, 6],
];

export function drawOilSpots(): Shape[] {
  return [
    ...drawVineLeaf(COLORS.vineLeaf),
    ...OIL_SPOTS.flatMap(spot => drawBlotch(COLORS.chlorosis, 0.42, spot)),
    ...drawBlotch(COLORS.necrosis, 0.35, [50, 68, 6]),
  ];
}

/** The leaf of `drawOilSpots` turned over, so that the mould lies under the same spots. */
export function drawDownyUnderside(): Shape[] {
  return transformShapes('translate(160 0) scale(-1 1)', [
    ...drawVineLeaf(COLORS.vineLeafUnderside),
    ...OIL_SPOTS.flatMap(([x, y, radius]) => [
      ...drawBlotch(COLORS.whiteMould, 0.26, [x, y, radius]),
      drawSpeckles(COLORS.whiteMould, 1, [x, y, radius + 2]),
    ]),
  ]);
}

function drawPowder(patches: Patch[]): Shape[] {
  return patches.flatMap(([x, y, radius]) => [
    ...drawBlotch(COLORS.ashPowder, 0.17, [x, y, radius]),
    applyOpacity(0.85, drawSpeckles(COLORS.ashPowder, 0.55, [x, y, radius + 3])),
  ]);
}

export function drawPowderyLeaf(): Shape[] {
  return [
    ...drawVineLeaf(COLORS.vineLeaf),
    ...drawPowder([
      [40, 63, 15],
      [60, 80, 17],
      [80, 42, 13],
      [82, 60, 12],
      [121, 64, 13],
      [105, 79, 14],
      [122, 116, 12],
      [106, 110, 10],
      [46, 116, 10],
    ]),
  ];
}

export function drawSplitBerries(): Shape[] {
  return [
    ...CLOSE_UP_BACKGROUND,
    ...drawPowder([
      [58, 43, 20],
      [116, 50, 19],
      [28, 84, 16],
    ]),
    ...repeatBerry(GREEN_BERRY, 28, '127,100'),
    ...drawPowder([[130, 98, 18]]),
    strokePath(COLORS.necrosisShadow, 2, 'M104 38l8 4 4 7 9 3 4 7'),
    ...repeatBerry(GREEN_BERRY, 40, '78,112'),
    ...drawPowder([[77, 111, 31]]),
    addOutline(
      COLORS.necrosis,
      1.6,
      fillPath(
        COLORS.cavity,
        'M60 78l9 9 4 8 10 5 11-2 7-4 11-1-11 8-6 10-1 11-5 8 1 9-5 11-1-12-6-9-6-13-1-11-5-9-1-8Z'
      )
    ),
    ...repeatShapes(
      ['translate(80 113) rotate(-22) scale(.85)', 'translate(88 114) rotate(8) scale(.85)'],
      [
        addOutline(
          COLORS.necrosisShadow,
          0.7,
          fillPath(COLORS.grapeSeed, 'M0-13C2-8 5-2 5 4c0 8-10 8-10 0 0-6 3-12 5-17Z')
        ),
      ]
    ),
  ];
}

function drawGreyMould(patches: Patch[]): Shape[] {
  return [
    ...patches.flatMap(patch => drawBlotch(COLORS.greyMould, 0.5, patch)),
    ...patches.flatMap(([x, y, radius]) => [
      drawSpeckles(COLORS.greyMould, 1.1, [x, y, radius * 1.3]),
      drawSpeckles(COLORS.barkShadow, 0.5, [x, y, radius]),
      drawSpeckles(COLORS.ashPowder, 0.7, [x, y, radius * 1.2]),
    ]),
  ];
}

export function drawMouldyBunch(): Shape[] {
  return [
    strokePath(COLORS.greenStem, 4, 'M82 10q-3 12-2 30'),
    strokePath(COLORS.necrosis, 5, 'M48 12q32-6 66-2'),
    ...repeatBerry(
      BLACK_BERRY,
      12.5,
      '80,142 68,124 91,124 56,104 102,104 46,82 114,82 36,58 124,58 46,40 114,40 68,36 92,36 57,60 79,108 80,55'
    ),
    ...repeatBerry(ROTTEN_BERRY, 13, '103,61 68,82 97,98 82,70 94,80 78,95'),
    ...drawGreyMould([
      [90, 76, 11],
      [78, 88, 9],
      [96, 92, 6],
    ]),
  ];
}

export function drawMouldyBerries(): Shape[] {
  return [
    ...CLOSE_UP_BACKGROUND,
    ...drawBlotch(COLORS.necrosis, 0.35, [112, 61, 17]),
    ...repeatBerry(ROTTEN_BERRY, 28, '127,100'),
    ...repeatBerry(ROTTEN_BERRY, 40, '78,112'),
    ...drawGreyMould([
      [92, 101, 18],
      [121, 95, 13],
      [72, 114, 10],
      [104, 122, 8],
    ]),
  ];
}
