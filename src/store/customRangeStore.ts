import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getCustomRange } from '@/domain/filters/filter';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { SOURCES, type QuakeEvent, type Source } from '@/domain/quakeEvent';
import type { RangeRequest } from '@/services/catalog/loadRange';

import type { CatalogStore } from './catalogStore';
import type { FilterStore } from './filterStore';

interface RangeLoad {
  /** `idle`: the filter has no custom range, or the cache holds it. */
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  /** In [0, 1]. */
  progress: number;
  /** Newest first; null unless `status` is `loaded`. */
  events: readonly QuakeEvent[] | null;
  /** The agency that `events` lacks. When every requested agency fails, `status` is `failed`. */
  failedSource: Source | null;
}

interface CustomRangeState extends RangeLoad {
  /** Keeps the filter's custom range loaded. Returns the function that stops it. */
  startLoading: () => () => void;
  retryLoad: () => void;
}

export type CustomRangeStore = StoreApi<CustomRangeState>;

interface CustomRangeDependencies {
  catalog: CatalogStore;
  filter: FilterStore;
}

const IDLE_LOAD: RangeLoad = { status: 'idle', progress: 0, events: null, failedSource: null };

function isSameRequest(first: RangeRequest | null, second: RangeRequest | null): boolean {
  return (
    first?.fromUtc === second?.fromUtc &&
    first?.toUtc === second?.toUtc &&
    shallow(first?.sources, second?.sources)
  );
}

/** The events of a custom range that starts before the cache does. They are never stored. */
export function createCustomRangeStore({
  catalog,
  filter,
}: CustomRangeDependencies): CustomRangeStore {
  return createStore<CustomRangeState>((set, get) => {
    let currentRequest: RangeRequest | null = null;
    let abortController = new AbortController();

    function getRequiredRequest(): RangeRequest | null {
      const { criteria } = filter.getState();
      const range = getCustomRange(criteria);
      const cacheStartUtc = catalog.getState().events.at(-1)?.timeUtc ?? Infinity;
      if (range === null || range.fromUtc >= cacheStartUtc) {
        return null;
      }
      return { ...range, minMagnitude: MIN_MAGNITUDE, sources: criteria.sources };
    }

    /** Cancels the load in progress. A null `request` starts no other. */
    async function replaceLoad(request: RangeRequest | null): Promise<void> {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      currentRequest = request;
      if (request === null) {
        set(IDLE_LOAD);
        return;
      }

      function setUnlessAborted(changes: Partial<RangeLoad>): void {
        if (!signal.aborted) {
          set(changes);
        }
      }

      set({ ...IDLE_LOAD, status: 'loading' });
      try {
        const result = await catalog
          .getState()
          .loadRange(request, { signal, onProgress: progress => setUnlessAborted({ progress }) });
        setUnlessAborted({ status: 'loaded', ...result });
      } catch {
        setUnlessAborted({ status: 'failed' });
      }
    }

    function updateLoad(): void {
      const request = getRequiredRequest();
      // A completed load from both agencies also serves a filter for one of them.
      const isLoaded =
        get().status === 'loaded' &&
        get().failedSource === null &&
        isSameRequest(request && { ...request, sources: SOURCES }, currentRequest);
      if (!isLoaded && !isSameRequest(request, currentRequest)) {
        replaceLoad(request);
      }
    }

    function startLoading(): () => void {
      const unsubscribers = [filter.subscribe(updateLoad), catalog.subscribe(updateLoad)];
      updateLoad();
      return () => {
        unsubscribers.forEach(unsubscribe => unsubscribe());
        // The next start repeats an unfinished or failed load.
        if (get().status !== 'loaded') {
          replaceLoad(null);
        }
      };
    }

    return { ...IDLE_LOAD, startLoading, retryLoad: () => replaceLoad(getRequiredRequest()) };
  });
}
