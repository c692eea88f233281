import * as v from 'valibot';

import { PLAN_IDS, type Entitlement, type PendingPurchase } from '@/domain/entitlement';

import type { RecordDefinition } from '../RecordStorage';

export const ENTITLEMENT_RECORD: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  schema: v.object({
    isPro: v.boolean(),
    plan: v.nullable(v.picklist(PLAN_IDS)),
    expiresAt: v.nullable(v.number()),
    lastVerifiedAt: v.number(),
  }),
  migrations: [],
};

export const PENDING_PURCHASE_RECORD: RecordDefinition<PendingPurchase | null> = {
  key: 'pendingPurchase',
  schema: v.nullable(v.object({ planId: v.picklist(PLAN_IDS), requestedUtc: v.number() })),
  migrations: [],
};
