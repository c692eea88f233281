import * as v from 'valibot';

import type { LogError } from '@/services/device';

import type { KeyValueStorage } from './keyValueStorage';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

export interface RecordDefinition<Value> {
  key: string;
  /** Of the current version. For a list, `schema` and `migrations` apply to each item. */
  schema: v.GenericSchema<unknown, Value>;
  /**
   * The first parses version 1 into version 2, the next version 2 into 3, and so on. The record's
   * current version is therefore `migrations.length + 1`.
   */
  migrations: readonly v.GenericSchema[];
  /** A faster equivalent of `JSON.stringify`, for `writeRecord`. */
  encodeValue?(value: Value): string;
}

/**
 * `unreadable`: a value was copied to a backup key. `newerFormat`: a later release wrote a value,
 * which is neither read nor overwritten. `writeFailed`: changes exist in memory only.
 */
export type StorageIssue = 'unreadable' | 'newerFormat' | 'writeFailed';

interface RecordStorageListener {
  onIssueChange: (issue: StorageIssue, isActive: boolean) => void;
  logError: LogError;
}

/** Stored, because a background launch can be the one that finds a record unreadable. */
const UNREADABLE_KEYS_RECORD: RecordDefinition<string> = {
  key: 'unreadableKeys',
  schema: v.string(),
  migrations: [],
};

function getCurrentVersion({ migrations }: RecordDefinition<unknown>): number {
  return migrations.length + 1;
}

/** Returns undefined when `data` is not valid for `version`. */
function parseData<Value>(
  { schema, migrations }: RecordDefinition<Value>,
  version: number,
  data: unknown,
): Value | undefined {
  let value = data;
  for (const step of [...migrations.slice(version - 1), schema]) {
    const result = v.safeParse(step, value);
    if (!result.success) {
      return undefined;
    }
    value = result.output;
  }
  return value as Value;
}

/** User records as versioned JSON. No method throws, and no stored value is lost. */
export class RecordStorage {
  private readonly pendingWrites = new Map<string, string>();
  private readonly readOnlyKeys = new Set<string>();
  private readonly unreadableKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly listener: RecordStorageListener,
  ) {
    this.readList(UNREADABLE_KEYS_RECORD).forEach(key => this.unreadableKeys.add(key));
    listener.onIssueChange('unreadable', this.unreadableKeys.size > 0);
  }

  hasRecord({ key }: RecordDefinition<unknown>): boolean {
    return this.storage.getString(key) !== undefined;
  }

  /** True once a read has found a newer version. Writes are then ignored, so refuse the change. */
  isReadOnly({ key }: RecordDefinition<unknown>): boolean {
    return this.readOnlyKeys.has(key);
  }

  /** True from the read that lost all or part of the record until `dismissUnreadableRecords`. */
  wasUnreadable({ key }: RecordDefinition<unknown>): boolean {
    return this.unreadableKeys.has(key);
  }

  dismissUnreadableRecords(): void {
    this.unreadableKeys.clear();
    this.writeList(UNREADABLE_KEYS_RECORD, []);
  }

  readRecord<Value>(definition: RecordDefinition<Value>): Value | undefined {
    const envelope = this.readEnvelope(definition);
    const value = envelope && parseData(definition, envelope.version, envelope.data);
    if (envelope && value === undefined) {
      this.backUpValue(definition.key);
    }
    return value;
  }

  /** Returns the valid items. If any item is invalid, the whole stored list is backed up. */
  readList<Item>(definition: RecordDefinition<Item>): Item[] {
    const { version, data } = this.readEnvelope(definition) ?? { version: 1, data: [] };
    const parsedItems = Array.isArray(data)
      ? data.map(storedItem => parseData(definition, version, storedItem))
      : [undefined];
    if (parsedItems.includes(undefined)) {
      this.backUpValue(definition.key);
    }
    return parsedItems.filter(item => item !== undefined);
  }

  writeRecord<Value>(definition: RecordDefinition<Value>, value: NoInfer<Value>): void {
    this.writeData(definition, definition.encodeValue?.(value) ?? JSON.stringify(value));
  }

  writeList<Item>(definition: RecordDefinition<Item>, items: readonly NoInfer<Item>[]): void {
    this.writeData(definition, JSON.stringify(items));
  }

  /** True while changes exist in memory only. */
  hasPendingWrites(): boolean {
    return this.pendingWrites.size > 0;
  }

  /** Writes in order and stops at the first failure, so a backup always precedes an overwrite. */
  flushPendingWrites(): void {
    try {
      for (const [key, text] of this.pendingWrites) {
        this.storage.setString(key, text);
        this.pendingWrites.delete(key);
      }
    } catch (error) {
      this.listener.logError(
        `Cannot write user records; ${this.pendingWrites.size} pending`,
        error,
      );
    }
    this.listener.onIssueChange('writeFailed', this.pendingWrites.size > 0);
  }

  private readEnvelope(
    definition: RecordDefinition<unknown>,
  ): v.InferOutput<typeof envelopeSchema> | undefined {
    const text = this.storage.getString(definition.key);
    if (text === undefined) {
      return undefined;
    }
    const envelope = v.safeParse(envelopeSchema, text);
    if (!envelope.success) {
      this.backUpValue(definition.key);
      return undefined;
    }
    if (envelope.output.version > getCurrentVersion(definition)) {
      this.readOnlyKeys.add(definition.key);
      this.listener.onIssueChange('newerFormat', true);
      return undefined;
    }
    return envelope.output;
  }

  private writeData(definition: RecordDefinition<unknown>, dataText: string): void {
    if (!this.isReadOnly(definition)) {
      const version = getCurrentVersion(definition);
      this.pendingWrites.set(definition.key, `{"version":${version},"data":${dataText}}`);
      this.flushPendingWrites();
    }
  }

  private backUpValue(key: string): void {
    const text = this.storage.getString(key) ?? '';
    const prefix = `backup:${key}:`;
    const backupKeys = this.storage.getAllKeys().filter(storedKey => storedKey.startsWith(prefix));
    if (!backupKeys.some(backupKey => this.storage.getString(backupKey) === text)) {
      this.pendingWrites.set(`${prefix}${backupKeys.length}`, text);
      this.unreadableKeys.add(key);
      this.writeList(UNREADABLE_KEYS_RECORD, [...this.unreadableKeys]);
      this.listener.onIssueChange('unreadable', true);
    }
  }
}
