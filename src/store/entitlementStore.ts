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
  /** A purchase made since launch awaits approval. */
  isPurchasePending: boolean;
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
    function applyAnswer(answer: StoreEntitlement, answerRevision = ++revision): void {
      if (answerRevision < appliedRevision) {
        return;
      }
      appliedRevision = answerRevision;
      const entitlement = applyStoreEntitlement(get().entitlement, answer, clock.getNowMs());
      records.writeRecord(ENTITLEMENT_RECORD, entitlement);
      const isPurchasePending = get().isPurchasePending && !answer.isPro;
      set({ ...createSnapshot(entitlement), isPurchasePending });
    }

    return {
      ...createSnapshot(records.readRecord(ENTITLEMENT_RECORD) ?? INITIAL_ENTITLEMENT),
      isPurchasePending: false,

      verifyEntitlement: async () => {
        const requestRevision = ++revision;
        const answer = await billing.getCurrentEntitlement().catch(() => null);
        if (answer) {
          applyAnswer(answer, requestRevision);
        } else {
          // The grace period can have ended since the last snapshot.
          set(createSnapshot(get().entitlement));
        }
      },

      purchasePlan: async planId => {
        const result = await billing.purchasePlan(planId).catch(() => 'unreachable' as const);
        if (result === 'pending') {
          set({ isPurchasePending: true });
        } else if (result === 'purchased') {
          // Pro unlocks at once, even if the verification that supplies `expiresAt` fails.
          applyAnswer({ isPro: true, plan: planId, expiresAt: null });
          get().verifyEntitlement();
        }
        return result;
      },

      restorePurchases: async () => {
        const answer = await billing.restorePurchases().catch(() => null);
        if (!answer) {
          return 'unreachable';
        }
        applyAnswer(answer);
        return answer.isPro ? 'restored' : 'nothingToRestore';
      },
    };
  });

  billing.subscribeToPurchases(() => store.getState().verifyEntitlement());
  return store;
}
