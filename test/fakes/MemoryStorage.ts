import type { KeyValueStorage } from '@/storage/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  /** Makes each write throw. */
  isFull = false;

  private readonly valuesByKey: Map<string, string>;

  constructor(entries: Record<string, string> = {}) {
    this.valuesByKey = new Map(Object.entries(entries));
  }

  getString(key: string) {
    return this.valuesByKey.get(key);
  }

  setString(key: string, value: string) {
    if (this.isFull) {
      throw new Error(`Cannot write key ${key}: storage is full`);
    }
    this.valuesByKey.set(key, value);
  }

  removeKey(key: string) {
    this.valuesByKey.delete(key);
  }

  getAllKeys() {
    return [...this.valuesByKey.keys()];
  }
}
