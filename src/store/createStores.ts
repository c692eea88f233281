import type { QueryClient } from '@tanstack/react-query';

import { createAgencyClients, type AgencyClients } from '@/services/agencies/AgencyClient';
import { CorrectedClock } from '@/services/CorrectedClock';
import type { Services } from '@/services/services';
import { readClockOffsetMs } from '@/storage/CatalogStorage';

import { createAlertsStore, type AlertsStore } from './alertsStore';
import { createArchiveStore, type ArchiveStore } from './archiveStore';
import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createQueryClient } from './createQueryClient';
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
  archive: ArchiveStore;
  catalog: CatalogStore;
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
  agencyClients: AgencyClients;
  clock: CorrectedClock;
  queryClient: QueryClient;
}

/** Called once per launch. The UI and the background check share the result. */
export function createStores(services: Services): Stores {
  const storage = createStorageStore(services);
  const queryClient = createQueryClient(services.logError);
  const clock = new CorrectedClock(services.clock, readClockOffsetMs(services.cacheStorage));
  const agencyClients = createAgencyClients(services, clock);
  const dependencies = { services, records: storage.getState().records, clock, queryClient };

  const settings = createSettingsStore(dependencies);
  const entitlement = createEntitlementStore(dependencies);
  const location = createLocationStore({ ...dependencies, settings });
  const catalog = createCatalogStore({ ...dependencies, agencyClients, entitlement });
  const time = createTimeStore({ ...dependencies, catalog });
  const locale = createLocaleStore({ ...dependencies, settings, time });
  const savedLocations = createSavedLocationsStore({ ...dependencies, locale });
  const filter = createFilterStore({ ...dependencies, entitlement });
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
    archive: createArchiveStore({ ...dependencies, agencyClients }),
    filter,
    filteredEvents: createFilteredEventsStore({ ...dependencies, catalog, filter }),
    globe: createGlobeStore(entitlement),
    agencyClients,
    clock,
    queryClient,
    toast: createToastStore(),
  };
}
