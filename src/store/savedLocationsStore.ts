import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAtLocationLimit, isLocationSaved, type SavedLocation } from '@/domain/savedLocation';
import { SAVED_LOCATION_RECORD } from '@/storage/records/savedLocationRecord';

import type { StoreDependencies } from './storeDependencies';

type AddLocationResult = 'added' | 'duplicate' | 'limitReached';

interface SavedLocationsState {
  /** In the order added. */
  locations: readonly SavedLocation[];
  addLocation: (location: SavedLocation) => AddLocationResult;
  deleteLocation: (locationId: string) => void;
}

export type SavedLocationsStore = StoreApi<SavedLocationsState>;

export function createSavedLocationsStore({ records }: StoreDependencies): SavedLocationsStore {
  return createStore<SavedLocationsState>((set, get) => {
    function setLocations(locations: readonly SavedLocation[]): void {
      records.writeList(SAVED_LOCATION_RECORD, locations);
      set({ locations });
    }

    return {
      locations: records.readList(SAVED_LOCATION_RECORD),
      addLocation: location => {
        const { locations } = get();
        if (isLocationSaved(locations, location.id)) {
          return 'duplicate';
        }
        if (isAtLocationLimit(locations)) {
          return 'limitReached';
        }
        setLocations([...locations, location]);
        return 'added';
      },
      deleteLocation: locationId =>
        setLocations(get().locations.filter(location => location.id !== locationId)),
    };
  });
}
