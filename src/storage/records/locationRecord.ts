import * as v from 'valibot';

import type { UserLocation } from '@/domain/userLocation';

import type { RecordDefinition } from '../RecordStorage';

interface StoredLocation {
  wasPermissionRequested: boolean;
  position: UserLocation | null;
  positionTimeZone: string | null;
}

export const LOCATION_RECORD: RecordDefinition<StoredLocation> = {
  key: 'location',
  schema: v.object({
    wasPermissionRequested: v.boolean(),
    position: v.nullable(
      v.object({
        latitude: v.number(),
        longitude: v.number(),
        capturedAt: v.number(),
        coarse: v.boolean(),
      }),
    ),
    positionTimeZone: v.nullish(v.string(), null),
  }),
  migrations: [],
};
