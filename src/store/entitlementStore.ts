import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyStoreEntitlement,
  type Entitlement,
  getSubscriptionStatus,
  getTier,
  INITIAL_ENTITLEMENT,
  type PlanId,
  type StoreEntitlement,
  type SubscriptionStatus,
} from '@/domain/entitlement';
import type { Tier } from '@/domain/tiers';
import type { PurchaseOutcome } from '@/services/billing';
import { ENTITLEMENT_RECORD } from '@/storage/records/entitlementRecord';

import type { StoreDependencies } from './storeDependencies';

export type PurchaseResult = PurchaseOutcome | 'unreachable';
export type RestoreResult = 'restored' | 'nothingToRestore' | 'unreachable';

interface EntitlementSnapshot {
  entitlement: Entitlement;
  status: SubscriptionStatus;
  tier: Tier;
}

/** No action rejects. */
interface EntitlementState extends EntitlementSnapshot {
  /** The plan of a purchase, made since launch, that awaits approval. */
  pendingPlanId: PlanId | null;
  verifyEntitlement: () => Promise<void>;
  purchasePlan: (planId: PlanId) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<RestoreResult>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({
  services: { billing, clock },
  records,
}: StoreDependencies): EntitlementStore {
  // Revisions keep a slow verification from overwriting a purchase that completed meanwhile.
  let revision = 0;
  let appliedRevision = 0;

  function createSnapshot(entitlement: Entitlement): EntitlementSnapshot {
    const nowMs = clock.getNowMs();
    return {
      entitlement,
      status: getSubscriptionStatus(entitlement, nowMs),
      tier: getTier(entitlement, nowMs),
    };
  }

  const store = createStore<EntitlementState>((set, get) => {
    function applyResponse(response: StoreEntitlement, responseRevision = ++revision): void {
      if (responseRevision < appliedRevision) {
        return;
      }
      appliedRevision = responseRevision;
      const entitlement = applyStoreEntitlement(get().entitlement, response, clock.getNowMs());
      records.writeRecord(ENTITLEMENT_RECORD, entitlement);
      const pendingPlanId = response.isPro ? null : get().pendingPlanId;
      set({ ...createSnapshot(entitlement), pendingPlanId });
    }

    return {
      ...createSnapshot(records.readRecord(ENTITLEMENT_RECORD) ?? INITIAL_ENTITLEMENT),
      pendingPlanId: null,

      verifyEntitlement: async () => {
        const requestRevision = ++revision;
        const response = await billing.getCurrentEntitlement().catch(() => null);
        if (response) {
          applyResponse(response, requestRevision);
        } else {
          // The grace period can have ended since the last snapshot.
          set(createSnapshot(get().entitlement));
        }
      },

      purchasePlan: async planId => {
        const { pendingPlanId } = get();
        // Approval would leave two subscriptions. The pending plan itself can be requested again,
        // because the app store does not report a declined approval.
        if (pendingPlanId !== null && pendingPlanId !== planId) {
          return 'pending';
        }
        const result = await billing.purchasePlan(planId).catch(() => 'unreachable' as const);
        if (result === 'pending') {
          set({ pendingPlanId: planId });
        } else if (result === 'purchased') {
          // Pro unlocks at once, even if the verification that supplies `expiresAt` fails.
          applyResponse({ isPro: true, plan: planId, expiresAt: null });
          get().verifyEntitlement();
        }
        return result;
      },

      restorePurchases: async () => {
        const response = await billing.restorePurchases().catch(() => null);
        if (!response) {
          return 'unreachable';
        }
        applyResponse(response);
        return response.isPro ? 'restored' : 'nothingToRestore';
      },
    };
  });

  billing.subscribeToPurchases(() => store.getState().verifyEntitlement());
  return store;
}
