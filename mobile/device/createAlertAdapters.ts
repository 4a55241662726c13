import type { AlertAdapters } from '@/services/alerts/alertAdapters';
import { PollingPushGateway } from '@/services/alerts/PollingPushGateway';

import { backgroundTaskAdapter } from './backgroundTask';
import { notificationAdapter } from './notifications';

export function createAlertAdapters(): AlertAdapters {
  return {
    notifications: notificationAdapter,
    backgroundTask: backgroundTaskAdapter,
    createPushGateway: dependencies => new PollingPushGateway(dependencies),
  };
}
