import type { GardenItem } from '@rugiada/contract';
import { uniq } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';

const ACTIONS = ['sow', 'transplant'] as const;
const MAX_NAMED_CROP_COUNT = 4;

export function GardenMonthSummary({ items }: { items: GardenItem[] }): ReactElement {
  const { t } = useTranslation();
  const currentMonth = useCurrentTime().getMonth() + 1;

  function formatCropNames(action: GardenItem['action']): string {
    const matchingItems = items.filter(
      item => item.month === currentMonth && item.action === action
    );
    const cropNames = uniq(matchingItems.map(item => item.cropName));
    if (cropNames.length === 0) return t('today.garden.nothing');

    const names = cropNames.slice(0, MAX_NAMED_CROP_COUNT).join(' · ');
    const count = cropNames.length - MAX_NAMED_CROP_COUNT;
    return count > 0 ? t('today.garden.andMore', { names, count }) : names;
  }

  return (
    <>
      {ACTIONS.map(action => (
        <Fragment key={action}>
          <Divider />
          <View accessible style={styles.row}>
            <AppText variant="row">{t(`today.garden.${action}`)}</AppText>
            <AppText>{formatCropNames(action)}</AppText>
          </View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingVertical: 12 },
});
