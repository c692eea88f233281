import * as v from 'valibot';

import type { SavedLocation } from '@/domain/savedLocation';

import type { RecordDefinition } from '../RecordStorage';

export const SAVED_LOCATION_RECORD: RecordDefinition<SavedLocation> = {
  key: 'savedLocations',
  schema: v.object({
    id: v.string(),
    name: v.string(),
    provinceName: v.nullable(v.string()),
    countryName: v.string(),
    latitude: v.number(),
    longitude: v.number(),
  }),
  migrations: [],
};
