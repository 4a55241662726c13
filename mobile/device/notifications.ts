import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationAdapter,
  NotificationPermission,
} from '@/services/alerts/alertAdapters';

/** From Android 13, `granted` covers only the prompt, while `status` also covers the settings. */
function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function requestNotification(
  { id, title, body, isSilent }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: !isSilent },
    trigger,
  });
}

export const notificationAdapter: NotificationAdapter = {
  async configure(channelNames) {
    // Without a handler, a notification is discarded while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync('weather', {
      name: channelNames.weather,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.setNotificationChannelAsync('crops', {
      name: channelNames.crops,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => parsePermission(await Notifications.requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  show: notification => requestNotification(notification, { channelId: notification.channel }),
  schedule: (notification, time) =>
    requestNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: notification.channel,
    }),
  cancel: Notifications.cancelScheduledNotificationAsync,
  async removeAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(response =>
      listener(response.notification.request.identifier)
    );
    const initialResponse = Notifications.getLastNotificationResponse();
    if (initialResponse) listener(initialResponse.notification.request.identifier);
    return () => subscription.remove();
  },
};
