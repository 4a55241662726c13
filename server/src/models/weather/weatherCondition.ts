import type { WeatherCondition } from '@rugiada/contract';

import { averageKnownValues } from './hourlySeries';
import type { WeatherDay } from './timeline';

/** WMO weather codes. */
export const MIN_THUNDERSTORM_CODE = 95;
const SNOW_CODES = [71, 73, 75, 77, 85, 86];
const FOG_CODES = [45, 48];

const MIN_RAIN_MM = 1;
const MIN_HEAVY_RAIN_MM = 20;
const MIN_FOG_HOUR_COUNT = 3;
const MIN_PARTLY_CLOUDY_PCT = 30;
const MIN_CLOUDY_PCT = 70;
const DAYTIME_START_INDEX = 6;
const DAYTIME_END_INDEX = 18;

/** Returns the most significant weather of the day. The thresholds are assumed. */
export function getWeatherCondition(day: WeatherDay): WeatherCondition | null {
  const codes = day.hours.map(hour => hour.weatherCode ?? 0);
  if (codes.some(code => code >= MIN_THUNDERSTORM_CODE)) return 'thunderstorm';
  if (day.knownRainMm >= MIN_RAIN_MM) {
    if (codes.some(code => SNOW_CODES.includes(code))) return 'snow';
    return day.knownRainMm >= MIN_HEAVY_RAIN_MM ? 'heavy_rain' : 'rain';
  }
  return day.missingRainHourCount === 0 ? getDaytimeSkyCondition(day) : null;
}

function getDaytimeSkyCondition(day: WeatherDay): WeatherCondition | null {
  const hours = day.hours.slice(DAYTIME_START_INDEX, DAYTIME_END_INDEX);
  const fogHours = hours.filter(hour => FOG_CODES.includes(hour.weatherCode ?? 0));
  if (fogHours.length >= MIN_FOG_HOUR_COUNT) return 'fog';
  const cloudCoverPct = averageKnownValues(hours.map(hour => hour.cloudCoverPct));
  if (cloudCoverPct === null) return null;
  if (cloudCoverPct >= MIN_CLOUDY_PCT) return 'cloudy';
  return cloudCoverPct >= MIN_PARTLY_CLOUDY_PCT ? 'partly_cloudy' : 'clear';
}
