import type { GardenItem } from '@rugiada/contract';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Night } from '@/utils/gardenFrost';

import { GardenItemRow } from './GardenItemRow';
import { PlantingStatusTag } from './PlantingStatusTag';

interface GardenListCardProps {
  action: GardenItem['action'];
  /** The items of one month, with any action. */
  monthItems: GardenItem[];
  /** Adds a planting status to each item. */
  nights?: Night[];
}

export function GardenListCard({ action, monthItems, nights }: GardenListCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`crops.garden.list.${action}.title`);
  const items = monthItems.filter(item => item.action === action);
  if (items.length === 0) {
    return (
      <Card title={title}>
        <AppText>{t(`crops.garden.list.${action}.empty`)}</AppText>
      </Card>
    );
  }
  return (
    <Card
      title={title}
      caption={t('crops.garden.cropCount', { count: items.length })}
      style={styles.card}
    >
      <View role="list" aria-label={title}>
        {sortBy(items, ['cropName']).map(item => (
          <GardenItemRow
            key={`${item.cropId} ${item.sowingMethod}`}
            item={item}
            accessory={nights && <PlantingStatusTag item={item} nights={nights} />}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
});
