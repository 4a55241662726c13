import { useNavigation } from '@react-navigation/native';
import type { Bulletin } from '@rugiada/contract';
import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SCREEN_PADDING } from '@/theme/metrics';
import { isBulletinStale } from '@/utils/bulletin/expiry';
import { formatIsoDate } from '@/utils/dates';
import { formatHazardTiming } from '@/utils/weather/hazardTiming';
import { listUnknownHazardTypes, listUpcomingHazards } from '@/utils/weather/upcomingHazards';

import { HazardTile } from './HazardTile';

export function HazardStrip({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const isLargeText = useIsLargeText();

  const hazards = listUpcomingHazards(bulletin, currentTime);
  const unknownTypes = difference(
    listUnknownHazardTypes(bulletin, currentTime),
    hazards.map(({ type }) => type)
  );
  const tiles = [
    ...hazards.map(hazard => ({
      type: hazard.type,
      level: hazard.level,
      caption: formatHazardTiming(hazard, formatIsoDate(currentTime), t, formatters),
      onPress: () => navigation.navigate('HazardDay', { date: hazard.date }),
    })),
    ...unknownTypes.map(type => ({
      type,
      level: null,
      caption: t('today.hazards.noForecast'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Weather' }),
    })),
  ];

  if (tiles.length === 0 && isBulletinStale(bulletin, currentTime)) {
    return (
      <Banner
        tone={colors.neutral}
        icon="clock-alert-outline"
        title={t('today.hazards.noneInStaleForecast')}
      />
    );
  }
  if (tiles.length === 0) {
    return (
      <Banner
        tone={colors.success}
        icon="check-circle"
        title={t('today.hazards.none.title')}
        message={t('today.hazards.none.message')}
      />
    );
  }

  const isFullWidth = tiles.length === 1 || isLargeText;
  const tileElements = tiles.map(tile => (
    <HazardTile key={`${tile.type} ${tile.caption}`} {...tile} isFullWidth={isFullWidth} />
  ));
  if (isFullWidth) return <View style={styles.column}>{tileElements}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {tileElements}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  strip: { marginHorizontal: -SCREEN_PADDING },
  tiles: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING },
});
