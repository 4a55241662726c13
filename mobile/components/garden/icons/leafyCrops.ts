import {
  addOutline,
  fillCircles,
  fillPath,
  repeatShapes,
  type Shape,
  strokePath,
} from '@/components/artwork/shapes';
import { CROP_ICON_COLORS as COLORS } from '@/theme/illustrationColors';

import { MIRROR_TRANSFORMS } from './viewBox';

/** Repeats an upright leaf, rotated by each of `anglesDeg` around the base of its stem. */
function drawLeafBunch(anglesDeg: number[], leaf: Shape[]): Shape[] {
  return repeatShapes(
    anglesDeg.map(angleDeg => `rotate(${angleDeg} 16 28)`),
    leaf
  );
}

export const LEAFY_CROP_ICONS = {
  basil: [
    strokePath(COLORS.darkGreen, 1.8, 'M16 30V16'),
    ...repeatShapes(
      [
        'translate(16 24) rotate(-72) scale(.88)',
        'translate(16 24) rotate(72) scale(.88)',
        'translate(16 18)',
      ],
      [
        fillPath(COLORS.green, 'M0 0C-9-3-7-12 0-17 7-12 9-3 0 0Z'),
        strokePath(COLORS.paleGreen, 0.9, 'M0-1v-11M-3-7l3 3 3-3'),
      ]
    ),
  ],
  rocket: drawLeafBunch(
    [-20, 20],
    [
      fillPath(
        COLORS.green,
        'M16 1c4 2 4 6 1.7 8q5-2 3.8 1-1 2-4 3.5 5-1 3.5 1.5-1 1.5-3.7 2.5 4 0 2 2L16 22l-3.3-2.5q-2-2 2-2-2.7-1-3.7-2.5-1.5-2.5 3.5-1.5-3-1.5-4-3.5-1.2-3 3.8-1C12 7 12 3 16 1Z'
      ),
      strokePath(COLORS.darkGreen, 1.2, 'M16 6v24.5'),
    ]
  ),
  lettuce: [
    fillCircles(COLORS.green, 4.5, '6,14 9,8.5 16,6.5 23,8.5 26,14'),
    fillPath(COLORS.green, 'M3 16 9 8h14l6 8c-1 18-25 18-26 0Z'),
    fillPath(
      COLORS.paleGreen,
      'M16 28C9 24 7 16 10 13q0-4 4-3.5 2-2 4 0 4-.5 4 3.5c3 3 1 11-6 15Z'
    ),
    strokePath(COLORS.green, 0.9, 'M16 24V13M13 15.5l3 3 3-3'),
    ...repeatShapes(MIRROR_TRANSFORMS, [
      fillPath(COLORS.lightGreen, 'M17 29.5C8 30 4 25 3.5 19q0-4 4-3 4-1 4.5 3 4 1 5 10.5Z'),
      strokePath(COLORS.paleGreen, 1, 'M8 20.5l6.5 7'),
    ]),
  ],
  endive: [
    ...repeatShapes(
      [0, 60, 120, 180, 240, 300].map(angleDeg => `rotate(${angleDeg} 16 16)`),
      [
        fillCircles(COLORS.green, 2.4, '16,3.4 12.5,4.8 19.5,4.8 11.5,8 16,7 20.5,8'),
        strokePath(COLORS.paleGreen, 0.9, 'M16 8V4.5'),
      ]
    ),
    fillCircles(COLORS.lightGreen, 3.6, '13,10.7 19,10.7 22,16 19,21.3 13,21.3 10,16'),
    fillCircles(COLORS.paleGreen, 2.4, '16,12.5 19,14.2 19,17.8 16,19.5 13,17.8 13,14.2'),
    fillCircles(COLORS.yellow, 1.6, '16,14.8 17.1,16.7 14.9,16.7'),
  ],
  chicory: drawLeafBunch(
    [-25, 25, 0],
    [
      addOutline(
        COLORS.lightGreen,
        0.5,
        fillPath(
          COLORS.darkGreen,
          'M16 1l3 5-1 1 2.5 3-2 1 2 3.5-2.2.5 1.2 4L16 25l-3.5-6 1.2-4-2.2-.5 2-3.5-2-1L14 7l-1-1Z'
        )
      ),
      addOutline(COLORS.lightGreen, 0.5, fillPath(COLORS.paleGreen, 'M16 7l1.5 23h-3Z')),
    ]
  ),
  spinach: repeatShapes(
    ['translate(17 28) rotate(-27) scale(.9)', 'translate(14 28) rotate(22)'],
    [
      addOutline(
        COLORS.lightGreen,
        0.6,
        fillPath(COLORS.darkGreen, 'M0-7C-12-7-8-22 0-27 8-22 12-7 0-7Z')
      ),
      strokePath(COLORS.lightGreen, 0.9, 'M0-8v-14M-4.5-14 0-10.5 4.5-14M-3-19l3 3 3-3'),
      strokePath(COLORS.lightGreen, 1.8, 'M0-8V2'),
    ]
  ),
  chard: repeatShapes(
    ['translate(17 30) rotate(-20) scale(.92)', 'translate(15 30) rotate(17)'],
    [
      addOutline(
        COLORS.lightGreen,
        0.6,
        fillPath(
          COLORS.darkGreen,
          'M0-9q-6 1-6-4-3-2-1-5.5-1.5-4 2-5.5 1-4.5 5-4.5t5 4.5q3.5 1.5 2 5.5 2 3.5-1 5.5 0 5-6 4Z'
        )
      ),
      addOutline(COLORS.lightGreen, 0.7, fillPath(COLORS.ivory, 'M0-25Q2-12 2.5 0h-5Q-2-12 0-25Z')),
      strokePath(COLORS.ivory, 0.8, 'M-3-22l3 4 3-4M-4.5-16.5 0-12l4.5-4.5'),
    ]
  ),
  parsley: [
    strokePath(COLORS.lightGreen, 1.5, 'M16 30.5V12M10 20l6 5 6-5'),
    ...repeatShapes(
      [
        'translate(16 14)',
        'translate(12 21.5) rotate(-62) scale(.85)',
        'translate(20 21.5) rotate(62) scale(.85)',
      ],
      [
        addOutline(
          COLORS.green,
          1,
          fillPath(
            COLORS.green,
            'M0 0-5.5-2l1-1.5L-7-6l2-.5V-9l3 1.5-1-3h1.7L0-12.5l1.3 2H3l-1 3L5-9v2.5L7-6 4.5-3.5l1 1.5Z'
          )
        ),
        strokePath(COLORS.darkGreen, 0.8, 'M0 0v-8.5M-3.5-5.5 0-2l3.5-3.5'),
      ]
    ),
  ],
};
