import { createStore, type StoreApi } from 'zustand/vanilla';

export type AlertsStore = StoreApi<object>;

export function createAlertsStore(_dependencies: object): AlertsStore {
  return createStore(() => ({}));
}
