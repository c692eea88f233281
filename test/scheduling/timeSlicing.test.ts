import { createTimeSlicer, recordDrawnFrame, runInTimeSlices } from '@/scheduling/timeSlicing';

beforeEach(() => {
  jest.useFakeTimers();
  recordDrawnFrame();
});
afterEach(() => jest.useRealTimers());

function* createSteps(stepDurationsMs) {
  for (const durationMs of stepDurationsMs) {
    jest.setSystemTime(Date.now() + durationMs);
    yield;
  }
  return 'result';
}

it('finishes short work without a timer', async () => {
  await expect(runInTimeSlices(createSteps([1, 1]))).resolves.toBe('result');
});

it('resumes long work in a later task', async () => {
  const result = runInTimeSlices(createSteps([10, 10]));
  expect(jest.getTimerCount()).toBe(1);

  await jest.runAllTimersAsync();

  await expect(result).resolves.toBe('result');
});

it('uses longer slices once the globe has stopped drawing', () => {
  jest.advanceTimersByTime(1000);

  runInTimeSlices(createSteps([3, 3]));

  expect(jest.getTimerCount()).toBe(0);
});

it('counts consecutive runs towards one time slice', async () => {
  const runSteps = createTimeSlicer();

  await runSteps(createSteps([3]));
  runSteps(createSteps([3]));

  expect(jest.getTimerCount()).toBe(1);
});

it('rejects with the abort reason', async () => {
  const controller = new AbortController();
  const result = runInTimeSlices(createSteps([10, 10]), controller.signal);

  controller.abort(new Error('Cancelled'));
  jest.runAllTimers();

  await expect(result).rejects.toThrow('Cancelled');
});
