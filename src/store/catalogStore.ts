import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { SOURCES } from '@/domain/quakeEvent';
import { TIER_LIMITS, type Tier } from '@/domain/tiers';
import { getElapsedMs } from '@/domain/time';
import { runInTimeSlices } from '@/scheduling/timeSlicing';
import {
  CatalogSync,
  type CatalogServices,
  type CatalogSnapshot,
  type SyncResult,
} from '@/services/catalog/CatalogSync';
import {
  loadRange,
  type RangeLoadOptions,
  type RangeRequest,
  type RangeResult,
} from '@/services/catalog/loadRange';

interface CatalogState extends CatalogSnapshot {
  /** The device's time, corrected by the agencies' when the two differ by minutes or more. */
  getNowMs(): number;
  /** A manual refresh. Resolves when each agency's last 24 hours are current or have failed. */
  refresh(): Promise<void>;
  /** For the background: reloads each agency's last 24 hours and uses no JS timer. */
  refreshRecent(): Promise<void>;
  /** Refreshes at the tier's interval, at once when due. Returns the function that stops it. */
  startPolling(): () => void;
  /** Resolves when every stored day is in `events`. Foreground only. */
  loadCachedDays(): Promise<void>;
  loadRange(request: RangeRequest, options?: RangeLoadOptions): Promise<RangeResult>;
  /** Calls `listener` when a response changes `events`, and at least once per foreground refresh. */
  subscribeToSyncs(listener: (result: SyncResult) => void): () => void;
}

export type CatalogStore = StoreApi<CatalogState>;

interface CatalogStoreDependencies {
  services: CatalogServices;
  entitlement: Pick<StoreApi<{ tier: Tier }>, 'getState' | 'subscribe'>;
}

function hasUnfinishedLoad({
  isRefreshing,
  backfillProgress,
  fetchStates,
}: CatalogSnapshot): boolean {
  const hasFailure = SOURCES.some(source => fetchStates[source].lastError !== null);
  return isRefreshing || backfillProgress !== null || hasFailure;
}

export function createCatalogStore({
  services,
  entitlement,
}: CatalogStoreDependencies): CatalogStore {
  return createStore<CatalogState>((set, get) => {
    const syncListeners = new Set<(result: SyncResult) => void>();
    let lastRefreshAtMs = -Infinity;

    const catalogSync = new CatalogSync(services, {
      onSnapshot: snapshot => {
        const { fetchStates } = get();
        const isFetchStateUnchanged = SOURCES.every(source =>
          shallow(fetchStates[source], snapshot.fetchStates[source]),
        );
        set(isFetchStateUnchanged ? { ...snapshot, fetchStates } : snapshot);
      },
      onSync: result => syncListeners.forEach(listener => listener(result)),
    });

    function refreshCatalog(): Promise<void> {
      lastRefreshAtMs = services.clock.getNowMs();
      return catalogSync.refresh();
    }

    function loadCachedDays(): Promise<void> {
      return runInTimeSlices(catalogSync.loadCachedDays());
    }

    function startPolling(): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function pollAgencies(): void {
        refreshCatalog();
        schedulePoll();
      }

      function schedulePoll(): void {
        clearTimeout(timer);
        const { refreshIntervalMs } = TIER_LIMITS[entitlement.getState().tier];
        const elapsedMs = getElapsedMs(lastRefreshAtMs, services.clock.getNowMs());
        if (elapsedMs >= refreshIntervalMs) {
          pollAgencies();
        } else {
          timer = setTimeout(pollAgencies, refreshIntervalMs - elapsedMs);
        }
      }

      const unsubscribe = entitlement.subscribe((state, previousState) => {
        if (state.tier !== previousState.tier) {
          schedulePoll();
        }
      });
      schedulePoll();
      loadCachedDays();

      return () => {
        unsubscribe();
        clearTimeout(timer);
        if (hasUnfinishedLoad(get())) {
          // Makes a refresh due when polling starts again.
          lastRefreshAtMs = -Infinity;
        }
        catalogSync.abortForegroundLoads();
      };
    }

    return {
      ...catalogSync.getSnapshot(),
      getNowMs: () => catalogSync.getNowMs(),
      refresh: refreshCatalog,
      refreshRecent: () => catalogSync.refreshInBackground(),
      startPolling,
      loadCachedDays,
      loadRange: (request, options) => loadRange(services, request, options),
      subscribeToSyncs: listener => {
        syncListeners.add(listener);
        return () => syncListeners.delete(listener);
      },
    };
  });
}
