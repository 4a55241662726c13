import type { Alert } from '@rugiada/contract';

import { addCalendarDays, formatIsoDate } from '@/utils/dates';

import { isUrgentType } from './alertTypes';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

/** Returns the date on which the night in progress ends or, during the day, the coming night. */
export function getNightDate(time: Date): string {
  return addCalendarDays(formatIsoDate(time), time.getHours() < NIGHT_END_HOUR ? 0 : 1);
}

/** At night, only an urgent alert that cannot wait until morning plays a sound. */
export function isSilentAlert({ type, date }: Alert, time: Date): boolean {
  const isNight = time.getHours() >= NIGHT_START_HOUR || time.getHours() < NIGHT_END_HOUR;
  const isImminent = isUrgentType(type) && date <= getNightDate(time);
  return isNight && !isImminent;
}
