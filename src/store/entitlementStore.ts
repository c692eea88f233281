import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyStoreEntitlement,
  getSubscriptionStatus,
  getTier,
  INITIAL_ENTITLEMENT,
  type Entitlement,
  type PendingPurchase,
  type PlanId,
  type StoreEntitlement,
  type SubscriptionStatus,
} from '@/domain/entitlement';
import type { Tier } from '@/domain/tiers';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { PurchaseOutcome } from '@/services/billing';
import { ENTITLEMENT_RECORD, PENDING_PURCHASE_RECORD } from '@/storage/records/entitlementRecord';

import type { StoreDependencies } from './storeDependencies';

const VERIFICATION_INTERVAL_MS = HOUR_MS;

export type PurchaseResult = PurchaseOutcome | 'unreachable';
export type RestoreResult = 'restored' | 'nothingToRestore' | 'unreachable';

interface EntitlementSnapshot {
  entitlement: Entitlement;
  status: SubscriptionStatus;
  tier: Tier;
}

/** No action rejects. */
interface EntitlementState extends EntitlementSnapshot {
  pendingPurchase: PendingPurchase | null;
  verifyEntitlement: () => Promise<void>;
  /** Verifies now, hourly, and when the grace period ends. Returns the function that stops it. */
  startVerifying: () => () => void;
  purchasePlan: (planId: PlanId) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<RestoreResult>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({
  services: { billing, clock, logError },
  records,
}: StoreDependencies): EntitlementStore {
  // Revisions keep a slow verification from overwriting a purchase that completed meanwhile.
  let revision = 0;
  let appliedRevision = 0;
  let lastAttemptUtc = 0;

  /** Resolves with null when the store is unreachable. */
  function catchStoreError<Result>(request: Promise<Result>): Promise<Result | null> {
    return request.catch(error => {
      logError('App store request failed', error);
      return null;
    });
  }

  function createSnapshot(entitlement: Entitlement): EntitlementSnapshot {
    const nowUtc = clock.getNowUtc();
    return {
      entitlement,
      status: getSubscriptionStatus(entitlement, nowUtc),
      tier: getTier(entitlement, nowUtc),
    };
  }

  const store = createStore<EntitlementState>((set, get) => {
    function savePendingPurchase(pendingPurchase: PendingPurchase | null): void {
      if (pendingPurchase !== get().pendingPurchase) {
        records.writeRecord(PENDING_PURCHASE_RECORD, pendingPurchase);
        set({ pendingPurchase });
      }
    }

    async function verifyPendingPurchase(): Promise<void> {
      const purchase = get().pendingPurchase;
      const isPending = purchase && (await catchStoreError(billing.isPurchasePending(purchase)));
      if (isPending === false && purchase === get().pendingPurchase) {
        savePendingPurchase(null);
      }
    }

    function applyResponse(response: StoreEntitlement, responseRevision = ++revision): void {
      if (responseRevision < appliedRevision) {
        return;
      }
      appliedRevision = responseRevision;
      const entitlement = applyStoreEntitlement(get().entitlement, response, clock.getNowUtc());
      records.writeRecord(ENTITLEMENT_RECORD, entitlement);
      set(createSnapshot(entitlement));
      if (response.isPro) {
        savePendingPurchase(null);
      }
    }

    return {
      ...createSnapshot(records.readRecord(ENTITLEMENT_RECORD) ?? INITIAL_ENTITLEMENT),
      pendingPurchase: records.readRecord(PENDING_PURCHASE_RECORD) ?? null,

      verifyEntitlement: async () => {
        const requestRevision = ++revision;
        lastAttemptUtc = clock.getNowUtc();
        const response = await catchStoreError(billing.getCurrentEntitlement());
        if (response) {
          applyResponse(response, requestRevision);
          await verifyPendingPurchase();
        } else {
          // The grace period can have ended since the last snapshot.
          set(createSnapshot(get().entitlement));
        }
      },

      startVerifying: () => {
        get().verifyEntitlement();
        const intervalId = setInterval(() => {
          const { entitlement, status, verifyEntitlement } = get();
          const nowUtc = clock.getNowUtc();
          const hasGraceEnded = getSubscriptionStatus(entitlement, nowUtc) !== status;
          if (hasGraceEnded || getElapsedMs(lastAttemptUtc, nowUtc) >= VERIFICATION_INTERVAL_MS) {
            verifyEntitlement();
          }
        }, MINUTE_MS);
        return () => clearInterval(intervalId);
      },

      purchasePlan: async planId => {
        const { pendingPurchase } = get();
        // Approval would leave two subscriptions. The pending plan itself can be requested again,
        // because the App Store does not report a declined approval.
        if (pendingPurchase && pendingPurchase.planId !== planId) {
          return 'pending';
        }
        const result = await catchStoreError(billing.purchasePlan(planId));
        if (result === 'pending') {
          savePendingPurchase({ planId, requestedUtc: clock.getNowUtc() });
        } else if (result === 'refused') {
          savePendingPurchase(null);
        } else if (result === 'purchased') {
          // Pro unlocks at once, even if the verification that supplies `expiresAt` fails.
          applyResponse({ isPro: true, plan: planId, expiresAt: null });
          get().verifyEntitlement();
        }
        return result ?? 'unreachable';
      },

      restorePurchases: async () => {
        const response = await catchStoreError(billing.restorePurchases());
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
