import { sumBy } from 'es-toolkit';
import { parse } from 'papaparse';

export interface CsvRecord {
  fields: string[];
  /** The line on which the record starts. A quoted field can span several lines. */
  lineNumber: number;
  /** When set, the record can have absorbed the lines below it. */
  quoteError?: string;
}

function countLineBreaks(field: string): number {
  return field.includes('\n') ? field.split('\n').length - 1 : 0;
}

/**
 * Visits the non-empty records of `text` without collecting them, because a large export has
 * millions of unused fields. Fields are not trimmed, so the last one keeps the CR of a CRLF.
 */
export function visitRecords(
  text: string,
  delimiter: string,
  visitRecord: (record: CsvRecord) => void
): void {
  let lineNumber = 1;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode would hold an array of all lines in memory.
    fastMode: false,
    step: ({ data: fields, errors }) => {
      if (fields.some(field => field.trim() !== '')) {
        visitRecord({ fields, lineNumber, quoteError: errors[0]?.message });
      }
      lineNumber += 1 + sumBy(fields, countLineBreaks);
    },
  });
}
