import { addCalendarDays, countDaysBetween, getLocalDate, getYear } from '../calendar';

import type { UtcDate } from './tables';

/** Both dates are included. */
export interface DateRange {
  startDate: UtcDate;
  endDate: UtcDate;
}

/** The number of past days that each forecast run supplies. */
export const FORECAST_PAST_DAY_COUNT = 3;

export function getUtcDate(time: Date | number): UtcDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function countDaysInRange({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/**
 * Returns the days that the models need and a forecast run does not supply. They start on
 * 1 December of the previous year, whose first local hour is on 30 November in UTC.
 */
export function getHistoryPeriod(currentTime: Date): DateRange {
  const previousYear = getYear(getLocalDate(currentTime)) - 1;
  return {
    startDate: `${previousYear}-11-30`,
    endDate: addCalendarDays(getUtcDate(currentTime), -FORECAST_PAST_DAY_COUNT - 1),
  };
}
