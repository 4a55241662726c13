import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';

/** Returns the calendar date of `time` in the phone's time zone, as YYYY-MM-DD. */
export function formatIsoDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function listDates(startDate: string, dayCount: number): string[] {
  return range(dayCount).map(dayOffset => addCalendarDays(startDate, dayOffset));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
