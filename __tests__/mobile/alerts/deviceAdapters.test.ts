import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { backgroundTaskAdapter, defineBackgroundTask } from '@/device/backgroundTask';
import { notificationAdapter } from '@/device/notifications';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/mobile/expoNotificationsMock')
);

afterEach(() => jest.restoreAllMocks());

describe('notificationAdapter', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notificationAdapter.getPermission()).toBe(expectedPermission);
  });

  it('creates a vibrating, high-importance weather channel and a crop channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await notificationAdapter.configure({ weather: 'Weather', crops: 'Crops' });

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
      [
        'weather',
        { name: 'Weather', importance: Notifications.AndroidImportance.HIGH, enableVibrate: true },
      ],
      ['crops', { name: 'Crops', importance: Notifications.AndroidImportance.DEFAULT }],
    ]);
  });

  it('reports the tap that started the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { identifier: 'frost-1' } },
    });

    notificationAdapter.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['frost-1']]);
  });
});

describe('background task', () => {
  it('is not registered where the system restricts it', async () => {
    BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Restricted);

    await backgroundTaskAdapter.register();

    expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
  });

  it('reports a failed check to the system', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    defineBackgroundTask(() => Promise.reject(new Error('Network Error')));
    const [, runTask] = TaskManager.defineTask.mock.lastCall;

    expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});
