import { AppState, NativeModules, Platform } from 'react-native';

import { FakeBackgroundFetchModule } from './fakes/FakeBackgroundFetchModule';

const fetchModule = new FakeBackgroundFetchModule();
NativeModules.RNBackgroundFetch = fetchModule;
const { createBackgroundFetchScheduler } = require('@/native/background/backgroundFetchScheduler');

const logError = jest.fn();
const runEndlessCheck = () => new Promise(() => {});

async function launchScheduler(appState, runCheck = jest.fn()) {
  AppState.currentState = appState;
  const scheduler = createBackgroundFetchScheduler(logError);
  await scheduler.startChecks(runCheck);
  return scheduler;
}

async function runTaskAfterReboot(runCheck) {
  await launchScheduler('active');
  fetchModule.rebootDevice();
  fetchModule.startTask();
  await launchScheduler('background', runCheck);
  await fetchModule.deliverTaskEvent();
}

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    // Each launch registers the headless task again, and AppRegistry warns of that.
    jest.spyOn(console, 'warn').mockImplementation();
    Object.assign(fetchModule, new FakeBackgroundFetchModule());
  });

  it('runs the check in a background launch', async () => {
    const runCheck = jest.fn();

    await runTaskAfterReboot(runCheck);

    expect(runCheck).toHaveBeenCalledTimes(1);
  });

  it('keeps the task of a background launch running during the check', async () => {
    await runTaskAfterReboot(runEndlessCheck);

    expect(fetchModule.isTaskRunning).toBe(true);
  });

  it('finishes the task after the check', async () => {
    await runTaskAfterReboot(jest.fn());

    expect(fetchModule.isTaskRunning).toBe(false);
  });

  it('logs a failed check and finishes its task', async () => {
    const error = new Error('Failed');

    await runTaskAfterReboot(jest.fn().mockRejectedValue(error));

    expect(logError).toHaveBeenLastCalledWith(expect.any(String), error);
    expect(fetchModule.isTaskRunning).toBe(false);
  });

  it('finishes the task when the OS reports a timeout', async () => {
    await runTaskAfterReboot(runEndlessCheck);

    await fetchModule.deliverTaskEvent({ timeout: true });

    expect(fetchModule.isTaskRunning).toBe(false);
  });

  it('asks for a check every 15 minutes', async () => {
    await launchScheduler('active');

    expect(fetchModule.scheduledConfig.minimumFetchInterval).toBe(15);
  });

  it('rejects when the OS forbids background work', async () => {
    fetchModule.isAllowedByOs = false;

    await expect(launchScheduler('active')).rejects.toThrow();
  });

  it('cancels the schedule when stopped', async () => {
    const scheduler = await launchScheduler('active');

    await scheduler.stopChecks();

    expect(fetchModule.scheduledConfig).toBeNull();
  });
});
