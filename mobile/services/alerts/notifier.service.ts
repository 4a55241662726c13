import { type Alert, hazardTypeSchema } from '@rugiada/contract';
import { differenceBy, unionBy } from 'es-toolkit';
import { z } from 'zod';

import type { Clock } from '@/device/adapters';

import { createStoredListSchema, type StorageService } from '../storage.service';

import type { LocalNotification, NotificationAdapter } from './alertAdapters';
import { type AlertRecord, alertRecordSchema, getRecordId } from './alertRecord';
import { getNotificationType, isFrostType } from './alertTypes';
import type { InboxService } from './inbox.service';
import { isSilentAlert } from './nightHours';
import { createNotificationHistory } from './notificationHistory';
import { isWithinLimits } from './notificationRules';

/**
 * Requests notifications from the system and records those that it accepted.
 * The caller serializes the calls.
 */
export interface NotifierService {
  listShownNotifications(): AlertRecord[];
  /** Does nothing if the limits do not allow `record`. */
  showNotification(record: AlertRecord): Promise<void>;
  /** Makes `records` the only scheduled notifications. */
  replaceSchedule(records: AlertRecord[]): Promise<void>;
  /** Records each scheduled notification whose time has passed as shown, also in the inbox. */
  recordDueNotifications(): Promise<void>;
  openNotification(notificationId: string): Promise<Alert | undefined>;
}

interface NotifierServiceDependencies {
  clock: Clock;
  inbox: InboxService;
  notifications: NotificationAdapter;
  storage: StorageService;
}

function createLocalNotification(record: AlertRecord): LocalNotification {
  const { type, title, body } = record.alert;
  const isHazard = hazardTypeSchema.safeParse(getNotificationType(type)).success;
  return {
    id: getRecordId(record),
    title,
    body,
    channel: isHazard ? 'weather' : 'crops',
    isSilent: isSilentAlert(record.alert, new Date(record.time)),
  };
}

export function createNotifierService({
  clock,
  inbox,
  notifications,
  storage,
}: NotifierServiceDependencies): NotifierService {
  const history = createNotificationHistory(storage, clock);
  const scheduledRecords = storage.defineValue({
    key: 'scheduledNotifications',
    schema: createStoredListSchema(alertRecordSchema),
    defaultValue: [],
  });
  const lastOpenedId = storage.defineValue({
    key: 'lastOpenedNotificationId',
    schema: z.string().nullable(),
    defaultValue: null,
  });

  function removeScheduledRecord(record: AlertRecord): Promise<void> {
    return scheduledRecords.update(records => differenceBy(records, [record], getRecordId));
  }

  async function showNotification(record: AlertRecord): Promise<void> {
    // A scheduled frost notification reserves its share of the daily limit against other types.
    const reservedRecords = isFrostType(record.alert.type) ? [] : scheduledRecords.getValue();
    if (!isWithinLimits(record, unionBy(history.listRecords(), reservedRecords, getRecordId)))
      return;
    await notifications.show(createLocalNotification(record));
    await history.addRecord(record);
  }

  async function replaceSchedule(records: AlertRecord[]): Promise<void> {
    for (const record of differenceBy(scheduledRecords.getValue(), records, getRecordId)) {
      await notifications.cancel(getRecordId(record));
      await removeScheduledRecord(record);
    }
    // Unchanged records are requested again, because a force stop on Android deletes their alarms.
    for (const record of records) {
      await notifications.schedule(createLocalNotification(record), new Date(record.time));
      await scheduledRecords.update(storedRecords => unionBy([record], storedRecords, getRecordId));
    }
  }

  async function recordDueNotifications(): Promise<void> {
    const currentTime = clock.getCurrentTime();
    const dueRecords = scheduledRecords
      .getValue()
      .filter(({ time }) => new Date(time) <= currentTime);
    for (const record of dueRecords) {
      await history.addRecord(record);
      await inbox.addEntry(record);
      await removeScheduledRecord(record);
    }
  }

  async function openNotification(notificationId: string): Promise<Alert | undefined> {
    const record = history
      .listRecords()
      .find(shownRecord => getRecordId(shownRecord) === notificationId);
    // The system can report the tap that started the app again, also after a restart.
    if (!record || lastOpenedId.getValue() === notificationId) return undefined;
    await Promise.all([lastOpenedId.update(() => notificationId), inbox.markAsRead(record)]).catch(
      console.warn
    );
    return record.alert;
  }

  return {
    listShownNotifications: history.listRecords,
    showNotification,
    replaceSchedule,
    recordDueNotifications,
    openNotification,
  };
}
