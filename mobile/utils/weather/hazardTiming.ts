import type { HazardDay } from '@rugiada/contract';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { addCalendarDays, countDaysBetween, formatIsoDate } from '../dates';
import { getDistrictHour } from '../districtTime';
import type { Formatters } from '../formatters';

const FROST_NIGHT_KEYS = [
  'today.night.ending',
  'today.night.next',
  'today.night.following',
] as const;

/** `date` is the day on which the night ends. That weekday alone would suggest the next night. */
function formatNight(
  date: string,
  currentDate: string,
  t: TFunction,
  { formatDate }: Formatters
): string {
  const nightKey = FROST_NIGHT_KEYS[countDaysBetween(currentDate, date)];
  if (nightKey) return t(nightKey);
  return t('today.night.later', {
    previousDay: formatDate(addCalendarDays(date, -1), 'EEEE'),
    day: formatDate(date, 'EEEE'),
  });
}

/** Formats a hazard's day and hours, such as `Domani, 14–18`. */
export function formatHazardTiming(
  { type, date, startsAt, endsAt }: HazardDay,
  currentDate: string,
  t: TFunction,
  formatters: Formatters
): string {
  const { formatRelativeDay } = formatters;
  const day = upperFirst(
    type === 'frost' ? formatNight(date, currentDate, t, formatters) : formatRelativeDay(date)
  );
  if (startsAt === null || endsAt === null) return day;

  const endHour = getDistrictHour(endsAt) || 24;
  if (formatIsoDate(new Date(startsAt)) < currentDate) {
    return t('today.hazards.untilHour', { day, endHour });
  }
  return `${day}, ${getDistrictHour(startsAt)}–${endHour}`;
}
