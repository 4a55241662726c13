import { keyBy, uniq } from 'es-toolkit';

import { createEmptyWeatherHour, type WeatherHour } from './weatherHour';
import { WEATHER_VARIABLES } from './weatherVariables';

const THUNDERSTORM_CODE = 95;
const HAIL_CODES: (number | null)[] = [96, 99];

interface ByModel<Value> {
  icon: Value;
  aifs: Value;
  ifs: Value;
}

function mergeHour(
  timeMs: number,
  { icon, aifs, ifs }: ByModel<WeatherHour | undefined>
): WeatherHour {
  const hour = createEmptyWeatherHour(timeMs);
  for (const variable of WEATHER_VARIABLES) {
    hour[variable] = icon?.[variable] ?? aifs?.[variable] ?? ifs?.[variable] ?? null;
  }
  hour.numericTemperatureC = icon?.temperatureC ?? ifs?.temperatureC ?? null;
  // Null would keep an older run's dry hour, and its copper window, although AIFS now has rain.
  const aifsRainMm = aifs?.precipitationMm === 0 ? null : aifs?.precipitationMm;
  hour.numericPrecipitationMm = icon?.precipitationMm ?? ifs?.precipitationMm ?? aifsRainMm ?? null;

  if (typeof icon?.temperatureC !== 'number' && typeof aifs?.temperatureC === 'number') {
    hour.source = 'ai';
  }
  // Only ICON forecasts hail. For other models Open-Meteo derives these codes from storm strength.
  if (hour.weatherCode !== icon?.weatherCode && HAIL_CODES.includes(hour.weatherCode)) {
    hour.weatherCode = THUNDERSTORM_CODE;
  }
  return hour;
}

/** Takes, for each hour and variable, the first value of ICON-2I, AIFS and IFS that is not null. */
export function mergeForecasts(forecasts: ByModel<WeatherHour[]>): WeatherHour[] {
  const getTimeMs = (hour: WeatherHour): number => hour.timeMs;
  const icon = keyBy(forecasts.icon, getTimeMs);
  const aifs = keyBy(forecasts.aifs, getTimeMs);
  const ifs = keyBy(forecasts.ifs, getTimeMs);
  return uniq([...forecasts.icon, ...forecasts.aifs, ...forecasts.ifs].map(getTimeMs))
    .sort((firstTimeMs, secondTimeMs) => firstTimeMs - secondTimeMs)
    .map(timeMs => mergeHour(timeMs, { icon: icon[timeMs], aifs: aifs[timeMs], ifs: ifs[timeMs] }));
}
