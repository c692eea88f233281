import { runToCompletion, type Steps } from '@/domain/steps';
import { runInTimeSlices } from '@/domain/timeSlicing';

/** How a load is aborted, and how it runs its work on the JS thread. */
export interface RequestContext {
  signal?: AbortSignal;
  runSteps<Result>(steps: Steps<Result>): Promise<Result>;
}

/** Waits on no timer, since Android suspends JS timers in the background. */
export const BACKGROUND_CONTEXT: RequestContext = {
  runSteps: async steps => runToCompletion(steps),
};

export function createForegroundContext(signal: AbortSignal): RequestContext {
  return { signal, runSteps: steps => runInTimeSlices(steps, signal) };
}
