import { millisecondsInHour, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { clamp, countBy, maxBy, mean, sum } from 'es-toolkit';

import {
  createEmptyStationHour,
  roundValue,
  STATION_VARIABLES,
  type StationHour,
  type StationReading,
  type StationVariable,
} from './readings';

const MIN_INTERVAL_MINUTES = 5;

/** A gap of this many intervals allows for clock jitter, but not for a missing reading. */
const MAX_GAP_INTERVAL_RATIO = 1.5;

type Timestamped = Pick<StationReading, 'timeMs'>;

/** The variables that describe the whole hour. The others take the hour's last reading. */
const PERIOD_AGGREGATORS: Partial<Record<StationVariable, (values: number[]) => number>> = {
  precipitationMm: sum,
  windSpeedKmh: mean,
  windGustKmh: values => Math.max(...values),
};

/** A reading belongs to the hour that ends at or after its timestamp. */
export function getHourEndMs(timeMs: number): number {
  return Math.ceil(timeMs / millisecondsInHour) * millisecondsInHour;
}

function listGapsMs(readings: Timestamped[]): number[] {
  return readings
    .map(({ timeMs }, index) => timeMs - (readings[index - 1]?.timeMs ?? timeMs))
    .slice(1);
}

/** Returns the most frequent gap between ascending readings; the shortest one wins a tie. */
export function findReadingInterval(readings: Timestamped[]): {
  intervalMinutes: number;
  occurrenceCount: number;
} {
  const gapCounts = Object.entries(
    countBy(listGapsMs(readings), gapMs => Math.round(gapMs / millisecondsInMinute))
  );
  const [minutes, occurrenceCount] = maxBy(gapCounts, ([, count]) => count) ?? [0, 0];
  return { intervalMinutes: Number(minutes), occurrenceCount };
}

/** Returns the longest gap between two of these readings that is not an outage. */
export function calculateMaxGapMs(readings: Timestamped[]): number {
  const { intervalMinutes } = findReadingInterval(readings);
  const clampedMinutes = clamp(intervalMinutes, MIN_INTERVAL_MINUTES, minutesInHour);
  return clampedMinutes * millisecondsInMinute * MAX_GAP_INTERVAL_RATIO;
}

function hasOutage(hourReadings: StationReading[], maxGapMs: number): boolean {
  const innerGapsMs = listGapsMs(hourReadings);
  const outerGapMs = millisecondsInHour - sum(innerGapsMs);
  return Math.max(outerGapMs, ...innerGapsMs) > maxGapMs;
}

function aggregateHour(timeMs: number, readings: StationReading[], maxGapMs: number): StationHour {
  const hour = createEmptyStationHour(timeMs);
  for (const variable of STATION_VARIABLES) {
    const validReadings = readings.filter(reading => reading[variable] !== null);
    const lastReading = validReadings.at(-1);
    if (!lastReading) {
      continue;
    }
    const aggregate = PERIOD_AGGREGATORS[variable];
    const value = aggregate
      ? aggregate(validReadings.map(reading => Number(reading[variable])))
      : Number(lastReading[variable]);
    const isPartial = aggregate
      ? hasOutage(validReadings, maxGapMs)
      : timeMs - lastReading.timeMs > maxGapMs;
    hour[variable] = roundValue(value);
    if (isPartial) {
      hour.partialVariables.push(variable);
    }
  }
  return hour;
}

/** Aggregates ascending readings into ascending hours. Hours without a valid value are omitted. */
export function aggregateReadings(readings: StationReading[]): StationHour[] {
  const maxGapMs = calculateMaxGapMs(readings);
  const hours: StationHour[] = [];
  let startIndex = 0;
  readings.forEach(({ timeMs }, index) => {
    const hourEndMs = getHourEndMs(timeMs);
    const isLastOfHour = (readings[index + 1]?.timeMs ?? Infinity) > hourEndMs;
    if (isLastOfHour) {
      hours.push(aggregateHour(hourEndMs, readings.slice(startIndex, index + 1), maxGapMs));
      startIndex = index + 1;
    }
  });
  return hours.filter(hour => STATION_VARIABLES.some(variable => hour[variable] !== null));
}
