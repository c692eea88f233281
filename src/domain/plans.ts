import type { PlanId } from './entitlement';

export interface Plan {
  id: PlanId;
  /** Formatted by the app store for the user's storefront, such as "$19.99". */
  displayPrice: string;
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

const MONTHS_PER_PERIOD: Record<PlanId, number> = { monthly: 1, yearly: 12 };

export function getMonthlyPrice(plan: Plan): number {
  return plan.price / MONTHS_PER_PERIOD[plan.id];
}

/** Against the highest monthly price in `plans`, rounded down so that it never overstates. */
export function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / highestMonthlyPrice));
}
