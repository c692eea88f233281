import type { PendingPurchase, PlanId, StoreEntitlement } from '@/domain/entitlement';
import type { Plan } from '@/domain/plans';

/** `pending`: the payment awaits approval, as with Ask to Buy or a cash payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled' | 'refused';

/** The app store. Every promise rejects when the store is unreachable. */
export interface Billing {
  /** Never resolves with an empty list. */
  loadPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store. */
  restorePurchases(): Promise<StoreEntitlement>;
  /** Never prompts. */
  getCurrentEntitlement(): Promise<StoreEntitlement>;
  /** False once the payment has been declined or has timed out. */
  isPurchasePending(purchase: PendingPurchase): Promise<boolean>;
  /** Calls `listener` on each completed purchase, approvals and renewals included. */
  subscribeToPurchases(listener: () => void): () => void;
  /** Opens the store's page for changing or canceling the subscription. */
  openSubscriptionManagement(planId: PlanId): Promise<void>;
}
