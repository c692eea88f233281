import * as v from 'valibot';

import type { Report, Source } from '@/domain/quakeEvent';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeReports, encodeReports } from './reportRows';

/** Increment on any change to the manifest or to the report rows. */
const CACHE_FORMAT_VERSION = 1;

const MANIFEST_KEY = 'manifest';

const syncStateSchema = v.object({
  lastSuccessAt: v.nullable(v.number()),
  /** Every change up to this agency timestamp is in the cache. */
  cursorUtc: v.nullable(v.number()),
  /** When each day was last loaded in full, by day index. */
  dayLoadedAt: v.record(v.string(), v.optional(v.number())),
});

const manifestSchema = v.object({
  formatVersion: v.literal(CACHE_FORMAT_VERSION),
  clockOffsetMs: v.number(),
  syncStates: v.object({ US: syncStateSchema, EU: syncStateSchema }),
});

const storedManifestSchema = v.pipe(v.string(), v.parseJson(), manifestSchema);

export type SyncState = v.InferOutput<typeof syncStateSchema>;
type CacheManifest = Omit<v.InferOutput<typeof manifestSchema>, 'formatVersion'>;

function createSyncState(): SyncState {
  return { lastSuccessAt: null, cursorUtc: null, dayLoadedAt: {} };
}

function getDayKeyPrefix(source: Source): string {
  return `reports/${source}/`;
}

/** The cache's stored form: a manifest, and one key per agency and UTC day. */
export class CatalogStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Drops the whole cache when the manifest is missing, corrupt or of another format version. */
  openManifest(): CacheManifest {
    const result = v.safeParse(storedManifestSchema, this.storage.getString(MANIFEST_KEY));
    if (result.success) {
      return result.output;
    }
    this.storage.getAllKeys().forEach(key => this.storage.removeKey(key));
    return { clockOffsetMs: 0, syncStates: { US: createSyncState(), EU: createSyncState() } };
  }

  writeManifest(manifest: CacheManifest): void {
    this.tryWrite(
      MANIFEST_KEY,
      JSON.stringify({ formatVersion: CACHE_FORMAT_VERSION, ...manifest }),
    );
  }

  /** Newest first. */
  listDayIndices(source: Source): number[] {
    const prefix = getDayKeyPrefix(source);
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(prefix))
      .map(key => Number(key.slice(prefix.length)))
      .sort((first, second) => second - first);
  }

  /** Returns null when the stored value is corrupt. */
  readDay(source: Source, dayIndex: number): Report[] | null {
    const text = this.storage.getString(getDayKeyPrefix(source) + dayIndex);
    try {
      return text === undefined ? [] : decodeReports(text, source);
    } catch {
      return null;
    }
  }

  /** Returns false when the write failed, as on a full disk. */
  writeDay(source: Source, dayIndex: number, reports: readonly Report[]): boolean {
    if (reports.length === 0) {
      this.removeDay(source, dayIndex);
      return true;
    }
    return this.tryWrite(getDayKeyPrefix(source) + dayIndex, encodeReports(reports));
  }

  removeDay(source: Source, dayIndex: number): void {
    this.storage.removeKey(getDayKeyPrefix(source) + dayIndex);
  }

  private tryWrite(key: string, value: string): boolean {
    try {
      this.storage.setString(key, value);
      return true;
    } catch {
      return false;
    }
  }
}
