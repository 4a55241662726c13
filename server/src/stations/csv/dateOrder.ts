import { monthsInYear } from 'date-fns/constants';

import { UsageError } from '../../errors';
import type { DateOrder, Timestamp } from '../timestamps';

import type { Row } from './rows';

function formatRow({ lineNumber, timestamp }: Row): string {
  return `"${timestamp.text}" on line ${lineNumber}`;
}

/** Returns the order in which the date is written, when exactly one of its fields exceeds 12. */
function inferDateOrder({ fixedOrder, firstField, secondField }: Timestamp): DateOrder | undefined {
  const isDayFirst = firstField > monthsInYear;
  const isMonthFirst = secondField > monthsInYear;
  if (fixedOrder || isDayFirst === isMonthFirst) {
    return undefined;
  }
  return isDayFirst ? 'dmy' : 'mdy';
}

/** Returns `knownOrder`, or else the order that `row` proves. Throws when the two differ. */
export function resolveDateOrder(
  row: Row,
  knownOrder: DateOrder | undefined
): DateOrder | undefined {
  const inferredOrder = inferDateOrder(row.timestamp);
  if (knownOrder && inferredOrder && inferredOrder !== knownOrder) {
    throw new UsageError(
      `date ${formatRow(row)} is not in ${knownOrder} order; pass --date-order ${inferredOrder}, ` +
        'or correct the dates if the file mixes both orders'
    );
  }
  return knownOrder ?? inferredOrder;
}

/** A guessed order could move the first 12 days of each month to other valid dates. */
export function assertUnambiguousDates(rows: Row[]): void {
  const row = rows.find(({ timestamp }) => timestamp.firstField !== timestamp.secondField);
  if (row) {
    throw new UsageError(
      `the order of day and month is ambiguous, as in ${formatRow(row)}; ` +
        'pass --date-order dmy or --date-order mdy'
    );
  }
}
