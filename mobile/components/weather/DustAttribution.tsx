import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CARD_GAP } from '@/theme/metrics';

/** The Copernicus licence requires this credit wherever the dust forecast is displayed. */
export function DustAttribution(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" style={styles.text}>
      {t('weather.dustSource')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -CARD_GAP, textAlign: 'center' },
});
