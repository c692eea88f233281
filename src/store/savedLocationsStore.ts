import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  distinguishNamesakes,
  findNameError,
  findSavedLocation,
  isAtLocationLimit,
  localizeLocation,
  type LocationNameError,
  type SavedLocation,
} from '@/domain/savedLocation';
import { SAVED_LOCATION_RECORD } from '@/storage/records/savedLocationRecord';

import type { LocaleStore } from './localeStore';
import type { StoreDependencies } from './storeDependencies';

export type SavedLocationError = LocationNameError | 'duplicate' | 'limitReached' | 'readOnly';

interface SavedLocationsState {
  /** In the order added. No two have the same name. */
  locations: readonly SavedLocation[];
  addLocation: (location: SavedLocation) => SavedLocationError | null;
  renameLocation: (locationId: string, name: string) => SavedLocationError | null;
  /** Returns a function that saves the location again. */
  deleteLocation: (locationId: string) => () => void;
}

export type SavedLocationsStore = StoreApi<SavedLocationsState>;

export function createSavedLocationsStore({
  records,
  locale,
}: StoreDependencies & { locale: LocaleStore }): SavedLocationsStore {
  return createStore<SavedLocationsState>((set, get) => {
    let storedLocations: readonly SavedLocation[] = records.readList(SAVED_LOCATION_RECORD);

    function writeLocations(locations: readonly SavedLocation[]): 'readOnly' | null {
      if (records.isReadOnly(SAVED_LOCATION_RECORD)) {
        return 'readOnly';
      }
      storedLocations = locations;
      records.writeList(SAVED_LOCATION_RECORD, locations);
      set({ locations: distinguishNamesakes(locations) });
      return null;
    }

    function addLocation(location: SavedLocation): SavedLocationError | null {
      if (findSavedLocation(storedLocations, location)) {
        return 'duplicate';
      }
      if (isAtLocationLimit(storedLocations)) {
        return 'limitReached';
      }
      // Only a place that was entered as coordinates starts with a name that the user typed.
      const nameError =
        location.countryName === null ? findNameError(location.name, get().locations) : null;
      return nameError ?? writeLocations([...storedLocations, location]);
    }

    function renameLocation(locationId: string, name: string): SavedLocationError | null {
      const otherLocations = get().locations.filter(({ id }) => id !== locationId);
      const renamedLocations = storedLocations.map(location =>
        location.id === locationId ? { ...location, name } : location,
      );
      return findNameError(name, otherLocations) ?? writeLocations(renamedLocations);
    }

    function deleteLocation(locationId: string): () => void {
      const deletedLocations = storedLocations.filter(({ id }) => id === locationId);
      writeLocations(storedLocations.filter(({ id }) => id !== locationId));
      return () => deletedLocations.forEach(addLocation);
    }

    locale.subscribe(({ gazetteer }) => {
      if (gazetteer && storedLocations.length > 0) {
        storedLocations = storedLocations.map(location => localizeLocation(location, gazetteer));
        set({ locations: distinguishNamesakes(storedLocations) });
      }
    });

    const locations = distinguishNamesakes(storedLocations);
    return { locations, addLocation, renameLocation, deleteLocation };
  });
}
