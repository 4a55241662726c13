import { z } from 'zod';

import type { LocalizationService } from '../localization.service';
import type { ProfileStore } from '../profile.service';
import type { StorageService, StoredValue } from '../storage.service';

import {
  NOTIFICATION_PERMISSIONS,
  type NotificationAdapter,
  type NotificationPermission,
  type PushGateway,
} from './alertAdapters';

export interface PermissionService {
  /** The system's permission when it was last read. Null before the first read. */
  permission: StoredValue<NotificationPermission | null>;
  configureChannels(): Promise<void>;
  /** Requests the permission. Resolves with a device token, or null if it is refused. */
  register(): Promise<string | null>;
  /** Requests the permission after Setup, and stores the token in the profile. */
  enableNotifications(): Promise<void>;
  /** Reads the permission. A grant made in the system settings also enables notifications. */
  refreshPermission(): Promise<void>;
}

interface PermissionServiceDependencies {
  gateway: PushGateway;
  localization: LocalizationService;
  notifications: NotificationAdapter;
  profile: ProfileStore;
  storage: StorageService;
}

export function createPermissionService({
  gateway,
  localization: { i18n },
  notifications,
  profile,
  storage,
}: PermissionServiceDependencies): PermissionService {
  const permission = storage.defineValue({
    key: 'notificationPermission',
    schema: z.enum(NOTIFICATION_PERMISSIONS).nullable(),
    defaultValue: null,
  });

  function configureChannels(): Promise<void> {
    return notifications.configure({
      weather: i18n.t('alerts.channel.weather'),
      crops: i18n.t('alerts.channel.crops'),
    });
  }

  async function register(): Promise<string | null> {
    await configureChannels();
    return gateway.register();
  }

  async function storeDeviceToken(): Promise<void> {
    const deviceToken = await register();
    if (deviceToken !== null) await profile.update(farm => farm && { ...farm, deviceToken });
  }

  async function refreshPermission(): Promise<void> {
    const currentPermission = await notifications.getPermission();
    const previousPermission = permission.getValue() ?? currentPermission;
    const isNewlyGranted = currentPermission === 'granted' && previousPermission !== 'granted';
    if (isNewlyGranted && profile.getValue()?.deviceToken === null) await storeDeviceToken();
    await permission.update(() => currentPermission);
  }

  async function enableNotifications(): Promise<void> {
    await storeDeviceToken();
    await refreshPermission();
  }

  return { permission, configureChannels, register, enableNotifications, refreshPermission };
}
