import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';
import { HEADER_HEIGHT } from '@/theme/metrics';

export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: HEADER_HEIGHT,
      paddingHorizontal: 6,
    },
  });
