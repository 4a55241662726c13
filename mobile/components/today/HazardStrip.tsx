import { useNavigation } from '@react-navigation/native';
import type { Bulletin } from '@rugiada/contract';
import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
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

  const [firstTile] = tiles;
  if (!firstTile && isBulletinStale(bulletin, currentTime)) {
    return (
      <Banner
        tone={colors.neutral}
        icon="clock-alert-outline"
        title={t('today.hazards.noneInStaleForecast')}
      />
    );
  }
  if (!firstTile) {
    return (
      <Banner
        tone={colors.success}
        icon="check-circle"
        title={t('today.hazards.none.title')}
        message={t('today.hazards.none.message')}
      />
    );
  }
  if (tiles.length === 1) {
    return <HazardTile {...firstTile} isFullWidth />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {tiles.map(tile => (
        <HazardTile key={`${tile.type} ${tile.caption}`} {...tile} isFullWidth={false} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SCREEN_PADDING },
  tiles: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING },
});
