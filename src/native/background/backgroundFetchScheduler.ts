import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

import {
  BACKGROUND_CHECK_INTERVAL_MINUTES,
  type BackgroundScheduler,
} from '@/services/backgroundScheduler';

// No network constraint: an alert that quiet hours deferred is due even when the device is offline.
const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: BACKGROUND_CHECK_INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Call while index.js is evaluated: Android starts the headless task directly afterwards. */
export function createBackgroundFetchScheduler(): BackgroundScheduler {
  let scheduledCheck: (() => Promise<void>) | null = null;

  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    try {
      await scheduledCheck?.();
    } finally {
      // The OS throttles an app that leaves a task unfinished.
      finishTask(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  return {
    async startChecks(runCheck) {
      scheduledCheck = runCheck;
      // `configure` also starts the schedule. On iOS it rejects if Background App Refresh is off.
      await BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
    },
    async stopChecks() {
      scheduledCheck = null;
      await BackgroundFetch.stop();
    },
  };
}
