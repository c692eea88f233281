import BackgroundFetch from 'react-native-background-fetch';

import { createBackgroundFetchScheduler } from '@/native/background/backgroundFetchScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  stop: jest.fn(),
  finish: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);

async function startScheduler(runCheck = jest.fn()) {
  const scheduler = createBackgroundFetchScheduler();
  await scheduler.startChecks(runCheck);
  const [config, handleEvent, handleTimeout] = library.configure.mock.calls[0];
  const [runHeadlessTask] = library.registerHeadlessTask.mock.calls[0];
  return { scheduler, runCheck, config, handleEvent, handleTimeout, runHeadlessTask };
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('schedules a check every 15 minutes that survives termination and reboot', async () => {
  const { config } = await startScheduler();

  expect(config).toEqual({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('finishes the task only after the check has settled', async () => {
  const { handleEvent } = await startScheduler();

  const task = handleEvent('task');
  expect(library.finish).not.toHaveBeenCalled();
  await task;

  expect(library.finish).toHaveBeenCalledWith('task');
});

it('finishes the task when the check rejects', async () => {
  const { handleEvent } = await startScheduler(jest.fn().mockRejectedValue(new Error('Failed')));

  await expect(handleEvent('task')).rejects.toThrow('Failed');

  expect(library.finish).toHaveBeenCalledWith('task');
});

it('finishes the task when the OS reports a timeout', async () => {
  const { handleTimeout } = await startScheduler();

  handleTimeout?.('task');

  expect(library.finish).toHaveBeenCalledWith('task');
});

it('runs the check in the headless task', async () => {
  const { runHeadlessTask, runCheck } = await startScheduler();

  await runHeadlessTask({ taskId: 'task', timeout: false });

  expect(runCheck).toHaveBeenCalledTimes(1);
});

it('finishes a headless timeout without running the check', async () => {
  const { runHeadlessTask, runCheck } = await startScheduler();

  await runHeadlessTask({ taskId: 'task', timeout: true });

  expect(runCheck).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('task');
});

it('rejects when iOS forbids background refresh', async () => {
  library.configure.mockRejectedValueOnce(new Error('1'));

  await expect(createBackgroundFetchScheduler().startChecks(jest.fn())).rejects.toThrow();
});

it('cancels the schedule when stopped', async () => {
  const { scheduler } = await startScheduler();

  await scheduler.stopChecks();

  expect(library.stop).toHaveBeenCalledWith();
});
