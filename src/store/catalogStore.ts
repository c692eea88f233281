import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LoadedRange } from '@/domain/catalog/coverage';
import { SOURCES, type Report } from '@/domain/quakeEvent';
import { TIER_LIMITS, type Tier } from '@/domain/tiers';
import { getElapsedMs, MINUTE_MS } from '@/domain/time';
import { runInTimeSlices } from '@/scheduling/timeSlicing';
import {
  CatalogSync,
  type CatalogDependencies,
  type CatalogSnapshot,
} from '@/services/catalog/CatalogSync';

/** On return to the app, older data is refreshed at once on either tier. */
const MAX_AGE_ON_RETURN_MS = MINUTE_MS;
/** Keeps the older stored days out of the launch. A successful refresh reads them sooner. */
const CACHED_DAYS_DELAY_MS = 500;

type SyncListener = (withdrawnReports: readonly Report[]) => void;

interface CatalogState extends CatalogSnapshot {
  /** The times, sources and magnitudes that `events` holds in full. Usable as a selector. */
  getLoadedRanges(): readonly LoadedRange[];
  /** Reloads the last 24 hours, then updates the older days. Resolves as `isRefreshing` ends. */
  refreshCatalog(): Promise<void>;
  /** Updates the last 24 hours within 22 s. Uses no JS timer, and never rejects. */
  refreshInBackground(options?: { isFullReload: boolean }): Promise<void>;
  /** Refreshes at the tier's interval, at once when due. Returns the function that stops it. */
  startPolling(): () => void;
  /** Resolves when every stored day is in `events`. Foreground only. */
  loadCachedDays(): Promise<void>;
  /** Calls `listener` when a page changes `events`, and at least once per foreground refresh. */
  subscribeToSyncs(listener: SyncListener): () => void;
}

export type CatalogStore = StoreApi<CatalogState>;

interface CatalogStoreDependencies extends CatalogDependencies {
  entitlement: Pick<StoreApi<{ tier: Tier }>, 'getState' | 'subscribe'>;
}

function hasUnfinishedLoad({ activities, fetchStates }: CatalogSnapshot): boolean {
  return SOURCES.some(
    source => activities[source] !== 'idle' || fetchStates[source].lastError !== null,
  );
}

export function createCatalogStore(dependencies: CatalogStoreDependencies): CatalogStore {
  const { services, entitlement } = dependencies;
  return createStore<CatalogState>((set, get) => {
    const syncListeners = new Set<SyncListener>();
    /** On the device's clock, which timers follow. */
    let lastPollUtc = -Infinity;

    const catalogSync = new CatalogSync(dependencies, {
      onSnapshot: snapshot => {
        const { fetchStates } = get();
        const isFetchStateUnchanged = SOURCES.every(source =>
          shallow(fetchStates[source], snapshot.fetchStates[source]),
        );
        set(isFetchStateUnchanged ? { ...snapshot, fetchStates } : snapshot);
      },
      onSync: withdrawnReports => syncListeners.forEach(listener => listener(withdrawnReports)),
    });

    function getPollIntervalMs(): number {
      return TIER_LIMITS[entitlement.getState().tier].refreshIntervalMs;
    }

    function loadCachedDays(): Promise<void> {
      return runInTimeSlices(catalogSync.loadCachedDays());
    }

    function startPolling(): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function pollAgencies(): void {
        lastPollUtc = services.clock.getNowUtc();
        catalogSync.pollAgencies(getPollIntervalMs());
        timer = setTimeout(pollAgencies, getPollIntervalMs());
      }

      /** Polls at once when the last poll is `maxAgeMs` old. */
      function schedulePoll(maxAgeMs: number): void {
        clearTimeout(timer);
        const ageMs = getElapsedMs(lastPollUtc, services.clock.getNowUtc());
        if (ageMs >= maxAgeMs) {
          pollAgencies();
        } else {
          timer = setTimeout(pollAgencies, getPollIntervalMs() - ageMs);
        }
      }

      const unsubscribe = entitlement.subscribe((state, previousState) => {
        if (state.tier !== previousState.tier) {
          schedulePoll(getPollIntervalMs());
        }
      });
      schedulePoll(MAX_AGE_ON_RETURN_MS);
      const cachedDaysTimer = setTimeout(() => {
        if (get().hasUnreadDays) {
          loadCachedDays();
        }
      }, CACHED_DAYS_DELAY_MS);

      return () => {
        unsubscribe();
        clearTimeout(timer);
        clearTimeout(cachedDaysTimer);
        if (hasUnfinishedLoad(get())) {
          // Makes a poll due when polling starts again.
          lastPollUtc = -Infinity;
        }
        catalogSync.abortForegroundLoads();
      };
    }

    return {
      ...catalogSync.getSnapshot(),
      getLoadedRanges: () => catalogSync.getLoadedRanges(),
      refreshCatalog: () => catalogSync.refreshManually(),
      refreshInBackground: options =>
        catalogSync.refreshInBackground(options?.isFullReload ?? false),
      startPolling,
      loadCachedDays,
      subscribeToSyncs: listener => {
        syncListeners.add(listener);
        return () => syncListeners.delete(listener);
      },
    };
  });
}
