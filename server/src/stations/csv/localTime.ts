import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getUtcOffsetMs } from '../../calendar';
import type { StationReading } from '../readings';

/** Returns no instant in the hour that March skips, and two in the hour that October repeats. */
export function listLocalInstantsMs(wallClockMs: number): number[] {
  const previousOffsetMs = getUtcOffsetMs(wallClockMs - millisecondsInDay);
  const nextOffsetMs = getUtcOffsetMs(wallClockMs + millisecondsInDay);
  if (previousOffsetMs === nextOffsetMs) {
    return [wallClockMs - nextOffsetMs];
  }
  return [previousOffsetMs, nextOffsetMs]
    .filter(offsetMs => getUtcOffsetMs(wallClockMs - offsetMs) === offsetMs)
    .map(offsetMs => wallClockMs - offsetMs);
}

/**
 * Takes the readings of repeated hours in recording order, each at its earlier instant. Moves a
 * reading to its later instant, in place, once its time recurs or the clock has gone back.
 */
export function resolveRepeatedHours(readings: StationReading[]): void {
  const seenTimesMs = new Set<number>();
  const rewoundHourIndexes = new Set<number>();
  let previousTimeMs = -Infinity;
  for (const reading of readings) {
    const { timeMs } = reading;
    const hourIndex = Math.floor(timeMs / millisecondsInHour);
    const rewindMs = previousTimeMs - timeMs;
    if (rewindMs > 0 && rewindMs < millisecondsInHour) {
      rewoundHourIndexes.add(hourIndex);
    }
    if (seenTimesMs.has(timeMs) || rewoundHourIndexes.has(hourIndex)) {
      reading.timeMs += millisecondsInHour;
    }
    seenTimesMs.add(timeMs);
    previousTimeMs = timeMs;
  }
}
