import type { Position } from '@rugiada/contract';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

import { type DayWeather, getDayWeather } from './dailyWeather';

export interface Site extends Position {
  elevationM: number;
}

export interface SimulatedHour {
  temperatureC: number;
  relativeHumidityPct: number;
  /** Of the preceding hour. */
  precipitationMm: number;
  windSpeedKmh: number;
  windGustKmh: number;
  cloudCoverPct: number;
  capeJPerKg: number;
  weatherCode: number;
  freezingLevelM: number;
  dustUgPerM3: number;
}

/** The centre of Guardia Sanframondi's cell, at the mean elevation of the district's stations. */
const REFERENCE_SITE: Site = { lat: 41.275, lon: 14.625, elevationM: 428 };

const LAPSE_RATE_C_PER_M = 0.0065;
const COLDEST_HOUR = 4;
const WARMEST_HOUR = 13;
const WIND_SPEED_PER_GUST = 0.45;
const NIGHT_GUST_FRACTION = 0.45;
const AFTERNOON_PEAK_WIDTH_HOURS = 3;
const MAX_LOCAL_VARIATION = 0.5;
const RAIN_HUMIDITY_PCT = 96;
const DRYING_HOUR_COUNT = 3;
const MIN_STORM_CAPE_J_PER_KG = 500;

const WMO_CODES = {
  clear: 0,
  partlyCloudy: 2,
  overcast: 3,
  rain: 61,
  snow: 71,
  thunderstorm: 95,
  hailstorm: 96,
};

/** Follows a cosine from `startValue` at `progress` 0 to `endValue` at 1. */
function interpolateCosine(startValue: number, endValue: number, progress: number): number {
  return startValue + ((endValue - startValue) * (1 - Math.cos(Math.PI * progress))) / 2;
}

/** Interpolates between the nearest dawn and afternoon values, across midnight too. */
function getDiurnalValue(
  epochDay: number,
  hour: number,
  dawnKey: 'temperatureMinC' | 'humidityMaxPct',
  afternoonKey: 'temperatureMaxC' | 'humidityMinPct'
): number {
  const warmingHourCount = WARMEST_HOUR - COLDEST_HOUR;
  const dawnValue = getDayWeather(hour > WARMEST_HOUR ? epochDay + 1 : epochDay)[dawnKey];
  const afternoonValue = getDayWeather(hour < COLDEST_HOUR ? epochDay - 1 : epochDay)[afternoonKey];
  if (hour >= COLDEST_HOUR && hour <= WARMEST_HOUR) {
    return interpolateCosine(dawnValue, afternoonValue, (hour - COLDEST_HOUR) / warmingHourCount);
  }
  const coolingProgress = ((hour - WARMEST_HOUR + 24) % 24) / (24 - warmingHourCount);
  return interpolateCosine(afternoonValue, dawnValue, coolingProgress);
}

function getWeatherCode(day: DayWeather, isRaining: boolean, temperatureC: number): number {
  if (isRaining && day.hasHail) return WMO_CODES.hailstorm;
  if (isRaining && day.capeJPerKg >= MIN_STORM_CAPE_J_PER_KG) return WMO_CODES.thunderstorm;
  if (isRaining) return temperatureC > 0 ? WMO_CODES.rain : WMO_CODES.snow;
  if (day.cloudCoverPct >= 80) return WMO_CODES.overcast;
  return day.cloudCoverPct >= 30 ? WMO_CODES.partlyCloudy : WMO_CODES.clear;
}

/** A deterministic function of site and time. `timeMs` is on the hour. */
export function simulateHour(site: Site, timeMs: number): SimulatedHour {
  const epochDay = Math.floor(timeMs / millisecondsInDay);
  const hour = (timeMs % millisecondsInDay) / millisecondsInHour;
  const day = getDayWeather(epochDay);

  const localVariation =
    day.gradient.lat * (site.lat - REFERENCE_SITE.lat) +
    day.gradient.lon * (site.lon - REFERENCE_SITE.lon);
  const localFactor = 1 + clamp(localVariation, -MAX_LOCAL_VARIATION, MAX_LOCAL_VARIATION);
  const temperatureC =
    getDiurnalValue(epochDay, hour, 'temperatureMinC', 'temperatureMaxC') -
    (site.elevationM - REFERENCE_SITE.elevationM) * LAPSE_RATE_C_PER_M;

  const hasRainStarted = day.rainMm > 0 && hour > day.rainStartHour;
  const rainEndHour = day.rainStartHour + day.rainHourCount;
  const isRaining = hasRainStarted && hour <= rainEndHour;
  const isSaturated = hasRainStarted && hour <= rainEndHour + DRYING_HOUR_COUNT;

  const afternoonWeight = Math.exp(-(((hour - WARMEST_HOUR) / AFTERNOON_PEAK_WIDTH_HOURS) ** 2));
  const gustFraction = NIGHT_GUST_FRACTION + (1 - NIGHT_GUST_FRACTION) * afternoonWeight;
  const windGustKmh = day.maxGustKmh * gustFraction * Math.sqrt(localFactor);

  return {
    temperatureC,
    relativeHumidityPct: isSaturated
      ? RAIN_HUMIDITY_PCT
      : getDiurnalValue(epochDay, hour, 'humidityMaxPct', 'humidityMinPct'),
    precipitationMm: isRaining ? (day.rainMm * localFactor) / day.rainHourCount : 0,
    windSpeedKmh: windGustKmh * WIND_SPEED_PER_GUST,
    windGustKmh,
    cloudCoverPct: isRaining ? 100 : day.cloudCoverPct,
    capeJPerKg: day.capeJPerKg * afternoonWeight,
    weatherCode: getWeatherCode(day, isRaining, temperatureC),
    freezingLevelM: clamp(site.elevationM + temperatureC / LAPSE_RATE_C_PER_M, 0, 5_000),
    dustUgPerM3: day.dustUgPerM3,
  };
}
