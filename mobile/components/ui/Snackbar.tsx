import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/contexts/PaletteContext';
import { BRAND_COLORS, getLevelChipTone, type Tone } from '@/theme/colors';
import { CONTROL_RADIUS, SCREEN_PADDING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface SnackbarProps {
  message: string;
  isError?: boolean;
}

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;
const SUCCESS_TONE: Tone = { foreground: BRAND_COLORS.text, background: BRAND_COLORS.mountain };

export function Snackbar({ message, isError = false }: SnackbarProps): ReactElement {
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const tone = isError ? getLevelChipTone(colors, 3) : SUCCESS_TONE;
  return (
    <View style={[styles.snackbar, { bottom, backgroundColor: tone.background }]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={tone.foreground}
      />
      <AppText role="alert" variant="label" color={tone.foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: CONTROL_RADIUS,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
