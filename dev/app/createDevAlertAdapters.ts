import { asyncNoop } from 'es-toolkit';
import { Platform } from 'react-native';

import { notificationAdapter } from '@/device/notifications';
import type { AlertAdapters } from '@/services/alerts/alertAdapters';
import { PollingPushGateway } from '@/services/alerts/PollingPushGateway';
import { createHttpClient } from '@/services/http.service';

import { browserNotificationAdapter } from './browser/browserNotifications';
import { FakePushGateway } from './FakePushGateway';

/** The system schedules by the real clock, so a simulated frost would notify months later. */
const phoneNotificationAdapter = { ...notificationAdapter, schedule: asyncNoop };

export function createDevAlertAdapters(apiUrl: string): AlertAdapters {
  return {
    notifications: Platform.OS === 'web' ? browserNotificationAdapter : phoneNotificationAdapter,
    // Only the production entry defines the background task.
    backgroundTask: { register: asyncNoop, unregister: asyncNoop },
    createPushGateway: dependencies =>
      new FakePushGateway(new PollingPushGateway(dependencies), createHttpClient(apiUrl)),
  };
}
