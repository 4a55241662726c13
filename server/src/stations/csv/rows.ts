import { truncate } from 'es-toolkit/compat';

import { createEmptyValues, type StationValues } from '../readings';
import { findRangeError } from '../validation';
import { normalizeLabel, type ValueColumn } from './columns';
import { type CsvRow, type TableHeader, visitDataRows } from './table';
import { parseTimestamp, type Timestamp } from '../timestamps';

/** A value or a whole row that was left out. */
export interface Rejection {
  lineNumber: number;
  reason: string;
}

export interface Row {
  lineNumber: number;
  timestamp: Timestamp;
  values: StationValues;
}

const MAX_QUOTED_FIELD_LENGTH = 40;
const MISSING_VALUE_PATTERN = /^(-*|#?n[./]?[ad]\.?|nan|null|-9999?([.,]0+)?)$/i;

/** No valid value reaches 1,000, so a point or a comma is always the decimal separator. */
const NUMBER_PATTERN = /^([-+−]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?)([^\d()+−-]*)$/i;

function quoteField(text: string): string {
  return JSON.stringify(truncate(text, { length: MAX_QUOTED_FIELD_LENGTH }));
}

/** Parses a number that may be followed by its column's unit, as in `85%`. */
function parseValue(text: string, { unit }: ValueColumn): number | null {
  const [, numberText, suffix] = NUMBER_PATTERN.exec(text) ?? [];
  if (!numberText || (suffix && !unit.pattern.test(normalizeLabel(suffix)))) {
    return null;
  }
  return unit.convert(Number(numberText.replace(',', '.').replace('−', '-')));
}

function parseValues(
  { fields, lineNumber }: CsvRow,
  columns: ValueColumn[],
  rejections: Rejection[]
): StationValues {
  const values = createEmptyValues();
  for (const column of columns) {
    const text = fields[column.index]?.trim() ?? '';
    if (MISSING_VALUE_PATTERN.test(text)) {
      continue;
    }
    const value = parseValue(text, column);
    const error =
      value === null
        ? `must be a number in ${column.unit.symbol}, received ${quoteField(text)}`
        : findRangeError(column.variable, value);
    if (error) {
      rejections.push({ lineNumber, reason: `"${column.label}" ${error}` });
    } else {
      values[column.variable] = value;
    }
  }
  return values;
}

/** Parses the rows below the header, and appends what it leaves out to `rejections`. */
export function parseRows(content: Buffer, header: TableHeader, rejections: Rejection[]): Row[] {
  const rows: Row[] = [];
  const columnCount = header.labels.length;
  visitDataRows(content, header, csvRow => {
    const { fields, lineNumber } = csvRow;
    const text = header.timestampIndexes.map(index => fields[index]?.trim()).join(' ');
    const timestamp = parseTimestamp(text);
    if (!timestamp) {
      const reason = `timestamp must be a date and a time of day, received ${quoteField(text)}`;
      rejections.push({ lineNumber, reason });
    } else if (fields.slice(columnCount).some(field => field.trim() !== '')) {
      const reason = `row has ${fields.length} fields, but the header has ${columnCount}`;
      rejections.push({ lineNumber, reason });
    } else {
      const values = parseValues(csvRow, header.valueColumns, rejections);
      rows.push({ lineNumber, timestamp, values });
    }
  });
  return rows;
}
