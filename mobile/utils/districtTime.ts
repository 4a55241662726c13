import { millisecondsInHour } from 'date-fns/constants';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** European clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const daysSinceSunday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - daysSinceSunday, 1);
}

/** Time zone libraries need Intl features that Hermes lacks. */
function getUtcOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isSummerTime =
    timeMs >= getClockChangeMs(year, MARCH_INDEX) && timeMs < getClockChangeMs(year, OCTOBER_INDEX);
  return (isSummerTime ? 2 : 1) * millisecondsInHour;
}

/** Returns the hour in Europe/Rome, which the bulletin's text uses whatever the phone's time zone. */
export function getDistrictHour(timestamp: string): number {
  const timeMs = Date.parse(timestamp);
  return new Date(timeMs + getUtcOffsetMs(timeMs)).getUTCHours();
}

/** `hour` is a daytime hour in Europe/Rome. */
export function createDistrictTime(date: string, hour: number): Date {
  const wallClockMs = Date.parse(date) + hour * millisecondsInHour;
  return new Date(wallClockMs - getUtcOffsetMs(wallClockMs));
}
