import { FIRST_ESTIMATED_DAY_INDEX } from '@rugiada/contract';

import { countDaysBetween } from '../dates';

export function isModelEstimate(date: string, currentDate: string): boolean {
  return countDaysBetween(currentDate, date) >= FIRST_ESTIMATED_DAY_INDEX;
}
