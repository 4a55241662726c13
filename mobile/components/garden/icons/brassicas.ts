import {
  addOutline,
  fillCircles,
  fillPath,
  repeatShapes,
  type Shape,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { CROP_ICON_COLORS as COLORS } from '@/theme/illustrationColors';

import { MIRROR_TRANSFORMS } from './viewBox';

const OUTER_LEAF_PATH = 'M2 12c8 0 15 7 16 17.5C6 31 1 22 2 12Z';

/** A loose shoot with side leaves and a small head of buds. */
function drawSproutingShoot(leafColor: string, headColor: string, budColor: string): Shape[] {
  return [
    ...repeatShapes(MIRROR_TRANSFORMS, [
      fillPath(leafColor, 'M15 27q-6 1-7-3-5-1-4.5-5Q0 15 2 11q5 0 6.5 3.5 4 1 3.5 5 3 2 3 7.5Z'),
      strokePath(COLORS.paleGreen, 0.9, 'M5 15l10 12'),
    ]),
    strokePath(COLORS.lightGreen, 2.6, 'M16 30V10M16 18l-3.5-7M16 18l3.5-7'),
    fillCircles(headColor, 3.8, '11.5,8.5 16,5.5 20.5,8.5 16,9'),
    fillCircles(budColor, 0.95, '10.5,8 13.5,9.7 14.5,5.5 17.5,4.2 17.5,8.2 21.3,8.3'),
  ];
}

export const BRASSICA_ICONS = {
  cabbage: [
    addOutline(COLORS.green, 1, fillCircles(COLORS.paleGreen, 11, '16,15')),
    strokePath(COLORS.green, 1, 'M9 7q10 3 11 15M22 6q-4 1-7 4'),
    ...repeatShapes(MIRROR_TRANSFORMS, [
      addOutline(COLORS.green, 1, fillPath(COLORS.lightGreen, OUTER_LEAF_PATH)),
      strokePath(COLORS.paleGreen, 1, 'M6 17l9 10M9.5 21H6M11.5 23v-4'),
    ]),
  ],
  savoy_cabbage: [
    fillCircles(COLORS.darkGreen, 5.5, '16,7 23,10 25,17 21.5,23.5 10.5,23.5 7,17 9,10 16,25'),
    fillCircles(COLORS.lightGreen, 9.5, '16,16'),
    strokePath(
      COLORS.darkGreen,
      0.9,
      'M16 25V8M16 22q-5-1-7.5-6M16 22q5-1 7.5-6M16 16.5q-4-1.5-5-6M16 16.5q4-1.5 5-6M12 20l.3-3M20 20l-.3-3M12.3 13.5H9.5M19.7 13.5h2.8M14 9.5l2 2 2-2'
    ),
    strokePath(
      COLORS.lightGreen,
      0.9,
      'M16 5V3.5M24.5 8.5l1-1M27 17h1.5M23 25l1 1M9 25l-1 1M5 17H3.5M7.5 8.5l-1-1'
    ),
  ],
  cauliflower: [
    fillCircles(COLORS.ivoryOutline, 5.4, '8.5,14.5 12,8.5 20,8.5 23.5,14.5'),
    fillCircles(COLORS.ivory, 4.5, '8.5,14.5 12,8.5 20,8.5 23.5,14.5'),
    fillCircles(COLORS.ivory, 9, '16,16'),
    strokePath(
      COLORS.ivoryOutline,
      0.9,
      'M7.5 14q1-3.5 4.5-2.5 1.5-3.5 5-2M14 19q-.5-4 3.5-4 2.5-3.5 6-.5M20 8q1.5.3 2 2'
    ),
    ...repeatShapes(MIRROR_TRANSFORMS, [
      fillPath(COLORS.green, 'M1.5 14C10 15 16 21 17.5 30 7 31 1 23 1.5 14Z'),
      strokePath(COLORS.paleGreen, 1.1, 'M5.5 19l9 9'),
    ]),
  ],
  broccoli: [
    fillPath(COLORS.lightGreen, 'M7 16h5l2.5 4v-5h3v5l2.5-4h5q-6 6-5 13-4 2-8 0 1-7-5-13Z'),
    fillCircles(COLORS.darkGreen, 5.3, '7.3,13.5 11,7.8 18,7 24.7,13.5 22,9 16,12.5'),
    fillCircles(COLORS.lightGreen, 0.9, '6,13 9.5,15 10,8 13.5,11.5 16,6 18.5,13 21,8.5 25.5,13.5'),
  ],
  paternopoli_broccoli: drawSproutingShoot(COLORS.darkSage, COLORS.darkGreen, COLORS.paleSage),
  broccoli_rabe: drawSproutingShoot(COLORS.darkGreen, COLORS.green, COLORS.yellow),
  kale: transformShapes('rotate(30 16 16)', [
    ...repeatShapes(MIRROR_TRANSFORMS, [
      fillCircles(
        COLORS.darkSage,
        3.4,
        '16,3.5 12.3,6 10.3,10.5 10,15.5 11.5,20 14,23 15,9 15,13 15,17'
      ),
    ]),
    strokePath(
      COLORS.paleSage,
      1,
      'M16 5v20M13 7.5l3 3 3-3M11 11.5l5 4.5 5-4.5M11.5 17.5l4.5 4 4.5-4'
    ),
    strokePath(COLORS.sage, 2.2, 'M16 24v8'),
  ]),
};
