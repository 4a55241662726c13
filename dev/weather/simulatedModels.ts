import { millisecondsInHour } from 'date-fns/constants';
import { meanBy, range } from 'es-toolkit';

import { type SimulatedHour, simulateHour, type Site } from './hourlyWeather';

export interface SimulatedModel {
  /** Later hours are null. */
  horizonHours: number;
  coversSite(site: Site): boolean;
  getHour(site: Site, timeMs: number): Partial<SimulatedHour>;
}

const AIFS_STEP_MS = 6 * millisecondsInHour;

/** AIFS has a 6 h step, which misses minima and spreads rain, and it has no gusts or storms. */
function getAifsHour(site: Site, timeMs: number): Partial<SimulatedHour> {
  const stepEndMs = Math.ceil(timeMs / AIFS_STEP_MS) * AIFS_STEP_MS;
  const stepStartMs = stepEndMs - AIFS_STEP_MS;
  const endWeight = (timeMs - stepStartMs) / AIFS_STEP_MS;
  const { relativeHumidityPct, windSpeedKmh, cloudCoverPct } = simulateHour(site, timeMs);
  return {
    temperatureC:
      simulateHour(site, stepStartMs).temperatureC * (1 - endWeight) +
      simulateHour(site, stepEndMs).temperatureC * endWeight,
    precipitationMm: meanBy(
      range(stepEndMs, stepStartMs, -millisecondsInHour),
      hourEndMs => simulateHour(site, hourEndMs).precipitationMm
    ),
    relativeHumidityPct,
    windSpeedKmh,
    cloudCoverPct,
  };
}

export const SIMULATED_MODELS = {
  best_match: { horizonHours: 384, coversSite: () => true, getHour: simulateHour },
  italia_meteo_arpae_icon_2i: {
    horizonHours: 66,
    coversSite: ({ lat, lon }) => lat >= 33.7 && lat <= 48.9 && lon >= 3 && lon <= 22,
    getHour: simulateHour,
  },
  ecmwf_aifs025_single: { horizonHours: 354, coversSite: () => true, getHour: getAifsHour },
  ecmwf_ifs: { horizonHours: 354, coversSite: () => true, getHour: simulateHour },
  cams_europe: { horizonHours: 88, coversSite: () => true, getHour: simulateHour },
} satisfies Record<string, SimulatedModel>;
