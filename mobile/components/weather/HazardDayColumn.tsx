import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/ui/CellText';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { type HazardEntry, sortHazardsBySeverity } from '@/utils/weather/dayHazards';

import { HazardCell } from './HazardCell';
import {
  GRID_CELL_HEIGHT,
  GRID_GAP,
  GRID_HEADER_HEIGHT,
  STACKED_NAME_HEIGHT,
} from './hazardGridMetrics';

interface HazardDayColumnProps {
  date: string;
  entries: HazardEntry[];
  hasStackedNames: boolean;
}

/** Names every hazard that is not known to be low. */
function formatHazardSummary(entries: HazardEntry[], t: TFunction): string {
  const descriptions = sortHazardsBySeverity(entries)
    .filter(({ level }) => level !== 0)
    .map(
      ({ type, level }) =>
        `${t(`terms.alertType.${type}`)}: ${t(`terms.level.${level ?? 'unknown'}`)}`
    );
  return descriptions.length > 0 ? descriptions.join('. ') : t('weather.grid.allLow');
}

/** One day of the hazard grid, as a single touch target that opens the day's details. */
export function HazardDayColumn({
  date,
  entries,
  hasStackedNames,
}: HazardDayColumnProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const isToday = date === useCurrentDate();
  const headerTextColor = isToday ? colors.onPrimary : undefined;
  const dayLabel = t('weather.grid.dayLabel', { day: formatDate(date, 'EEEE d MMMM') });
  return (
    <Touchable
      aria-label={`${dayLabel}. ${formatHazardSummary(entries, t)}`}
      onPress={() => navigation.navigate('HazardDay', { date })}
      style={styles.column}
    >
      <View style={[styles.header, isToday && { backgroundColor: colors.primary }]}>
        <CellText color={headerTextColor}>
          {upperFirst(formatDate(date, 'EEE').slice(0, 2))}
        </CellText>
        <CellText variant="tag" color={headerTextColor}>
          {formatDate(date, 'd')}
        </CellText>
      </View>
      {entries.map(({ type, level }) => (
        <HazardCell
          key={type}
          level={level}
          style={[styles.cell, hasStackedNames && styles.cellUnderName]}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingHorizontal: GRID_GAP / 2 },
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    height: GRID_HEADER_HEIGHT,
    borderRadius: 7,
  },
  cell: { height: GRID_CELL_HEIGHT, marginTop: GRID_GAP },
  cellUnderName: { marginTop: STACKED_NAME_HEIGHT },
});
