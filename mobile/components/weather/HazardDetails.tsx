import type { HazardDay } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { LevelChip } from '@/components/ui/LevelChip';
import { RoundIcon } from '@/components/ui/RoundIcon';
import { ALERT_TYPE_PICTOGRAMS } from '@/config/pictograms';
import { useCurrentTime } from '@/contexts/CurrentTimeContext';
import { useColors } from '@/contexts/PaletteContext';
import { useFormatters } from '@/hooks/useFormatters';
import { getLevelBannerTone } from '@/theme/colors';
import { hasHazardEnded } from '@/utils/bulletin/expiry';
import { formatIsoDate } from '@/utils/dates';
import type { HazardEntry } from '@/utils/weather/dayHazards';
import { formatHazardTiming } from '@/utils/weather/hazardTiming';

function HazardTiming({ hazard }: { hazard: HazardDay }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const timing = formatHazardTiming(hazard, formatIsoDate(currentTime), t, useFormatters());
  return (
    <AppText variant="caption">
      {hasHazardEnded(hazard, currentTime) ? t('weather.day.ended', { timing }) : timing}
    </AppText>
  );
}

export function HazardDetails({
  entry: { type, level, hazard },
}: {
  entry: HazardEntry;
}): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const tone = getLevelBannerTone(useColors(), level);
  const action = hazard && !hasHazardEnded(hazard, currentTime) ? hazard.action : null;
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <RoundIcon name={ALERT_TYPE_PICTOGRAMS[type]} tone={tone} size={38} />
        <View style={styles.headerContent}>
          <View style={styles.heading}>
            <AppText variant="row" role="heading" style={styles.name}>
              {t(`terms.alertType.${type}`)}
            </AppText>
            <LevelChip level={level} />
          </View>
          {hazard?.startsAt && <HazardTiming hazard={hazard} />}
        </View>
      </View>
      {action !== null && <Banner tone={tone} icon="alert" title={`${action}.`} />}
      <AppText>{hazard?.note ?? t('weather.day.noForecast')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headerContent: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  name: { flexGrow: 1 },
});
