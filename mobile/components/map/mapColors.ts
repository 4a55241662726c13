import { BRAND_COLORS, type Palette } from '@/theme/colors';

import type { MapColors } from './mapMessages';

export function getMapColors(colors: Palette): MapColors {
  return {
    land: colors.background,
    text: colors.text,
    textSecondary: colors.textSecondary,
    textMuted: colors.neutral.foreground,
    water: colors.isDark ? colors.info.foreground : BRAND_COLORS.hill,
    peak: colors.crop.olive.foreground,
    pin: colors.isDark ? colors.accent : colors.primary,
    pinCenter: colors.isDark ? colors.background : colors.accent,
  };
}
