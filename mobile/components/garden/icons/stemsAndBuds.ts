import {
  addOutline,
  fillCircles,
  fillPath,
  repeatShapes,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { CROP_ICON_COLORS as COLORS } from '@/theme/illustrationColors';

const BRACT_PATH = 'M0 0C-7-1-5-7 0-11 5-7 7-1 0 0Z';

export const STEM_AND_BUD_ICONS = {
  fennel: [
    ...repeatShapes(
      ['rotate(-26 16 24)', 'rotate(26 16 24)', 'rotate(0)'],
      [
        strokePath(COLORS.green, 1, 'M16 9V1.5M13.5 2.5 16 5l2.5-2.5M12.5 5.5 16 8l3.5-2.5'),
        strokePath(COLORS.lightGreen, 3, 'M16 10v9'),
      ]
    ),
    addOutline(
      COLORS.green,
      0.9,
      fillPath(
        COLORS.ivory,
        'M10.5 15.5 13.5 17l2.5-2 2.5 2 3-1.5C29 24 25 30 16 30S3 24 10.5 15.5Z'
      )
    ),
    strokePath(COLORS.lightGreen, 1, 'M13.5 17q1 8 8 12M18.5 17q-.5 4-2.7 6.5M10.5 21q-.5 4 2 6.5'),
  ],
  celery: repeatShapes(
    ['rotate(-15 16 36)', 'rotate(15 16 36)', 'rotate(0)'],
    [
      addOutline(COLORS.green, 0.9, fillPath(COLORS.paleGreen, 'M14.5 10h3l1 19q-2.5 2-5 0Z')),
      strokePath(COLORS.lightGreen, 0.8, 'M16 15v13'),
      fillCircles(COLORS.green, 2.5, '16,3.7 13.5,6.5 18.5,6.5 14.5,9.5 17.5,9.5'),
      strokePath(COLORS.darkGreen, 0.8, 'M16 11.5V5M13.7 7l2.3 2.5L18.3 7'),
    ]
  ),
  artichoke: [
    strokePath(COLORS.sage, 4, 'M16 24v5'),
    ...repeatShapes(
      ['translate(16 12)', 'translate(13 15) rotate(-12)', 'translate(19 15) rotate(12)'],
      [addOutline(COLORS.lightPurple, 0.8, fillPath(COLORS.purple, BRACT_PATH))]
    ),
    ...repeatShapes(
      [
        'translate(11 20) rotate(-25)',
        'translate(21 20) rotate(25)',
        'translate(16 19.5)',
        'translate(13.5 24.5) rotate(-42)',
        'translate(18.5 24.5) rotate(42)',
        'translate(16 26)',
      ],
      [addOutline(COLORS.paleSage, 0.8, fillPath(COLORS.darkSage, BRACT_PATH))]
    ),
  ],
  cardoon: repeatShapes(
    ['rotate(-19 16 33)', 'rotate(19 16 33)', 'rotate(0)'],
    [
      addOutline(
        COLORS.darkSage,
        0.6,
        fillPath(
          COLORS.sage,
          'M16 1l1.5 4L20 4l-1.5 4.5L21 8l-2.5 5 2 .5L16 19l-4.5-5.5 2-.5L11 8l2.5.5L12 4l2.5 1Z'
        )
      ),
      addOutline(COLORS.darkSage, 0.7, fillPath(COLORS.paleSage, 'M16 6l2.5 23.5q-2.5 1.5-5 0Z')),
    ]
  ),
  asparagus: transformShapes('rotate(25 16 16)', [
    ...repeatShapes(
      ['rotate(-9 16 45)', 'rotate(9 16 45)', 'translate(0 -1)'],
      [
        addOutline(COLORS.darkGreen, 0.6, fillPath(COLORS.lightGreen, 'M14.5 9h3l.3 21.5h-3.6Z')),
        fillPath(COLORS.darkGreen, 'M16 1c3.5 4 3.5 8 0 10-3.5-2-3.5-6 0-10ZM14.7 16 16 13l1.3 3Z'),
        strokePath(COLORS.lightGreen, 0.7, 'M14.7 5.5 16 7l1.3-1.5'),
      ]
    ),
    strokePath(COLORS.magenta, 2.4, 'M10.8 22.5h10.4'),
  ]),
};
