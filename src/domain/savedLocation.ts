import { getDistanceKm, type Coordinates } from './geodesy';
import type { City } from './mapFeatures';

export const MAX_SAVED_LOCATION_COUNT = 20;

const NEARBY_RADIUS_KM = 1000;

export interface SavedLocation extends Coordinates {
  /** Derived from the city, so a city that is deleted and saved again keeps its id. */
  id: string;
  name: string;
  provinceName: string | null;
  countryName: string;
}

export function createSavedLocation(city: City): SavedLocation {
  const { id, name, provinceName, countryName, latitude, longitude } = city;
  return { id: `city:${id}`, name, provinceName, countryName, latitude, longitude };
}

export function isLocationSaved(locations: readonly SavedLocation[], locationId: string): boolean {
  return locations.some(location => location.id === locationId);
}

export function isAtLocationLimit(locations: readonly SavedLocation[]): boolean {
  return locations.length >= MAX_SAVED_LOCATION_COUNT;
}

/** The locations within `NEARBY_RADIUS_KM` of `epicenter`, nearest first. */
export function findNearbyLocations(
  locations: readonly SavedLocation[],
  epicenter: Coordinates,
): SavedLocation[] {
  return locations
    .filter(location => getDistanceKm(location, epicenter) <= NEARBY_RADIUS_KM)
    .sort((first, second) => getDistanceKm(first, epicenter) - getDistanceKm(second, epicenter));
}
