import * as v from 'valibot';

import { roundMagnitude } from '@/domain/magnitude';
import type { EventKind } from '@/domain/quakeEvent';

import { formatEmscRegionName } from './emscRegionName';
import {
  createNullableSchema,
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

const EVENT_PAGE_URL = 'https://www.seismicportal.eu/eventdetails.html';

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.(\d+))?(Z|[+-]\d\d:\d\d)?$/;

/**
 * `evtype` is an ISF code: k (known) or s (suspected), then one of these letters; or `ls`, a
 * landslide. Induced (`ki`) and unknown (`uk`) events count as earthquakes, so that they alert.
 */
const KINDS_BY_SECOND_LETTER: Partial<Record<string, EventKind>> = {
  h: 'explosion',
  m: 'explosion',
  n: 'explosion',
  x: 'explosion',
  l: 'landslide',
  s: 'landslide',
  r: 'other',
};

/** EMSC writes 1 to 6 fraction digits, and `Date.parse` is specified for exactly 3. */
function parseTimestamp(timestamp: string): number {
  const match = TIMESTAMP_PATTERN.exec(timestamp);
  if (!match) {
    return NaN;
  }
  const [, dateTime, fraction = '', zone = 'Z'] = match;
  return Date.parse(`${dateTime}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
}

const timestampSchema = v.pipe(v.string(), v.transform(parseTimestamp), epochMsSchema);

const identitySchema = v.union([
  v.object({ id: idSchema }),
  v.pipe(
    v.object({ properties: v.object({ unid: idSchema }) }),
    v.transform(({ properties }) => ({ id: properties.unid })),
  ),
]);

const featureSchema = v.object({
  properties: v.object({
    mag: magnitudeSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
    time: timestampSchema,
    lastupdate: createNullableSchema(timestampSchema),
    // geometry.coordinates negates the depth; properties.depth is positive down.
    depth: createNullableSchema(depthKmSchema),
    magtype: createNullableSchema(magnitudeTypeSchema),
    flynn_region: createNullableSchema(placeSchema),
    evtype: createNullableSchema(v.string()),
  }),
});

function getEventKind(eventType: string | null): EventKind {
  return KINDS_BY_SECOND_LETTER[eventType?.charAt(1) ?? ''] ?? 'earthquake';
}

export function parseEmscFeature(feature: unknown): ParsedFeature {
  const identity = v.safeParse(identitySchema, feature);
  if (!identity.success) {
    return { status: 'skipped', ids: [] };
  }
  const id = `eu:${identity.output.id}`;

  const result = v.safeParse(featureSchema, feature);
  if (!result.success) {
    return { status: 'skipped', ids: [id] };
  }
  const { properties } = result.output;
  return {
    status: 'valid',
    report: {
      id,
      aliasIds: [],
      source: 'EU',
      kind: getEventKind(properties.evtype),
      magnitude: roundMagnitude(properties.mag),
      magType: properties.magtype,
      place: properties.flynn_region && formatEmscRegionName(properties.flynn_region),
      latitude: properties.lat,
      longitude: properties.lon,
      depthKm: properties.depth,
      timeUtc: properties.time,
      updatedUtc: properties.lastupdate ?? properties.time,
      url: `${EVENT_PAGE_URL}?unid=${identity.output.id}`,
      feltReportCount: null,
      reportedIntensity: null,
      modeledIntensity: null,
      impactLevel: null,
      reviewStatus: null,
      productTypes: null,
    },
  };
}
