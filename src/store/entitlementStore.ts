import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Tier } from '@/domain/tiers';

import type { StoreDependencies } from './storeDependencies';

interface EntitlementState {
  tier: Tier;
  verifyEntitlement: () => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({ services }: StoreDependencies): EntitlementStore {
  return createStore<EntitlementState>(set => ({
    tier: 'free',
    verifyEntitlement: async () => {
      const { isPro } = await services.billing.getCurrentEntitlement();
      set({ tier: isPro ? 'pro' : 'free' });
    },
  }));
}
