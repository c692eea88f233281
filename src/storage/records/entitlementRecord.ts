import * as v from 'valibot';

import { PLAN_IDS, type Entitlement } from '@/domain/entitlement';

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
