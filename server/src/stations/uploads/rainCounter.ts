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

interface CounterSample {
  timeMs: number;
  counterMm: number;
}

const GAUGES = ['dailyRainMm', 'piezoDailyRainMm'] as const;

/** A counter that keeps this share of its value was corrected downward, not reset. */
const MIN_CORRECTED_COUNTER_RATIO = 0.9;

/**
 * Lists a gauge's counter values. Zeros between two equal values of one day are left out: a console
 * that restarts can send 0 until it has restored its counter.
 */
function listCounterSamples(
  uploads: StationUpload[],
  gauge: (typeof GAUGES)[number],
  dayStartMs: number
): CounterSample[] {
  const samples: CounterSample[] = [];
  for (const { timeMs, [gauge]: counterMm } of uploads) {
    if (counterMm === null) {
      continue;
    }
    if (counterMm > 0) {
      const wetIndex = samples.findLastIndex(sample => sample.counterMm > 0);
      const wetSample = samples[wetIndex];
      if (wetSample?.counterMm === counterMm && wetSample.timeMs > dayStartMs + MAX_CLOCK_SKEW_MS) {
        samples.splice(wetIndex + 1);
      }
    }
    samples.push({ timeMs, counterMm });
  }
  return samples;
}

function isCounterReset(
  previous: CounterSample,
  current: CounterSample,
  dayStartMs: number
): boolean {
  // Well after midnight, a counter can have been reset and already exceed yesterday's total.
  const isResetOverdue =
    previous.timeMs <= dayStartMs && current.timeMs > dayStartMs + MAX_CLOCK_SKEW_MS;
  return isResetOverdue
    ? current.counterMm !== previous.counterMm
    : current.counterMm < previous.counterMm * MIN_CORRECTED_COUNTER_RATIO;
}

function calculateGaugeIntervals(samples: CounterSample[], dayStartMs: number): RainInterval[] {
  return samples.flatMap((sample, index) => {
    if (sample.timeMs <= dayStartMs) {
      return [];
    }
    const previous = samples[index - 1] ?? { timeMs: dayStartMs, counterMm: 0 };
    const baselineMm = isCounterReset(previous, sample, dayStartMs) ? 0 : previous.counterMm;
    return {
      startMs: Math.max(previous.timeMs, dayStartMs),
      endMs: sample.timeMs,
      rainMm: Math.max(sample.counterMm - baselineMm, 0),
    };
  });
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
    calculateGaugeIntervals(listCounterSamples(uploads, gauge, dayStartMs), dayStartMs)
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
