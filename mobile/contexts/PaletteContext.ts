import { createContext, useContext, useMemo } from 'react';

import { LIGHT_PALETTE, type Palette } from '@/theme/colors';

export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

export function useStyles<Styles>(createStyles: (colors: Palette) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
