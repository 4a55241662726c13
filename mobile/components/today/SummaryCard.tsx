import { useNavigation } from '@react-navigation/native';
import type { Bulletin } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Landscape } from '@/components/artwork/Landscape';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useBulletin } from '@/contexts/BulletinContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useTodaySummary } from '@/hooks/useTodaySummary';
import { BRAND_COLORS } from '@/theme/colors';
import { CARD_RADIUS } from '@/theme/metrics';

import { DayWeatherBar } from './DayWeatherBar';

export function SummaryCard({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const navigation = useNavigation();
  const { refreshBulletin } = useBulletin();
  const currentDate = useCurrentDate();
  const { summary, text } = useTodaySummary(bulletin);

  function openSubject(): void {
    switch (summary.kind) {
      case 'hazard':
        return navigation.navigate('HazardDay', { date: summary.hazard.date });
      case 'risk':
      case 'copper':
      case 'watch':
        return navigation.navigate('RiskDetail', {
          code: summary.risk.code,
          variety: summary.risk.variety,
        });
      case 'stale':
      case 'incomplete':
        return refreshBulletin();
      case 'countdown':
        return navigation.navigate('Tabs', { screen: 'Crops', params: { crop: 'vine' } });
      case 'seasonal':
        return navigation.navigate('Tabs', {
          screen: 'Crops',
          params: summary.advice && { crop: summary.advice.crop },
        });
    }
  }

  return (
    <View style={styles.card}>
      <Touchable onPress={openSubject}>
        <View style={styles.texts}>
          <AppText variant="overline" color={BRAND_COLORS.lightGold}>
            {text.overline}
          </AppText>
          <AppText variant="headline" color={BRAND_COLORS.text}>
            {text.title}
          </AppText>
          <AppText color={BRAND_COLORS.textSecondary}>{text.detail}</AppText>
        </View>
        <Landscape />
      </Touchable>
      <DayWeatherBar day={bulletin.forecast.find(({ date }) => date === currentDate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: CARD_RADIUS, backgroundColor: BRAND_COLORS.navy },
  texts: { gap: 6, paddingHorizontal: 18, paddingTop: 18 },
});
