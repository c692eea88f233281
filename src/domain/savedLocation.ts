import { getDistanceKm, type Coordinates } from './geodesy';
import type { Gazetteer } from './geography/Gazetteer';
import type { Town } from './geography/TownTable';

export const MAX_SAVED_LOCATION_COUNT = 20;
export const MAX_LOCATION_NAME_LENGTH = 40;

const NEARBY_RADIUS_KM = 1000;
const SAME_TOWN_RADIUS_KM = 5;
const SAME_TOWN_CANDIDATE_COUNT = 50;
/** About 100 m. */
const ID_DECIMAL_COUNT = 3;

export interface SavedLocation extends Coordinates {
  /** Derived from the town or position, so a place that is deleted and saved again keeps its id. */
  id: string;
  /** The user can change it. */
  name: string;
  /** Absent for a place that was entered as coordinates, whose province and country are null. */
  townName?: string;
  provinceName: string | null;
  countryName: string | null;
}

export type LocationNameError = 'emptyName' | 'longName' | 'duplicateName';

export function createSavedLocation(town: Town): SavedLocation {
  const { id, name, provinceName, countryName, latitude, longitude } = town;
  return { id: `city:${id}`, name, townName: name, provinceName, countryName, latitude, longitude };
}

/** `location` in the language of `gazetteer`. A name that the user typed stays. */
export function localizeLocation(location: SavedLocation, gazetteer: Gazetteer): SavedLocation {
  const townId = location.id.replace('city:', '');
  const town = gazetteer
    .findLargestTownsInCircle(
      { center: location, radiusKm: SAME_TOWN_RADIUS_KM },
      SAME_TOWN_CANDIDATE_COUNT,
    )
    .find(({ id }) => id === townId);
  if (!town) {
    return location;
  }
  const { name: townName, provinceName, countryName } = town;
  const name = location.name === location.townName ? townName : location.name;
  return { ...location, name, townName, provinceName, countryName };
}

export function createLocationAt(
  { latitude, longitude }: Coordinates,
  name: string,
): SavedLocation {
  const id = `point:${latitude.toFixed(ID_DECIMAL_COUNT)},${longitude.toFixed(ID_DECIMAL_COUNT)}`;
  return { id, name, provinceName: null, countryName: null, latitude, longitude };
}

export function normalizeLocationName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function findNameError(
  name: string,
  otherLocations: readonly SavedLocation[],
): LocationNameError | null {
  if (name === '') {
    return 'emptyName';
  }
  if (Array.from(name).length > MAX_LOCATION_NAME_LENGTH) {
    return 'longName';
  }
  const isDuplicate = otherLocations.some(other => other.name.toLowerCase() === name.toLowerCase());
  return isDuplicate ? 'duplicateName' : null;
}

function getDistinctName(location: SavedLocation, namesakes: readonly SavedLocation[]): string {
  const areaKey = (['countryName', 'provinceName'] as const).find(
    key =>
      location[key] && namesakes.every(other => other === location || other[key] !== location[key]),
  );
  return areaKey
    ? `${location.name}, ${location[areaKey]}`
    : `${location.name} (${namesakes.indexOf(location) + 1})`;
}

/** Adds the country, the province or else a number to each name that several locations share. */
export function distinguishNamesakes(locations: readonly SavedLocation[]): SavedLocation[] {
  return locations.map(location => {
    const namesakes = locations.filter(other => other.name === location.name);
    return namesakes.length > 1
      ? { ...location, name: getDistinctName(location, namesakes) }
      : location;
  });
}

/** Also finds the same town under another id: GeoNames lists some towns twice. */
export function findSavedLocation(
  locations: readonly SavedLocation[],
  location: SavedLocation,
): SavedLocation | undefined {
  return locations.find(
    other =>
      other.id === location.id ||
      (other.townName !== undefined &&
        other.townName === location.townName &&
        getDistanceKm(other, location) <= SAME_TOWN_RADIUS_KM),
  );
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
