import { createStore, type StateCreator, type StoreApi } from 'zustand/vanilla';

import { createBackgroundSlice, type BackgroundSlice } from './alerts/backgroundSlice';
import { createCheckSlice, type CheckSlice } from './alerts/checkSlice';
import { createDeliverySlice, type DeliverySlice } from './alerts/deliverySlice';
import { createRuleSlice, type RuleSlice } from './alerts/ruleSlice';
import type { Stores } from './createStores';
import type { StoreDependencies } from './storeDependencies';

type AlertsState = RuleSlice & CheckSlice & DeliverySlice & BackgroundSlice;

export type AlertsStore = StoreApi<AlertsState>;

export type AlertsSliceCreator<Slice> = StateCreator<AlertsState, [], [], Slice>;

export type AlertsDependencies = StoreDependencies &
  Pick<Stores, 'catalog' | 'entitlement' | 'locale' | 'location' | 'savedLocations'>;

export function createAlertsStore(dependencies: AlertsDependencies): AlertsStore {
  const store = createStore<AlertsState>((...storeApi) => ({
    ...createRuleSlice(dependencies)(...storeApi),
    ...createCheckSlice(dependencies)(...storeApi),
    ...createDeliverySlice(dependencies)(...storeApi),
    ...createBackgroundSlice(dependencies)(...storeApi),
  }));

  // Not in a hook, because a background launch mounts no component.
  const { checkAlerts, updateBackgroundSchedule } = store.getState();
  dependencies.catalog.getState().subscribeToSyncs(({ withdrawals }) => checkAlerts(withdrawals));
  updateBackgroundSchedule();
  return store;
}
