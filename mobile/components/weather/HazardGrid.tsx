import { HAZARD_TYPES, type HazardDay } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/ui/CellText';
import { Pictogram } from '@/components/ui/Pictogram';
import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';
import { useColors } from '@/contexts/PaletteContext';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { CARD_PADDING, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { listDayHazards } from '@/utils/weather/dayHazards';

import { HazardDayColumn } from './HazardDayColumn';
import {
  GRID_CELL_HEIGHT,
  GRID_GAP,
  GRID_HEADER_HEIGHT,
  STACKED_NAME_HEIGHT,
} from './hazardGridMetrics';

const NAME_COLUMN_WIDTH = 106;

interface HazardGridProps {
  hazards: HazardDay[];
  /** At most 7. */
  dates: string[];
}

function HazardNames({ isStacked }: { isStacked: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.names, isStacked ? StyleSheet.absoluteFill : styles.nameColumn]}
    >
      {HAZARD_TYPES.map(type => (
        <View key={type} style={[styles.name, isStacked ? styles.stackedName : styles.inlineName]}>
          <Pictogram name={ALERT_TYPE_PICTOGRAMS[type]} size={18} color={colors.textCaption} />
          <CellText variant="caption" color={colors.text} style={styles.nameText}>
            {type === 'dust' ? t('weather.grid.dust') : t(`terms.alertType.${type}`)}
          </CellText>
        </View>
      ))}
    </View>
  );
}

/** When a name column would leave the days too narrow to tap, each name goes above its row. */
export function HazardGrid({ hazards, dates }: HazardGridProps): ReactElement {
  const gridWidth = useScaledWindowWidth() - 2 * (SCREEN_PADDING + CARD_PADDING);
  const hasStackedNames = gridWidth < NAME_COLUMN_WIDTH + dates.length * MIN_TOUCH_SIZE;
  return (
    <View style={[styles.grid, hasStackedNames && styles.stackedGrid]}>
      <HazardNames isStacked={hasStackedNames} />
      {dates.map(date => (
        <HazardDayColumn
          key={date}
          date={date}
          entries={listDayHazards(hazards, date)}
          hasStackedNames={hasStackedNames}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', marginBottom: 14 },
  // The negative margins make each of 7 days 44 pt wide in a 360 pt window.
  stackedGrid: { marginHorizontal: -7 },
  names: { paddingTop: GRID_HEADER_HEIGHT, pointerEvents: 'none' },
  nameColumn: { width: NAME_COLUMN_WIDTH },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineName: { height: GRID_CELL_HEIGHT, marginTop: GRID_GAP },
  stackedName: { height: STACKED_NAME_HEIGHT, marginBottom: GRID_CELL_HEIGHT, paddingTop: 4 },
  nameText: { flex: 1, fontFamily: FONTS.semiBold },
});
