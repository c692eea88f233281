import { runToCompletion } from '@/scheduling/steps';
import { createTimeSlicer, type StepRunner } from '@/scheduling/timeSlicing';

/** How a load is aborted, and how it runs its work on the JS thread. */
export interface RequestContext {
  signal?: AbortSignal;
  runSteps: StepRunner;
}

/** Waits on no timer, since Android suspends JS timers in the background. */
export const BACKGROUND_CONTEXT: RequestContext = {
  runSteps: async steps => runToCompletion(steps),
};

export function createForegroundContext(signal?: AbortSignal): RequestContext {
  return { signal, runSteps: createTimeSlicer(signal) };
}
