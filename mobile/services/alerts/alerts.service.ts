import type { Alert } from '@rugiada/contract';
import { Mutex } from 'async-mutex';
import { unionBy } from 'es-toolkit';
import { z } from 'zod';

import type { Adapters } from '@/device/adapters';

import type { BulletinService } from '../bulletin.service';
import type { LocalizationService } from '../localization.service';
import type { FarmProfile, ProfileStore } from '../profile.service';
import { createStoredListSchema, type StorageService, type StoredValue } from '../storage.service';

import { createDeliveryService } from './delivery.service';
import { createInboxService, type InboxService } from './inbox.service';
import { type NotificationPreference, notificationPreferenceSchema } from './notificationRules';
import { createNotifierService } from './notifier.service';
import { createPermissionService, type PermissionService } from './permission.service';

export interface AlertService extends PermissionService {
  inbox: InboxService;
  notificationPreferences: StoredValue<NotificationPreference[]>;
  /** The time of the last successful poll. */
  lastCheckedAt: StoredValue<string | null>;
  setNotificationPreference(preference: NotificationPreference): Promise<void>;
  /** Polls and updates the frost schedule. Rejects if the poll fails. */
  checkAlerts(): Promise<void>;
  /** Updates the bulletin, as the open app does by itself, and then checks alerts. */
  runBackgroundCheck(): Promise<void>;
  /** Marks a tapped notification as read and returns its alert, or undefined if called again. */
  openNotification(notificationId: string): Promise<Alert | undefined>;
  /** Removes the notifications, the background task and the profile. */
  resetService(): Promise<void>;
}

interface AlertServiceDependencies extends Adapters {
  bulletins: BulletinService;
  localization: LocalizationService;
  profile: ProfileStore;
  storage: StorageService;
}

export function createAlertService(dependencies: AlertServiceDependencies): AlertService {
  const { backgroundTask, bulletins, clock, notifications, profile, storage } = dependencies;
  const notificationPreferences = storage.defineValue({
    key: 'notificationPreferences',
    schema: createStoredListSchema(notificationPreferenceSchema),
    defaultValue: [],
  });
  const lastCheckedAt = storage.defineValue({
    key: 'alertsCheckedAt',
    schema: z.iso.datetime().nullable(),
    defaultValue: null,
  });

  const inbox = createInboxService(dependencies);
  const notifier = createNotifierService({ ...dependencies, inbox });
  const delivery = createDeliveryService({
    ...dependencies,
    inbox,
    notifier,
    notificationPreferences,
  });
  const gateway = dependencies.createPushGateway({
    ...dependencies,
    getCurrentTime: () => clock.getCurrentTime(),
    listShownNotifications: notifier.listShownNotifications,
  });
  const permissions = createPermissionService({ ...dependencies, gateway });

  // The background task and the open app can share one JavaScript runtime, and so this service.
  const mutex = new Mutex();

  /** Skips `operation` while there is no profile: before Setup and after `reset`. */
  function runExclusive<Result>(
    operation: (farm: FarmProfile) => Promise<Result>
  ): Promise<Result | undefined> {
    return mutex.runExclusive(async () => {
      const farm = profile.getValue();
      if (!farm) return undefined;
      // A full disk must not prevent a notification.
      await notifier.recordDueNotifications().catch(console.warn);
      return operation(farm);
    });
  }

  /** One failed system call or storage write must not prevent the other alerts of a check. */
  function runStep(stepName: string, step: (farm: FarmProfile) => Promise<void>): Promise<void> {
    return runExclusive(step).catch(error =>
      console.warn(`Alert step "${stepName}" failed`, error)
    );
  }

  async function registerBackgroundTask({ deviceToken }: FarmProfile): Promise<void> {
    if (deviceToken !== null) await backgroundTask.register();
  }

  async function checkAlerts(): Promise<void> {
    await runStep('configure channels', permissions.configureChannels);
    await runStep('register background task', registerBackgroundTask);
    // The first update reserves the daily limit. The second covers a bulletin that the poll fetches.
    await runStep('update frost schedule', delivery.updateFrostSchedule);
    await gateway.poll();
    await runStep('update frost schedule', delivery.updateFrostSchedule);
    await runExclusive(() => lastCheckedAt.update(() => clock.getCurrentTime().toISOString()));
  }

  async function runBackgroundCheck(): Promise<void> {
    const farm = profile.getValue();
    if (!farm) return;
    try {
      await bulletins.fetchBulletinIfOutdated(farm);
    } finally {
      // On a weak signal the small alerts response can arrive although the bulletin timed out.
      await checkAlerts();
    }
  }

  async function setNotificationPreference(preference: NotificationPreference): Promise<void> {
    await notificationPreferences.update(preferences =>
      unionBy([preference], preferences, ({ hazardType }) => hazardType)
    );
    await runExclusive(delivery.updateFrostSchedule);
  }

  function resetService(): Promise<void> {
    return mutex.runExclusive(async () => {
      await Promise.all([notifications.removeAll(), backgroundTask.unregister()]);
      // Under the same lock, so that a waiting check cannot restore what was removed.
      await profile.clear();
    });
  }

  gateway.onMessage(alert =>
    runStep(`deliver ${alert.type}`, farm => delivery.deliverAlert(alert, farm))
  );

  return {
    ...permissions,
    inbox,
    notificationPreferences,
    lastCheckedAt,
    setNotificationPreference,
    checkAlerts,
    runBackgroundCheck,
    openNotification: notificationId =>
      runExclusive(() => notifier.openNotification(notificationId)),
    resetService,
  };
}
