import { type Alert, type AlertType, MIN_ACTION_LEVEL } from '@rugiada/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';

import { type CropSelection, listSelectedVarieties } from '../profile.service';

import { type AlertRecord, calculateIntervalDays } from './alertRecord';
import { getNotificationType, isUrgentType, notificationTypeSchema } from './alertTypes';

export const SUPPRESSION_DAYS = 1;
const MAX_DAILY_COUNT = 2;

/** Keeps one of the daily notifications available for an urgent type. */
const MAX_DAILY_NON_URGENT_COUNT = 1;

export const notificationPreferenceSchema = z.object({
  hazardType: notificationTypeSchema,
  enabled: z.boolean(),
});

export type NotificationPreference = z.infer<typeof notificationPreferenceSchema>;

/** A type without a stored preference is enabled. */
export function isTypeEnabled(type: AlertType, preferences: NotificationPreference[]): boolean {
  const notificationType = getNotificationType(type);
  return preferences.find(({ hazardType }) => hazardType === notificationType)?.enabled ?? true;
}

export function matchesCropSelection({ crop, variety }: Alert, selection: CropSelection): boolean {
  if (crop === null) return true;
  if (variety === null) return selection.crops.includes(crop);
  return listSelectedVarieties(selection, crop).includes(variety);
}

export function isRelevantAlert(
  alert: Alert,
  selection: CropSelection,
  preferences: NotificationPreference[]
): boolean {
  return (
    alert.level >= MIN_ACTION_LEVEL &&
    isTypeEnabled(alert.type, preferences) &&
    matchesCropSelection(alert, selection)
  );
}

function isSuppressed({ alert, time }: AlertRecord, notifications: AlertRecord[]): boolean {
  return notifications.some(
    notification =>
      getNotificationType(notification.alert.type) === getNotificationType(alert.type) &&
      calculateIntervalDays(notification, new Date(time)) < SUPPRESSION_DAYS
  );
}

function exceedsDailyLimit({ alert, time }: AlertRecord, notifications: AlertRecord[]): boolean {
  const sameDayTypes = notifications
    .filter(notification => isSameDay(notification.time, time))
    .map(notification => notification.alert.type);
  const nonUrgentCount = sameDayTypes.filter(type => !isUrgentType(type)).length;
  return (
    sameDayTypes.length >= MAX_DAILY_COUNT ||
    (!isUrgentType(alert.type) && nonUrgentCount >= MAX_DAILY_NON_URGENT_COUNT)
  );
}

/** True if `record` may be shown at its `time`, given the other `notifications`. */
export function isWithinLimits(record: AlertRecord, notifications: AlertRecord[]): boolean {
  return !isSuppressed(record, notifications) && !exceedsDailyLimit(record, notifications);
}
