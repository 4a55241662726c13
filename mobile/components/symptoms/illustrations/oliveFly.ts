import {
  addOutline,
  applyOpacity,
  fillCircles,
  fillEllipse,
  fillPath,
  repeatShapes,
  type Shape,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { SYMPTOM_COLORS as COLORS } from '@/theme/illustrationColors';

import { drawOliveBranch, drawOliveLeaf } from './oliveParts';
import { drawBlotch } from './textures';

const OLIVE_SKIN = fillEllipse(COLORS.oliveFruitShadow, [0, 0], 33, 45);

/** The triangular oviposition puncture above, and the round exit hole below. */
const STUNG_OLIVE = [
  OLIVE_SKIN,
  fillEllipse(COLORS.oliveFruit, [-1.5, -1.5], 30, 42),
  applyOpacity(0.45, strokePath(COLORS.highlight, 3.5, 'M-23-12q2-14 11-21')),
  ...drawBlotch(COLORS.oliveLeaf, 0.2, [7, -14, 9]),
  addOutline(COLORS.necrosis, 1.2, fillPath(COLORS.necrosisShadow, 'M4-17l7 1-4.5 6.5Z')),
  ...drawBlotch(COLORS.necrosis, 0.3, [-5, 18, 13]),
  addOutline(COLORS.olivePulp, 1, fillCircles(COLORS.cavity, 4.5, '-5,19')),
];

const CUT_OLIVE = [
  OLIVE_SKIN,
  fillEllipse(COLORS.olivePulp, [0, 0], 30, 42),
  addOutline(
    COLORS.necrosis,
    1,
    fillPath(COLORS.gall, 'M-4-27c14 10 14 42 0 54-14-12-14-44 0-54Z')
  ),
  strokePath(COLORS.necrosis, 0.7, 'M-6-16q-4 16 0 32M-1-14q3 14 0 26'),
  fillPath(
    COLORS.necrosisShadow,
    'M11-38c-4 7 9 8 9 17 0 7 8 10 8 23S20 34 9 35C0 35 3 26 7 20s3-16 5-24 5-10 3-16-9-10-4-18Z'
  ),
  fillPath(COLORS.insectIvory, 'M20-7c6 12 4 26-4 35-4 4-10-1-7-5 7-9 9-18 11-30Z'),
  strokePath(COLORS.caterpillar, 0.7, 'M18.5 2h4M17 7l6 1M15.5 12l6.5 2M13 16.5l7 3M10.5 21l6.5 4'),
  fillCircles(COLORS.insectBlack, 0.8, '20.2,-5.5'),
];

export function drawInfestedOlives(): Shape[] {
  return [
    strokePath(COLORS.greenStem, 2.2, 'M58 27Q46 38 44 60M96 24q16 14 19 42'),
    ...transformShapes('translate(98 23) rotate(-6) scale(.56)', drawOliveLeaf(COLORS.oliveLeaf)),
    ...drawOliveBranch(2.5, 'M14 20q40 12 84 3'),
    ...transformShapes('translate(42 98) rotate(5)', STUNG_OLIVE),
    ...transformShapes('translate(118 106) rotate(-5)', CUT_OLIVE),
  ];
}

const BOTH_SIDES = ['scale(1)', 'scale(-1 1)'];

const FLY_BODY = [
  ...repeatShapes(BOTH_SIDES, [
    strokePath(COLORS.insectAmber, 1.8, 'M9-26l13-8 4-14M11-17l19-5 11-9M9-4l15 22 2 22M2-45l3-8'),
  ]),
  strokePath(COLORS.insectBlack, 1.2, 'M0 44v10'),
  fillPath(COLORS.insectBlack, 'M-4.5 35h9L1.5 47h-3Z'),
  addOutline(
    COLORS.necrosisShadow,
    0.8,
    fillPath(COLORS.insectAmber, 'M-6 0C-20 14-14 32 0 39 14 32 20 14 6 0Z')
  ),
  addOutline(COLORS.necrosisShadow, 0.8, fillEllipse(COLORS.insectAmber, [0, -38], 11, 8)),
  addOutline(COLORS.insectAmber, 1.5, fillEllipse(COLORS.insectBlack, [0, -16], 13, 16)),
  strokePath(COLORS.greyMould, 2.4, 'M-3.5-27v19M3.5-27v19'),
  addOutline(COLORS.necrosisShadow, 0.6, fillPath(COLORS.insectIvory, 'M-6.5-4h13C5 6-5 6-6.5-4Z')),
  ...repeatShapes(BOTH_SIDES, [
    fillEllipse(COLORS.oliveLeafOutline, [8, -39], 4, 5.5),
    fillEllipse(COLORS.insectIvory, [10, -25], 2, 3),
    strokePath(COLORS.insectBlack, 3.4, 'M7 11h3.5M7.5 18h4.5M7 25h3'),
  ]),
];

/** Clear except for the dark spot at the tip, which separates the species from other fruit flies. */
const FLY_WING = transformShapes('translate(11 -15) rotate(24)', [
  applyOpacity(0.7, fillPath(COLORS.highlight, 'M0 0C16-8 56-13 59-2 60 10 20 20 0 0Z')),
  strokePath(
    COLORS.necrosisShadow,
    0.6,
    'M0 0C16-8 56-13 59-2 60 10 20 20 0 0l50-7M0 0l58-2M0 0l54 5M0 0l38 11M32-1v4M42 4l-3 7'
  ),
  fillEllipse(COLORS.insectBlack, [55, -3.5], 3.6, 2.8),
]);

export function drawTrappedFly(): Shape[] {
  return [
    fillPath(
      COLORS.stickyTrap,
      'M16 10h128q10 0 10 10v122q0 10-10 10H16q-10 0-10-10V20q0-10 10-10Z'
    ),
    strokePath(COLORS.stickyTrapGrid, 0.8, 'M32 11v140M128 11v140M7 34h146M7 128h146'),
    ...transformShapes('translate(80 80) scale(1.05)', [
      ...FLY_BODY,
      ...repeatShapes(BOTH_SIDES, FLY_WING),
    ]),
  ];
}
