import { monthsInYear } from 'date-fns/constants';

import { UsageError } from '../../errors';
import type { DateOrder } from '../timestamps';
import type { Row } from './rows';

function formatRow({ lineNumber, timestamp }: Row): string {
  return `"${timestamp.text}" on line ${lineNumber}`;
}

/**
 * Returns `declaredOrder`, or else the order that a field above 12 proves. Throws rather than
 * guess, because the wrong order moves the first 12 days of each month to other valid dates.
 */
export function resolveDateOrder(rows: Row[], declaredOrder: DateOrder | undefined): DateOrder {
  const affectedRows = rows.filter(
    ({ timestamp }) => !timestamp.fixedOrder && timestamp.firstField !== timestamp.secondField
  );
  const dayFirstRow = affectedRows.find(row => row.timestamp.firstField > monthsInYear);
  const monthFirstRow = affectedRows.find(row => row.timestamp.secondField > monthsInYear);
  const decidingRow = dayFirstRow && monthFirstRow ? undefined : (dayFirstRow ?? monthFirstRow);
  const inferredOrder = monthFirstRow ? 'mdy' : 'dmy';

  if (declaredOrder && decidingRow && inferredOrder !== declaredOrder) {
    throw new UsageError(
      `date ${formatRow(decidingRow)} is not in ${declaredOrder} order; ` +
        `pass --date-order ${inferredOrder}`
    );
  }
  if (!declaredOrder && !decidingRow && affectedRows[0]) {
    throw new UsageError(
      `the order of day and month is ambiguous, as in ${formatRow(affectedRows[0])}; ` +
        'pass --date-order dmy or --date-order mdy'
    );
  }
  return declaredOrder ?? inferredOrder;
}
