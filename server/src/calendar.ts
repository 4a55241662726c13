import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { memoize, range } from 'es-toolkit';

export const DISTRICT_TIME_ZONE = 'Europe/Rome';

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

export function getLocalDate(time: Date | number): LocalDate {
  return lightFormat(new TZDate(Number(time), DISTRICT_TIME_ZONE), 'yyyy-MM-dd');
}

/** A bulletin converts the same few hundred dates thousands of times, so both directions are cached. */
const getUtcMidnightMs = memoize((date: LocalDate) => Date.parse(date));
const formatUtcDate = memoize((timeMs: number) => new Date(timeMs).toISOString().slice(0, 10));

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(getUtcMidnightMs(date) + dayCount * millisecondsInDay);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / millisecondsInDay;
}

export const listYearDates = memoize((year: number): readonly LocalDate[] => {
  const length = getDayOfYear(`${year}-12-31`);
  return Array.from({ length }, (_, dayOffset) => addCalendarDays(`${year}-01-01`, dayOffset));
});

/** Both ends are inclusive. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  return range(getYear(firstDate), getYear(lastDate) + 1)
    .flatMap(year => listYearDates(year))
    .filter(date => date >= firstDate && date <= lastDate);
}

/** Returns the Unix time of a wall-clock hour in the district. `hour` 5.5 is 05:30. */
export function getLocalTimeMs(date: LocalDate, hour: number): number {
  const wallClockMs = getUtcMidnightMs(date) + hour * millisecondsInHour;
  const estimatedTimeMs = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimatedTimeMs);
}

export function getLocalHour(timeMs: number): number {
  return new Date(timeMs + getUtcOffsetMs(timeMs)).getUTCHours();
}

/** European clocks change at 01:00 UTC, so one slow time zone lookup serves the next 24 hours. */
const CLOCK_CHANGE_TIME_MS = millisecondsInHour;

const getDailyUtcOffsetMs = memoize((dayIndex: number) => {
  const time = new Date(dayIndex * millisecondsInDay + CLOCK_CHANGE_TIME_MS);
  return tzOffset(DISTRICT_TIME_ZONE, time) * millisecondsInMinute;
});

export function getUtcOffsetMs(timeMs: number): number {
  return getDailyUtcOffsetMs(Math.floor((timeMs - CLOCK_CHANGE_TIME_MS) / millisecondsInDay));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** January is 1. */
export function getMonth(date: LocalDate): number {
  return Number(date.slice(5, 7));
}

/** Reads a table of twelve values. January is `month` 1. */
export function getMonthlyValue<Value>(monthlyValues: readonly Value[], month: number): Value {
  const value = monthlyValues[month - 1];
  if (value === undefined) {
    throw new RangeError(`month must be an integer between 1 and 12, received ${month}`);
  }
  return value;
}

/** 1 January is 1. */
export function getDayOfYear(date: LocalDate): number {
  return (getUtcMidnightMs(date) - Date.UTC(getYear(date), 0)) / millisecondsInDay + 1;
}

/** An inclusive range of MM-DD values that recurs every year and does not cross 1 January. */
export type AnnualPeriod = readonly [firstMonthDay: string, lastMonthDay: string];

export function isInAnnualPeriod(date: LocalDate, [first, last]: AnnualPeriod): boolean {
  const monthDay = date.slice(5);
  return monthDay >= first && monthDay <= last;
}
