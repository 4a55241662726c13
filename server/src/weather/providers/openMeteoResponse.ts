import { addSeconds } from 'date-fns/addSeconds';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  secondsInDay,
  secondsInHour,
} from 'date-fns/constants';
import { z } from 'zod';

import { createEmptyWeatherHour, type WeatherHour } from '../weatherHour';
import { sanitizeValue, type WeatherVariable } from '../weatherVariables';

import { parseProviderBody, type ProviderResponse } from './providerRequest';
import { getWindowEnd } from './quota';

const VARIABLES_BY_NAME = {
  temperature_2m: 'temperatureC',
  relative_humidity_2m: 'relativeHumidityPct',
  precipitation: 'precipitationMm',
  wind_speed_10m: 'windSpeedKmh',
  wind_gusts_10m: 'windGustKmh',
  cloud_cover: 'cloudCoverPct',
  cape: 'capeJPerKg',
  weather_code: 'weatherCode',
  freezing_level_height: 'freezingLevelM',
  dust: 'dustUgPerM3',
} satisfies Record<string, WeatherVariable>;

const LIMIT_WINDOWS = [
  { reasonPrefix: 'Minutely', windowMs: millisecondsInMinute },
  { reasonPrefix: 'Hourly', windowMs: millisecondsInHour },
  { reasonPrefix: 'Daily', windowMs: millisecondsInDay },
];

export type OpenMeteoVariable = keyof typeof VARIABLES_BY_NAME;

export interface LocationWeather {
  elevationM: number | null;
  hours: WeatherHour[];
}

/** Unix seconds, or in the API's default format a local time such as 2027-05-11T07:00. */
const timeSchema = z.union([
  z.uint32().multipleOf(secondsInHour),
  z.iso.datetime({ local: true }).endsWith(':00'),
]);

const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9_000;

const locationSchema = z.object({
  elevation: z.number().min(MIN_ELEVATION_M).max(MAX_ELEVATION_M).nullable().catch(null),
  utc_offset_seconds: z.int().multipleOf(secondsInHour),
  hourly: z.object({ time: z.array(timeSchema) }).catchall(z.array(z.number().nullable())),
});

const errorSchema = z.object({ reason: z.string() }).catch({ reason: '' });

function parseTimeMs(time: number | string, utcOffsetSeconds: number): number {
  return typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - utcOffsetSeconds * 1000;
}

function convertLocation(location: z.infer<typeof locationSchema>): LocationWeather {
  const { elevation, hourly, utc_offset_seconds: utcOffsetSeconds } = location;
  const hours = hourly.time.map(time =>
    createEmptyWeatherHour(parseTimeMs(time, utcOffsetSeconds))
  );
  for (const [name, variable] of Object.entries(VARIABLES_BY_NAME)) {
    const values = hourly[name] ?? [];
    hours.forEach((hour, hourIndex) => {
      hour[variable] = sanitizeValue(variable, values[hourIndex]);
    });
  }
  return { elevationM: elevation, hours };
}

/**
 * Returns the locations in request order. Their coordinates are those of the model's grid, so
 * only the index identifies a location. A single location arrives without the enclosing array.
 */
export function parseOpenMeteoResponse(body: unknown, locationCount: number): LocationWeather[] {
  const schema = z.array(locationSchema).length(locationCount);
  return parseProviderBody(schema, Array.isArray(body) ? body : [body]).map(convertLocation);
}

export function getOpenMeteoErrorReason(body: unknown): string {
  return errorSchema.parse(body).reason;
}

/** Returns when a 429's limit ends, or undefined when the response names no time or window. */
export function getLimitResetTime(response: ProviderResponse, currentTime: Date): Date | undefined {
  const retryAfterSeconds = Number(response.headers.get('retry-after'));
  if (retryAfterSeconds > 0) {
    return addSeconds(currentTime, Math.min(retryAfterSeconds, secondsInDay));
  }
  const reason = getOpenMeteoErrorReason(response.body);
  const window = LIMIT_WINDOWS.find(({ reasonPrefix }) => reason.startsWith(reasonPrefix));
  return window && getWindowEnd(currentTime, window.windowMs);
}
