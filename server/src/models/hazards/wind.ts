import type { Level } from '@rugiada/contract';

import { findMaxKnownValue, hasAllValues } from '../weather/hourlySeries';
import type { WeatherDay } from '../weather/timeline';

import {
  findHazardInterval,
  getThresholdLevel,
  type HazardAssessment,
  type LevelThresholds,
} from './hazardAssessment';

/** Assumed. */
const GUST_THRESHOLDS_KMH: LevelThresholds = [50, 70, 89];

function getWindLevel(gustKmh: number): Level {
  return getThresholdLevel(GUST_THRESHOLDS_KMH, threshold => Math.round(gustKmh) >= threshold);
}

export function assessWind({ hours }: WeatherDay): HazardAssessment | null {
  const gustsKmh = hours.map(hour => hour.windGustKmh);
  const gustKmh = findMaxKnownValue(gustsKmh);
  if (gustKmh === null) return null;
  const level = getWindLevel(gustKmh);
  return {
    level,
    isLowerBound: !hasAllValues(gustsKmh),
    variant: 'wind',
    values: { gustKmh: Math.round(gustKmh) },
    interval: findHazardInterval(hours, level, hour => getWindLevel(hour.windGustKmh ?? 0)),
  };
}
