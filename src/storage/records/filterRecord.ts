import * as v from 'valibot';

import { PERIODS, type Filter } from '@/domain/filters/filter';
import { validateCriteria } from '@/domain/filters/filterValidation';
import { SOURCES } from '@/domain/quakeEvent';

import type { RecordDefinition } from '../RecordStorage';

/** A list: the active filter and the presets. */
export const FILTER_RECORD: RecordDefinition<Filter> = {
  key: 'filters',
  schema: v.pipe(
    v.object({
      id: v.string(),
      name: v.nullable(v.string()),
      magMin: v.number(),
      magMax: v.nullable(v.number()),
      period: v.picklist(PERIODS),
      fromUtc: v.nullable(v.number()),
      toUtc: v.nullable(v.number()),
      sources: v.array(v.picklist(SOURCES)),
      depthMinKm: v.number(),
      depthMaxKm: v.number(),
      regionId: v.nullable(v.string()),
      isActive: v.boolean(),
    }),
    v.check(filter => validateCriteria(filter) === null),
  ),
  migrations: [],
};
