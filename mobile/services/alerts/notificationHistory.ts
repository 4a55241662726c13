import { unionBy } from 'es-toolkit';

import type { Clock } from '@/device/adapters';

import { createStoredListSchema, type StorageService } from '../storage.service';

import {
  type AlertRecord,
  alertRecordSchema,
  dropExpiredRecords,
  getRecordId,
} from './alertRecord';
import { MAX_REMINDER_INTERVAL_DAYS } from './alertTypes';

/** The shown notifications, against which the limits are checked. */
interface NotificationHistory {
  listRecords(): AlertRecord[];
  /** Rejects if the write fails. The record is then listed until the app restarts. */
  addRecord(record: AlertRecord): Promise<void>;
}

export function createNotificationHistory(
  storage: StorageService,
  clock: Clock
): NotificationHistory {
  const storedRecords = storage.defineValue({
    key: 'shownNotifications',
    schema: createStoredListSchema(alertRecordSchema),
    defaultValue: [],
  });
  const unsavedRecords: AlertRecord[] = [];

  async function addRecord(record: AlertRecord): Promise<void> {
    try {
      await storedRecords.update(records =>
        dropExpiredRecords(
          unionBy(records, [record], getRecordId),
          MAX_REMINDER_INTERVAL_DAYS,
          clock.getCurrentTime()
        )
      );
    } catch (error) {
      unsavedRecords.push(record);
      throw error;
    }
  }

  return {
    listRecords: () => unionBy(storedRecords.getValue(), unsavedRecords, getRecordId),
    addRecord,
  };
}
