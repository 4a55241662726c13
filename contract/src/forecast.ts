import { z } from 'zod';

export const FORECAST_DAY_COUNT = 14;
export const WEATHER_HISTORY_DAY_COUNT = 21;

/** Days 8 to 14 are presented as a model estimate. */
export const FIRST_ESTIMATED_DAY_INDEX = 7;

const weatherConditionSchema = z.enum([
  'clear',
  'partly_cloudy',
  'cloudy',
  'fog',
  'rain',
  'heavy_rain',
  'snow',
  'thunderstorm',
]);

export const forecastDaySchema = z.object({
  date: z.iso.date(),
  tMin: z.number().nullable(),
  tMax: z.number().nullable(),
  nightMinimumC: z
    .number()
    .nullable()
    .describe('From 18:00 on the day before to 09:00. Null in weatherHistory.'),
  rainMm: z.number().nullable(),
  windGustKmh: z.number().nullable(),
  humidityPct: z.number().nullable(),
  weatherCondition: weatherConditionSchema.nullable(),
  source: z.enum(['observed', 'numeric', 'ai']),
});

export const treatmentWindowSchema = z.object({
  date: z.iso.date(),
  startHour: z.int(),
  endHour: z.int(),
  verdict: z.enum(['good', 'marginal', 'no']),
  limitingFactor: z.enum(['rain', 'wind', 'missing_data']).nullable(),
  reason: z.string(),
  rainMm: z.number().nullable(),
  windGustKmh: z.number().nullable(),
  warningMessage: z.string().nullable(),
});

export type WeatherCondition = z.infer<typeof weatherConditionSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type TreatmentWindow = z.infer<typeof treatmentWindowSchema>;
