import { type AlertType, alertTypeSchema } from '@rugiada/contract';
import type { z } from 'zod';

/** The types that have their own toggle and suppression period. */
export const notificationTypeSchema = alertTypeSchema.exclude(['garden_frost']);

export type NotificationType = z.infer<typeof notificationTypeSchema>;

const URGENT_TYPES: NotificationType[] = ['frost', 'hail', 'wind', 'flood'];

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
