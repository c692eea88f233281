import * as v from 'valibot';

import { uniteRanges } from '@/domain/catalog/timeRanges';
import { mapSources } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { getDayRange } from '@/domain/utcDay';

/** Increment on any change to the manifest, and keep a migration from each earlier format. */
const FORMAT_VERSION = 2;

const optionalTimeSchema = v.nullable(v.number());
const rangeEntries = { fromUtc: v.number(), toUtc: v.number() };

const syncStateSchema = v.object({
  lastSuccessAt: optionalTimeSchema,
  /** Every change to the last 24 hours up to this agency timestamp is in the cache. */
  recentCursorUtc: optionalTimeSchema,
  /** The same for the verified ranges of the older days. */
  olderCursorUtc: optionalTimeSchema,
  recentReloadedUtc: optionalTimeSchema,
  strongReloadedUtc: optionalTimeSchema,
  /** The end of the agency's Retry-After, on the device's clock. */
  retryAfterUtc: v.number(),
  /** The cache has every report of these ranges, and perhaps some that were withdrawn. */
  loadedRanges: v.array(v.object(rangeEntries)),
  /** Ranges that were loaded in full, each with the time at which it is due again. */
  verifiedRanges: v.array(v.object({ ...rangeEntries, expiryUtc: v.number() })),
});

const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  clockOffsetMs: v.number(),
  syncStates: v.object(mapSources(() => syncStateSchema)),
  /** Pairs of a day index and the lowest magnitude kept on that day. */
  magnitudeFloors: v.array(v.tuple([v.number(), v.number()])),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;
export type CacheManifest = Omit<v.InferOutput<typeof manifestSchema>, 'formatVersion'>;

const EMPTY_SYNC_STATE: SyncState = {
  lastSuccessAt: null,
  recentCursorUtc: null,
  olderCursorUtc: null,
  recentReloadedUtc: null,
  strongReloadedUtc: null,
  retryAfterUtc: 0,
  loadedRanges: [],
  verifiedRanges: [],
};

export const EMPTY_MANIFEST: CacheManifest = {
  clockOffsetMs: 0,
  syncStates: mapSources(() => EMPTY_SYNC_STATE),
  magnitudeFloors: [],
};

/** Verifies no range, so that the next refresh reloads the reports with the newer fields. */
const format1SyncStateSchema = v.pipe(
  v.object({ lastSuccessAt: optionalTimeSchema, dayLoadedAt: v.record(v.string(), v.number()) }),
  v.transform(({ lastSuccessAt, dayLoadedAt }): SyncState => {
    const ranges = Object.keys(dayLoadedAt).map(dayIndex => getDayRange(Number(dayIndex)));
    if (lastSuccessAt !== null) {
      ranges.push({ fromUtc: lastSuccessAt - DAY_MS, toUtc: lastSuccessAt });
    }
    return { ...EMPTY_SYNC_STATE, lastSuccessAt, loadedRanges: uniteRanges(ranges) };
  }),
);

const format1ManifestSchema = v.pipe(
  v.object({
    formatVersion: v.literal(1),
    clockOffsetMs: v.number(),
    syncStates: v.object(mapSources(() => format1SyncStateSchema)),
  }),
  v.transform(({ clockOffsetMs, syncStates }) => ({
    ...EMPTY_MANIFEST,
    clockOffsetMs,
    syncStates,
  })),
);

const storedManifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([manifestSchema, format1ManifestSchema]),
);

/** Null when `text` is missing, corrupt or of a newer format. */
export function decodeManifest(text: string | undefined): CacheManifest | null {
  const result = v.safeParse(storedManifestSchema, text);
  return result.success ? result.output : null;
}

export function encodeManifest(manifest: CacheManifest): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...manifest });
}
