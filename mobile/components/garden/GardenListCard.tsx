import type { GardenItem } from '@rugiada/contract';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { Night } from '@/utils/weather/gardenFrost';

import { GardenItemRow } from './GardenItemRow';
import { PlantingStatusTag } from './PlantingStatusTag';

/** A longer list starts collapsed, so that it does not push the next one out of reach. */
const MAX_UNCOLLAPSED_ITEM_COUNT = 7;
const COLLAPSED_ITEM_COUNT = 5;

interface GardenListCardProps {
  action: GardenItem['action'];
  /** The items of one month, with any action. */
  monthItems: GardenItem[];
  /** Adds a planting status to each item. */
  nights?: Night[];
}

export function GardenListCard({ action, monthItems, nights }: GardenListCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`crops.garden.list.${action}.title`);
  const items = sortBy(
    monthItems.filter(item => item.action === action),
    ['cropName']
  );
  if (items.length === 0) {
    return (
      <Card title={title}>
        <AppText>{t(`crops.garden.list.${action}.empty`)}</AppText>
      </Card>
    );
  }

  const isCollapsible = items.length > MAX_UNCOLLAPSED_ITEM_COUNT;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ITEM_COUNT) : items;
  const hiddenCount = items.length - visibleItems.length;
  return (
    <Card
      title={title}
      caption={t('crops.garden.cropCount', { count: items.length })}
      style={styles.card}
    >
      <View role="list" aria-label={title}>
        {visibleItems.map(item => (
          <GardenItemRow
            key={`${item.cropId} ${item.sowingMethod}`}
            item={item}
            accessory={nights && <PlantingStatusTag item={item} nights={nights} />}
          />
        ))}
      </View>
      {isCollapsible && (
        <Button
          variant="secondary"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded ? t('crops.garden.showFewer') : t('crops.garden.showAll', { hiddenCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  button: { marginTop: 4, marginBottom: 12 },
});
