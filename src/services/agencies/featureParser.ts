import * as v from 'valibot';

import type { Report } from '@/domain/quakeEvent';

/** A skipped record keeps whatever ids are readable, so that it does not count as withdrawn. */
export type ParsedFeature =
  | { status: 'valid'; report: Report }
  | { status: 'skipped'; ids: string[] }
  | { status: 'deleted' };

export type FeatureParser = (feature: unknown) => ParsedFeature;

const MAX_PLACE_LENGTH = 120;

/** The range of `Date`. */
const MAX_EPOCH_MS = 8.64e15;

/** One check in place of a three-stage pipe, which is several times slower without a JIT. */
export function createRangeSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.custom<number>(
    input => typeof input === 'number' && input >= minimum && input <= maximum,
    `Expected a number in [${minimum}, ${maximum}]`,
  );
}

/** An optional field: a missing or invalid value becomes null and the record is kept. */
export function createNullableSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output | null> {
  return v.fallback(v.nullable(schema), null);
}

/** Longer text is invalid. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength), v.trim(), v.nonEmpty());
}

function truncatePlace(place: string): string {
  return place.length > MAX_PLACE_LENGTH ? `${place.slice(0, MAX_PLACE_LENGTH - 1)}…` : place;
}

export const placeSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.transform(truncatePlace));
/** An id becomes part of a URL. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,64}$/));
export const magnitudeTypeSchema = createTextSchema(20);
export const epochMsSchema = createRangeSchema(-MAX_EPOCH_MS, MAX_EPOCH_MS);
export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);
export const magnitudeSchema = createRangeSchema(-3, 10);
/** Negative above sea level. */
export const depthKmSchema = createRangeSchema(-10, 1000);
