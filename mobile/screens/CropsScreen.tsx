import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { BulletinScrollView } from '@/components/bulletin/BulletinScrollView';
import { WeatherAttribution } from '@/components/bulletin/WeatherAttribution';
import { VarietyOverview } from '@/components/crops/VarietyOverview';
import { GardenView } from '@/components/garden/GardenView';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VineyardView } from '@/components/vineyard/VineyardView';
import { useProfile } from '@/contexts/ProfileContext';
import type { TabScreenProps } from '@/navigation/routes';
import { CARD_GAP } from '@/theme/metrics';

export function CropsScreen({ navigation, route }: TabScreenProps<'Crops'>): ReactElement | null {
  const { t } = useTranslation();
  const { crops } = useProfile();
  const scrollViewRef = useRef<ScrollView>(null);

  // Settings can remove route.params.crop from the profile while this tab stays mounted.
  const crop = crops.find(candidate => candidate === route.params?.crop) ?? crops[0];
  if (!crop) return null;

  function scrollToAnchor({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - CARD_GAP });
    navigation.setParams({ section: undefined });
  }

  // The anchor is mounted once per request, so each request gets a layout event with its offset.
  const copperTableAnchor = route.params?.section === 'copper_windows' && (
    <View onLayout={scrollToAnchor} style={styles.anchor} />
  );

  return (
    // The key resets the scroll offset when another screen selects a crop.
    <BulletinScrollView key={crop} ref={scrollViewRef}>
      {bulletin => (
        <>
          {crops.length > 1 ? (
            <SegmentedControl
              options={crops.map(value => ({ value, label: t(`terms.crop.${value}`) }))}
              selectedValue={crop}
              onSelect={value => navigation.setParams({ crop: value })}
            />
          ) : (
            <AppText variant="title" role="heading">
              {t(`terms.crop.${crop}`)}
            </AppText>
          )}
          {crop === 'vine' && (
            <VineyardView bulletin={bulletin} copperTableAnchor={copperTableAnchor} />
          )}
          {crop === 'olive' && <VarietyOverview bulletin={bulletin} crop="olive" />}
          {crop === 'garden' && <GardenView bulletin={bulletin} />}
          <WeatherAttribution />
        </>
      )}
    </BulletinScrollView>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the anchor's height and gap, so that mounting it moves no card.
  anchor: { height: 1, marginBottom: -1 - CARD_GAP },
});
