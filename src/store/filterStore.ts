import { createStore, type StoreApi } from 'zustand/vanilla';

export type FilterStore = StoreApi<object>;

export function createFilterStore(_dependencies: object): FilterStore {
  return createStore(() => ({}));
}
