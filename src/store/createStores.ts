import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services/services';

import { createAlertsStore, type AlertsStore } from './alertsStore';
import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createQueryClient } from './createQueryClient';
import { createCustomRangeStore, type CustomRangeStore } from './customRangeStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createFilteredEventsStore, type FilteredEventsStore } from './filteredEventsStore';
import { createFilterStore, type FilterStore } from './filterStore';
import { createGlobeStore, type GlobeStore } from './globeStore';
import { createLocaleStore, type LocaleStore } from './localeStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createSavedLocationsStore, type SavedLocationsStore } from './savedLocationsStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createStorageStore, type StorageStore } from './storageStore';
import { createTimeStore, type TimeStore } from './timeStore';
import { createToastStore, type ToastStore } from './toastStore';

export interface StateStores {
  alerts: AlertsStore;
  catalog: CatalogStore;
  customRange: CustomRangeStore;
  entitlement: EntitlementStore;
  filter: FilterStore;
  filteredEvents: FilteredEventsStore;
  globe: GlobeStore;
  locale: LocaleStore;
  location: LocationStore;
  savedLocations: SavedLocationsStore;
  settings: SettingsStore;
  storage: StorageStore;
  time: TimeStore;
  toast: ToastStore;
}

export interface Stores extends StateStores {
  queryClient: QueryClient;
}

/** Called once per launch. The UI and the background check share the result. */
export function createStores(services: Services): Stores {
  const storage = createStorageStore(services);
  const queryClient = createQueryClient(services.logError);
  const dependencies = { services, records: storage.getState().records, queryClient };

  const settings = createSettingsStore(dependencies);
  const entitlement = createEntitlementStore(dependencies);
  const savedLocations = createSavedLocationsStore(dependencies);
  const location = createLocationStore({ ...dependencies, settings });
  const catalog = createCatalogStore({ services, entitlement });
  const time = createTimeStore({ ...dependencies, catalog });
  const locale = createLocaleStore({ ...dependencies, settings, time });
  const filter = createFilterStore({ ...dependencies, entitlement });
  const customRange = createCustomRangeStore({ catalog, filter });
  const baseStores = {
    catalog,
    entitlement,
    locale,
    location,
    savedLocations,
    settings,
    storage,
    time,
  };

  return {
    ...baseStores,
    alerts: createAlertsStore({ ...dependencies, ...baseStores }),
    customRange,
    filter,
    filteredEvents: createFilteredEventsStore({ catalog, customRange, filter }),
    globe: createGlobeStore(entitlement),
    queryClient,
    toast: createToastStore(),
  };
}
