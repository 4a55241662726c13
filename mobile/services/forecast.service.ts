import { type ForecastDay, type Position, roundPosition } from '@rugiada/contract';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

export const FALLBACK_DAY_COUNT = 3;

const dailyValuesSchema = z.array(z.number().nullable());

const dailyVariableSchemas = {
  temperature_2m_max: dailyValuesSchema,
  temperature_2m_min: dailyValuesSchema,
  precipitation_sum: dailyValuesSchema,
  wind_gusts_10m_max: dailyValuesSchema,
  relative_humidity_2m_mean: dailyValuesSchema.optional(),
};

const responseSchema = z.object({
  daily: z.object({ time: z.array(z.iso.date()).min(1), ...dailyVariableSchemas }),
});

/** Requests a 3-day forecast directly from Open-Meteo, with `position` rounded to about 1 km. */
export async function fetchFallbackForecast(
  forecastClient: AxiosInstance,
  position: Position
): Promise<ForecastDay[]> {
  const { lat, lon } = roundPosition(position);
  const response = await forecastClient.get<unknown>('/v1/forecast', {
    params: {
      latitude: lat,
      longitude: lon,
      daily: Object.keys(dailyVariableSchemas).join(','),
      forecast_days: FALLBACK_DAY_COUNT,
      timezone: 'auto',
    },
  });
  const { daily } = responseSchema.parse(response.data);
  return daily.time.map((date, index) => ({
    date,
    tMin: daily.temperature_2m_min[index] ?? null,
    tMax: daily.temperature_2m_max[index] ?? null,
    nightMinimumC: null,
    rainMm: daily.precipitation_sum[index] ?? null,
    windGustKmh: daily.wind_gusts_10m_max[index] ?? null,
    humidityPct: daily.relative_humidity_2m_mean?.[index] ?? null,
    weatherCondition: null,
    source: 'numeric',
  }));
}
