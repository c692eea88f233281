export type PlanId = 'monthly' | 'yearly';

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | null;
  expiresAt: number | null;
  lastVerifiedAt: number;
}
