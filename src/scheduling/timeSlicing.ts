import type { Steps } from './steps';

/** Leaves most of a 16 ms frame to the globe, which draws on the JS thread. */
const TIME_SLICE_MS = 4;

export type StepRunner = <Result>(steps: Steps<Result>) => Promise<Result>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Consecutive runs share one time slice, so that short runs cannot add up to a long task. */
export function createTimeSlicer(signal?: AbortSignal): StepRunner {
  let sliceStartMs = Date.now();
  return async steps => {
    for (;;) {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = Date.now();
      }
      signal?.throwIfAborted();
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    }
  };
}

/**
 * Runs `steps`, yielding to the event loop after every `TIME_SLICE_MS`. Rejects once `signal`
 * aborts. Android suspends JS timers in the background, so use `runToCompletion` there.
 */
export function runInTimeSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return createTimeSlicer(signal)(steps);
}
