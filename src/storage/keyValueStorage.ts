/** Synchronous string storage. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when `value` cannot be written, as on a full disk. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}
