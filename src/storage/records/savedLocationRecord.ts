import * as v from 'valibot';

import type { SavedLocation } from '@/domain/savedLocation';

import type { RecordDefinition } from '../RecordStorage';

const version1Schema = v.object({
  id: v.string(),
  name: v.string(),
  provinceName: v.nullable(v.string()),
  countryName: v.string(),
  latitude: v.number(),
  longitude: v.number(),
});

export const SAVED_LOCATION_RECORD: RecordDefinition<SavedLocation> = {
  key: 'savedLocations',
  schema: v.object({
    ...version1Schema.entries,
    townName: v.optional(v.string()),
    countryName: v.nullable(v.string()),
  }),
  migrations: [
    // Version 1 held only towns, under their own names.
    v.pipe(
      version1Schema,
      v.transform(location => ({ ...location, townName: location.name })),
    ),
  ],
};
