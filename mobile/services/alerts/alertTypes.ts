import { type AlertType, alertTypeSchema } from '@rugiada/contract';
import type { z } from 'zod';

/** The types that have their own toggle and suppression period. */
export const notificationTypeSchema = alertTypeSchema.exclude(['garden_frost']);

export type NotificationType = z.infer<typeof notificationTypeSchema>;

const URGENT_TYPES: NotificationType[] = ['frost', 'hail', 'wind', 'flood'];

const DEFAULT_REMINDER_INTERVAL_DAYS = 7;
export const MAX_REMINDER_INTERVAL_DAYS = 28;

/**
 * The advice for these types is to keep up a protection or a precaution, so a weekly reminder
 * would ask for no new action. The intervals are assumed.
 */
const REMINDER_INTERVAL_DAYS_BY_TYPE: Partial<Record<AlertType, number>> = {
  powdery_mildew: 14,
  peacock_spot: 14,
  wildfire: MAX_REMINDER_INTERVAL_DAYS,
};

export function getNotificationType(type: AlertType): NotificationType {
  return type === 'garden_frost' ? 'frost' : type;
}

export function isFrostType(type: AlertType): boolean {
  return getNotificationType(type) === 'frost';
}

/** True for the types that can destroy a crop within hours. */
export function isUrgentType(type: AlertType): boolean {
  return URGENT_TYPES.includes(getNotificationType(type));
}

/** True for a condition that lasts days or weeks, false for an event on one date. */
export function isPersistentType(type: AlertType): boolean {
  return !isUrgentType(type) && type !== 'downy_mildew';
}

/** Returns the days after which a persistent type is repeated although its level has not risen. */
export function getReminderIntervalDays(type: AlertType): number {
  return REMINDER_INTERVAL_DAYS_BY_TYPE[type] ?? DEFAULT_REMINDER_INTERVAL_DAYS;
}
