import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { CARD_GAP, SCREEN_PADDING } from '@/theme/metrics';

/** A virtualized column of report cards. */
export function ReportList<Report>(listProps: FlatListProps<Report>): ReactElement {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, padding: SCREEN_PADDING },
  header: { gap: CARD_GAP },
});
