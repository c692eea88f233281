import type { Steps } from './steps';

/** Leaves most of a 16 ms frame to the globe, which draws on the JS thread. */
const DRAWING_SLICE_MS = 4;
/**
 * On a phone a zero timer fires at the next display frame, so the rest of each frame is idle.
 * The margin to 16 ms is for the slice's last step.
 */
const IDLE_SLICE_MS = 7;
/** The globe counts as drawing for this long after a frame. */
const DRAWING_TIMEOUT_MS = 100;

const STEPS_PER_CLOCK_READ = 50;

let lastFrameUtc = -Infinity;

export type StepRunner = <Result>(steps: Steps<Result>) => Promise<Result>;

/** The globe calls this for each frame that it draws, which shortens the time slices. */
export function recordDrawnFrame(): void {
  lastFrameUtc = Date.now();
}

function hasSliceEnded(sliceStartUtc: number): boolean {
  const nowUtc = Date.now();
  const isDrawing = nowUtc - lastFrameUtc < DRAWING_TIMEOUT_MS;
  return nowUtc - sliceStartUtc >= (isDrawing ? DRAWING_SLICE_MS : IDLE_SLICE_MS);
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Consecutive runs share one time slice, so that short runs cannot add up to a long task. */
export function createTimeSlicer(signal?: AbortSignal): StepRunner {
  let sliceStartUtc = Date.now();
  return async steps => {
    for (;;) {
      if (hasSliceEnded(sliceStartUtc)) {
        await yieldToEventLoop();
        sliceStartUtc = Date.now();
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
 * Runs `steps`, yielding to the event loop after each time slice. Rejects once `signal`
 * aborts. Android suspends JS timers in the background, so use `runToCompletion` there.
 */
export function runInTimeSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return createTimeSlicer(signal)(steps);
}

function yieldUntilAbort(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resumeWork, 0);
    function resumeWork(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', resumeWork);
      resolve();
    }
    signal.addEventListener('abort', resumeWork);
  });
}

/**
 * For short steps that must finish even if the app leaves the foreground: once `signal` aborts,
 * the rest run at once, with no timer. The first `STEPS_PER_CLOCK_READ` run in the caller's task.
 */
export function createTimeSlicerUntil(signal: AbortSignal): StepRunner {
  let sliceStartUtc = -Infinity;
  let stepCount = 0;
  return async steps => {
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      stepCount += 1;
      const canYield = stepCount % STEPS_PER_CLOCK_READ === 0 && !signal.aborted;
      if (canYield && Date.now() - sliceStartUtc >= DRAWING_SLICE_MS) {
        await yieldUntilAbort(signal);
        sliceStartUtc = Date.now();
      }
    }
    return step.value;
  };
}
