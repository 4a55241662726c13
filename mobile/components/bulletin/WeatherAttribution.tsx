import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { OPEN_METEO_URL } from '@/config/links';

/** Open-Meteo's licence requires this link wherever its data is displayed. */
export function WeatherAttribution(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="caption">{t('bulletin.weatherSource')}</AppText>
      <ExternalLink label="Open-Meteo.com" url={OPEN_METEO_URL} variant="caption" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
    marginVertical: -8,
  },
});
