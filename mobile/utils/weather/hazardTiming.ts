import type { HazardDay } from '@rugiada/contract';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { countDaysBetween } from '../dates';
import type { Formatters } from '../formatters';

const FROST_NIGHT_KEYS = [
  'today.night.ending',
  'today.night.next',
  'today.night.following',
] as const;

/** Formats a hazard's day and hours, such as `Domani, 14–18`. */
export function formatHazardTiming(
  hazard: HazardDay,
  currentDate: string,
  t: TFunction,
  { formatDate, formatRelativeDay }: Formatters
): string {
  const nightKey = FROST_NIGHT_KEYS[countDaysBetween(currentDate, hazard.date)];
  const day = upperFirst(
    hazard.type === 'frost' && nightKey ? t(nightKey) : formatRelativeDay(hazard.date)
  );
  if (hazard.startsAt === null || hazard.endsAt === null) return day;
  return `${day}, ${formatDate(hazard.startsAt, 'H')}–${formatDate(hazard.endsAt, 'k')}`;
}
