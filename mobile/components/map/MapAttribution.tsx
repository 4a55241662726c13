import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography';

/** The credit that the data licences require, identical in every language. */
const ATTRIBUTION = '© OpenStreetMap contributors · ©\u00a0OpenMapTiles\u00a0·\u00a0ISTAT';

export function MapAttribution(): ReactElement {
  return (
    <AppText variant="small" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
      {ATTRIBUTION}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 8, paddingVertical: 3, textAlign: 'center' },
});
