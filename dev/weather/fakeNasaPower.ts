import { positionQuerySchema } from '@rugiada/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { mapValues, pick, range, round } from 'es-toolkit';
import { z } from 'zod';

import { simulateHour, type Site } from './hourlyWeather';

const GRID_NODE_ELEVATION_M = 350;
const FILL_VALUE = -999;
const DATA_LAG_MS = 3 * millisecondsInDay;

const PARAMETERS: Record<string, { units: string; getValue(site: Site, timeMs: number): number }> =
  {
    T2M: { units: 'C', getValue: (site, timeMs) => simulateHour(site, timeMs).temperatureC },
    RH2M: {
      units: '%',
      getValue: (site, timeMs) => simulateHour(site, timeMs).relativeHumidityPct,
    },
    PRECTOTCORR: {
      units: 'mm/hour',
      getValue: (site, timeMs) => simulateHour(site, timeMs + millisecondsInHour).precipitationMm,
    },
    WS10M: {
      units: 'm/s',
      getValue: (site, timeMs) => simulateHour(site, timeMs).windSpeedKmh / 3.6,
    },
  };

/** Parses YYYYMMDD to the day's start in Unix milliseconds. */
const dayStartSchema = z
  .string()
  .transform(text => text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3'))
  .pipe(z.iso.date())
  .transform(Date.parse);

export const nasaPowerRequestSchema = z.object({
  parameters: z.string().transform(text => text.split(',')),
  community: z.literal('AG'),
  latitude: positionQuerySchema.shape.lat,
  longitude: positionQuerySchema.shape.lon,
  start: dayStartSchema,
  end: dayStartSchema,
  format: z.literal('JSON'),
  'time-standard': z.literal('UTC'),
});

function formatHourLabel(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 13).replaceAll(/\D/g, '');
}

export function createNasaPowerResponse(
  request: z.infer<typeof nasaPowerRequestSchema>,
  currentTime: Date
): object {
  const site = { lat: request.latitude, lon: request.longitude, elevationM: GRID_NODE_ELEVATION_M };
  const timesMs = range(request.start, request.end + millisecondsInDay, millisecondsInHour);
  const lastAvailableTimeMs = currentTime.getTime() - DATA_LAG_MS;
  const parameters = pick(PARAMETERS, request.parameters);
  const seriesByName = mapValues(parameters, ({ getValue }) =>
    Object.fromEntries(
      timesMs.map(timeMs => [
        formatHourLabel(timeMs),
        timeMs <= lastAvailableTimeMs ? round(getValue(site, timeMs), 2) : FILL_VALUE,
      ])
    )
  );
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [site.lon, site.lat, site.elevationM] },
    properties: { parameter: seriesByName },
    header: { fill_value: FILL_VALUE, time_standard: 'UTC' },
    messages: [],
    parameters: mapValues(parameters, ({ units }) => ({ units })),
  };
}
