import { useNavigation } from '@react-navigation/native';
import type { ForecastDay } from '@rugiada/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pictogram } from '@/components/ui/Pictogram';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { BRAND_COLORS } from '@/theme/colors';

export function DayWeatherBar({ day }: { day: ForecastDay | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTemperature, formatRain, formatWindSpeed } = useFormatters();
  const { tMin = null, tMax = null, rainMm = null, windGustKmh = null } = day ?? {};
  const temperature = `${formatTemperature(tMin)} / ${formatTemperature(tMax)}`;
  const rain = formatRain(rainMm);
  const gusts = formatWindSpeed(windGustKmh);
  const values = [
    { icon: 'thermometer', text: temperature },
    { icon: 'water-outline', text: rain },
    { icon: 'weather-windy', text: gusts },
  ] as const;

  return (
    <Touchable
      aria-label={t('today.weatherLabel', { temperature, rain, gusts })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Weather' })}
      style={styles.bar}
    >
      {values.map(({ icon, text }) => (
        <View key={icon} style={styles.value}>
          <Pictogram name={icon} size={18} color={BRAND_COLORS.lightGold} />
          <AppText variant="label" color={BRAND_COLORS.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    // Covers the seam under the landscape, whose height is fractional.
    marginTop: -1,
    paddingHorizontal: 16,
    paddingVertical: 14,
    backgroundColor: BRAND_COLORS.darkNavy,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
