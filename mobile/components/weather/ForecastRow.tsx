import { useNavigation } from '@react-navigation/native';
import type { ForecastDay } from '@rugiada/contract';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pictogram, type PictogramName } from '@/components/ui/Pictogram';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/PaletteContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { FONTS } from '@/theme/typography';
import { MISSING_VALUE_TEXT } from '@/utils/formatters';
import { isModelEstimate } from '@/utils/weather/modelEstimate';

import { ForecastRowHeading } from './ForecastRowHeading';
import type { TemperatureRange } from './TemperatureBar';

interface ForecastRowProps {
  day: Omit<ForecastDay, 'source' | 'nightMinimumC'>;
  temperatureScale: TemperatureRange;
}

function Measurement({ icon, text }: { icon: PictogramName; text: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.measurement}>
      <Pictogram name={icon} size={15} color={colors.textCaption} />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

/** One day's weather. Opens that day's hazards. */
export function ForecastRow({ day, temperatureScale }: ForecastRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { formatDate, formatTemperature, formatRain, formatWindSpeed } = useFormatters();
  const { date, tMin, tMax, humidityPct, weatherCondition } = day;
  const isEstimate = isModelEstimate(date, currentDate);
  const texts = {
    minimum: formatTemperature(tMin),
    maximum: formatTemperature(tMax),
    rain: formatRain(day.rainMm),
    gusts: formatWindSpeed(day.windGustKmh),
    humidity: humidityPct === null ? MISSING_VALUE_TEXT : `${Math.round(humidityPct)}%`,
  };
  const labelParts = [
    upperFirst(formatDate(date, 'EEEE d MMMM')),
    isEstimate && upperFirst(t('terms.modelEstimate')),
    weatherCondition && t(`weather.condition.${weatherCondition}`),
    t('weather.forecast.valuesLabel', texts),
  ];

  return (
    <Touchable
      aria-label={compact(labelParts).join('. ')}
      onPress={() => navigation.navigate('HazardDay', { date })}
      style={styles.container}
    >
      <ForecastRowHeading day={day} temperatureScale={temperatureScale} />
      <View style={styles.measurements}>
        <Measurement icon="water" text={texts.rain} />
        <Measurement icon="weather-windy" text={texts.gusts} />
        <Measurement icon="water-percent" text={texts.humidity} />
        {isEstimate && (
          <AppText variant="caption" style={styles.estimate}>
            {t('weather.estimate.rowCaption')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingVertical: 10 },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  measurement: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  estimate: { marginLeft: 'auto', fontFamily: FONTS.italic },
});
