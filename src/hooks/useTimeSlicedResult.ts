import { useEffect, useState } from 'react';

import type { Steps } from '@/domain/steps';
import { runInTimeSlices } from '@/domain/timeSlicing';

/**
 * Runs `createSteps()` between frames whenever that function changes. Returns the last completed
 * result, or null before the first.
 */
export function useTimeSlicedResult<Result extends object>(
  createSteps: () => Steps<Result>,
): Result | null {
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    runInTimeSlices(createSteps(), signal).then(setResult, error => {
      if (!signal.aborted) {
        throw error;
      }
    });
    return () => abortController.abort();
  }, [createSteps]);

  return result;
}
