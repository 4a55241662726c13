import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
}

/** Above this size a long Italian word no longer fits a line on a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 32;

function getDefaultColor(colors: Palette, variant: TextVariant): string {
  switch (variant) {
    case 'body':
      return colors.textSecondary;
    case 'caption':
    case 'small':
    case 'overline':
      return colors.textCaption;
    default:
      return colors.text;
  }
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={clamp(MAX_SCALED_FONT_SIZE / variantStyle.fontSize, 1, MAX_FONT_SCALE)}
      style={[variantStyle, { color: color ?? getDefaultColor(colors, variant) }, style]}
      {...textProps}
    />
  );
}
