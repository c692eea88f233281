import { useEffect, useState } from 'react';

import type { Steps } from '@/scheduling/steps';
import { runInTimeSlices } from '@/scheduling/timeSlicing';

/**
 * Runs `createSteps()` between frames whenever that function changes. Returns the last completed
 * result, or null before the first. `isPaused` abandons an unfinished run, which restarts later.
 */
export function useTimeSlicedResult<Result extends object>(
  createSteps: () => Steps<Result>,
  { isPaused = false } = {},
): Result | null {
  const [completed, setCompleted] = useState<{ createSteps: unknown; result: Result }>();
  const shouldRun = !isPaused && completed?.createSteps !== createSteps;

  useEffect(() => {
    if (!shouldRun) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    runInTimeSlices(createSteps(), signal).then(
      result => setCompleted({ createSteps, result }),
      error => {
        if (!signal.aborted) {
          throw error;
        }
      },
    );
    return () => abortController.abort();
  }, [createSteps, shouldRun]);

  return completed?.result ?? null;
}
