import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

export const DISTRICT_TIME_ZONE = 'Europe/Rome';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

export function getLocalDate(time: Date | number): LocalDate {
  return lightFormat(new TZDate(Number(time), DISTRICT_TIME_ZONE), 'yyyy-MM-dd');
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
