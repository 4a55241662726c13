import { CsvError, type Options, parse } from 'csv-parse/sync';

import { findValueColumns, hasValueColumn, normalizeLabel, type ValueColumn } from './columns';
import { UsageError } from '../../errors';

export interface TableHeader {
  delimiter: string;
  lineNumber: number;
  labels: string[];
  /** The timestamp column, or the date column followed by the time column. */
  timestampIndexes: number[];
  valueColumns: ValueColumn[];
  isItalian: boolean;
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

type RowVisitor = (fields: string[], lineNumber: number) => void;

/** Visits rows without collecting them, since a large export has millions of unused fields. */
function visitRows(content: Buffer, options: Options, visitRow: RowVisitor): void {
  try {
    parse(content, {
      ...PARSER_OPTIONS,
      ...options,
      on_record: (fields, { lines }) => {
        visitRow(fields, lines);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new UsageError(`invalid CSV: ${error.message}`) : error;
  }
}

function parseHeader(
  fields: string[],
  lineNumber: number,
  delimiter: string
): TableHeader | undefined {
  const labels = fields.map(field => field.trim());
  const names = labels.map(normalizeLabel);
  const timestampNames = [DATE_LABEL_PATTERN, TIME_LABEL_PATTERN].flatMap(
    pattern => names.find(name => pattern.test(name)) ?? []
  );
  if (timestampNames.length === 0 || !hasValueColumn(labels)) {
    return undefined;
  }
  return {
    delimiter,
    lineNumber,
    labels,
    timestampIndexes: timestampNames.map(name => names.indexOf(name)),
    valueColumns: findValueColumns(labels),
    isItalian: timestampNames.some(name => ITALIAN_LABEL_PATTERN.test(name)),
    isUtc: timestampNames.some(name => UTC_LABEL_PATTERN.test(name)),
  };
}

/** Finds the header row below any title rows, and with it the delimiter. */
export function findHeader(content: Buffer): TableHeader {
  for (const delimiter of DELIMITERS) {
    let header: TableHeader | undefined;
    const options = { delimiter, to_line: MAX_HEADER_LINE_NUMBER, skip_records_with_error: true };
    visitRows(content, options, (fields, lineNumber) => {
      header ??= parseHeader(fields, lineNumber, delimiter);
    });
    if (header) {
      return header;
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
