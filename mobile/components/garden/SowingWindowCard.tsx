import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RiskRow } from '@/components/risks/RiskRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatters } from '@/hooks/useFormatters';
import type { RiskEntry } from '@/utils/bulletin/risks';
import {
  findSowingWindow,
  type Night,
  SOWING_WINDOW_NIGHT_COUNT,
} from '@/utils/weather/gardenFrost';

import { NightCell } from './NightCell';

interface SowingWindowCardProps {
  nights: Night[];
  frostRiskEntry: RiskEntry;
}

export function SowingWindowCard({ nights, frostRiskEntry }: SowingWindowCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const window = findSowingWindow(nights);
  const headline =
    window.status === 'upcoming'
      ? t('crops.garden.sowingWindow.upcoming', {
          day: formatDate(window.startDate, 'EEEE\u00a0d'),
        })
      : t(`crops.garden.sowingWindow.${window.status}`);
  return (
    <Card style={styles.card}>
      <View style={styles.forecast}>
        <AppText variant="overline" role="heading">
          {t('crops.garden.sowingWindow.title')}
        </AppText>
        <AppText variant="cardTitle">{headline}</AppText>
        <View style={styles.nights}>
          {nights.slice(0, SOWING_WINDOW_NIGHT_COUNT).map(night => (
            <NightCell key={night.date} night={night} />
          ))}
        </View>
        <AppText variant="caption">{t('crops.garden.sowingWindow.caption')}</AppText>
      </View>
      <RiskRow entry={frostRiskEntry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  forecast: { gap: 4, marginBottom: 12 },
  nights: { flexDirection: 'row', gap: 4, marginVertical: 6 },
});
