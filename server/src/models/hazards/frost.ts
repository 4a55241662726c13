import type { Level } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { round } from 'es-toolkit';

import { type AnnualPeriod, isInAnnualPeriod } from '../../calendar';
import type { WeatherHour } from '../../weather/weatherHour';
import { type Curve, interpolateCurve } from '../interpolate';
import { getLowestTemperatureC } from '../weather/hourlySeries';
import type { Night } from '../weather/nights';

import {
  findHazardInterval,
  getThresholdLevel,
  type HazardAssessment,
  type LevelThresholds,
} from './hazardAssessment';

/** Assumed. */
const GROWING_SEASON: AnnualPeriod = ['03-15', '11-30'];
const GROWING_SEASON_THRESHOLDS_C: LevelThresholds = [3, 1, -1];
const WINTER_THRESHOLDS_C: LevelThresholds = [0, -4, -7];

/** District valleys measure 3-7 °C less than the slopes on clear, calm nights. */
const MAX_LOW_GROUND_COOLING_C = 3;
const CALM_FACTOR_BY_WIND_KMH: Curve = [
  [5, 1],
  [15, 0],
];

/** Missing cloud counts as clear and missing wind as calm, which is the coldest case. */
function estimateLowGroundTemperatureC(hour: WeatherHour): number {
  const clearSkyFraction = 1 - (hour.cloudCoverPct ?? 0) / 100;
  const calmFactor = interpolateCurve(CALM_FACTOR_BY_WIND_KMH, hour.windSpeedKmh ?? 0);
  const coolingC = MAX_LOW_GROUND_COOLING_C * clearSkyFraction * calmFactor;
  return round((getLowestTemperatureC(hour) ?? Infinity) - coolingC, 1);
}

export function getFrostLevel(lowGroundC: number, isGrowingSeason: boolean): Level {
  const thresholds = isGrowingSeason ? GROWING_SEASON_THRESHOLDS_C : WINTER_THRESHOLDS_C;
  return getThresholdLevel(thresholds, threshold => lowGroundC <= threshold);
}

/** `hasVineShoots` extends the growing season to a budbreak before 15 March. */
export function assessFrost(night: Night, hasVineShoots: boolean): HazardAssessment | null {
  if (night.minTemperatureC === null) return null;
  const isGrowingSeason = hasVineShoots || isInAnnualPeriod(night.date, GROWING_SEASON);
  const lowGroundC = Math.min(...night.hours.map(estimateLowGroundTemperatureC));
  const level = getFrostLevel(lowGroundC, isGrowingSeason);
  const interval = findHazardInterval(night.hours, level, hour =>
    getFrostLevel(estimateLowGroundTemperatureC(hour), isGrowingSeason)
  );
  return {
    level,
    isLowerBound: !night.isComplete,
    variant: isGrowingSeason ? 'frost' : 'winterFrost',
    values: { minTemperatureC: night.minTemperatureC, lowGroundC },
    // Temperature is instantaneous, so the frost can last until the next hourly value.
    interval: interval && { ...interval, endMs: interval.endMs + millisecondsInHour },
  };
}
