import { addOutline, fillPath, type Shape, strokePath } from '@/components/artwork/shapes';
import { SYMPTOM_COLORS as COLORS } from '@/theme/illustrationColors';

/** A leaf 100 units long that points right from its stalk at the origin. */
export function drawOliveLeaf(bladeColor: string): Shape[] {
  return [
    addOutline(
      COLORS.oliveLeafOutline,
      0.8,
      fillPath(bladeColor, 'M6 0C28-17 72-18 100 0 72 18 28 17 6 0Z')
    ),
    strokePath(COLORS.oliveMidrib, 1.1, 'M6 0h88'),
    strokePath(COLORS.greenStem, 2.2, 'M0 0h8'),
  ];
}

export function drawOliveBranch(width: number, pathData: string): Shape[] {
  return [
    strokePath(COLORS.barkShadow, width + 2, pathData),
    strokePath(COLORS.bark, width, pathData),
  ];
}
