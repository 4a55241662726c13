import { type Alert, alertSchema, getCellId, type Position } from '@rugiada/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { getNotificationType, getReminderIntervalDays, isPersistentType } from './alertTypes';

export const alertRecordSchema = z.object({
  alert: alertSchema,
  cellId: z.string(),
  /** When the alert was received or, for a scheduled notification, when it is due. */
  time: z.iso.datetime(),
});

export type AlertRecord = z.infer<typeof alertRecordSchema>;

export function createAlertRecord(alert: Alert, position: Position, time: Date): AlertRecord {
  return { alert, cellId: getCellId(position), time: time.toISOString() };
}

export function getRecordId({ alert, time }: AlertRecord): string {
  return `${alert.type}_${alert.date}_${time}`;
}

/** Never negative, so that setting the phone's clock back cannot block alerts for long. */
export function calculateIntervalDays(record: AlertRecord, time: Date): number {
  return Math.abs(time.getTime() - Date.parse(record.time)) / millisecondsInDay;
}

export function dropExpiredRecords<Item extends AlertRecord>(
  records: Item[],
  retentionDays: number,
  currentTime: Date
): Item[] {
  return records.filter(record => calculateIntervalDays(record, currentTime) < retentionDays);
}

/** True if `record` has the same subject as `earlierRecord` and no higher level. */
export function isDuplicateRecord(record: AlertRecord, earlierRecord: AlertRecord): boolean {
  const { type, date, level } = record.alert;
  const isSamePeriod = isPersistentType(type)
    ? calculateIntervalDays(earlierRecord, new Date(record.time)) < getReminderIntervalDays(type)
    : date === earlierRecord.alert.date;
  return (
    isSamePeriod &&
    record.cellId === earlierRecord.cellId &&
    getNotificationType(type) === getNotificationType(earlierRecord.alert.type) &&
    level <= earlierRecord.alert.level
  );
}
