import { NO_SUBSCRIPTION, type PlanId, type StoreEntitlement } from '@/domain/entitlement';
import type { Plan } from '@/domain/plans';
import type { Tier } from '@/domain/tiers';
import { DAY_MS } from '@/domain/time';
import type { Billing, PurchaseOutcome } from '@/services/billing';
import type { Clock } from '@/services/device';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** `stalled` holds every request until the connection changes. */
export type StoreConnection = 'reachable' | 'unreachable' | 'stalled';

interface FakeBillingOptions {
  clock: Clock;
  /** Overrides the account in `storage`. */
  tier?: Tier;
  /** Keeps the store account across page loads. A reinstall must not clear it. */
  storage?: KeyValueStorage;
}

interface StoreAccount {
  entitlement: StoreEntitlement;
  /** False from a reinstall until the next restore or purchase. */
  isSyncedToDevice: boolean;
  pendingPlanId?: PlanId;
}

const ACCOUNT_KEY = 'storeAccount';
const EMPTY_ACCOUNT: StoreAccount = { entitlement: NO_SUBSCRIPTION, isSyncedToDevice: true };
const PERIOD_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const SAMPLE_PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '$19.99', price: 19.99, currency: 'USD' },
  { id: 'monthly', displayPrice: '$2.99', price: 2.99, currency: 'USD' },
];

/** An app store with one account. */
export class FakeBilling implements Billing {
  /** The result of the following `purchasePlan` calls. */
  purchaseOutcome: PurchaseOutcome = 'purchased';
  managementOpenCount = 0;

  private readonly clock: Clock;
  private readonly storage?: KeyValueStorage;
  private readonly purchaseListeners = new Set<() => void>();
  private readonly stalledRequests: (() => void)[] = [];
  private account: StoreAccount;
  private connection: StoreConnection = 'reachable';

  constructor({ clock, tier, storage }: FakeBillingOptions) {
    this.clock = clock;
    this.storage = storage;
    const storedAccount = storage?.getString(ACCOUNT_KEY);
    this.account = storedAccount ? JSON.parse(storedAccount) : EMPTY_ACCOUNT;
    if (tier) {
      this.setTier(tier);
    }
  }

  async loadPlans(): Promise<Plan[]> {
    await this.connect();
    return SAMPLE_PLANS;
  }

  async purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    await this.connect();
    if (this.purchaseOutcome === 'purchased') {
      this.completePurchase(planId);
    } else if (this.purchaseOutcome === 'pending') {
      this.updateAccount({ pendingPlanId: planId });
    } else if (this.purchaseOutcome === 'refused') {
      this.declinePendingPurchase();
    }
    return this.purchaseOutcome;
  }

  async restorePurchases(): Promise<StoreEntitlement> {
    await this.connect();
    this.setEntitlement(this.account.entitlement);
    return this.account.entitlement;
  }

  async getCurrentEntitlement(): Promise<StoreEntitlement> {
    await this.connect();
    return this.account.isSyncedToDevice ? this.account.entitlement : NO_SUBSCRIPTION;
  }

  async isPurchasePending(): Promise<boolean> {
    await this.connect();
    return this.account.pendingPlanId !== undefined;
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.purchaseListeners.add(listener);
    return () => this.purchaseListeners.delete(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.connect();
    this.managementOpenCount += 1;
  }

  setConnection(connection: StoreConnection): void {
    this.connection = connection;
    this.stalledRequests.splice(0).forEach(resumeRequest => resumeRequest());
  }

  setEntitlement(entitlement: StoreEntitlement): void {
    this.updateAccount({ entitlement, isSyncedToDevice: true });
  }

  /** `free` expires a subscription. The app sees the change at its next verification. */
  setTier(tier: Tier): void {
    this.setEntitlement(tier === 'pro' ? this.createSubscription('yearly') : NO_SUBSCRIPTION);
  }

  /** Does nothing unless a purchase is pending. */
  approvePendingPurchase(): void {
    if (this.account.pendingPlanId) {
      this.completePurchase(this.account.pendingPlanId);
    }
  }

  /** Emits no event, like the real stores. The app sees it at its next verification. */
  declinePendingPurchase(): void {
    this.updateAccount({ pendingPlanId: undefined });
  }

  /** The account keeps its subscription, but reports it only after `restorePurchases`. */
  simulateReinstall(): void {
    this.updateAccount({ isSyncedToDevice: false });
  }

  private async connect(): Promise<void> {
    while (this.connection === 'stalled') {
      await new Promise<void>(resolve => this.stalledRequests.push(resolve));
    }
    if (this.connection === 'unreachable') {
      throw new Error('FakeBilling connection is unreachable');
    }
  }

  private completePurchase(planId: PlanId): void {
    this.updateAccount({ pendingPlanId: undefined });
    this.setEntitlement(this.createSubscription(planId));
    this.purchaseListeners.forEach(listener => listener());
  }

  private createSubscription(planId: PlanId): StoreEntitlement {
    return { isPro: true, plan: planId, expiresAt: this.clock.getNowUtc() + PERIOD_MS[planId] };
  }

  private updateAccount(change: Partial<StoreAccount>): void {
    this.account = { ...this.account, ...change };
    this.storage?.setString(ACCOUNT_KEY, JSON.stringify(this.account));
  }
}
