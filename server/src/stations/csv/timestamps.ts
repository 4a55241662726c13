import { millisecondsInMinute, millisecondsInSecond, minutesInHour } from 'date-fns/constants';

import { UsageError } from '../../errors';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A timestamp as written, before the date order and the time zone are applied. */
export interface Timestamp {
  text: string;
  year: number;
  /** The day and the month, in the order in which they are written. */
  firstField: number;
  secondField: number;
  /** The order of those fields, where the notation itself fixes it. */
  fixedOrder: DateOrder | undefined;
  timeOfDayMs: number;
  utcOffsetMs: number | undefined;
}

const MONTH_COUNT = 12;
const TWO_DIGIT_YEAR_BASE = 2000;

const YEAR_FIRST_DATE_PATTERN = /^((?:19|20)\d\d)[-/.](\d\d?)[-/.](\d\d?)(?:t|,?\s+)(.+)$/i;
const YEAR_LAST_DATE_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2((?:19|20)?\d\d),?\s+(.+)$/;
const TIME_PATTERN =
  /^(\d\d?)(?:[:.]([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?)?\s*(?:([ap])\.?m?\.?)?\s*(.*)$/i;
const UTC_OFFSET_PATTERN = /^(?:z|utc|gmt)?(?:([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/i;

function convertToMs(hours: number, minutes = '0', seconds = '0'): number {
  return (
    (hours * minutesInHour + Number(minutes)) * millisecondsInMinute +
    Number(seconds) * millisecondsInSecond
  );
}

function parseTime(text: string): Pick<Timestamp, 'timeOfDayMs' | 'utcOffsetMs'> | undefined {
  const [, hourText, minutes, seconds, meridiem, offsetText = ''] = TIME_PATTERN.exec(text) ?? [];
  const offsetMatch = UTC_OFFSET_PATTERN.exec(offsetText);
  if (!hourText || !offsetMatch || (meridiem && Number(hourText) > 12)) {
    return undefined;
  }
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hours = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const timeOfDayMs = convertToMs(hours, minutes, seconds);
  const [, sign, offsetHours = '0', offsetMinutes] = offsetMatch;
  const offsetMs = (sign === '-' ? -1 : 1) * convertToMs(Number(offsetHours), offsetMinutes);
  // Loggers write the end of a day as 24:00.
  return timeOfDayMs <= convertToMs(24)
    ? { timeOfDayMs, utcOffsetMs: offsetText ? offsetMs : undefined }
    : undefined;
}

export function parseTimestamp(text: string): Timestamp | undefined {
  const yearFirstMatch = YEAR_FIRST_DATE_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day, timeText = ''] = yearFirstMatch;
    const time = parseTime(timeText);
    return (
      time && {
        text,
        year: Number(year),
        firstField: Number(month),
        secondField: Number(day),
        fixedOrder: 'mdy',
        ...time,
      }
    );
  }
  const [, first, separator, second, year = '', timeText = ''] =
    YEAR_LAST_DATE_PATTERN.exec(text) ?? [];
  const time = parseTime(timeText);
  return (
    time && {
      text,
      year: Number(year) + (year.length === 2 ? TWO_DIGIT_YEAR_BASE : 0),
      firstField: Number(first),
      secondField: Number(second),
      fixedOrder: separator === '.' ? 'dmy' : undefined,
      ...time,
    }
  );
}

/** Infers the date order from a field above 12, and throws when the dates do not decide it. */
export function inferDateOrder(rows: { lineNumber: number; timestamp: Timestamp }[]): DateOrder {
  const affectedRows = rows.filter(
    ({ timestamp }) => !timestamp.fixedOrder && timestamp.firstField !== timestamp.secondField
  );
  const isDayFirst = affectedRows.some(row => row.timestamp.firstField > MONTH_COUNT);
  const isMonthFirst = affectedRows.some(row => row.timestamp.secondField > MONTH_COUNT);
  const [example] = affectedRows;
  if (example && isDayFirst === isMonthFirst) {
    throw new UsageError(
      `the file's dates do not determine whether the day or the month comes first (line ` +
        `${example.lineNumber}: "${example.timestamp.text}"); pass --date-order dmy or --date-order mdy`
    );
  }
  return isMonthFirst ? 'mdy' : 'dmy';
}

/** Returns the written date and time as if it were UTC, or undefined for a date such as 31 April. */
export function getWallClockMs(timestamp: Timestamp, dateOrder: DateOrder): number | undefined {
  const { year, firstField, secondField, fixedOrder = dateOrder, timeOfDayMs } = timestamp;
  const [day, month] = fixedOrder === 'dmy' ? [firstField, secondField] : [secondField, firstField];
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() + timeOfDayMs : undefined;
}
