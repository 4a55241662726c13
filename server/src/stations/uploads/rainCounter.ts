import { millisecondsInHour } from 'date-fns/constants';
import { clamp, maxBy, range, sumBy } from 'es-toolkit';

import { getHourEndMs } from '../aggregation';
import { roundValue } from '../readings';
import { MAX_CLOCK_SKEW_MS } from '../validation';
import type { StationUpload } from './parseUpload';

/** The rain that fell after `startMs`, up to and including `endMs`. */
export interface RainInterval {
  startMs: number;
  endMs: number;
  rainMm: number;
}

const GAUGES = ['dailyRainMm', 'piezoDailyRainMm'] as const;

function calculateGaugeIntervals(
  uploads: StationUpload[],
  gauge: (typeof GAUGES)[number],
  dayStartMs: number
): RainInterval[] {
  const intervals: RainInterval[] = [];
  let previous = { timeMs: dayStartMs, counterMm: 0 };
  for (const { timeMs, [gauge]: counterMm } of uploads) {
    if (counterMm === null) {
      continue;
    }
    // Well after midnight, a counter can have been reset and already exceed yesterday's total.
    const isResetOverdue = previous.timeMs <= dayStartMs && timeMs > dayStartMs + MAX_CLOCK_SKEW_MS;
    const changeMm = counterMm - previous.counterMm;
    const isReset = changeMm < 0 || (changeMm > 0 && isResetOverdue);
    if (timeMs > dayStartMs) {
      const startMs = Math.max(previous.timeMs, dayStartMs);
      intervals.push({ startMs, endMs: timeMs, rainMm: isReset ? counterMm : changeMm });
    }
    previous = { timeMs, counterMm };
  }
  return intervals;
}

/**
 * Converts one day's counters to amounts. Uploads before `dayStartMs` only supply the counter's
 * initial value. Of two gauges the wetter one counts, because a clogged gauge under-reports.
 */
export function calculateRainIntervals(
  uploads: StationUpload[],
  dayStartMs: number
): RainInterval[] {
  const gaugeIntervals = GAUGES.map(gauge =>
    calculateGaugeIntervals(uploads, gauge, dayStartMs)
  ).filter(intervals => intervals.length > 0);
  return maxBy(gaugeIntervals, intervals => sumBy(intervals, ({ rainMm }) => rainMm)) ?? [];
}

/** Divides an interval's rain among the hours that it overlaps, in proportion to the overlap. */
export function splitRainByHour({
  startMs,
  endMs,
  rainMm,
}: RainInterval): { hourEndMs: number; rainMm: number }[] {
  const hourEndsMs = range(getHourEndMs(startMs + 1), getHourEndMs(endMs) + 1, millisecondsInHour);
  // Rounding the running total, not each share, keeps the sum of the shares exact.
  const calculateRainUntil = (timeMs: number): number =>
    roundValue(rainMm * clamp((timeMs - startMs) / (endMs - startMs), 0, 1));
  return hourEndsMs.map(hourEndMs => ({
    hourEndMs,
    rainMm: calculateRainUntil(hourEndMs) - calculateRainUntil(hourEndMs - millisecondsInHour),
  }));
}
