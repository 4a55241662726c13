import type { Alert } from '@rugiada/contract';

import { addCalendarDays, formatIsoDate } from '@/utils/dates';

import { isUrgentType } from './alertTypes';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

/** From this hour a cover no longer helps against the frost of the night in progress. */
const FROST_PROTECTION_END_HOUR = 5;

/** Returns the date on which the night in progress ends or, during the day, the coming night. */
function getNightDate(time: Date): string {
  return addCalendarDays(formatIsoDate(time), time.getHours() < NIGHT_END_HOUR ? 0 : 1);
}

/**
 * Frost gets one notification in 24 h, so it is announced only for the night that the user can
 * prepare for at `time`. A night that is ending, or a later one, would suppress that notification.
 */
export function canPrepareForNight(nightDate: string, time: Date): boolean {
  const isNightEnding =
    time.getHours() >= FROST_PROTECTION_END_HOUR && time.getHours() < NIGHT_END_HOUR;
  return nightDate === getNightDate(time) && !isNightEnding;
}

/** At night, only an urgent alert that cannot wait until morning plays a sound. */
export function isSilentAlert({ type, date }: Alert, time: Date): boolean {
  const isNight = time.getHours() >= NIGHT_START_HOUR || time.getHours() < NIGHT_END_HOUR;
  const isImminent = isUrgentType(type) && date <= getNightDate(time);
  return isNight && !isImminent;
}
