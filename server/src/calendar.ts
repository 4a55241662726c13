import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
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

/** Both ends are inclusive. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, dayOffset) => addCalendarDays(firstDate, dayOffset));
}

/** Returns the Unix time of a wall-clock hour in the district. `hour` 5.5 is 05:30. */
export function getLocalTimeMs(date: LocalDate, hour: number): number {
  const wallClockMs = Date.parse(date) + hour * millisecondsInHour;
  const estimatedTimeMs = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimatedTimeMs);
}

export function getLocalHour(timeMs: number): number {
  return new Date(timeMs + getUtcOffsetMs(timeMs)).getUTCHours();
}

function getUtcOffsetMs(timeMs: number): number {
  return tzOffset(DISTRICT_TIME_ZONE, new Date(timeMs)) * millisecondsInMinute;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** January is 1. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

/** 1 January is 1. */
export function getDayOfYear(date: LocalDate): number {
  return countDaysBetween(`${getYear(date)}-01-01`, date) + 1;
}

/** An inclusive range of MM-DD values that recurs every year and does not cross 1 January. */
export type AnnualPeriod = readonly [firstMonthDay: string, lastMonthDay: string];

export function isInAnnualPeriod(date: LocalDate, [first, last]: AnnualPeriod): boolean {
  const monthDay = date.slice(5);
  return monthDay >= first && monthDay <= last;
}
