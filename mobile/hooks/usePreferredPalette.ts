import { useColorScheme } from 'react-native';

import type { Preferences } from '@/services/preferences.service';
import type { StoredValue } from '@/services/storage.service';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/theme/colors';

import { useStoredValue } from './useStoredValue';

export function usePreferredPalette(preferences: StoredValue<Preferences>): Palette {
  const { theme } = useStoredValue(preferences);
  const systemColorScheme = useColorScheme();
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  return colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
