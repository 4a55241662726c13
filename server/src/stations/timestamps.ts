import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
} from 'date-fns/constants';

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

const TWO_DIGIT_YEAR_BASE = 2000;
const NOON_HOUR = 12;

const DATE_FORMATS: { pattern: RegExp; fixedOrder?: DateOrder }[] = [
  {
    // 2026-04-03
    pattern:
      /^(?<year>(19|20)\d\d)[-/.](?<first>\d\d?)[-/.](?<second>\d\d?)(t|,?\s+)(?<time>\d.*)/i,
    fixedOrder: 'mdy',
  },
  {
    // 03/04/2026 or 4/3/26
    pattern: /^(?<first>\d\d?)[-/](?<second>\d\d?)[-/](?<year>(19|20)?\d\d),?\s+(?<time>\d.*)/,
  },
  {
    // 03.04.2026
    pattern: /^(?<first>\d\d?)\.(?<second>\d\d?)\.(?<year>(19|20)?\d\d),?\s+(?<time>\d.*)/,
    fixedOrder: 'dmy',
  },
  {
    // 3-apr-26 or 3 aprile 2026
    pattern: /^(?<first>\d\d?)\W+(?<second>[a-z]+)\W+(?<year>(19|20)?\d\d),?\s+(?<time>\d.*)/i,
    fixedOrder: 'dmy',
  },
  {
    // April 3, 2026
    pattern: /^(?<first>[a-z]+)\W+(?<second>\d\d?),\s+(?<year>(19|20)\d\d),?\s+(?<time>\d.*)/i,
    fixedOrder: 'mdy',
  },
];

/** English and Italian. */
const MONTH_NAME_PATTERNS =
  'jan|gen feb mar apr may|mag jun|giu jul|lug aug|ago sep|set oct|ott nov dec|dic'
    .split(' ')
    .map(prefixes => new RegExp(`^(${prefixes})`, 'i'));

/** Hour, minute, second, AM or PM, and the remaining text. Italian also writes 14:30 as 14.30. */
const TIME_PATTERN =
  /^(\d\d?)(?:(?::|\.(?=\d\d))([0-5]?\d)(?:[:.]([0-5]?\d)(?:[.,]\d+)?)?)?\s*(?:([ap])\.?m?\.?)?\s*(.*)$/i;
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
  if (!hourText || !offsetMatch || (meridiem && Number(hourText) > NOON_HOUR)) {
    return undefined;
  }
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? NOON_HOUR : 0;
  const hours = meridiem ? (Number(hourText) % NOON_HOUR) + afternoonHours : Number(hourText);
  const timeOfDayMs = convertToMs(hours, minutes, seconds);
  const [, sign, offsetHours = '0', offsetMinutes] = offsetMatch;
  const offsetMs = (sign === '-' ? -1 : 1) * convertToMs(Number(offsetHours), offsetMinutes);
  // Loggers write the end of a day as 24:00.
  return timeOfDayMs <= millisecondsInDay
    ? { timeOfDayMs, utcOffsetMs: offsetText ? offsetMs : undefined }
    : undefined;
}

function parseMonthName(name: string): number {
  return MONTH_NAME_PATTERNS.findIndex(pattern => pattern.test(name)) + 1;
}

export function parseTimestamp(text: string): Timestamp | undefined {
  for (const { pattern, fixedOrder } of DATE_FORMATS) {
    const { year = '', first = '', second = '', time } = pattern.exec(text)?.groups ?? {};
    const timeOfDay = time && parseTime(time);
    if (timeOfDay) {
      return {
        text,
        year: Number(year) + (year.length === 2 ? TWO_DIGIT_YEAR_BASE : 0),
        firstField: Number(first) || parseMonthName(first),
        secondField: Number(second) || parseMonthName(second),
        fixedOrder,
        timeOfDayMs: timeOfDay.timeOfDayMs,
        utcOffsetMs: timeOfDay.utcOffsetMs,
      };
    }
  }
  return undefined;
}

/** Returns the written date and time as if it were UTC, or undefined for a date such as 31 April. */
export function getWallClockMs(timestamp: Timestamp, dateOrder: DateOrder): number | undefined {
  const { year, firstField, secondField, fixedOrder = dateOrder, timeOfDayMs } = timestamp;
  const [day, month] = fixedOrder === 'dmy' ? [firstField, secondField] : [secondField, firstField];
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() + timeOfDayMs : undefined;
}
