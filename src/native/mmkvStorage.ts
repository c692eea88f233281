import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/storage/keyValueStorage';

function adaptInstance(instance: MMKV): KeyValueStorage {
  return {
    getString: key => instance.getString(key),
    setString: (key, value) => instance.set(key, value),
    removeKey: key => instance.remove(key),
    getAllKeys: () => instance.getAllKeys(),
  };
}

export function createUserStorage(): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error.
  return adaptInstance(createMMKV({ id: 'user', recoveryStrategy: 'recover-on-error' }));
}

export function createCacheStorage(): KeyValueStorage {
  // MMKV reuses the space of removed keys and the cache is bounded, so the file needs no `trim`.
  return adaptInstance(createMMKV({ id: 'cache', recoveryStrategy: 'discard-on-error' }));
}
