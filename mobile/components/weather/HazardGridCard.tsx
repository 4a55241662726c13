import { FIRST_ESTIMATED_DAY_INDEX, type HazardDay } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

import { HazardCell } from './HazardCell';
import { HazardGrid } from './HazardGrid';
import { SecondWeekHeading } from './SecondWeekHeading';

const LEGEND_LEVELS = [0, 1, 2, 3, null] as const;

interface HazardGridCardProps {
  hazards: HazardDay[];
  /** Consecutive dates from the current one. */
  dates: string[];
}

export function HazardGridCard({ hazards, dates }: HazardGridCardProps): ReactElement {
  const { t } = useTranslation();
  const estimatedDates = dates.slice(FIRST_ESTIMATED_DAY_INDEX);
  return (
    <Card title={t('weather.grid.title')}>
      <HazardGrid hazards={hazards} dates={dates.slice(0, FIRST_ESTIMATED_DAY_INDEX)} />
      {estimatedDates.length > 0 && (
        <>
          <SecondWeekHeading />
          <HazardGrid hazards={hazards} dates={estimatedDates} />
        </>
      )}
      <View aria-hidden style={styles.legend}>
        {LEGEND_LEVELS.map(level => (
          <View key={String(level)} style={styles.legendItem}>
            <HazardCell level={level} style={styles.legendCell} />
            <AppText variant="small">{t(`terms.level.${level ?? 'unknown'}`)}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">{t('weather.grid.hint')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6, marginBottom: 10 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  legendCell: { width: 26, height: 22 },
});
