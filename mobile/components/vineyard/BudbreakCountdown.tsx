import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { countDaysBetween } from '@/utils/dates';

import { DormancyRing } from './DormancyRing';

interface BudbreakCountdownProps {
  dayCount: number;
  dormancyDate: string | null;
  budbreakDate: string | null;
}

function calculateElapsedFraction({
  dayCount,
  dormancyDate,
  budbreakDate,
}: BudbreakCountdownProps): number {
  if (dayCount === 0) return 1;
  if (dormancyDate === null || budbreakDate === null) return 0;
  return clamp(1 - dayCount / countDaysBetween(dormancyDate, budbreakDate), 0, 1);
}

export function BudbreakCountdown(props: BudbreakCountdownProps): ReactElement {
  const { dayCount, budbreakDate } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const isRingVisible = !useIsLargeText();
  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="overline">{t('crops.budbreak.title')}</AppText>
        {dayCount === 0 ? (
          <AppText variant="headline">{t('crops.budbreak.due')}</AppText>
        ) : (
          <AppText variant="numeral">
            {dayCount}
            <AppText variant="row" color={colors.textCaption} style={styles.unit}>
              {` ${t('crops.budbreak.dayUnit', { count: dayCount })}`}
            </AppText>
          </AppText>
        )}
        {budbreakDate !== null && (
          <AppText>
            {t('crops.budbreak.estimate', { date: formatDate(budbreakDate, 'd\u00a0MMMM') })}
          </AppText>
        )}
      </View>
      {isRingVisible && <DormancyRing fraction={calculateElapsedFraction(props)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  unit: { letterSpacing: 0 },
});
