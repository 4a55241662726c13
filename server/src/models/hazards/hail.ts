import type { Level } from '@rugiada/contract';

import type { WeatherHour } from '../../weather/weatherHour';
import { getNumericRainMm } from '../weather/hourlySeries';
import type { Timeline, WeatherDay } from '../weather/timeline';
import { MIN_THUNDERSTORM_CODE } from '../weather/weatherCondition';

import { findHazardInterval, getHigherLevel, type HazardAssessment } from './hazardAssessment';

/** WMO weather codes. */
const HAIL_CODE = 96;
const HEAVY_HAIL_CODE = 99;

/** Assumed. CAPE measures the updraught, and a low freezing level lets hail reach the ground. */
const MIN_STORM_RAIN_MM = 1;
const STORM_RULES = [
  { level: 3, minCapeJPerKg: 2500, maxFreezingLevelM: 4200 },
  { level: 2, minCapeJPerKg: 2000, maxFreezingLevelM: Infinity },
  { level: 2, minCapeJPerKg: 1000, maxFreezingLevelM: 4000 },
  { level: 1, minCapeJPerKg: 500, maxFreezingLevelM: Infinity },
] as const;

/** Later storms cannot be located, so their level is at most 1. */
const PREDICTABLE_DAY_COUNT = 3;

/** The values that replace missing inputs, to obtain the lowest and the highest level. */
const BEST_CASE = { weatherCode: 0, rainMm: 0, capeJPerKg: 0, freezingLevelM: Infinity };
const WORST_CASE = {
  weatherCode: MIN_THUNDERSTORM_CODE,
  rainMm: Infinity,
  capeJPerKg: Infinity,
  freezingLevelM: 0,
};

type Scenario = typeof BEST_CASE;

function getCodeLevel(weatherCode: number): Level {
  if (weatherCode === HEAVY_HAIL_CODE) return 3;
  if (weatherCode === HAIL_CODE) return 2;
  return weatherCode >= MIN_THUNDERSTORM_CODE ? 1 : 0;
}

function getHourLevel(hour: WeatherHour, scenario: Scenario): Level {
  const codeLevel = getCodeLevel(hour.weatherCode ?? scenario.weatherCode);
  const isStorm = codeLevel > 0 || (getNumericRainMm(hour) ?? scenario.rainMm) >= MIN_STORM_RAIN_MM;
  if (!isStorm) return 0;
  const stormRule = STORM_RULES.find(
    rule =>
      (hour.capeJPerKg ?? scenario.capeJPerKg) >= rule.minCapeJPerKg &&
      (hour.freezingLevelM ?? scenario.freezingLevelM) <= rule.maxFreezingLevelM
  );
  return getHigherLevel(codeLevel, stormRule?.level ?? 0);
}

export function getHailLevel(timeline: Timeline, day: WeatherDay, scenario = BEST_CASE): Level {
  const level = day.hours.reduce<Level>(
    (highest, hour) => getHigherLevel(highest, getHourLevel(hour, scenario)),
    0
  );
  const isPredictable = timeline.forecastDays.indexOf(day) < PREDICTABLE_DAY_COUNT;
  return isPredictable || level === 0 ? level : 1;
}

export function assessHail(timeline: Timeline, day: WeatherDay): HazardAssessment {
  const level = getHailLevel(timeline, day);
  return {
    level,
    isLowerBound: getHailLevel(timeline, day, WORST_CASE) > level,
    variant: 'hail',
    values: {},
    interval: findHazardInterval(day.hours, level, hour => getHourLevel(hour, BEST_CASE)),
  };
}
