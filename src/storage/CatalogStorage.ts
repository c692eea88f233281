import type { Report, Source } from '@/domain/quakeEvent';
import type { LogError } from '@/services/device';

import {
  decodeManifest,
  EMPTY_MANIFEST,
  encodeManifest,
  type CacheManifest,
} from './cacheManifest';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeReports } from './reportRows';

const MANIFEST_KEY = 'manifest';

/** The agencies' time minus the device's, as of the last refresh. */
export function readClockOffsetMs(storage: KeyValueStorage): number {
  return decodeManifest(storage.getString(MANIFEST_KEY))?.clockOffsetMs ?? 0;
}

function getDayKeyPrefix(source: Source): string {
  return `reports/${source}/`;
}

/** The cache's stored form: a manifest, and one key per agency and UTC day. */
export class CatalogStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logError: LogError,
  ) {}

  /** Drops the whole cache when the manifest is missing, corrupt or of a newer format. */
  openManifest(): CacheManifest {
    const manifest = decodeManifest(this.storage.getString(MANIFEST_KEY));
    if (manifest === null) {
      this.storage.getAllKeys().forEach(key => this.storage.removeKey(key));
    }
    return manifest ?? EMPTY_MANIFEST;
  }

  writeManifest(manifest: CacheManifest): void {
    const text = encodeManifest(manifest);
    if (text !== this.storage.getString(MANIFEST_KEY)) {
      this.tryWrite(MANIFEST_KEY, text);
    }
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
    } catch (error) {
      this.logError(`Cached day ${dayIndex} of source ${source} is corrupt`, error);
      return null;
    }
  }

  /** `text` is from `encodeReports`. Returns false when the write failed, as on a full disk. */
  writeDay(source: Source, dayIndex: number, text: string): boolean {
    return this.tryWrite(getDayKeyPrefix(source) + dayIndex, text);
  }

  removeDay(source: Source, dayIndex: number): void {
    this.storage.removeKey(getDayKeyPrefix(source) + dayIndex);
  }

  private tryWrite(key: string, value: string): boolean {
    try {
      this.storage.setString(key, value);
      return true;
    } catch (error) {
      this.logError(`Writing cache key ${key} failed`, error);
      return false;
    }
  }
}
