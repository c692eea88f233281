import { runToCompletion } from '@/scheduling/steps';
import { createTimeSlicer, type StepRunner } from '@/scheduling/timeSlicing';

/** How a load is aborted, and how it runs its work on the JS thread. */
export interface RequestContext {
  runSteps: StepRunner;
  /** Android suspends JS timers in the background, so such a load waits on none. */
  isBackground: boolean;
  signal?: AbortSignal;
  /** No request runs past this time on the device's clock. */
  deadlineUtc?: number;
  /** Receives each failure that is followed by another attempt. */
  onRetry?: (error: unknown) => void;
}

export const BACKGROUND_CONTEXT: RequestContext = {
  isBackground: true,
  runSteps: async steps => runToCompletion(steps),
};

export function createForegroundContext(signal?: AbortSignal): RequestContext {
  return { isBackground: false, signal, runSteps: createTimeSlicer(signal) };
}
