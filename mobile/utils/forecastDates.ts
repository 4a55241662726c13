import { FIRST_ESTIMATED_DAY_INDEX } from '@rugiada/contract';
import { range } from 'es-toolkit';

import { addCalendarDays, countDaysBetween } from './dates';

export function listDates(startDate: string, dayCount: number): string[] {
  return range(dayCount).map(dayOffset => addCalendarDays(startDate, dayOffset));
}

export function isModelEstimate(date: string, currentDate: string): boolean {
  return countDaysBetween(currentDate, date) >= FIRST_ESTIMATED_DAY_INDEX;
}
