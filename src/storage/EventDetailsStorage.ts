import { fromByteArray, toByteArray } from 'base64-js';
import * as v from 'valibot';

import type { DetailPartName, DetailParts } from '@/domain/impact/eventDetails';
import type { Report } from '@/domain/quakeEvent';
import type { LogError } from '@/services/device';

import type { KeyValueStorage } from './keyValueStorage';

/** An event with a ShakeMap takes about 40 kB. */
export const MAX_STORED_EVENT_COUNT = 20;

/** Raise it when a type in `DetailParts` changes; older values are then downloaded again. */
const FORMAT_VERSION = 1;
const REPORT_IDS_KEY = 'details';

export interface StoredPart<Name extends DetailPartName> {
  /** Identifies the version that was downloaded. */
  revision: string;
  /** Null when USGS did not have the part. */
  data: DetailParts[Name] | null;
}

const reportIdsSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.string())), []);

const storedPartSchema = v.pipe(
  v.string(),
  v.parseJson({ reviver: (_key, value) => (value?.base64 ? toByteArray(value.base64) : value) }),
  v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    revision: v.string(),
    data: v.unknown(),
  }),
);

function encodeBytes(_key: string, value: unknown): unknown {
  return value instanceof Uint8Array ? { base64: fromByteArray(value) } : value;
}

function getKeyPrefix(reportId: string): string {
  return `details/${reportId}/`;
}

/** The parsed details of the events that were loaded last. */
export class EventDetailsStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logError: LogError,
  ) {}

  /** Also finds a part that was stored before USGS changed the event's preferred id. */
  readPart<Name extends DetailPartName>(report: Report, name: Name): StoredPart<Name> | null {
    const text = [report.id, ...report.aliasIds]
      .map(id => this.storage.getString(getKeyPrefix(id) + name))
      .find(Boolean);
    const result = v.safeParse(storedPartSchema, text);
    return result.success ? (result.output as StoredPart<Name>) : null;
  }

  /** Logs a failed write, since the part can be downloaded again. */
  writePart<Name extends DetailPartName>(report: Report, name: Name, part: StoredPart<Name>): void {
    try {
      this.markMostRecent(report.id);
      const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...part }, encodeBytes);
      this.storage.setString(getKeyPrefix(report.id) + name, text);
    } catch (error) {
      this.logError(`Storing the detail part ${name} failed`, error);
    }
  }

  private markMostRecent(reportId: string): void {
    const storedIds = v.parse(reportIdsSchema, this.storage.getString(REPORT_IDS_KEY));
    if (storedIds[0] === reportId) {
      return;
    }
    const keptIds = [...new Set([reportId, ...storedIds])].slice(0, MAX_STORED_EVENT_COUNT);
    const keptPrefixes = keptIds.map(getKeyPrefix);
    this.storage
      .getAllKeys()
      .filter(
        key => key.startsWith('details/') && !keptPrefixes.some(prefix => key.startsWith(prefix)),
      )
      .forEach(key => this.storage.removeKey(key));
    this.storage.setString(REPORT_IDS_KEY, JSON.stringify(keptIds));
  }
}
