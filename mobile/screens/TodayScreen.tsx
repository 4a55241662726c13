import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BulletinScrollView } from '@/components/bulletin/BulletinScrollView';
import { OutsideDistrictBanner } from '@/components/bulletin/OutsideDistrictBanner';
import { WeatherAttribution } from '@/components/bulletin/WeatherAttribution';
import { CropCard } from '@/components/today/CropCard';
import { HazardStrip } from '@/components/today/HazardStrip';
import { SummaryCard } from '@/components/today/SummaryCard';
import { TodayHeading } from '@/components/today/TodayHeading';
import { AppText } from '@/components/ui/AppText';
import { useProfile } from '@/contexts/ProfileContext';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { crops } = useProfile();
  // The first frame omits the cards that start below the screen.
  const renderedCrops = useDeferredValue(crops, crops.slice(0, 1));
  return (
    <BulletinScrollView>
      {bulletin => (
        <>
          <TodayHeading bulletin={bulletin} />
          {!bulletin.isInDistrict && <OutsideDistrictBanner />}
          <SummaryCard bulletin={bulletin} />
          <View style={styles.hazards}>
            <AppText variant="overline" role="heading">
              {t('today.hazards.title')}
            </AppText>
            <HazardStrip bulletin={bulletin} />
          </View>
          {renderedCrops.map(crop => (
            <CropCard key={crop} bulletin={bulletin} crop={crop} />
          ))}
          <WeatherAttribution />
        </>
      )}
    </BulletinScrollView>
  );
}

const styles = StyleSheet.create({
  hazards: { gap: 10 },
});
