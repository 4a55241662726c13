import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncNoop } from 'es-toolkit';
import { z } from 'zod';

import {
  NOTIFICATION_PERMISSIONS,
  type NotificationAdapter,
  type NotificationPermission,
} from '@/services/alerts/alertAdapters';
import { createStorageService } from '@/services/storage.service';

import { showNotificationBanner } from './notificationBanner';

const permission = createStorageService(AsyncStorage).defineValue({
  key: 'browserNotificationPermission',
  schema: z.enum(NOTIFICATION_PERMISSIONS),
  defaultValue: 'granted',
});

const tapListeners = new Set<(notificationId: string) => void>();

async function getPermission(): Promise<NotificationPermission> {
  await permission.load();
  return permission.getValue();
}

/** A dialog replaces the phone's settings, and the event replaces the return to the app. */
async function openSystemSettings(): Promise<void> {
  const isAllowed = window.confirm('Simulated system settings: allow notifications from Rugiada?');
  await permission.update(() => (isAllowed ? 'granted' : 'denied'));
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

/** Shows notifications in the page. A closed page cannot notify, so nothing is scheduled. */
export const browserNotificationAdapter: NotificationAdapter = {
  configure: asyncNoop,
  getPermission,
  requestPermission: getPermission,
  openSystemSettings,
  async show(notification) {
    showNotificationBanner(notification, () =>
      tapListeners.forEach(listener => listener(notification.id))
    );
  },
  schedule: asyncNoop,
  cancel: asyncNoop,
  removeAll: asyncNoop,
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
