import { createStore } from 'zustand/vanilla';

import { SOURCES } from '@/domain/quakeEvent';
import type { Tier } from '@/domain/tiers';
import { createAgencyClients } from '@/services/agencies/AgencyClient';
import type { AgencyServices } from '@/services/agencies/AgencyTransport';
import type { CatalogDependencies } from '@/services/catalog/CatalogSync';
import { CorrectedClock } from '@/services/CorrectedClock';
import { readClockOffsetMs } from '@/storage/CatalogStorage';
import { createCatalogStore, type CatalogStore } from '@/store/catalogStore';

export type CatalogServices = AgencyServices & CatalogDependencies['services'];

export function createCatalogDependencies(services: CatalogServices): CatalogDependencies {
  const clock = new CorrectedClock(services.clock, readClockOffsetMs(services.cacheStorage));
  return { services, clock, agencyClients: createAgencyClients(services, clock) };
}

export function launchCatalog(dependencies: CatalogDependencies, tier: Tier = 'pro'): CatalogStore {
  return createCatalogStore({ ...dependencies, entitlement: createStore(() => ({ tier })) });
}

export function isCatalogIdle(store: CatalogStore): boolean {
  return SOURCES.every(source => store.getState().activities[source] === 'idle');
}

function waitUntilIdle(store: CatalogStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      if (isCatalogIdle(store)) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}

export async function refreshUntilIdle(store: CatalogStore): Promise<void> {
  await store.getState().refreshCatalog();
  await waitUntilIdle(store);
}

/** Brings the app to the foreground for one automatic refresh, if one is due. */
export async function runPoll(store: CatalogStore): Promise<void> {
  const stopPolling = store.getState().startPolling();
  await waitUntilIdle(store);
  stopPolling();
}
