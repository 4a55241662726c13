import type { ComponentProps, ReactElement } from 'react';

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';

/** One line of text in a table cell, whose width cannot grow with the font scale. */
export function CellText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="small"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
