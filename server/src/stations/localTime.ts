import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { DISTRICT_TIME_ZONE } from '../calendar';

/** European clocks change at 01:00 UTC, so one slow time zone lookup serves the next 24 hours. */
const CLOCK_CHANGE_TIME_MS = millisecondsInHour;

const getDailyUtcOffsetMs = memoize((dayIndex: number) => {
  const time = new Date(dayIndex * millisecondsInDay + CLOCK_CHANGE_TIME_MS);
  return tzOffset(DISTRICT_TIME_ZONE, time) * millisecondsInMinute;
});

export function getUtcOffsetMs(timeMs: number): number {
  return getDailyUtcOffsetMs(Math.floor((timeMs - CLOCK_CHANGE_TIME_MS) / millisecondsInDay));
}

/** Returns the number of district calendar days from 1970-01-01 to `timeMs`. */
export function getLocalDayIndex(timeMs: number): number {
  return Math.floor((timeMs + getUtcOffsetMs(timeMs)) / millisecondsInDay);
}
