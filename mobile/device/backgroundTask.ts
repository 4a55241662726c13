import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTaskAdapter } from '@/services/alerts/alertAdapters';

const TASK_NAME = 'check-alerts';

/** A lower bound. The system chooses when the task runs. */
const MIN_INTERVAL_MINUTES = 60;

/** Call it at module scope of the entry point: a headless start mounts no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task "${TASK_NAME}" failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTaskAdapter: BackgroundTaskAdapter = {
  async register() {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
