import { CsvError, type Options, parse } from 'csv-parse/sync';

import { applyUnitText, findValueColumns, normalizeLabel, type ValueColumn } from './columns';
import { UsageError } from '../../errors';
import type { DateOrder } from '../timestamps';

export interface TableHeader {
  delimiter: string;
  lineNumber: number;
  labels: string[];
  /** The timestamp column, or the date column followed by the time column. */
  timestampIndexes: number[];
  valueColumns: ValueColumn[];
  /** Day first when the labels are Italian. */
  dateOrder: DateOrder | undefined;
  /** The label declares UTC, as `time_utc` does. */
  isUtc: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
const MAX_RECORD_BYTES = 64 * 1024;

const DATE_LABEL_PATTERN = /^(date(and)?(time)?|timestamp|data(e?ora)?|giorno)(utc|gmt|locale?)?$/;
const TIME_LABEL_PATTERN = /^(time|hour|ora|orario)(utc|gmt|locale?)?$/;
const ITALIAN_LABEL_PATTERN = /^(data|giorno|ora)/;
const UTC_LABEL_PATTERN = /(utc|gmt)$/;

const PARSER_OPTIONS: Options = {
  bom: true,
  max_record_size: MAX_RECORD_BYTES,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

export interface CsvRow {
  fields: string[];
  lineNumber: number;
}

type RowVisitor = (row: CsvRow) => void;

/** Visits rows without collecting them, since a large export has millions of unused fields. */
function visitRows(content: Buffer, options: Options, visitRow: RowVisitor): void {
  try {
    parse(content, {
      ...PARSER_OPTIONS,
      ...options,
      on_record: (fields, { lines }) => {
        visitRow({ fields, lineNumber: lines });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new UsageError(`invalid CSV: ${error.message}`) : error;
  }
}

function parseHeader({ fields, lineNumber }: CsvRow, delimiter: string): TableHeader | undefined {
  // A Latin-1 accent decodes as U+FFFD, which would garble the label in messages.
  const labels = fields.map(field => field.replaceAll('\uFFFD', '').trim());
  const names = labels.map(normalizeLabel);
  const timestampNames = [DATE_LABEL_PATTERN, TIME_LABEL_PATTERN].flatMap(
    pattern => names.find(name => pattern.test(name)) ?? []
  );
  const valueColumns = timestampNames.length > 0 ? findValueColumns(labels) : [];
  if (valueColumns.length === 0) {
    return undefined;
  }
  return {
    delimiter,
    lineNumber,
    labels,
    timestampIndexes: timestampNames.map(name => names.indexOf(name)),
    valueColumns,
    dateOrder: timestampNames.some(name => ITALIAN_LABEL_PATTERN.test(name)) ? 'dmy' : undefined,
    isUtc: timestampNames.some(name => UTC_LABEL_PATTERN.test(name)),
  };
}

/** Some loggers write the units on a row of their own, directly below the labels. */
function applyUnitRow(header: TableHeader, row: CsvRow | undefined): TableHeader {
  const indexes = [...header.timestampIndexes, ...header.valueColumns.map(column => column.index)];
  if (!row || indexes.some(index => /\d/.test(row.fields[index] ?? ''))) {
    return header;
  }
  const valueColumns = header.valueColumns.map(column =>
    applyUnitText(column, row.fields[column.index] ?? '')
  );
  return { ...header, lineNumber: row.lineNumber, valueColumns };
}

/** Finds the header row below any title rows, and with it the delimiter. */
export function findHeader(content: Buffer): TableHeader {
  for (const delimiter of DELIMITERS) {
    const rows: CsvRow[] = [];
    const options = { delimiter, to_line: MAX_HEADER_LINE_NUMBER, skip_records_with_error: true };
    visitRows(content.subarray(0, MAX_RECORD_BYTES), options, row => rows.push(row));
    for (const [index, row] of rows.entries()) {
      const header = parseHeader(row, delimiter);
      if (header) {
        return applyUnitRow(header, rows[index + 1]);
      }
    }
  }
  throw new UsageError(
    `no header row in the first ${MAX_HEADER_LINE_NUMBER} lines; expected a CSV file with a time ` +
      'column (time_utc, Date & Time, or Data and Ora) and a weather column (such as ' +
      'temperature_c, Rain - mm or Pioggia)'
  );
}

export function visitDataRows(content: Buffer, header: TableHeader, visitRow: RowVisitor): void {
  visitRows(content, { delimiter: header.delimiter, from_line: header.lineNumber + 1 }, visitRow);
}
