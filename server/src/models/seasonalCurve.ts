import type { LocalDate } from '../calendar';

import { interpolateCurve } from './interpolate';
import { countDaysSincePhase, type Phase, type Season } from './season';

/** Values at the start of a phase, or `dayOffset` days after it. */
export type SeasonalCurve = readonly { phase: Phase; dayOffset?: number; value: number }[];

/** Interpolates by date. `season` must reach the phase of at least one point. */
export function interpolateSeasonalCurve(
  curve: SeasonalCurve,
  season: Season,
  date: LocalDate
): number {
  const pointsByDaysFromDate = curve
    .map(
      ({ phase, dayOffset = 0, value }) =>
        [dayOffset - countDaysSincePhase(season, phase, date), value] as const
    )
    .filter(([dayCount]) => Number.isFinite(dayCount))
    .sort((first, second) => first[0] - second[0]);
  return interpolateCurve(pointsByDaysFromDate, 0);
}
