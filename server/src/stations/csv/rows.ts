import { truncate } from 'es-toolkit/compat';

import { createEmptyValues, type StationValues } from '../readings';
import { findRangeError } from '../validation';
import { normalizeLabel, type ValueColumn } from './columns';
import { type TableHeader, visitDataRows } from './table';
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
function parseValue(text: string, { unit }: ValueColumn): number | undefined {
  const [, numberText, suffix] = NUMBER_PATTERN.exec(text) ?? [];
  if (!numberText || (suffix && !unit.pattern.test(normalizeLabel(suffix)))) {
    return undefined;
  }
  return unit.convert(Number(numberText.replace(',', '.').replace('−', '-')));
}

function parseValues(
  fields: string[],
  columns: ValueColumn[],
  reject: (reason: string) => void
): StationValues {
  const values = createEmptyValues();
  for (const column of columns) {
    const text = fields[column.index]?.trim() ?? '';
    if (MISSING_VALUE_PATTERN.test(text)) {
      continue;
    }
    const value = parseValue(text, column) ?? null;
    const error =
      value === null
        ? `must be a number in ${column.unit.symbol}, received ${quoteField(text)}`
        : findRangeError(column.variable, value);
    if (error) {
      reject(`"${column.label}" ${error}`);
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
  visitDataRows(content, header, ({ fields, lineNumber }) => {
    const reject = (reason: string): void => void rejections.push({ lineNumber, reason });
    const text = header.timestampIndexes.map(index => fields[index]?.trim()).join(' ');
    const timestamp = parseTimestamp(text);
    if (!timestamp) {
      reject(`timestamp must be a date and a time of day, received ${quoteField(text)}`);
    } else if (fields.slice(columnCount).some(field => field.trim() !== '')) {
      reject(`row has ${fields.length} fields, but the header has ${columnCount}`);
    } else {
      rows.push({
        lineNumber,
        timestamp,
        values: parseValues(fields, header.valueColumns, reject),
      });
    }
  });
  return rows;
}
