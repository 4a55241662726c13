import type { ForecastDay } from '@rugiada/contract';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CellText } from '@/components/ui/CellText';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { ConditionIcon } from './ConditionIcon';
import { TemperatureBar, type TemperatureRange } from './TemperatureBar';

interface ForecastRowHeadingProps {
  day: Pick<ForecastDay, 'date' | 'tMin' | 'tMax' | 'weatherCondition'>;
  temperatureScale: TemperatureRange;
}

export function ForecastRowHeading({
  day: { date, tMin, tMax, weatherCondition },
  temperatureScale,
}: ForecastRowHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();
  const isLargeText = useIsLargeText();
  const isToday = date === useCurrentDate();
  const dayName = upperFirst(isToday ? t('common.today') : formatDate(date, 'EEE d'));

  if (isLargeText) {
    return (
      <View style={[styles.row, styles.wrappingRow]}>
        <ConditionIcon condition={weatherCondition} />
        <AppText variant="label" style={styles.flexibleDay}>
          {dayName}
        </AppText>
        <AppText variant="label">{`${formatTemperature(tMin)} / ${formatTemperature(tMax)}`}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <CellText variant="label" style={styles.day}>
        {dayName}
      </CellText>
      <ConditionIcon condition={weatherCondition} />
      <CellText variant="body" style={styles.temperature}>
        {formatTemperature(tMin)}
      </CellText>
      <TemperatureBar
        range={tMin !== null && tMax !== null ? { minC: tMin, maxC: tMax } : undefined}
        scale={temperatureScale}
      />
      <CellText variant="label" style={styles.temperature}>
        {formatTemperature(tMax)}
      </CellText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingRow: { flexWrap: 'wrap' },
  day: { width: 62 },
  flexibleDay: { flexGrow: 1, marginRight: 28 },
  temperature: { width: 32, textAlign: 'right' },
});
