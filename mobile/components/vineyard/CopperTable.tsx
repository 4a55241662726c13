import type { TreatmentWindow } from '@rugiada/contract';
import { daysInWeek } from 'date-fns/constants';
import { upperFirst } from 'es-toolkit';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellText } from '@/components/ui/CellText';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { BLOCK_HOURS, listDayBlocks } from '@/utils/copper/table';
import { listDates } from '@/utils/dates';

import { CopperBlockCell } from './CopperBlockCell';
import { CopperBlockDetails } from './CopperBlockDetails';

function HourHeader(): ReactElement {
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <View style={styles.dayColumn} />
      {BLOCK_HOURS.map(({ startHour, endHour }) => (
        <CellText key={startHour} style={styles.hours}>
          {`${startHour}–${endHour}`}
        </CellText>
      ))}
    </View>
  );
}

function DayHeader({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isToday = date === useCurrentDate();
  return (
    <View aria-hidden style={styles.dayColumn}>
      <CellText variant="tag" style={styles.dayText}>
        {upperFirst(isToday ? t('common.today') : formatDate(date, 'EEE'))}
      </CellText>
      <CellText style={styles.dayText}>{formatDate(date, 'd')}</CellText>
    </View>
  );
}

/** Seven days of blocks. The reason for the selected block opens under its row. */
export function CopperTable({ windows }: { windows: TreatmentWindow[] }): ReactElement {
  const currentTime = useCurrentTime();
  const currentDate = useCurrentDate();
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);
  return (
    <View style={styles.table}>
      <HourHeader />
      {listDates(currentDate, daysInWeek).map(date => {
        const blocks = listDayBlocks(windows, date, currentTime);
        const selectedBlock = blocks.find(({ id }) => id === selectedBlockId);
        return (
          <Fragment key={date}>
            <View style={styles.row}>
              <DayHeader date={date} />
              {blocks.map(block => (
                <CopperBlockCell
                  key={block.id}
                  block={block}
                  isSelected={block === selectedBlock}
                  onPress={() => setSelectedBlockId(block === selectedBlock ? null : block.id)}
                />
              ))}
            </View>
            {selectedBlock && <CopperBlockDetails block={selectedBlock} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins make each block 44 pt wide in a 320 pt window.
  table: { marginHorizontal: -6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { marginBottom: 2 },
  hours: { flex: 1, textAlign: 'center' },
  dayColumn: { flex: 1, minWidth: 46 },
  dayText: { marginLeft: 6 },
});
