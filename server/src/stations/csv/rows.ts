import { UsageError } from '../../errors';
import type { StationReading } from '../readings';
import { parseTimestamp, type Timestamp } from '../timestamps';

import type { TableHeader } from './header';
import { type CsvRecord, visitRecords } from './records';
import { createValueParser, quoteField } from './values';

/** A value or a whole row that was left out. */
export interface Rejection {
  lineNumber: number;
  reason: string;
}

export interface Row extends CsvRecord {
  timestamp: Timestamp;
}

export interface FileReading extends StationReading {
  lineNumber: number;
}

/** Visits the well-formed rows below the header, and appends the others to `rejections`. */
export function visitRows(
  content: string,
  header: TableHeader,
  rejections: Rejection[],
  visitRow: (row: Row) => void
): void {
  const columnCount = header.labels.length;
  visitRecords(content, header.delimiter, ({ fields, lineNumber, quoteError }) => {
    if (lineNumber <= header.lineNumber) {
      return;
    }
    if (quoteError) {
      throw new UsageError(`invalid CSV on line ${lineNumber}: ${quoteError}`);
    }
    const text = header.timestampIndexes.map(index => fields[index]?.trim()).join(' ');
    const timestamp = parseTimestamp(text);
    if (!timestamp) {
      const reason = `timestamp must be a date and a time of day, received ${quoteField(text)}`;
      rejections.push({ lineNumber, reason });
    } else if (fields.slice(columnCount).some(field => field.trim() !== '')) {
      const reason = `row has ${fields.length} fields, but the header has ${columnCount}`;
      rejections.push({ lineNumber, reason });
    } else {
      visitRow({ fields, lineNumber, timestamp });
    }
  });
}

/** Returns a function that parses a row's values, and appends the invalid ones to `rejections`. */
export function createReadingParser(
  { valueColumns }: TableHeader,
  rejections: Rejection[]
): (row: Row, timeMs: number) => FileReading {
  const parsers = valueColumns.map(column => ({
    variable: column.variable,
    parseValue: createValueParser(column),
  }));
  return ({ fields, lineNumber }, timeMs) => {
    const reading: FileReading = {
      lineNumber,
      timeMs,
      temperatureC: null,
      relativeHumidityPct: null,
      precipitationMm: null,
      windSpeedKmh: null,
      windGustKmh: null,
    };
    for (const { variable, parseValue } of parsers) {
      const result = parseValue(fields);
      if (typeof result === 'number') {
        reading[variable] = result;
      } else if (result.rejectionReason) {
        rejections.push({ lineNumber, reason: result.rejectionReason });
      }
    }
    return reading;
  };
}
