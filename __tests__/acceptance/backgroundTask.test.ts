/**
 * The production entry point against the real server. Only native modules are mocked, and the
 * Node environment gives axios an HTTP adapter.
 *
 * @jest-environment node
 */
import { fork } from 'node:child_process';
import { once } from 'node:events';

import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { createDeviceServices } from '@/device/createDeviceServices';

import { createProfileFixture } from '../support/mobile/bulletinFixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-background-task');
jest.mock('expo-notifications', () =>
  jest.requireActual('../support/mobile/expoNotificationsMock')
);
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ type: 'CELLULAR' }),
}));
jest.mock('expo-task-manager');
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'it' }] }));

/** The simulated weather has frost in the two nights after this Wednesday. */
const FROST_DATE = '2027-03-24';
const STARTUP_TIMEOUT_MS = 180_000;

let serverProcess;
let taskResult;

async function startServerProcess() {
  serverProcess = fork('__tests__/support/devServerProcess.ts', [FROST_DATE, '07:30'], {
    execArgv: ['--import=tsx'],
  });
  const [url] = await once(serverProcess, 'message');
  return url;
}

/** Completes Setup, and lets the first check register the task while the server is unreachable. */
async function completeSetupOffline() {
  const { alerts, apiClient, profile } = createDeviceServices();
  apiClient.interceptors.request.use(() => Promise.reject(new Error('offline')));
  await profile.update(() => createProfileFixture({ deviceToken: 'token-1' }));
  await expect(alerts.checkAlerts()).rejects.toThrow('offline');
}

/** Does what the system does in a headless start: evaluates the entry point and calls the task. */
function runRegisteredTask() {
  jest.requireActual('@/index');
  const [registeredName] = BackgroundTask.registerTaskAsync.mock.lastCall;
  const [, runTask] = TaskManager.defineTask.mock.calls.find(([name]) => name === registeredName);
  return runTask();
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = await startServerProcess();
  jest.useFakeTimers({
    now: new Date(`${FROST_DATE}T07:35`),
    doNotFake: ['nextTick', 'setImmediate'],
  });
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Available);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await completeSetupOffline();
  taskResult = await runRegisteredTask();
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

describe('The registered background task on a frost date', () => {
  it('reports success', () => {
    expect(taskResult).toBe(BackgroundTask.BackgroundTaskResult.Success);
  });

  it("requests a notification for the coming night in the phone's language", () => {
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: expect.any(String),
      content: {
        title: expect.stringMatching(/^Gelata tra mercoledì e giovedì/),
        body: expect.stringMatching(/°C.* anche la notte seguente\.$/),
        sound: true,
      },
      trigger: { channelId: 'weather' },
    });
  });

  it('schedules the following night for 15:00 on the next day', () => {
    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        trigger: { type: 'date', date: new Date('2027-03-25T15:00'), channelId: 'weather' },
      })
    );
  });
});
