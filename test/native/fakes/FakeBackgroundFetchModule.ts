import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;
const TASK_ID = 'react-native-background-fetch';

/** RNBackgroundFetch, and the OS scheduler behind it. */
export class FakeBackgroundFetchModule {
  isAllowedByOs = true;
  /** Persists across launches. */
  scheduledConfig = null;
  /** While true, the OS keeps the process awake. */
  isTaskRunning = false;
  private hasListener = false;

  async configure(config) {
    this.hasListener = true;
    if (Platform.OS === 'ios' && !this.isAllowedByOs) {
      throw new Error(String(STATUS_DENIED));
    }
    // Android finishes a running task before it schedules the job again.
    if (Platform.OS === 'android') {
      this.isTaskRunning = false;
    }
    this.scheduledConfig = config;
    return STATUS_AVAILABLE;
  }

  async status() {
    return this.isAllowedByOs ? STATUS_AVAILABLE : STATUS_DENIED;
  }

  async stop() {
    this.scheduledConfig = null;
  }

  finish(taskId) {
    this.isTaskRunning &&= taskId !== TASK_ID;
  }

  addListener() {}

  removeListeners() {}

  rebootDevice() {
    const { stopOnTerminate = true, startOnBoot } = this.scheduledConfig;
    this.hasListener = false;
    if (stopOnTerminate || !startOnBoot) {
      this.scheduledConfig = null;
    }
  }

  /** The OS does this before it starts the process. */
  startTask() {
    this.isTaskRunning = this.scheduledConfig !== null;
  }

  async deliverTaskEvent({ timeout = false } = {}) {
    const event = { taskId: TASK_ID, timeout };
    if (this.isTaskRunning && this.hasListener) {
      DeviceEventEmitter.emit('fetch', event);
    } else if (
      this.isTaskRunning &&
      Platform.OS === 'android' &&
      this.scheduledConfig.enableHeadless
    ) {
      AppRegistry.startHeadlessTask(1, 'BackgroundFetch', event);
    }
    await new Promise(setImmediate);
  }
}
