import type { LogError } from '@/services/device';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** A string that is persisted when storage allows. It is not user data, and may be lost. */
export interface StoredHint {
  getValue(): string | undefined;
  setValue(value: string): void;
}

export function createStoredHint(
  storage: KeyValueStorage,
  key: string,
  logError: LogError,
): StoredHint {
  let currentValue = storage.getString(key);
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      try {
        storage.setString(key, value);
      } catch (error) {
        // `currentValue` holds until the process ends.
        logError(`Cannot store ${key}`, error);
      }
    },
  };
}
