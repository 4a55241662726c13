import type { WeatherCondition } from '@rugiada/contract';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pictogram } from '@/components/ui/Pictogram';
import { WEATHER_COLORS } from '@/theme/weatherColors';

const ICON_SIZE = 26;

const CONDITION_ICONS = {
  clear: { name: 'sunny', color: WEATHER_COLORS.sun },
  partly_cloudy: { name: 'partly-sunny', color: WEATHER_COLORS.sun },
  cloudy: { name: 'cloudy', color: WEATHER_COLORS.cloud },
  rain: { name: 'rainy-outline', color: WEATHER_COLORS.rain },
  heavy_rain: { name: 'rainy', color: WEATHER_COLORS.rain },
  snow: { name: 'snow', color: WEATHER_COLORS.rain },
  thunderstorm: { name: 'thunderstorm', color: WEATHER_COLORS.rain },
  unknown: { name: 'thermometer-outline', color: WEATHER_COLORS.cloud },
} satisfies Record<string, { name: IconName; color: string }>;

export function ConditionIcon({ condition }: { condition: WeatherCondition | null }): ReactElement {
  // Ionicons has no fog glyph.
  if (condition === 'fog') {
    return <Pictogram name="weather-fog" color={WEATHER_COLORS.cloud} size={ICON_SIZE} />;
  }
  return <Icon {...CONDITION_ICONS[condition ?? 'unknown']} size={ICON_SIZE} />;
}
