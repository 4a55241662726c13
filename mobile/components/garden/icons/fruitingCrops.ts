import {
  fillCircles,
  fillEllipse,
  fillPath,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { CROP_ICON_COLORS as COLORS } from '@/theme/illustrationColors';

export const FRUITING_CROP_ICONS = {
  tomato: [
    fillEllipse(COLORS.red, [16, 18.5], 13, 11.5),
    strokePath(COLORS.lightRed, 1.8, 'M6.8 19q0-3 1.8-5'),
    fillPath(COLORS.darkGreen, 'M16 6.5 9.5 5l2.5 3-4.5 3 6-.5L16 15l2.5-4.5 6 .5L20 8l2.5-3Z'),
    strokePath(COLORS.darkGreen, 2, 'M16 8q0-4 2-5.5'),
  ],
  sweet_pepper: [
    fillPath(COLORS.darkRed, 'M16 9C8 4 3 9 5 17s2 13 7 12h8c5 1 5-4 7-12S24 4 16 9Z'),
    fillPath(COLORS.red, 'M16 8c-9 0-7 8-6 14s2 8.5 6 8.5 5-2.5 6-8.5 3-14-6-14Z'),
    strokePath(COLORS.lightRed, 1.6, 'M12.5 14l.5 6'),
    fillEllipse(COLORS.green, [16, 8], 5, 2.2),
    strokePath(COLORS.green, 2.6, 'M16 8q-.5-4.5 3.5-5.5'),
  ],
  chilli: [
    fillPath(COLORS.red, 'M19 9c-2 9-6 15-16 17.5-1.5.5-1.2 2 .5 2.3C17 31 28 22 27.5 11Z'),
    strokePath(COLORS.lightRed, 1.5, 'M21 14.5q-1.5 4.5-4.5 7'),
    fillPath(COLORS.green, 'M18 10.5C19 4 29 5 28 13l-3-1.5-2.5.5-2-2Z'),
    strokePath(COLORS.green, 2, 'M23.5 7q0-4 4-4.5'),
  ],
  aubergine: [
    fillPath(COLORS.purple, 'M19 7c-2 5-6 6-11 8-8 4-5 15 4 15 8 0 15-9 15-18Z'),
    strokePath(COLORS.lightPurple, 1.8, 'M7.2 22q.5-3 4-4.3'),
    fillPath(COLORS.green, 'M15.5 9.5C19 1 31 5 28 15.5L25.5 11 22 13.5 21.5 9Z'),
    strokePath(COLORS.green, 2.4, 'M24.5 6.5l2.5-4'),
  ],
  courgette: transformShapes('translate(0 -.7) rotate(45 16 16)', [
    fillPath(COLORS.orange, 'M15 9C10 7 12 2 10.5-.5Q14-.5 16 2q2-2.5 5.5-2.5C20 2 22 7 17 9Z'),
    fillPath(COLORS.yellow, 'M16 9q-4-4 0-11.5Q20 5 16 9Z'),
    fillPath(
      COLORS.darkGreen,
      'M11.5 11c1-5.5 9.5-4.5 9 1q-1 8 1 16c1.5 6-6.5 8-8.5 2q-3-9-1.5-19Z'
    ),
    strokePath(COLORS.lightGreen, 1, 'M14.3 11.5q-1 9 1.5 18M17.5 12q-.7 8 1.2 16.5'),
    strokePath(COLORS.lightGreen, 3, 'M18.2 33.3l.3 1'),
  ]),
  pumpkin: [
    strokePath(COLORS.darkGreen, 3, 'M16 10q-.5-4.5 3-6'),
    fillEllipse(COLORS.darkOrange, [9.5, 18.5], 8, 10),
    fillEllipse(COLORS.darkOrange, [22.5, 18.5], 8, 10),
    fillEllipse(COLORS.orange, [16, 18.8], 10, 10.4),
    strokePath(COLORS.darkOrange, 1.2, 'M14.5 9c-4 5-4 15 0 19.7M17.5 9c4 5 4 15 0 19.7'),
  ],
  cucumber: [
    strokePath(COLORS.green, 9, 'M6.5 24Q9 10 23 6.5'),
    fillCircles(COLORS.paleGreen, 0.75, '5.5,22 8.5,18.5 9.5,14 14,11.5 17,7.5 22,7'),
    fillCircles(COLORS.darkGreen, 8, '22,22'),
    fillCircles(COLORS.paleGreen, 6.5, '22,22'),
    strokePath(
      COLORS.green,
      1.2,
      'M22 20v-1.5M22 24v1.5M20.2 21l-1.3-.8M23.8 23l1.3.8M20.2 23l-1.3.8M23.8 21l1.3-.8'
    ),
  ],
  melon: [
    strokePath(COLORS.brown, 1.8, 'M14 5V2.5h2'),
    fillCircles(COLORS.lightGreen, 11.5, '14,15.5'),
    strokePath(COLORS.darkGreen, 1, 'M14 4.5v22M12 4.8C5 10 5 21 12 26.2M16 4.8c7 5 7 16 0 21.4'),
    fillPath(COLORS.darkGreen, 'M8 24.5 30.5 15C33 27 17 36 8 24.5Z'),
    fillPath(COLORS.paleGreen, 'M9.5 23.8 29 15.6c1.5 10-11.5 18-19.5 8.2Z'),
    fillPath(COLORS.orange, 'M10.5 23.4 28 16c1 9-10.5 15.5-17.5 7.4Z'),
    fillCircles(COLORS.ivory, 0.8, '17,22.7 20.3,22.5 22.8,20.3'),
  ],
  watermelon: transformShapes('rotate(-18 16 16)', [
    fillPath(COLORS.darkGreen, 'M1 10.5a15 15.5 0 0 0 30 0Z'),
    fillPath(COLORS.paleGreen, 'M3 10.5a13 13.5 0 0 0 26 0Z'),
    fillPath(COLORS.red, 'M4.5 10.4a11.5 12 0 0 0 23 0Z'),
    strokePath(
      COLORS.darkBrown,
      1.5,
      'M9.5 14l-.8.5M12.5 17.5l-.5.8M16 14v1M19.5 17.5l.5.8M22.5 14l.8.5'
    ),
  ]),
  sweet_corn: transformShapes('rotate(20 16 16)', [
    fillPath(COLORS.yellow, 'M16 1c-6 0-7 14-6 24h12C23 15 22 1 16 1Z'),
    strokePath(
      COLORS.darkYellow,
      0.8,
      'M14.5 2q-1.5 10-.5 22M17.5 2q1.5 10 .5 22M12 5.5h8M11 9h10M10.3 12.5h11.4M10 16h12M10 19.5h12'
    ),
    fillPath(COLORS.darkGreen, 'M27 12c-8 2-12 9-12 19 11 0 8-11 12-19Z'),
    fillPath(COLORS.green, 'M5 12c8 2 13 10 13 19C6 32 9 20 5 12Z'),
  ]),
};
