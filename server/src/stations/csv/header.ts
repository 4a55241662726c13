import { UsageError } from '../../errors';
import type { DateOrder } from '../timestamps';

import { applyUnitText, findValueColumns, normalizeLabel, type ValueColumn } from './columns';
import { type CsvRecord, visitRecords } from './records';

export interface TableHeader {
  delimiter: string;
  lineNumber: number;
  labels: string[];
  /** The timestamp column, or the date column followed by the time column. */
  timestampIndexes: number[];
  valueColumns: ValueColumn[];
  /** Day first when the labels are Italian. */
  dateOrder: DateOrder | undefined;
  /** The label, as in `time_utc`, or the row of units declares UTC. */
  isUtc: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;
const MAX_HEADER_CHARACTER_COUNT = 64 * 1024;

const DATE_LABEL_PATTERN = /^(date(and)?(time)?|timestamp|data(e?ora)?|giorno)(utc|gmt|locale?)?$/;
const TIME_LABEL_PATTERN = /^(time|hour|ora|orario)(utc|gmt|locale?)?$/;
const ITALIAN_LABEL_PATTERN = /^(data|giorno|ora)/;
const UTC_LABEL_PATTERN = /(utc|gmt)$/;

function listLeadingRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  visitRecords(text.slice(0, MAX_HEADER_CHARACTER_COUNT), delimiter, record => {
    if (record.lineNumber <= MAX_HEADER_LINE_NUMBER) {
      records.push(record);
    }
  });
  return records;
}

function hasUtcLabel(fields: string[], timestampIndexes: number[]): boolean {
  return timestampIndexes.some(index =>
    UTC_LABEL_PATTERN.test(normalizeLabel(fields[index] ?? ''))
  );
}

function parseHeader(
  { fields, lineNumber }: CsvRecord,
  delimiter: string
): TableHeader | undefined {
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
  const timestampIndexes = timestampNames.map(name => names.indexOf(name));
  return {
    delimiter,
    lineNumber,
    labels,
    timestampIndexes,
    valueColumns,
    dateOrder: timestampNames.some(name => ITALIAN_LABEL_PATTERN.test(name)) ? 'dmy' : undefined,
    isUtc: hasUtcLabel(labels, timestampIndexes),
  };
}

/** Some loggers write the units on a row of their own, directly below the labels. */
function applyUnitRow(header: TableHeader, row: CsvRecord | undefined): TableHeader {
  const indexes = [...header.timestampIndexes, ...header.valueColumns.map(column => column.index)];
  if (!row || indexes.some(index => /\d/.test(row.fields[index] ?? ''))) {
    return header;
  }
  const valueColumns = header.valueColumns.map(column =>
    applyUnitText(column, row.fields[column.index] ?? '')
  );
  const isUtc = header.isUtc || hasUtcLabel(row.fields, header.timestampIndexes);
  return { ...header, lineNumber: row.lineNumber, valueColumns, isUtc };
}

/** Finds the header row below any title rows, and with it the delimiter. */
export function findHeader(text: string): TableHeader {
  if (text.split('\n', 1)[0]?.includes('\0')) {
    throw new UsageError('the file is a workbook, an archive or UTF-16 text; save it as CSV');
  }
  for (const delimiter of DELIMITERS) {
    const rows = listLeadingRecords(text, delimiter);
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
