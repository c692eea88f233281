import { useState } from 'react';

import type { PlanId } from '@/domain/entitlement';
import { useAppStore } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { PurchaseResult, RestoreResult } from '@/store/entitlementStore';

import type { NoticeKind } from './PaywallNotice';

type Operation = 'purchase' | 'restore';

interface Checkout {
  activeOperation: Operation | null;
  /** Why the user does not have Pro, when there is something to say. */
  notice: NoticeKind | null;
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
}

export function useCheckout(): Checkout {
  const playHaptic = useHaptics();
  const purchasePlan = useAppStore('entitlement', state => state.purchasePlan);
  const restorePurchases = useAppStore('entitlement', state => state.restorePurchases);
  const statusNotice = useAppStore('entitlement', ({ pendingPurchase, status }) => {
    if (pendingPurchase) {
      return 'pending';
    }
    return status === 'expired' || status === 'unverified' ? status : null;
  });
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);
  const [resultNotice, setResultNotice] = useState<NoticeKind | null>(null);

  async function trackOperation(
    operation: Operation,
    request: Promise<PurchaseResult | RestoreResult>,
  ): Promise<void> {
    setActiveOperation(operation);
    setResultNotice(null);
    const result = await request;
    setActiveOperation(null);
    if (result === 'purchased' || result === 'restored') {
      playHaptic('success');
    } else if (result !== 'pending') {
      // `statusNotice` shows a pending purchase, for as long as it is pending.
      setResultNotice(result);
    }
  }

  return {
    activeOperation,
    notice: resultNotice ?? statusNotice,
    startPurchase: planId => {
      trackOperation('purchase', purchasePlan(planId));
    },
    startRestore: () => {
      trackOperation('restore', restorePurchases());
    },
  };
}
