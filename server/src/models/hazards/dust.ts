import { findMaxKnownValue, MAX_BRIDGED_GAP_HOURS } from '../weather/hourlySeries';
import type { WeatherDay } from '../weather/timeline';

import { getThresholdLevel, type HazardAssessment, type LevelThresholds } from './hazardAssessment';

/** Hourly maximum at ground level. Assumed. */
const DUST_THRESHOLDS_UG_PER_M3: LevelThresholds = [45, 120, 270];

export function assessDust({ hours }: WeatherDay): HazardAssessment | null {
  const concentrations = hours.map(hour => hour.dustUgPerM3);
  const maxConcentration = findMaxKnownValue(concentrations);
  if (maxConcentration === null) return null;
  const dustUgPerM3 = Math.round(maxConcentration);
  return {
    level: getThresholdLevel(DUST_THRESHOLDS_UG_PER_M3, threshold => dustUgPerM3 >= threshold),
    isLowerBound: concentrations.filter(value => value === null).length > MAX_BRIDGED_GAP_HOURS,
    variant: 'dust',
    values: { dustUgPerM3 },
  };
}
