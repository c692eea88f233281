import type { Entitlement } from '@/domain/entitlement';

export interface Billing {
  /** Rejects when the store is unreachable. */
  getCurrentEntitlement(): Promise<Omit<Entitlement, 'lastVerifiedAt'>>;
}
