import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

import {
  BACKGROUND_CHECK_INTERVAL_MINUTES,
  type BackgroundScheduler,
} from '@/services/backgroundScheduler';
import type { LogError } from '@/services/device';

// No network constraint: an alert that quiet hours deferred is due even when the device is offline.
const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: BACKGROUND_CHECK_INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Call while index.js is evaluated: Android starts the headless task directly afterwards. */
export function createBackgroundFetchScheduler(logError: LogError): BackgroundScheduler {
  let scheduledCheck: (() => Promise<void>) | null = null;

  function finishTask(taskId: string): void {
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    try {
      await scheduledCheck?.();
    } catch (error) {
      logError('The background check failed', error);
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
      // On Android `configure` replaces the persisted job, which ends the running task and its wake
      // lock. iOS needs the call in a background launch too, because it attaches the listener.
      if (Platform.OS === 'ios' || AppState.currentState !== 'background') {
        await BackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
      }
      // Android's `configure` resolves even when the app's battery use is restricted.
      const status = await BackgroundFetch.status();
      if (status !== BackgroundFetch.STATUS_AVAILABLE) {
        throw new Error(`Background fetch is unavailable: status is ${status}`);
      }
    },
    async stopChecks() {
      scheduledCheck = null;
      await BackgroundFetch.stop();
    },
  };
}
