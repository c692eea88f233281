import { BackgroundJob } from '@/globe/BackgroundJob';

function startJob(runStep: () => void) {
  const context = { requestFrame: jest.fn(), logError: jest.fn() };
  const job = new BackgroundJob('band field', context);
  function* createSteps() {
    yield runStep();
  }
  return { ...context, job, completion: job.runSteps(createSteps()) };
}

it('runs no step in the task that starts it', async () => {
  const runStep = jest.fn();

  const { completion } = startJob(runStep);
  await Promise.resolve();

  expect(runStep).not.toHaveBeenCalled();
  await completion;
});

it('requests a frame when it ends', async () => {
  const { completion, requestFrame } = startJob(() => {});

  await completion;

  expect(requestFrame).toHaveBeenCalledTimes(1);
});

it('logs a step that throws, and can run again', async () => {
  const error = new RangeError('Out of range');
  const { completion, job, logError } = startJob(() => {
    throw error;
  });

  await completion;

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('band field'), error);
  expect(job.isRunning).toBe(false);
});
