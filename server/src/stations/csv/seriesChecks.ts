import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

import { UsageError } from '../../errors';
import { findReadingInterval } from '../aggregation';
import { getRainDayIndex } from '../rainDay';
import type { StationReading } from '../readings';

/** Rain per interval does not repeat one non-zero value for this long without ever falling. */
const MIN_COUNTER_PLATEAU_MS = 3 * millisecondsInHour;

/** Daily or 3-hourly rows would put a whole period's rain and mean temperature into one hour. */
export function assertHourlyResolution(readings: StationReading[]): void {
  const { intervalMinutes, occurrenceCount } = findReadingInterval(readings);
  if (intervalMinutes > minutesInHour && occurrenceCount > 1) {
    throw new UsageError(
      `rows must be at most ${minutesInHour} minutes apart, received an interval of ` +
        `${intervalMinutes} minutes; export hourly or finer readings`
    );
  }
}

function isNearMidnight(timeMs: number): boolean {
  return getRainDayIndex(timeMs - millisecondsInHour) !== getRainDayIndex(timeMs + 1);
}

/** A counter rises in steps, holds its value when the rain stops, and falls only at midnight. */
function isRainCumulative(readings: StationReading[]): boolean {
  const rainReadings = readings.filter(reading => reading.precipitationMm !== null);
  let hasIncrease = false;
  let plateauMs = 0;
  for (const [index, { timeMs, precipitationMm }] of rainReadings.entries()) {
    const previous = rainReadings[index - 1];
    if (!previous?.precipitationMm) {
      continue;
    }
    const changeMm = Number(precipitationMm) - previous.precipitationMm;
    if (changeMm < 0 && !isNearMidnight(timeMs)) {
      return false;
    }
    hasIncrease ||= changeMm > 0;
    plateauMs += changeMm === 0 ? timeMs - previous.timeMs : 0;
  }
  return hasIncrease && plateauMs >= MIN_COUNTER_PLATEAU_MS;
}

export function assertRainPerInterval(readings: StationReading[]): void {
  if (isRainCumulative(readings)) {
    throw new UsageError(
      'the rain column is cumulative: it never decreases within a day; export the rain of each ' +
        'interval instead'
    );
  }
}
