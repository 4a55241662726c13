import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit';

import { getUtcOffsetMs } from '../../calendar';

/** Returns no instant in the hour that March skips, and two in the hour that October repeats. */
function listInstantsMs(wallClockMs: number): number[] {
  const candidateOffsetsMs = uniq([
    getUtcOffsetMs(wallClockMs - millisecondsInDay),
    getUtcOffsetMs(wallClockMs + millisecondsInDay),
  ]);
  return candidateOffsetsMs
    .filter(offsetMs => getUtcOffsetMs(wallClockMs - offsetMs) === offsetMs)
    .map(offsetMs => wallClockMs - offsetMs);
}

/**
 * Returns a function that converts district wall-clock times, passed in recording order, to Unix
 * time. In the repeated hour, a time is the later instant once it recurs or the clock went back.
 */
export function createLocalTimeResolver(): (wallClockMs: number) => number | undefined {
  const seenWallClocksMs = new Set<number>();
  const rewoundHourIndexes = new Set<number>();
  let previousWallClockMs = -Infinity;

  return wallClockMs => {
    const [earlierMs, laterMs] = listInstantsMs(wallClockMs);
    if (laterMs === undefined) {
      return earlierMs;
    }
    const hourIndex = Math.floor(wallClockMs / millisecondsInHour);
    const rewindMs = previousWallClockMs - wallClockMs;
    if (rewindMs > 0 && rewindMs < millisecondsInHour) {
      rewoundHourIndexes.add(hourIndex);
    }
    const isLater = seenWallClocksMs.has(wallClockMs) || rewoundHourIndexes.has(hourIndex);
    seenWallClocksMs.add(wallClockMs);
    previousWallClockMs = wallClockMs;
    return isLater ? laterMs : earlierMs;
  };
}
