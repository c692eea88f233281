import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** The `localStorage` keys that start with `prefix`. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
