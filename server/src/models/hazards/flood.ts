import type { Level } from '@rugiada/contract';
import { round } from 'es-toolkit';

import {
  listTrailingDays,
  sumTrailingRainMm,
  type Timeline,
  type WeatherDay,
} from '../weather/timeline';

import {
  getHigherLevel,
  getThresholdLevel,
  type HazardAssessment,
  type LevelThresholds,
} from './hazardAssessment';

/** By the number of days summed. From the district's gauges, 2000-2020. */
const RAIN_THRESHOLDS_MM: Record<1 | 3, LevelThresholds> = { 1: [40, 60, 100], 3: [70, 100, 150] };

/** Heavy rain is routine in the wettest cells, so their thresholds are higher. */
const MIN_WET_CLIMATE_ANNUAL_RAIN_MM = 1300;
const WET_CLIMATE_MULTIPLIER = 1.5;

/** `annualRainMm` is unknown outside the district, where the lower thresholds apply. */
export function getFloodLevel(rainMm: number, dayCount: 1 | 3, annualRainMm = 0): Level {
  const multiplier = annualRainMm >= MIN_WET_CLIMATE_ANNUAL_RAIN_MM ? WET_CLIMATE_MULTIPLIER : 1;
  return getThresholdLevel(
    RAIN_THRESHOLDS_MM[dayCount],
    threshold => rainMm >= threshold * multiplier
  );
}

export function assessFlood(
  timeline: Timeline,
  day: WeatherDay,
  annualRainMm: number | undefined
): HazardAssessment | null {
  if (day.missingRainHourCount === day.hours.length) return null;
  const recentDays = listTrailingDays(timeline, day, 3);
  const dailyRainMm = round(day.knownRainMm, 1);
  const threeDayRainMm = round(sumTrailingRainMm(timeline, day, 3), 1);
  const dailyLevel = getFloodLevel(dailyRainMm, 1, annualRainMm);
  const threeDayLevel = getFloodLevel(threeDayRainMm, 3, annualRainMm);
  return {
    level: getHigherLevel(dailyLevel, threeDayLevel),
    isLowerBound: recentDays.some(({ missingRainHourCount }) => missingRainHourCount > 0),
    variant: 'flood',
    values: { dailyRainMm, threeDayRainMm },
  };
}
