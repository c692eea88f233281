import type { Coordinates } from '@/domain/geodesy';

import { MemoryStorage } from '../fakes/MemoryStorage';
import { createTestServices } from './createTestServices';
import { launchApp } from './renderApp';

interface StoredEntries {
  userStorage: Record<string, string>;
  cacheStorage: Record<string, string>;
  archiveStorage?: Record<string, string>;
}

/** Launches with the agencies and the store unreachable, so that all state comes from storage. */
export function launchOffline(
  { userStorage, cacheStorage, archiveStorage = {} }: StoredEntries,
  location: Coordinates,
) {
  const services = {
    ...createTestServices({ location }),
    userStorage: new MemoryStorage(userStorage),
    cacheStorage: new MemoryStorage(cacheStorage),
  };
  for (const [key, text] of Object.entries(archiveStorage)) {
    services.archiveStorage.values.setString(key, text);
  }
  services.agency.setFault('US', 'offline');
  services.agency.setFault('EU', 'offline');
  services.billing.setConnection('unreachable');
  return launchApp(services);
}
