import { PollingPushGateway } from '@/services/alerts/PollingPushGateway';

/** Acts as the phone's notification system. Tests set `permission` and `promptResult` directly. */
function createFakeNotifications() {
  const tapListeners = new Set();
  let lastTappedId;
  const notifications = {
    permission: 'granted',
    promptResult: 'granted',
    displayed: [],
    scheduledById: new Map(),
    configure: jest.fn(async () => {}),
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'requestable') {
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    openSystemSettings: jest.fn(async () => {}),
    show: jest.fn(async notification => void notifications.displayed.push(notification)),
    schedule: jest.fn(async (notification, time) => {
      notifications.scheduledById.set(notification.id, { ...notification, time });
    }),
    cancel: jest.fn(async id => void notifications.scheduledById.delete(id)),
    async removeAll() {
      notifications.displayed = [];
      notifications.scheduledById.clear();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (lastTappedId) listener(lastTappedId);
      return () => tapListeners.delete(listener);
    },
    tapNotification({ id }) {
      lastTappedId = id;
      tapListeners.forEach(listener => listener(id));
    },
    displayDueNotifications(currentTime) {
      for (const notification of notifications.scheduledById.values()) {
        if (notification.time > currentTime) continue;
        notifications.scheduledById.delete(notification.id);
        notifications.displayed.push(notification);
      }
    },
  };
  return notifications;
}

function createFakeBackgroundTask() {
  const backgroundTask = {
    isRegistered: false,
    register: jest.fn(async () => void (backgroundTask.isRegistered = true)),
    unregister: async () => void (backgroundTask.isRegistered = false),
  };
  return backgroundTask;
}

/** `sendPush` passes a message to the most recently created services, as a gateway does. */
export function createFakeAlertAdapters() {
  let messageHandler;
  class TestPushGateway extends PollingPushGateway {
    onMessage(handler) {
      super.onMessage(handler);
      messageHandler = handler;
    }
  }
  return {
    notifications: createFakeNotifications(),
    backgroundTask: createFakeBackgroundTask(),
    createPushGateway: dependencies => new TestPushGateway(dependencies),
    sendPush: alert => messageHandler(alert),
  };
}
