import {
  addOutline,
  fillCircles,
  fillEllipse,
  fillPath,
  repeatShapes,
  type Shape,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { CROP_ICON_COLORS as COLORS } from '@/theme/illustrationColors';

const TAPROOT_PATH = 'M16 12c-11 0-11 12-3 15.5q2.5 1 3 3.5.5-2.5 3-3.5C27 24 27 12 16 12Z';

function drawOnion(skinColor: string, lineColor: string): Shape[] {
  return [
    strokePath(COLORS.brown, 1.1, 'M14 28l-1.5 2.5M16 28v3M18 28l1.5 2.5'),
    fillPath(skinColor, 'M13.5 2 16 3.5 18.5 2C18 10 28 10 28 19c0 13-24 13-24 0 0-9 10-9 9.5-17Z'),
    strokePath(lineColor, 1, 'M14.5 9C7 16 8 23 12 27M17.5 9c7.5 7 6.5 14 2.5 18M16 12v15.5'),
  ];
}

function drawRootLeaves(stemColor: string): Shape[] {
  return repeatShapes(
    ['rotate(-38 16 14)', 'rotate(38 16 14)', 'rotate(0)'],
    [fillEllipse(COLORS.green, [16, 5.5], 3, 4.7), strokePath(stemColor, 1.2, 'M16 4v10')]
  );
}

export const ROOT_AND_BULB_ICONS = {
  potato: [
    fillPath(COLORS.brown, 'M4 16C7 11 10 11 14 7c7-6 18 1 15 10S17 29 10 28 1 21 4 16Z'),
    fillPath(COLORS.tan, 'M4 16C7 11 10 11 14 7c6-5 16 0 13.5 8S17 26 10 26 1.5 20 4 16Z'),
    strokePath(
      COLORS.brown,
      1.2,
      'M8 19l1.5.5M14 13.5l1.5-.5M21 9.5l1 1M21.5 17l-1 1M14.5 21.5h.5'
    ),
  ],
  onion: drawOnion(COLORS.tan, COLORS.brown),
  montoro_onion: drawOnion(COLORS.copper, COLORS.beige),
  garlic: [
    strokePath(COLORS.ivoryOutline, 1.1, 'M14 28l-1.5 2.5M16 28v3M18 28l1.5 2.5'),
    addOutline(
      COLORS.ivoryOutline,
      1,
      fillPath(
        COLORS.ivory,
        'M14 2.5h4C17 12 28 11 28 20c0 6-5 8.5-8 7.5q-4 2-8 0c-3 1-8-1.5-8-7.5 0-9 11-8 10-17.5Z'
      )
    ),
    strokePath(COLORS.ivoryOutline, 1, 'M14.5 12c-4 5-5 11-2.5 15.5M17.5 12c4 5 5 11 2.5 15.5'),
    strokePath(COLORS.lightPurple, 1, 'M8 18q-1 3 .3 6M24 18q1 3-.3 6M16 19v6'),
  ],
  leek: transformShapes('translate(1 1.5) scale(.92) rotate(38 16 16)', [
    strokePath(COLORS.ivoryOutline, 1, 'M14.5 31l-1.5 2.5M16 31v3M17.5 31l1.5 2.5'),
    addOutline(COLORS.ivoryOutline, 0.9, fillPath(COLORS.ivory, 'M13 19h6v9.5c0 4-6 4-6 0Z')),
    fillPath(COLORS.green, 'M14 16 13 0l3-2 3 2-1 16Z'),
    fillPath(COLORS.darkGreen, 'M12.5 17Q12 9 6 3l4-2q4 5 6 11 2-6 6-11l4 2q-6 6-6.5 14Z'),
    fillPath(COLORS.lightGreen, 'M12.5 15.5 16 13l3.5 2.5V21h-7Z'),
  ]),
  turnip: [
    ...drawRootLeaves(COLORS.darkGreen),
    addOutline(COLORS.ivoryOutline, 0.9, fillPath(COLORS.ivory, TAPROOT_PATH)),
    fillPath(COLORS.purple, 'M7 20c0-11.5 18-11.5 18 0q-9-2.5-18 0Z'),
  ],
  radish: transformShapes('rotate(30 16 16)', [
    ...drawRootLeaves(COLORS.darkGreen),
    addOutline(
      COLORS.ivoryOutline,
      0.8,
      fillPath(COLORS.ivory, 'M10 23c2 4 5.5 4 6 9.5.5-5.5 4-5.5 6-9.5Z')
    ),
    fillEllipse(COLORS.red, [16, 19.5], 7.8, 7),
    strokePath(COLORS.lightRed, 1.4, 'M11 19q.3-2.5 2.3-3.5'),
  ]),
  beetroot: [
    ...drawRootLeaves(COLORS.magenta),
    addOutline(COLORS.magenta, 1, fillPath(COLORS.magenta, TAPROOT_PATH)),
    strokePath(COLORS.pink, 1.2, 'M10.5 18.5q2 1 4 1M18 23q2 0 3.5-1'),
  ],
  carrot: transformShapes('translate(-1 1) rotate(40 16 16)', [
    ...repeatShapes(
      ['rotate(-35 16 10)', 'rotate(35 16 10)', 'rotate(0)'],
      [
        strokePath(COLORS.green, 1.4, 'M16 10V2'),
        fillCircles(COLORS.green, 1.7, '16,0 14.8,2.5 17.2,2.5'),
      ]
    ),
    fillPath(COLORS.orange, 'M10.5 13c0-6 11-6 11 0 0 7-3.5 21-5.5 21s-5.5-14-5.5-21Z'),
    strokePath(COLORS.darkOrange, 1.2, 'M11.5 15h4M17 19.5h3M13.2 24.5h2.5'),
  ]),
};
