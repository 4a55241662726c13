import type { ForecastDay } from '@rugiada/contract';

/**
 * The weather of one cell at one hour, merged from all sources. Null is a missing value.
 * Precipitation and gusts describe the hour that ends at `timeMs`; other values are instantaneous.
 */
export interface WeatherHour {
  /** Unix time in milliseconds, on the hour. */
  timeMs: number;
  source: ForecastDay['source'];
  temperatureC: number | null;
  relativeHumidityPct: number | null;
  precipitationMm: number | null;
  windSpeedKmh: number | null;
  windGustKmh: number | null;
  cloudCoverPct: number | null;
  capeJPerKg: number | null;
  /** WMO code. 96 and 99 always mean hail: the client maps them to 95 unless they are from ICON. */
  weatherCode: number | null;
  freezingLevelM: number | null;
  dustUgPerM3: number | null;
  /**
   * The numeric model's values, read only when `source` is `ai`. The AI model's 6 h step smooths
   * minima and spreads rain, so minima, copper windows and hail need these.
   */
  numericTemperatureC: number | null;
  numericPrecipitationMm: number | null;
}

export function createEmptyWeatherHour(timeMs: number): WeatherHour {
  return {
    timeMs,
    source: 'numeric',
    temperatureC: null,
    relativeHumidityPct: null,
    precipitationMm: null,
    windSpeedKmh: null,
    windGustKmh: null,
    cloudCoverPct: null,
    capeJPerKg: null,
    weatherCode: null,
    freezingLevelM: null,
    dustUgPerM3: null,
    numericTemperatureC: null,
    numericPrecipitationMm: null,
  };
}
