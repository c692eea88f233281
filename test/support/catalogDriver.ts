import { createStore } from 'zustand/vanilla';

import type { Tier } from '@/domain/tiers';
import type { CatalogServices } from '@/services/catalog/CatalogSync';
import { createCatalogStore, type CatalogStore } from '@/store/catalogStore';

export function launchCatalog(services: CatalogServices): CatalogStore {
  const entitlement = createStore<{ tier: Tier }>(() => ({ tier: 'pro' }));
  return createCatalogStore({ services, entitlement });
}

/** Resolves when no refresh and no first load of older days is running. */
function waitUntilIdle(store: CatalogStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      const { isRefreshing, backfillProgress } = store.getState();
      if (!isRefreshing && backfillProgress === null) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}

export async function refreshUntilIdle(store: CatalogStore): Promise<void> {
  await store.getState().refresh();
  await waitUntilIdle(store);
}

/** Brings the app to the foreground for one automatic refresh, if one is due. */
export async function runPoll(store: CatalogStore): Promise<void> {
  const stopPolling = store.getState().startPolling();
  await waitUntilIdle(store);
  stopPolling();
}
