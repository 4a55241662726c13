import {
  addOutline,
  fillCircles,
  fillEllipse,
  fillPath,
  repeatShapes,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { CROP_ICON_COLORS as COLORS } from '@/theme/illustrationColors';

const BEAN_PATH = 'M-7 0c0-5 4-5 7-3.5C3-5 7-5 7 0c0 6.5-14 6.5-14 0Z';

export const LEGUME_ICONS = {
  green_bean: repeatShapes(
    ['translate(-3.5 -3)', 'rotate(-14 25 3) translate(-1 0)', 'rotate(-26 25 3) translate(2 0)'],
    [
      fillPath(COLORS.green, 'M23 7C19 16 13 20 4 23c9 3 20-5 22.5-14.5Q26 5.5 23 7Z'),
      strokePath(COLORS.paleGreen, 0.8, 'M23 12q-4 7-11 9.5'),
      strokePath(COLORS.darkGreen, 1.4, 'M25 7l1-2.5'),
    ]
  ),
  shelling_bean: repeatShapes(
    ['translate(12 9) rotate(-25) scale(1.25)', 'translate(20 22) rotate(-25) scale(1.35)'],
    [
      addOutline(COLORS.brown, 0.7, fillPath(COLORS.beige, BEAN_PATH)),
      strokePath(COLORS.magenta, 1.1, 'M-5-1.5v1.5M-3 2.5l2 .5M-2.5-1l2 1M2 2.8l2-.8M2.5-.5l2-1.5'),
    ]
  ),
  broad_bean: [
    ...transformShapes('translate(-2.5 -2) rotate(42 16 16)', [
      fillPath(
        COLORS.green,
        'M16 1c6 2 5.5 7 4 9 1.5 2 1.5 5 0 7 1.5 2 1.5 5 0 7q1 5-4 9-5-4-4-9c-1.5-2-1.5-5 0-7-1.5-2-1.5-5 0-7-1.5-2-2-7 4-9Z'
      ),
      strokePath(COLORS.paleGreen, 1.2, 'M14.2 6v1.5M14 12.5v2M14 19.5v2'),
    ]),
    ...repeatShapes(
      ['translate(25 18) rotate(-50) scale(.75)', 'translate(17.5 26.5) rotate(-10) scale(.8)'],
      [
        addOutline(COLORS.darkGreen, 0.9, fillPath(COLORS.lightGreen, BEAN_PATH)),
        strokePath(COLORS.darkGreen, 1.4, 'M4.5-1.5v2'),
      ]
    ),
  ],
  pea: transformShapes('rotate(-38 16 16)', [
    fillPath(COLORS.green, 'M-1 13C7 8 25 8 31 14 28 26 4 27-1 13Z'),
    fillPath(COLORS.darkGreen, 'M1 13.5c8-3.5 21-3.5 28 .7-5 7.5-22 8-28-.7Z'),
    fillCircles(COLORS.paleGreen, 2.7, '6.8,14.8 12.5,15.4 18.2,15.4 23.9,14.9'),
    strokePath(COLORS.darkGreen, 1.6, 'M30.5 14q3 0 2.5 3.5'),
  ]),
  chickpea: repeatShapes(
    ['translate(16 10)', 'translate(9 22) rotate(-70)', 'translate(23 22) rotate(50)'],
    [
      addOutline(
        COLORS.brown,
        0.8,
        fillPath(COLORS.tan, 'M2-7.5C3-5 6-4 6 0A6 6 0 0 1-6 0c0-5 5-6 8-7.5Z')
      ),
      strokePath(COLORS.brown, 0.9, 'M1.5-4Q-1-1 .5 2.5'),
      strokePath(COLORS.beige, 1.2, 'M-3.7 0q0-1.5 1-2.5'),
    ]
  ),
  lentil: repeatShapes(
    [
      'translate(16 9) rotate(-15)',
      'translate(11 16) rotate(-25)',
      'translate(21 16) rotate(20)',
      'translate(6.3 23) rotate(-10)',
      'translate(25.7 23) rotate(10)',
      'translate(16 24)',
    ],
    [
      fillEllipse(COLORS.brown, [0, 0], 4.8, 3.6),
      fillEllipse(COLORS.darkOrange, [0, -0.6], 4.3, 2.8),
      strokePath(COLORS.beige, 0.9, 'M-2.3-1q1-1 2.5-1'),
    ]
  ),
};
