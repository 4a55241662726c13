import { maxBy, minBy } from 'es-toolkit';

import { DISTRICT_TIME_ZONE } from '../../calendar';
import { type DateOrder, getWallClockMs, type Timestamp } from '../timestamps';
import { isInFuture } from '../validation';

import type { TableHeader } from './header';
import { listLocalInstantsMs, resolveRepeatedHours } from './localTime';
import { createReadingParser, type FileReading, type Rejection, type Row } from './rows';

function isNewestFirst(readings: FileReading[]): boolean {
  const firstReading = minBy(readings, reading => reading.lineNumber);
  const lastReading = maxBy(readings, reading => reading.lineNumber);
  return Boolean(firstReading && lastReading && firstReading.timeMs > lastReading.timeMs);
}

/** Collects a file's readings, and appends what it leaves out to `rejections`. */
export class Timeline {
  private readonly readings: FileReading[] = [];
  private readonly repeatedHourReadings: FileReading[] = [];
  private readonly parseReading: (row: Row, timeMs: number) => FileReading;

  constructor(
    private readonly header: TableHeader,
    private readonly rejections: Rejection[],
    private readonly currentTime: Date | undefined
  ) {
    this.parseReading = createReadingParser(header, rejections);
  }

  addRow(row: Row, dateOrder: DateOrder): void {
    const [timeMs, laterTimeMs] = this.listInstantsMs(row.timestamp, dateOrder);
    if (timeMs === undefined) {
      this.rejectTimestamp(row, `does not exist in ${DISTRICT_TIME_ZONE}`);
    } else if (this.currentTime && isInFuture(timeMs, this.currentTime)) {
      this.rejectTimestamp(row, 'is in the future');
    } else {
      const reading = this.parseReading(row, timeMs);
      this.readings.push(reading);
      if (laterTimeMs !== undefined) {
        this.repeatedHourReadings.push(reading);
      }
    }
  }

  /** Returns one reading per instant in ascending order. Call it once, after the last row. */
  finalizeReadings(): FileReading[] {
    const { readings, repeatedHourReadings } = this;
    resolveRepeatedHours(
      isNewestFirst(readings) ? repeatedHourReadings.toReversed() : repeatedHourReadings
    );
    readings.sort((first, second) => first.timeMs - second.timeMs);
    const uniqueReadings: FileReading[] = [];
    for (const reading of readings) {
      const previousReading = uniqueReadings.at(-1);
      if (previousReading?.timeMs === reading.timeMs) {
        const reason = `timestamp duplicates line ${previousReading.lineNumber}`;
        this.rejections.push({ lineNumber: reading.lineNumber, reason });
      } else {
        uniqueReadings.push(reading);
      }
    }
    return uniqueReadings;
  }

  private listInstantsMs(timestamp: Timestamp, dateOrder: DateOrder): number[] {
    const wallClockMs = getWallClockMs(timestamp, dateOrder);
    if (wallClockMs === undefined) {
      return [];
    }
    if (timestamp.utcOffsetMs !== undefined) {
      return [wallClockMs - timestamp.utcOffsetMs];
    }
    return this.header.isUtc ? [wallClockMs] : listLocalInstantsMs(wallClockMs);
  }

  private rejectTimestamp({ lineNumber, timestamp }: Row, cause: string): void {
    this.rejections.push({ lineNumber, reason: `timestamp "${timestamp.text}" ${cause}` });
  }
}
