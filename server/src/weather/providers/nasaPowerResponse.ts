import { millisecondsInHour } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { createEmptyWeatherHour, type WeatherHour } from '../weatherHour';
import { sanitizeValue, type WeatherVariable } from '../weatherVariables';

import { parseProviderBody } from './providerRequest';

const KMH_PER_METER_PER_SECOND = 3.6;
const HOURS_PER_RAIN_UNIT = { 'mm/hour': 1, 'mm/day': 24 };

/** YYYYMMDDHH. */
const HOUR_LABEL_PATTERN = /^(\d{4})(\d{2})(\d{2})(\d{2})$/;

const seriesSchema = z.record(z.string().regex(HOUR_LABEL_PATTERN), z.number()).default({});

const responseSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number(), z.number()]) }),
  header: z.object({ fill_value: z.number() }),
  parameters: z.object({ PRECTOTCORR: z.object({ units: z.enum(['mm/hour', 'mm/day']) }) }),
  properties: z.object({
    parameter: z.object({
      T2M: seriesSchema,
      RH2M: seriesSchema,
      PRECTOTCORR: seriesSchema,
      WS10M: seriesSchema,
    }),
  }),
});

const errorReasonSchema = z
  .union([
    z.object({ messages: z.string() }).transform(body => body.messages),
    z.object({ messages: z.array(z.string()) }).transform(body => body.messages.join('; ')),
    z
      .object({ detail: z.array(z.object({ loc: z.array(z.string()), msg: z.string() })) })
      .transform(body => body.detail.map(({ loc, msg }) => `${loc.join('.')}: ${msg}`).join('; ')),
  ])
  .catch('');

export interface GridNodeWeather {
  elevationM: number;
  hours: WeatherHour[];
}

function parseHourLabel(label: string): number {
  return Date.parse(label.replace(HOUR_LABEL_PATTERN, '$1-$2-$3T$4:00Z'));
}

export function parseNasaPowerResponse(body: unknown): GridNodeWeather {
  const { geometry, header, parameters, properties } = parseProviderBody(responseSchema, body);
  const hoursByTime = new Map<number, WeatherHour>();

  function addSeries(
    variable: WeatherVariable,
    series: Record<string, number>,
    { unitFactor = 1, offsetMs = 0 } = {}
  ): void {
    for (const [label, value] of Object.entries(series)) {
      const timeMs = parseHourLabel(label) + offsetMs;
      if (value !== header.fill_value && !Number.isNaN(timeMs)) {
        const hour = hoursByTime.get(timeMs) ?? createEmptyWeatherHour(timeMs);
        hour[variable] = sanitizeValue(variable, value * unitFactor);
        hoursByTime.set(timeMs, hour);
      }
    }
  }

  const { T2M, RH2M, WS10M, PRECTOTCORR } = properties.parameter;
  addSeries('temperatureC', T2M);
  addSeries('relativeHumidityPct', RH2M);
  addSeries('windSpeedKmh', WS10M, { unitFactor: KMH_PER_METER_PER_SECOND });
  // The label is assumed to be the start of the hour, and WeatherHour labels rain by its end.
  addSeries('precipitationMm', PRECTOTCORR, {
    unitFactor: 1 / HOURS_PER_RAIN_UNIT[parameters.PRECTOTCORR.units],
    offsetMs: millisecondsInHour,
  });

  const [, , elevationM] = geometry.coordinates;
  return { elevationM, hours: sortBy([...hoursByTime.values()], ['timeMs']) };
}

export function getNasaPowerErrorReason(body: unknown): string {
  return errorReasonSchema.parse(body);
}
