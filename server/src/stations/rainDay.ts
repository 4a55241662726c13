import { millisecondsInDay } from 'date-fns/constants';

import { getUtcOffsetMs } from '../calendar';

/**
 * Returns the district calendar day, counted from 1970-01-01, of the rain that was measured up to
 * `timeMs`. Midnight belongs to the day that it ends. Unlike `getLocalDate`, this is fast enough to
 * call for every hour of a year.
 */
export function getRainDayIndex(timeMs: number): number {
  return Math.ceil((timeMs + getUtcOffsetMs(timeMs)) / millisecondsInDay) - 1;
}
