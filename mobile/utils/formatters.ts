import type { Language } from '@rugiada/contract';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import { round } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { countDaysBetween, formatIsoDate } from './dates';

const DATE_LOCALES = { it, en: enGB };

const MIN_INTEGER_RAIN_MM = 10;

export const MISSING_VALUE_TEXT = '–';

/**
 * `isoText` is an ISO date or timestamp. Results have mid-sentence case: apply `upperFirst` at
 * the start of a sentence.
 */
export interface Formatters {
  /** At most one decimal place: `16,4`. */
  formatNumber(value: number): string;
  /** `16,4 °C`, with a non-breaking space. */
  formatQuantity(value: number, unit: string): string;
  /** `12°`. This and the next two give a dash for null. */
  formatTemperature(temperatureC: number | null): string;
  /** `0,4 mm`, and from 10 mm a whole number. */
  formatRain(rainMm: number | null): string;
  /** `19 km/h`. */
  formatWindSpeed(speedKmh: number | null): string;
  /** `pattern` is a date-fns pattern, such as `EEEE d MMMM`. */
  formatDate(isoText: string, pattern: string): string;
  /** `ieri`, `oggi`, `domani`, a weekday for the rest of the next 6 days, otherwise `6 maggio`. */
  formatRelativeDay(isoText: string): string;
  /** `5:30`. */
  formatTime(isoText: string): string;
  /** `9 ore fa`. */
  formatAge(isoText: string): string;
}

export function createFormatters(language: Language, t: TFunction, currentTime: Date): Formatters {
  const locale = DATE_LOCALES[language];

  function formatNumber(value: number): string {
    // Adding 0 turns the -0 that rounding can produce into 0.
    return t('common.number', { value: round(value, 1) + 0 });
  }

  function formatQuantity(value: number, unit: string): string {
    return `${formatNumber(value)}\u00a0${unit}`.trim();
  }

  function formatRain(rainMm: number | null): string {
    if (rainMm === null) return MISSING_VALUE_TEXT;
    return formatQuantity(rainMm < MIN_INTEGER_RAIN_MM ? rainMm : Math.round(rainMm), 'mm');
  }

  function formatDate(isoText: string, pattern: string): string {
    return format(parseISO(isoText), pattern, { locale });
  }

  function formatRelativeDay(isoText: string): string {
    const dayOffset = countDaysBetween(formatIsoDate(currentTime), isoText);
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatDate(isoText, dayOffset > 0 && dayOffset < daysInWeek ? 'EEEE' : 'd MMMM');
  }

  function formatAge(isoText: string): string {
    // The phone's clock can be behind the server's, and an age must not be in the future.
    const time = min([parseISO(isoText), subMinutes(currentTime, 1)]);
    return formatDistanceStrict(time, currentTime, { locale, addSuffix: true });
  }

  return {
    formatNumber,
    formatQuantity,
    formatTemperature: temperatureC =>
      temperatureC === null ? MISSING_VALUE_TEXT : `${formatNumber(Math.round(temperatureC))}°`,
    formatRain,
    formatWindSpeed: speedKmh =>
      speedKmh === null ? MISSING_VALUE_TEXT : formatQuantity(Math.round(speedKmh), 'km/h'),
    formatDate,
    formatRelativeDay,
    formatTime: isoText => formatDate(isoText, 'H:mm'),
    formatAge,
  };
}
