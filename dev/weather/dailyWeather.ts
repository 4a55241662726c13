import { getUtcDate } from '@rugiada/server/weather/historyPeriod';
import { daysInYear, millisecondsInDay } from 'date-fns/constants';
import { clamp, mapValues, memoize } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { createNoise2D } from 'simplex-noise';

import { findEpisodeWeather } from './episodes';

/** One UTC day at the reference position and elevation. */
export interface DayWeather {
  temperatureMinC: number;
  temperatureMaxC: number;
  humidityMinPct: number;
  humidityMaxPct: number;
  rainMm: number;
  rainStartHour: number;
  rainHourCount: number;
  maxGustKmh: number;
  cloudCoverPct: number;
  capeJPerKg: number;
  hasHail: boolean;
  dustUgPerM3: number;
  /** The relative change of rain and wind for each degree from the reference position. */
  gradient: { lat: number; lon: number };
}

/** January and July or August normals of the district's hill stations, 2000-2020. */
const NORMALS = {
  temperatureMinC: { winter: 2.1, summer: 16.4 },
  temperatureMaxC: { winter: 10.2, summer: 31.4 },
  rainDayFraction: { winter: 0.38, summer: 0.14 },
  rainDayMm: { winter: 13, summer: 10 },
};

/** Counted from 1 January. */
const WARMEST_DAY_INDEX = 205;

/** The noise is roughly uniform between this value and its negative. */
const NOISE_AMPLITUDE = 0.8;
const NOISE_ROW_SPACING = 10;

const SIGNAL_PERIOD_DAYS = {
  warmth: 14,
  wetness: 7,
  wind: 5,
  dust: 16,
  rainStart: 1,
  lat: 2,
  lon: 2,
  nightOffsetC: 1.5,
  dayOffsetC: 1.5,
};

const getNoise2D = createNoise2D(seedrandom('rugiada'));

/** Returns about -1 to 1 for each signal, from its own row of the noise field. */
function sampleSignals(epochDay: number): typeof SIGNAL_PERIOD_DAYS {
  return mapValues(SIGNAL_PERIOD_DAYS, (periodDays, name) => {
    const rowIndex = Object.keys(SIGNAL_PERIOD_DAYS).indexOf(name);
    return getNoise2D(epochDay / periodDays, rowIndex * NOISE_ROW_SPACING) / NOISE_AMPLITUDE;
  });
}

/** Returns 0 in midwinter and 1 in midsummer. */
function getSummerWeight(epochDay: number): number {
  return (1 + Math.cos((2 * Math.PI * (epochDay - WARMEST_DAY_INDEX)) / daysInYear)) / 2;
}

function getNormal(name: keyof typeof NORMALS, epochDay: number): number {
  const { winter, summer } = NORMALS[name];
  return winter + (summer - winter) * getSummerWeight(epochDay);
}

function generateRainMm(epochDay: number, wetness: number): number {
  const rainDayFraction = getNormal('rainDayFraction', epochDay);
  const wetnessExcess = Math.max(0, wetness - (1 - 2 * rainDayFraction));
  return (getNormal('rainDayMm', epochDay) * wetnessExcess) / rainDayFraction;
}

/** The coefficients are chosen to look plausible and have no source. */
function generateDayWeather(epochDay: number): DayWeather {
  const episode = findEpisodeWeather(getUtcDate(epochDay * millisecondsInDay).slice(5));
  const { warmth, wetness, wind, dust, rainStart, lat, lon } = sampleSignals(epochDay);
  const summerWeight = getSummerWeight(epochDay);
  const rainMm = episode?.rainMm ?? generateRainMm(epochDay, wetness);
  const isWet = rainMm > 0;
  const isStormy = rainMm >= 5 && summerWeight > 0.75;
  const anomalyC = warmth * (episode ? 1.5 : 4);
  return {
    temperatureMinC: getNormal('temperatureMinC', epochDay) + anomalyC + (isWet ? 1.5 : -0.5),
    temperatureMaxC: getNormal('temperatureMaxC', epochDay) + anomalyC + (isWet ? -3 : 0.5),
    humidityMinPct: (isWet ? 76 : 56) - 24 * summerWeight + 5 * wetness,
    humidityMaxPct: (isWet ? 94 : 86) - 8 * summerWeight + 4 * wetness,
    rainMm,
    rainStartHour: Math.round(isStormy ? 13 + rainStart : 7 + 5 * rainStart),
    rainHourCount: isStormy ? 3 : clamp(Math.round(rainMm / 2), 2, 10),
    maxGustKmh: 20 + 8 * wind + rainMm,
    cloudCoverPct: isWet ? 90 : clamp(40 - 25 * summerWeight + 30 * wetness, 0, 80),
    capeJPerKg: isStormy ? 400 + 50 * rainMm : 150 * summerWeight,
    hasHail: false,
    dustUgPerM3: 4 + 500 * Math.max(0, dust - 0.85),
    gradient: { lat, lon },
    ...episode,
  };
}

/** `epochDay` counts UTC days from 1 January 1970. */
export const getDayWeather = memoize((epochDay: number): DayWeather => {
  const day = generateDayWeather(epochDay);
  // Added last, so that the days of an episode differ too.
  const { nightOffsetC, dayOffsetC } = sampleSignals(epochDay);
  return {
    ...day,
    temperatureMinC: day.temperatureMinC + nightOffsetC,
    temperatureMaxC: day.temperatureMaxC + dayOffsetC,
  };
});
