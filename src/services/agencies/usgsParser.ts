import * as v from 'valibot';

import { roundMagnitude } from '@/domain/magnitude';
import type { EventKind } from '@/domain/quakeEvent';

import {
  createNullableSchema,
  createRangeSchema,
  createTextSchema,
  depthKmSchema,
  epochMsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  magnitudeSchema,
  magnitudeTypeSchema,
  placeSchema,
  type ParsedFeature,
} from './featureParser';

const MAX_INTENSITY = 12;

/** A list such as ",origin,shakemap,". */
const listSchema = v.pipe(
  createTextSchema(1000),
  v.transform(text => text.split(',').filter(item => item !== '')),
);

const identitySchema = v.object({
  id: idSchema,
  properties: createNullableSchema(
    v.object({ ids: createNullableSchema(listSchema), status: createNullableSchema(v.string()) }),
  ),
});

const featureSchema = v.object({
  geometry: v.object({
    coordinates: v.tuple([longitudeSchema, latitudeSchema, createNullableSchema(depthKmSchema)]),
  }),
  properties: v.object({
    mag: magnitudeSchema,
    time: epochMsSchema,
    updated: createNullableSchema(epochMsSchema),
    magType: createNullableSchema(magnitudeTypeSchema),
    place: createNullableSchema(placeSchema),
    type: createNullableSchema(v.string()),
    url: createNullableSchema(v.pipe(v.string(), v.regex(/^https:\/\/\S{1,300}$/))),
    types: createNullableSchema(listSchema),
    felt: createNullableSchema(createRangeSchema(1, Number.MAX_SAFE_INTEGER)),
    // A `cdi` of 0 means that nobody reported; the scale starts at 1.
    cdi: createNullableSchema(createRangeSchema(1, MAX_INTENSITY)),
    mmi: createNullableSchema(createRangeSchema(0, MAX_INTENSITY)),
    alert: createNullableSchema(v.picklist(['green', 'yellow', 'orange', 'red'])),
  }),
});

/** The first match applies, so that a "volcanic explosion" is an eruption. */
const KIND_PATTERNS: { kind: EventKind; pattern: RegExp }[] = [
  { kind: 'earthquake', pattern: /earthquake|induced|not reported/i },
  { kind: 'eruption', pattern: /volcanic/i },
  { kind: 'explosion', pattern: /explosion|blast/i },
  { kind: 'landslide', pattern: /slide/i },
  { kind: 'iceQuake', pattern: /ice.?quake/i },
];

function getEventKind(type: string): EventKind {
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(type))?.kind ?? 'other';
}

export function parseUsgsFeature(feature: unknown): ParsedFeature {
  const identity = v.safeParse(identitySchema, feature);
  if (!identity.success) {
    return { status: 'skipped', ids: [] };
  }
  const id = `us:${identity.output.id}`;
  const aliasIds = (identity.output.properties?.ids ?? [])
    .filter(agencyId => agencyId !== identity.output.id)
    .map(agencyId => `us:${agencyId}`);
  const status = identity.output.properties?.status?.toLowerCase();
  if (status === 'deleted') {
    return { status };
  }

  const result = v.safeParse(featureSchema, feature);
  if (!result.success) {
    return { status: 'skipped', ids: [id, ...aliasIds] };
  }
  const { geometry, properties } = result.output;
  const [longitude, latitude, depthKm] = geometry.coordinates;
  return {
    status: 'valid',
    report: {
      id,
      aliasIds,
      source: 'US',
      kind: getEventKind(properties.type ?? 'earthquake'),
      magnitude: roundMagnitude(properties.mag),
      magType: properties.magType,
      place: properties.place,
      latitude,
      longitude,
      depthKm,
      timeUtc: properties.time,
      updatedUtc: properties.updated ?? properties.time,
      url: properties.url,
      feltReportCount: properties.felt,
      reportedIntensity: properties.cdi,
      modeledIntensity: properties.mmi,
      impactLevel: properties.alert,
      reviewStatus: status === 'automatic' || status === 'reviewed' ? status : null,
      productTypes: properties.types,
    },
  };
}
