import type { Alert, Position } from '@rugiada/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { compareAsc } from 'date-fns/compareAsc';
import { millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { type AlertRecord, createAlertRecord } from './alertRecord';
import { isFrostType } from './alertTypes';
import { canPrepareForNight } from './nightHours';
import { isWithinLimits, SUPPRESSION_DAYS } from './notificationRules';

/** Leaves daylight in which to cover plants. */
const FROST_NOTIFICATION_HOUR = 15;

interface FrostScheduleInput {
  /** One alert per frost night, in date order. */
  alerts: Alert[];
  position: Position;
  shownNotifications: AlertRecord[];
  currentTime: Date;
}

/** Returns 15:00 before the night, then each later time in that night at which a limit expires. */
function listCandidateTimes(nightDate: string, notifications: AlertRecord[]): Date[] {
  const midnight = parseISO(nightDate);
  const preferredTime = setHours(subDays(midnight, 1), FROST_NOTIFICATION_HOUR);
  const suppressionEndTimes = notifications
    .filter(({ alert }) => isFrostType(alert.type))
    .map(({ time }) => addMilliseconds(time, SUPPRESSION_DAYS * millisecondsInDay));
  return [preferredTime, midnight, ...suppressionEndTimes]
    .filter(time => time >= preferredTime && canPrepareForNight(nightDate, time))
    .sort(compareAsc);
}

/** Returns one future notification per frost night, at the first time that the limits allow. */
export function planFrostNotifications({
  alerts,
  position,
  shownNotifications,
  currentTime,
}: FrostScheduleInput): AlertRecord[] {
  const plannedNotifications: AlertRecord[] = [];
  for (const alert of alerts) {
    const notifications = [...shownNotifications, ...plannedNotifications];
    const record = listCandidateTimes(alert.date, notifications)
      .filter(time => time > currentTime)
      .map(time => createAlertRecord(alert, position, time))
      .find(candidate => isWithinLimits(candidate, notifications));
    if (record) plannedNotifications.push(record);
  }
  return plannedNotifications;
}
