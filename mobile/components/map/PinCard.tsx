import {
  calculateDistanceKm,
  findNearestMunicipality,
  isInDistrict,
  type Position,
} from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { OutsideDistrictBanner } from '@/components/bulletin/OutsideDistrictBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { createFarmLocation } from '@/services/location.service';
import type { FarmLocation } from '@/services/profile.service';

interface PinCardProps {
  pinPosition: Position | null;
  onConfirm: (location: FarmLocation) => void;
}

const TOWN_CENTER_RADIUS_KM = 0.3;

/** With large text the summary scrolls, so that the map keeps part of the window. */
const MAX_SUMMARY_HEIGHT_RATIO = 0.3;

export function PinCard({ pinPosition, onConfirm }: PinCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  const location = pinPosition && createFarmLocation(pinPosition);

  function formatTownDistance(position: Position): string {
    const municipality = findNearestMunicipality(position);
    if (!municipality) return t('map.noNearbyTown');
    const distanceKm = calculateDistanceKm(position, municipality);
    if (distanceKm < TOWN_CENTER_RADIUS_KM) return t('map.inTownCenter');
    return t('map.townDistance', { distance: formatQuantity(distanceKm, 'km') });
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: windowHeight * MAX_SUMMARY_HEIGHT_RATIO }}
        contentContainerStyle={styles.summary}
      >
        {pinPosition && !isInDistrict(pinPosition) && <OutsideDistrictBanner />}
        <View accessible aria-live="polite" style={styles.row}>
          <RoundIcon name={pinPosition ? 'map-marker' : 'gesture-tap'} tone={colors.info} />
          <View style={styles.text}>
            <AppText variant="cardTitle">{location?.placeName ?? t('map.prompt.title')}</AppText>
            <AppText>
              {pinPosition ? formatTownDistance(pinPosition) : t('map.prompt.message')}
            </AppText>
          </View>
        </View>
      </ScrollView>
      <Button
        label={t('map.confirm')}
        isDisabled={!location}
        onPress={() => location && onConfirm(location)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
