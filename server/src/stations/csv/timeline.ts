import { DISTRICT_TIME_ZONE } from '../../calendar';
import type { StationReading } from '../readings';
import { isInFuture } from '../validation';
import { createLocalTimeResolver } from './localTimeResolver';
import type { Rejection, Row } from './rows';
import { type DateOrder, getWallClockMs } from '../timestamps';

export interface FileReading extends StationReading {
  lineNumber: number;
}

interface TimelineOptions {
  dateOrder: DateOrder;
  isUtc: boolean;
  currentTime?: Date;
}

function isNewestFirst(rows: Row[], dateOrder: DateOrder): boolean {
  const [firstMs, lastMs] = [rows.at(0), rows.at(-1)].map(
    row => row && getWallClockMs(row.timestamp, dateOrder)
  );
  return firstMs !== undefined && lastMs !== undefined && firstMs > lastMs;
}

function resolveTimes(
  rows: Row[],
  options: TimelineOptions,
  rejections: Rejection[]
): FileReading[] {
  const resolveLocalTime = createLocalTimeResolver();
  const resolveTime = ({ timestamp }: Row): number | undefined => {
    const wallClockMs = getWallClockMs(timestamp, options.dateOrder);
    if (wallClockMs === undefined) {
      return undefined;
    }
    const isLocal = timestamp.utcOffsetMs === undefined && !options.isUtc;
    return isLocal ? resolveLocalTime(wallClockMs) : wallClockMs - (timestamp.utcOffsetMs ?? 0);
  };

  const readings: FileReading[] = [];
  for (const row of isNewestFirst(rows, options.dateOrder) ? rows.toReversed() : rows) {
    const { lineNumber, timestamp, values } = row;
    const timeMs = resolveTime(row);
    if (timeMs === undefined) {
      const reason = `timestamp "${timestamp.text}" does not exist in ${DISTRICT_TIME_ZONE}`;
      rejections.push({ lineNumber, reason });
    } else if (options.currentTime && isInFuture(timeMs, options.currentTime)) {
      rejections.push({ lineNumber, reason: `timestamp "${timestamp.text}" is in the future` });
    } else {
      readings.push({ lineNumber, timeMs, ...values });
    }
  }
  return readings;
}

/** Returns one reading per instant in ascending order, and appends the rest to `rejections`. */
export function createTimeline(
  rows: Row[],
  options: TimelineOptions,
  rejections: Rejection[]
): FileReading[] {
  const readings = resolveTimes(rows, options, rejections);
  readings.sort((first, second) => first.timeMs - second.timeMs);
  const timeline: FileReading[] = [];
  for (const reading of readings) {
    const previous = timeline.at(-1);
    if (previous?.timeMs === reading.timeMs) {
      const reason = `timestamp duplicates line ${previous.lineNumber}`;
      rejections.push({ lineNumber: reading.lineNumber, reason });
    } else {
      timeline.push(reading);
    }
  }
  return timeline;
}
