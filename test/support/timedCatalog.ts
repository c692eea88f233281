import { createStore } from 'zustand/vanilla';

import { getCatalogStatus } from '@/domain/catalog/catalogStatus';
import type { Report } from '@/domain/quakeEvent';
import type { Tier } from '@/domain/tiers';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { waitForDelay } from '@/services/waitForDelay';
import { createCatalogStore } from '@/store/catalogStore';

import { FakeAgencyServer } from '../../dev/agency/FakeAgencyServer';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { createCatalogDependencies } from './catalogDriver';

/** A catalog whose clock, retry delays and network all follow Jest's fake timers. */
export function createTimedCatalog(tier: Tier, reports: Report[] = []) {
  const clock = { getNowUtc: () => Date.now() };
  const agency = new FakeAgencyServer({ clock, baseCatalog: () => reports });
  const dependencies = createCatalogDependencies({
    agencyUrls: agency.agencyUrls,
    httpClient: agency.httpClient,
    cacheStorage: new MemoryStorage(),
    logError: () => {},
    clock,
    waitForDelay,
  });
  const entitlement = createStore(() => ({ tier }));
  const store = createCatalogStore({ ...dependencies, entitlement });
  return {
    agency,
    entitlement,
    store,
    startPolling: store.getState().startPolling,
    getStatus: () => getCatalogStatus(store.getState().fetchStates, Date.now()),
  };
}

export function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

export function advanceMinutes(minutes: number) {
  return jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
}
