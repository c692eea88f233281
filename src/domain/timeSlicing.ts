import type { Steps } from './steps';

/** Leaves most of a 16 ms frame to the globe, which draws on the JS thread. */
const TIME_SLICE_MS = 5;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Runs `steps`, yielding to the event loop after every `TIME_SLICE_MS`. Rejects once `signal`
 * aborts. Android suspends JS timers in the background, so use `runToCompletion` there.
 */
export async function runInTimeSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  signal?.throwIfAborted();
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      signal?.throwIfAborted();
      sliceStartMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
