import * as v from 'valibot';

import type { Report, Source } from '@/domain/quakeEvent';
import { DAY_MS, SECOND_MS, type TimeRange } from '@/domain/time';

export const MAX_RESULT_COUNT = 20_000;

const CATALOG_START_UTC = Date.UTC(1900, 0);

export interface FdsnQuery extends TimeRange {
  source: Source;
  minMagnitude: number;
  maxMagnitude: number;
  updatedAfterUtc: number;
  limit: number | undefined;
  /** Counts from 1. */
  offset: number;
}

function createNumberSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.decimal(),
    v.transform(Number),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

// Timestamps are UTC, and their fractions are discarded.
const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\d(\.\d+)?Z?)?$/),
  v.transform(text => Date.parse(text.replace(/(T[^Z]+)$/, '$1Z'))),
  v.number(),
  v.transform(timeUtc => Math.floor(timeUtc / SECOND_MS) * SECOND_MS),
);

const sharedEntries = {
  starttime: v.optional(timestampSchema),
  endtime: v.optional(timestampSchema),
  updatedafter: v.optional(timestampSchema),
  minmagnitude: v.optional(createNumberSchema(-10, 10)),
  maxmagnitude: v.optional(createNumberSchema(-10, 10)),
  orderby: v.optional(v.literal('time')),
  limit: v.optional(createNumberSchema(1, MAX_RESULT_COUNT)),
  offset: v.optional(createNumberSchema(1, Infinity)),
};

const PARAMETER_SCHEMAS = {
  US: v.strictObject({
    ...sharedEntries,
    format: v.literal('geojson'),
  }),
  EU: v.strictObject({
    ...sharedEntries,
    format: v.literal('json'),
  }),
};

/** Throws on the parameters for which the agency responds with status 400. */
export function parseFdsnQuery(source: Source, url: URL, nowUtc: number): FdsnQuery {
  const parameters = v.parse(PARAMETER_SCHEMAS[source], Object.fromEntries(url.searchParams));
  const query: FdsnQuery = {
    source,
    fromUtc: parameters.starttime ?? (source === 'US' ? nowUtc - 30 * DAY_MS : CATALOG_START_UTC),
    toUtc: parameters.endtime ?? nowUtc,
    minMagnitude: parameters.minmagnitude ?? -Infinity,
    maxMagnitude: parameters.maxmagnitude ?? Infinity,
    updatedAfterUtc: parameters.updatedafter ?? -Infinity,
    limit: parameters.limit,
    offset: parameters.offset ?? 1,
  };
  if (query.fromUtc > query.toUtc) {
    throw new RangeError(`A lower bound exceeds its upper bound in ${url.search}`);
  }
  return query;
}

export function isQueryMatch(record: Report, query: FdsnQuery): boolean {
  return (
    record.source === query.source &&
    record.updatedUtc > query.updatedAfterUtc &&
    record.timeUtc >= query.fromUtc &&
    record.timeUtc <= query.toUtc &&
    record.magnitude >= query.minMagnitude &&
    record.magnitude <= query.maxMagnitude
  );
}
