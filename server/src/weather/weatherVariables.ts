import { round } from 'es-toolkit';

import type { WeatherHour } from './weatherHour';

export type WeatherVariable = Exclude<keyof WeatherHour, 'timeMs' | 'source'>;

const VALID_RANGES: Record<WeatherVariable, { min: number; max: number }> = {
  temperatureC: { min: -90, max: 60 },
  relativeHumidityPct: { min: 0, max: 100 },
  precipitationMm: { min: 0, max: 400 },
  windSpeedKmh: { min: 0, max: 400 },
  windGustKmh: { min: 0, max: 400 },
  cloudCoverPct: { min: 0, max: 100 },
  capeJPerKg: { min: 0, max: 15_000 },
  weatherCode: { min: 0, max: 99 },
  freezingLevelM: { min: -3_000, max: 8_000 },
  dustUgPerM3: { min: 0, max: 100_000 },
  numericTemperatureC: { min: -90, max: 60 },
  numericPrecipitationMm: { min: 0, max: 400 },
};

export const WEATHER_VARIABLES = Object.keys(VALID_RANGES) as WeatherVariable[];

const DECIMAL_COUNT = 2;

/** Hourly rain is a difference of rounded totals, so a dry hour can be slightly negative. */
const PRECIPITATION_ROUNDING_ERROR_MM = 0.5;

/** Rounds a provider's value. Returns null for one that is absent or physically impossible. */
export function sanitizeValue(
  variable: WeatherVariable,
  value: number | null | undefined
): number | null {
  if (value === null || value === undefined) {
    return null;
  }
  if (variable === 'precipitationMm' && value < 0 && value >= -PRECIPITATION_ROUNDING_ERROR_MM) {
    return 0;
  }
  const { min, max } = VALID_RANGES[variable];
  return value >= min && value <= max ? round(value, DECIMAL_COUNT) : null;
}
