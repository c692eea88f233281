import * as v from 'valibot';

import { roundMagnitude } from '@/domain/magnitude';
import type { EventKind } from '@/domain/quakeEvent';

import {
  depthKmSchema,
  epochMsSchema,
  latitudeSchema,
  longitudeSchema,
  magnitudeSchema,
  createRangeSchema,
  createNullableSchema,
  textSchema,
  type ParsedFeature,
} from './featureParser';

// USGS writes 0 for "no intensity"; the scale starts at 1.
const intensitySchema = createRangeSchema(1, 12);

const identitySchema = v.object({
  id: textSchema,
  properties: createNullableSchema(
    v.object({ ids: createNullableSchema(v.string()), status: createNullableSchema(v.string()) }),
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
    magType: createNullableSchema(textSchema),
    place: createNullableSchema(textSchema),
    type: createNullableSchema(v.string()),
    url: createNullableSchema(v.pipe(v.string(), v.regex(/^https:\/\/\S+$/))),
    felt: createNullableSchema(createRangeSchema(1, Number.MAX_SAFE_INTEGER)),
    cdi: createNullableSchema(intensitySchema),
    mmi: createNullableSchema(intensitySchema),
    alert: createNullableSchema(v.picklist(['green', 'yellow', 'orange', 'red'])),
  }),
});

function getEventKind(type: string | null): EventKind {
  if (type === null || /earthquake|induced|not reported/i.test(type)) {
    return 'earthquake';
  }
  if (/explosion|blast/i.test(type)) {
    return 'explosion';
  }
  return /slide/i.test(type) ? 'landslide' : 'other';
}

export function parseUsgsFeature(feature: unknown): ParsedFeature {
  const identity = v.safeParse(identitySchema, feature);
  if (!identity.success) {
    return { status: 'skipped', ids: [] };
  }
  const id = `us:${identity.output.id}`;
  const aliasIds = (identity.output.properties?.ids ?? '')
    .split(',')
    .filter(agencyId => agencyId !== '' && agencyId !== identity.output.id)
    .map(agencyId => `us:${agencyId}`);
  const status = identity.output.properties?.status?.toLowerCase();
  if (status === 'deleted') {
    return { status, ids: [id, ...aliasIds] };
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
      kind: getEventKind(properties.type),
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
    },
  };
}
