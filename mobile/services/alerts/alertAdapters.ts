import type { Alert } from '@rugiada/contract';

import type { BulletinService } from '../bulletin.service';
import type { LocalizationService } from '../localization.service';
import type { ProfileStore } from '../profile.service';

import type { AlertRecord } from './alertRecord';

/** While `requestable`, the system can prompt. After `denied`, only its settings can grant. */
export const NOTIFICATION_PERMISSIONS = ['granted', 'requestable', 'denied'] as const;

export type NotificationPermission = (typeof NOTIFICATION_PERMISSIONS)[number];

type NotificationChannel = 'weather' | 'crops';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  isSilent: boolean;
}

export interface NotificationAdapter {
  /** Creates or renames the channels. It must precede a permission or notification request. */
  configure(channelNames: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification, time: Date): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  removeAll(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that removes `listener`. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}

/** Both methods are idempotent. */
export interface BackgroundTaskAdapter {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export type MessageHandler = (alert: Alert) => Promise<void>;

export interface PushGateway {
  /** Requests the notification permission. Resolves with a device token, or null if refused. */
  register(): Promise<string | null>;
  /** Sets the handler of all messages. */
  onMessage(handler: MessageHandler): void;
  /** Fetches the pending messages, and resolves once they are handled. */
  poll(): Promise<void>;
}

export interface PushGatewayDependencies {
  bulletins: BulletinService;
  localization: LocalizationService;
  notifications: NotificationAdapter;
  profile: ProfileStore;
  generateUuid(): string;
  getCurrentTime(): Date;
  listShownNotifications(): AlertRecord[];
}

export interface AlertAdapters {
  notifications: NotificationAdapter;
  backgroundTask: BackgroundTaskAdapter;
  createPushGateway(dependencies: PushGatewayDependencies): PushGateway;
}
