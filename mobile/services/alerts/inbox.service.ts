import { getCellId, languageSchema } from '@rugiada/contract';
import { z } from 'zod';

import type { Clock } from '@/device/adapters';

import type { LocalizationService } from '../localization.service';
import type { FarmProfile, ProfileStore } from '../profile.service';
import { createStoredListSchema, type StorageService, type StoredValue } from '../storage.service';

import {
  type AlertRecord,
  alertRecordSchema,
  dropExpiredRecords,
  isDuplicateRecord,
} from './alertRecord';
import { matchesCropSelection } from './notificationRules';

export const INBOX_RETENTION_DAYS = 14;

const inboxEntrySchema = alertRecordSchema.extend({
  language: languageSchema,
  isRead: z.boolean(),
});

export type InboxEntry = z.infer<typeof inboxEntrySchema>;

/** The list that the header's bell opens. Notification limits and permission do not apply. */
export interface InboxService {
  /** In order of arrival. */
  entries: StoredValue<InboxEntry[]>;
  /** Ignores a duplicate. A higher level replaces the entry of the same type and date. */
  addEntry(record: AlertRecord): Promise<void>;
  markAsRead(record: AlertRecord): Promise<void>;
  markAllAsRead(): Promise<void>;
}

interface InboxServiceDependencies {
  clock: Clock;
  localization: LocalizationService;
  profile: ProfileStore;
  storage: StorageService;
}

/** Returns the unexpired entries for the farm's current cell and crops. */
export function listVisibleEntries(
  entries: InboxEntry[],
  profile: FarmProfile,
  currentTime: Date
): InboxEntry[] {
  return dropExpiredRecords(entries, INBOX_RETENTION_DAYS, currentTime).filter(
    ({ alert, cellId }) => cellId === getCellId(profile) && matchesCropSelection(alert, profile)
  );
}

export function getEntryKey({ alert, cellId }: AlertRecord): string {
  return `${cellId}_${alert.type}_${alert.date}`;
}

export function createInboxService({
  clock,
  localization,
  profile,
  storage,
}: InboxServiceDependencies): InboxService {
  const entries = storage.defineValue({
    key: 'alertInbox',
    schema: createStoredListSchema(inboxEntrySchema),
    defaultValue: [],
  });

  function addEntry(record: AlertRecord): Promise<void> {
    return entries.update(storedEntries => {
      const farm = profile.getValue();
      const currentTime = clock.getCurrentTime();
      const visibleEntries = farm ? listVisibleEntries(storedEntries, farm, currentTime) : [];
      if (visibleEntries.some(entry => isDuplicateRecord(record, entry))) return storedEntries;

      const otherEntries = storedEntries.filter(
        entry => getEntryKey(entry) !== getEntryKey(record)
      );
      const newEntry = { ...record, language: localization.getLanguage(), isRead: false };
      return dropExpiredRecords([...otherEntries, newEntry], INBOX_RETENTION_DAYS, currentTime);
    });
  }

  function markMatchingAsRead(isMatch: (entry: InboxEntry) => boolean): Promise<void> {
    return entries.update(storedEntries =>
      storedEntries.map(entry => (isMatch(entry) ? { ...entry, isRead: true } : entry))
    );
  }

  return {
    entries,
    addEntry,
    markAsRead: record => markMatchingAsRead(entry => isDuplicateRecord(record, entry)),
    markAllAsRead: () => markMatchingAsRead(() => true),
  };
}
