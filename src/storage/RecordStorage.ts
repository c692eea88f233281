import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

export interface RecordDefinition<Value> {
  key: string;
  /** For a list, the schema of one item. */
  schema: v.GenericSchema<unknown, Value>;
}

/**
 * `unreadable`: a value was copied to a backup key. `newerFormat`: a later release wrote a value,
 * which is neither read nor overwritten. `writeFailed`: changes exist in memory only.
 */
export type StorageIssue = 'unreadable' | 'newerFormat' | 'writeFailed';

/** User records as versioned JSON. No method throws, and no stored value is lost. */
export class RecordStorage {
  private readonly pendingWrites = new Map<string, string>();
  private readonly readOnlyKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onIssueChange: (issue: StorageIssue, isActive: boolean) => void,
  ) {}

  readRecord<Value>({ key, schema }: RecordDefinition<Value>): Value | undefined {
    const text = this.storage.getString(key);
    if (text === undefined) {
      return undefined;
    }
    const envelope = v.safeParse(envelopeSchema, text);
    if (envelope.success && envelope.output.version > FORMAT_VERSION) {
      this.readOnlyKeys.add(key);
      this.onIssueChange('newerFormat', true);
      return undefined;
    }
    const record = envelope.success ? v.safeParse(schema, envelope.output.data) : envelope;
    if (!record.success) {
      this.backUpValue(key);
      return undefined;
    }
    return record.output;
  }

  /** Returns the valid items. If any item is invalid, the whole stored list is backed up. */
  readList<Item>({ key, schema }: RecordDefinition<Item>): Item[] {
    const storedItems = this.readRecord({ key, schema: v.array(v.unknown()) }) ?? [];
    const items = storedItems.flatMap(storedItem => {
      const item = v.safeParse(schema, storedItem);
      return item.success ? [item.output] : [];
    });
    if (items.length < storedItems.length) {
      this.backUpValue(key);
    }
    return items;
  }

  writeRecord<Value>({ key }: RecordDefinition<Value>, value: NoInfer<Value>): void {
    this.writeData(key, value);
  }

  writeList<Item>({ key }: RecordDefinition<Item>, items: readonly NoInfer<Item>[]): void {
    this.writeData(key, items);
  }

  /** Writes in order and stops at the first failure, so a backup always precedes an overwrite. */
  flushPendingWrites(): void {
    try {
      for (const [key, text] of this.pendingWrites) {
        this.storage.setString(key, text);
        this.pendingWrites.delete(key);
      }
    } catch {
      // The remaining entries stay in pendingWrites for the next flush.
    }
    this.onIssueChange('writeFailed', this.pendingWrites.size > 0);
  }

  private writeData(key: string, data: unknown): void {
    if (!this.readOnlyKeys.has(key)) {
      this.pendingWrites.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
      this.flushPendingWrites();
    }
  }

  private backUpValue(key: string): void {
    const text = this.storage.getString(key) ?? '';
    const prefix = `backup:${key}:`;
    const backupKeys = this.storage.getAllKeys().filter(storedKey => storedKey.startsWith(prefix));
    if (!backupKeys.some(backupKey => this.storage.getString(backupKey) === text)) {
      this.pendingWrites.set(`${prefix}${backupKeys.length}`, text);
      this.flushPendingWrites();
      this.onIssueChange('unreadable', true);
    }
  }
}
