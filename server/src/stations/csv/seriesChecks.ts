import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

import { UsageError } from '../../errors';
import { findReadingInterval } from '../aggregation';
import { getRainDayIndex } from '../rainDay';
import type { StationReading } from '../readings';

/** Rain per interval does not repeat one non-zero value for this long without ever falling. */
const MIN_COUNTER_PLATEAU_MS = 3 * millisecondsInHour;

/** The further plateau that each fall away from midnight requires, such as a reset at 09:00. */
const MIN_PLATEAU_PER_DECREASE_MS = 6 * millisecondsInHour;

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

/** A counter rises in steps, holds its value when the rain stops, and falls only when reset. */
function isRainCumulative(readings: StationReading[]): boolean {
  const rainReadings = readings.filter(reading => reading.precipitationMm !== null);
  let hasIncrease = false;
  let plateauMs = 0;
  let minPlateauMs = MIN_COUNTER_PLATEAU_MS;
  for (const [index, { timeMs, precipitationMm }] of rainReadings.entries()) {
    const previous = rainReadings[index - 1];
    if (!previous?.precipitationMm) {
      continue;
    }
    const changeMm = Number(precipitationMm) - previous.precipitationMm;
    if (changeMm < 0 && !isNearMidnight(timeMs)) {
      minPlateauMs += MIN_PLATEAU_PER_DECREASE_MS;
    }
    hasIncrease ||= changeMm > 0;
    plateauMs += changeMm === 0 ? timeMs - previous.timeMs : 0;
  }
  return hasIncrease && plateauMs >= minPlateauMs;
}

export function assertRainPerInterval(readings: StationReading[]): void {
  if (isRainCumulative(readings)) {
    throw new UsageError(
      'the rain column is cumulative: it holds its value after the rain stops; export the rain ' +
        'of each interval instead'
    );
  }
}
