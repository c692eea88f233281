import { useCallback, useEffect, useRef, useState } from 'react';

import type { QuakeEvent } from '@/domain/quakeEvent';
import type { TimeRange } from '@/domain/time';
import type { RangeRequest } from '@/services/catalog/loadRange';

import { useAppStore } from './useAppContext';

interface LoadedRange {
  range: TimeRange;
  events: readonly QuakeEvent[];
}

/** A load that has not succeeded. */
export interface PendingLoad<Key> {
  key: Key;
  status: 'loading' | 'failed';
  /** In [0, 1]. */
  progress: number;
}

interface RangeLoader<Key> {
  pendingLoad: PendingLoad<Key> | null;
  /** Replaces any pending load. Resolves with null when it fails or is cancelled. */
  startLoad: (key: Key, request: RangeRequest) => Promise<LoadedRange | null>;
  cancelLoad: () => void;
}

/** Loads events on demand, and keeps the result for each `key` until the component unmounts. */
export function useRangeLoader<Key>(): RangeLoader<Key> {
  const loadRange = useAppStore('catalog', state => state.loadRange);
  const [pendingLoad, setPendingLoad] = useState<PendingLoad<Key> | null>(null);
  const [loadedRanges] = useState(() => new Map<Key, LoadedRange>());
  const abortController = useRef<AbortController>(null);

  const cancelLoad = useCallback(() => {
    abortController.current?.abort();
    setPendingLoad(null);
  }, []);

  useEffect(() => cancelLoad, [cancelLoad]);

  async function startLoad(key: Key, request: RangeRequest): Promise<LoadedRange | null> {
    cancelLoad();
    const earlierRange = loadedRanges.get(key);
    if (earlierRange) {
      return earlierRange;
    }

    abortController.current = new AbortController();
    const { signal } = abortController.current;
    function reportStatus(status: PendingLoad<Key>['status'], progress = 0): void {
      if (!signal.aborted) {
        setPendingLoad({ key, status, progress });
      }
    }

    reportStatus('loading');
    try {
      const { events } = await loadRange(request, {
        signal,
        onProgress: progress => reportStatus('loading', progress),
      });
      const loadedRange = { range: { fromUtc: request.fromUtc, toUtc: request.toUtc }, events };
      loadedRanges.set(key, loadedRange);
      setPendingLoad(null);
      return loadedRange;
    } catch {
      reportStatus('failed');
      return null;
    }
  }

  return { pendingLoad, startLoad, cancelLoad };
}
