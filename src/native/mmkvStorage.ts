import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { ArchiveStorage } from '@/storage/BandStorage';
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

export function createArchiveStorage(): ArchiveStorage {
  let instance: MMKV | undefined;

  /** Opening an instance reads and checksums its whole file. */
  function openInstance(): MMKV {
    return (instance ??= createMMKV({ id: 'archive', recoveryStrategy: 'discard-on-error' }));
  }

  return {
    readText: async key => openInstance().getString(key),
    writeText: async (key, text) => openInstance().set(key, text),
    removeKey: async key => {
      openInstance().remove(key);
    },
    removeAllKeys: async () => {
      openInstance().clearAll();
      openInstance().trim();
    },
    getByteCount: async () => (openInstance().length > 0 ? openInstance().byteSize : 0),
  };
}
