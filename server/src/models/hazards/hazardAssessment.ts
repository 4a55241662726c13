import { type Level, MIN_ACTION_LEVEL } from '@rugiada/contract';
import { millisecondsInHour } from 'date-fns/constants';

import type { HazardVariant } from '../../locales/messageKeys';
import type { WeatherHour } from '../../weather/weatherHour';
import type { TimeInterval } from '../weather/timeline';

/** The values at which levels 1, 2 and 3 start. */
export type LevelThresholds = readonly [number, number, number];

/** The rain of an hour without data in the wet scenario of a cumulative index. Assumed. */
export const WET_SCENARIO_HOURLY_RAIN_MM = 2;

export interface HazardAssessment {
  /** The level that the known inputs support. */
  level: Level;
  /** True when missing inputs allow a higher level. */
  isLowerBound: boolean;
  /** Selects the text. */
  variant: HazardVariant;
  /** The figures of the note, at the precision at which `level` was derived from them. */
  values: Record<string, number>;
  interval?: TimeInterval;
}

export function getThresholdLevel(
  thresholds: LevelThresholds,
  isReached: (threshold: number) => boolean
): Level {
  if (isReached(thresholds[2])) return 3;
  if (isReached(thresholds[1])) return 2;
  return isReached(thresholds[0]) ? 1 : 0;
}

export function getHigherLevel(first: Level, second: Level): Level {
  return first > second ? first : second;
}

/** Spans the hours that need action, or at `level` 1 the hours of that level. */
export function findHazardInterval(
  hours: readonly WeatherHour[],
  level: Level,
  getHourLevel: (hour: WeatherHour) => Level
): TimeInterval | undefined {
  if (level === 0) return undefined;
  const timesMs = hours
    .filter(hour => getHourLevel(hour) >= Math.min(level, MIN_ACTION_LEVEL))
    .map(hour => hour.timeMs);
  return { startMs: Math.min(...timesMs) - millisecondsInHour, endMs: Math.max(...timesMs) };
}
