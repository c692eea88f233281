import { createStore, type StoreApi } from 'zustand/vanilla';

export type SavedLocationsStore = StoreApi<object>;

export function createSavedLocationsStore(_dependencies: object): SavedLocationsStore {
  return createStore(() => ({}));
}
