import {
  addOutline,
  applyOpacity,
  fillCircles,
  fillPath,
  repeatShapes,
  type Shape,
  strokePath,
  transformShapes,
} from '@/components/artwork/shapes';
import { SYMPTOM_COLORS as COLORS } from '@/theme/illustrationColors';

import { drawOliveBranch, drawOliveLeaf } from './oliveParts';
import { drawBlotch, drawSpeckles } from './textures';

const HEALTHY_LEAF = drawOliveLeaf(COLORS.oliveLeaf);

function drawSpottedLeaf(bladeColor: string): Shape[] {
  return [
    ...drawOliveLeaf(bladeColor),
    ...repeatShapes(
      [
        'translate(54 -2.5) scale(.95)',
        'translate(34 3.5) scale(.7)',
        'translate(75 2) scale(.58)',
      ],
      [
        ...drawBlotch(COLORS.chlorosis, 0.55, [0, 0, 9]),
        fillCircles(COLORS.sootySpot, 6.2, '0,0'),
        fillCircles(COLORS.spotCenter, 4.2, '0,0'),
        fillCircles(COLORS.necrosisShadow, 1.8, '0,0'),
      ]
    ),
    applyOpacity(0.7, fillCircles(COLORS.sootySpot, 1.8, '40,-7 86,-2')),
  ];
}

export function drawSpottedTwig(): Shape[] {
  return [
    ...drawOliveBranch(2.5, 'M76 153q5-40 4-84'),
    ...transformShapes('translate(80 70) rotate(-118) scale(.68)', HEALTHY_LEAF),
    ...repeatShapes(
      [
        'translate(80 70) rotate(-62) scale(.7)',
        'translate(79 102) rotate(-150) scale(.82)',
        'translate(81 102) rotate(-30) scale(.82 -.82)',
        'translate(77 134) rotate(-168) scale(.72 -.78)',
      ],
      drawSpottedLeaf(COLORS.oliveLeaf)
    ),
    ...transformShapes('translate(88 122) rotate(17) scale(.7)', drawSpottedLeaf(COLORS.chlorosis)),
  ];
}

export function drawPeacockSpots(): Shape[] {
  return transformShapes(
    'translate(10 150) rotate(-45) scale(2 2.2)',
    drawSpottedLeaf(COLORS.oliveLeaf)
  );
}

export function drawYoungKnots(): Shape[] {
  return [
    ...repeatShapes(
      [
        'translate(112 48) rotate(-88) scale(.44)',
        'translate(112 48) rotate(-18) scale(.45)',
        'translate(88 76) rotate(-112) scale(.66)',
        'translate(88 76) rotate(8) scale(.66)',
        'translate(56 110) rotate(-118) scale(.7)',
      ],
      HEALTHY_LEAF
    ),
    ...drawOliveBranch(5, 'M16 148Q68 100 112 48'),
    ...repeatShapes(
      [
        'translate(36 128) scale(.9)',
        'translate(62 109) scale(1.25)',
        'translate(79 84) scale(.75)',
        'translate(102 62) scale(.6)',
      ],
      [
        addOutline(
          COLORS.barkShadow,
          0.8,
          fillPath(COLORS.oliveFruit, 'M-10 1q-2-7 5-9 5-5 10-1 7 2 5 9 1 8-7 9-4 3-8 0-6-2-5-8Z')
        ),
        ...drawBlotch(COLORS.gall, 0.4, [2, 2, 6.5]),
        applyOpacity(0.5, strokePath(COLORS.highlight, 1.3, 'M-7-2q0-3 4-4')),
      ]
    ),
  ];
}

export function drawWoodyKnots(): Shape[] {
  return [
    ...drawOliveBranch(7, 'M76 86Q56 56 36 20'),
    ...drawOliveBranch(19, 'M22 140Q84 84 138 22'),
    strokePath(
      COLORS.barkShadow,
      0.8,
      'M20 137l12-11M28 139l12-11M82 76l12-12M90 77l10-11M126 30l9-10M131 35l8-9'
    ),
    ...repeatShapes(
      [
        'translate(46 124) rotate(70) scale(.7)',
        'translate(66 103) rotate(-42) scale(1.5 1.1)',
        'translate(114 56) rotate(130) scale(1.05 .8)',
        'translate(47 42) rotate(240) scale(.78 .52)',
      ],
      [
        addOutline(
          COLORS.necrosisShadow,
          1,
          fillPath(
            COLORS.necrosis,
            'M-20 2q-4-8 3-12 1-8 10-8 6-5 12-1 9-1 11 7 7 4 4 12 3 8-4 12-2 8-11 7-7 4-12-1-9 0-10-8-4-3-3-8Z'
          )
        ),
        fillPath(
          COLORS.gall,
          'M-18-1q-2-6 3-8 1-7 8-6l3 8-5 6ZM-2-16q4-3 7 0 8-1 9 6L6-4 0-7ZM9-1l7-6q4 4 1 8 2 5-2 8ZM-15 5l8-2 5 4-4 8q-8 0-9-10ZM1 6l5-4 6 9q-3 7-12 5Z'
        ),
        applyOpacity(0.5, drawSpeckles(COLORS.necrosisShadow, 0.45, [0, 0, 18])),
        strokePath(
          COLORS.cavity,
          1.2,
          'M-5-16l1 5 3 5-2 4-5 3-8 1M-3-2l4 3-1 6-3 8M1 1l6-3 3-4 5-3M7-2l2 6 4 6'
        ),
      ]
    ),
  ];
}
