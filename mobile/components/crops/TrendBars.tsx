import { getRiskLevel, MAX_SCORE, type Risk } from '@rugiada/contract';
import { daysInWeek } from 'date-fns/constants';
import { isNotNil } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/contexts/PaletteContext';
import { LEVEL_COLORS, type Palette } from '@/theme/colors';

const MISSING_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 22;

function getBarStyle(score: number | null, colors: Palette): ViewStyle {
  if (score === null) return { height: MISSING_BAR_HEIGHT, backgroundColor: colors.controlOutline };
  return {
    height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * score) / MAX_SCORE,
    backgroundColor: LEVEL_COLORS[getRiskLevel(score)],
  };
}

/** The first 7 days of a risk's trend. */
export function TrendBars({ risk }: { risk: Risk }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const scores = risk.trend.slice(0, daysInWeek);
  const highestLevel = getRiskLevel(Math.max(risk.score, ...scores.filter(isNotNil)));
  const label = t('crops.risks.trendLabel', { level: t(`terms.level.${highestLevel}`) });
  return (
    <View role="img" aria-label={label} style={styles.row}>
      {scores.map((score, dayIndex) => (
        <View key={dayIndex} style={[styles.bar, getBarStyle(score, colors)]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: MAX_BAR_HEIGHT },
  bar: { width: 5, borderRadius: 2 },
});
