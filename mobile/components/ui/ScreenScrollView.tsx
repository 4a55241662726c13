import type { ReactElement, Ref } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import { CARD_GAP, SCREEN_PADDING } from '@/theme/metrics';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** A screen's scrolling column of cards. */
export function ScreenScrollView({
  onRefresh,
  isRefreshing = false,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const colors = useColors();
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, padding: SCREEN_PADDING },
});
