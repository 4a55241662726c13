import {
  addOutline,
  fillCircles,
  fillEllipse,
  repeatShapes,
  type Shape,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { SYMPTOM_COLORS as COLORS } from '@/theme/illustrationColors';

import { drawBlotch, drawSpeckles } from './textures';
import { CLOSE_UP_BACKGROUND, GREEN_BERRY, repeatBerry, ROTTEN_BERRY } from './vineParts';

const CATERPILLAR_PATH = 'M0 0C10-13 22-11 31-3S47 5 53-2';

const CATERPILLAR = [
  strokePath(
    COLORS.necrosisShadow,
    1.2,
    'M6-2l2 3M11-5l1 4M16-5v3M27 0l-2 2M32 4l-2 2M38 6l-1 3M44 6v3'
  ),
  strokePath(COLORS.necrosisShadow, 9.6, CATERPILLAR_PATH),
  strokePath(COLORS.caterpillar, 8, CATERPILLAR_PATH),
  strokePath(
    COLORS.necrosis,
    0.6,
    'M7-11l3 7M13-12.5l1 7.5M20-12.5l-1 7.5M26-11l-3 7M32-7.5l-5 6M36-4l-4 6.5M40-2l-2 7.5M44-1.5l1 7.5M48-2.5l3 6.5'
  ),
  strokePath(COLORS.necrosisShadow, 3, 'M1.5-6l3 3'),
  addOutline(COLORS.necrosisShadow, 0.8, fillCircles(COLORS.insectAmber, 4.2, '-1,1')),
];

function drawFlowerBuds(budColor: string, outlineColor: string): Shape[] {
  return [
    strokePath(
      COLORS.greenStem,
      1.5,
      'M0 0h32M12 0l4-7M12 0l4 7M20 0l5-9M20 0l5 9M26 0l7-6M26 0l7 6'
    ),
    addOutline(
      outlineColor,
      0.8,
      fillCircles(budColor, 3.6, '16,-7 16,7 24,-10 24,10 32,-7 32,7 37,0 21,0 29,0')
    ),
  ];
}

export function drawWebbedFlowerCluster(): Shape[] {
  return [
    strokePath(COLORS.greenStem, 3.5, 'M78 8q-6 40 0 112'),
    ...repeatShapes(
      [
        'translate(75 28) rotate(170) scale(1.3)',
        'translate(76 26) rotate(5) scale(1.25)',
        'translate(75 55) rotate(160) scale(1.15)',
        'translate(76 82) rotate(150)',
        'translate(77 104) rotate(142) scale(.85)',
        'translate(77 104) rotate(35) scale(.9)',
        'translate(78 117) rotate(88) scale(.9)',
      ],
      drawFlowerBuds(COLORS.greenBerry, COLORS.vineLeafOutline)
    ),
    ...drawBlotch(COLORS.necrosisShadow, 0.8, [104, 74, 15]),
    ...repeatShapes(
      [
        'translate(76 62) rotate(8) scale(1.25)',
        'translate(76 76) rotate(12) scale(1.2)',
        'translate(76 68) rotate(12)',
      ],
      drawFlowerBuds(COLORS.gall, COLORS.necrosisShadow)
    ),
    ...drawBlotch(COLORS.highlight, 0.1, [104, 74, 17]),
    strokePath(
      COLORS.highlight,
      0.6,
      'M80 62q24 14 46 6M92 54q8 24 24 36M110 52Q104 76 90 90M82 80q22-6 38-22M84 70q20 4 38 16M100 52q4 22 2 44M86 86q20-8 40-10M92 56q14 6 26 2-2 14 4 26-16 0-28 8 2-18-2-36'
    ),
  ];
}

export function drawBoredBerries(): Shape[] {
  return [
    ...CLOSE_UP_BACKGROUND,
    ...repeatBerry(ROTTEN_BERRY, 26, '127,96'),
    ...repeatBerry(GREEN_BERRY, 40, '78,112'),
    ...repeatShapes(
      ['translate(60 110)', 'translate(66 50) scale(.65)'],
      [
        ...drawBlotch(COLORS.necrosis, 0.35, [0, 0, 13]),
        fillEllipse(COLORS.cavity, [0, 0], 5.5, 6),
        drawSpeckles(COLORS.necrosisShadow, 1, [1, 11, 6]),
      ]
    ),
    fillCircles(COLORS.cavity, 3.5, '128,88'),
    strokePath(
      COLORS.highlight,
      0.6,
      'M74 54q20 22 48 28M78 64q16 4 34-6M82 52q2 22 14 38M106 54Q98 74 78 84M116 66q-6 16-18 24M86 86q16-10 34 2'
    ),
    ...transformShapes('translate(70 113) rotate(10)', CATERPILLAR),
  ];
}
