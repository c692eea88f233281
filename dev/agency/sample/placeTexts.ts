import { loadCities } from '@/data/cities';
import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceKm,
  wrapLongitude,
  type Coordinates,
} from '@/domain/geodesy';
import type { City } from '@/domain/mapFeatures';
import { formatEmscRegionName } from '@/services/agencies/emscRegionName';

import type { Hypocenter } from './hypocenters';

type Town = Omit<City, 'id'>;

export interface PlaceDescription {
  usgsText: string;
  emscText: string;
  isInUnitedStates: boolean;
  /** Null far from any town. */
  townDistanceKm: number | null;
}

const UNITED_STATES = 'United States';
const MAX_TOWN_DISTANCE_KM = 300;
const CELL_SIZE_DEGREES = 3;
const NEIGHBOR_OFFSETS_DEGREES = [-CELL_SIZE_DEGREES, 0, CELL_SIZE_DEGREES];

/** Towns that USGS often names and that are too small for the bundled cities. */
const SMALL_TOWNS: Town[] = [
  { name: 'Pāhala', provinceName: 'Hawaii', latitude: 19.2, longitude: -155.48 },
  { name: 'Adak', provinceName: 'Alaska', latitude: 51.88, longitude: -176.66 },
  { name: 'Nikolski', provinceName: 'Alaska', latitude: 52.94, longitude: -168.87 },
  { name: 'Parkfield', provinceName: 'California', latitude: 35.9, longitude: -120.43 },
  { name: 'Petrolia', provinceName: 'California', latitude: 40.33, longitude: -124.29 },
  { name: 'Toyah', provinceName: 'Texas', latitude: 31.31, longitude: -103.79 },
].map(town => ({ ...town, countryName: UNITED_STATES, population: 0 }));

function getCellKey(latitude: number, longitude: number): string {
  const row = Math.floor(latitude / CELL_SIZE_DEGREES);
  const column = Math.floor(wrapLongitude(longitude) / CELL_SIZE_DEGREES);
  return `${row},${column}`;
}

function indexTownsByCell(): Map<string, Town[]> {
  const townsByCell = new Map<string, Town[]>();
  for (const town of [...loadCities(), ...SMALL_TOWNS]) {
    const key = getCellKey(town.latitude, town.longitude);
    const towns = townsByCell.get(key) ?? [];
    towns.push(town);
    townsByCell.set(key, towns);
  }
  return townsByCell;
}

const TOWNS_BY_CELL = indexTownsByCell();

function findNearestTown(point: Coordinates): Town | null {
  let nearestTown: Town | null = null;
  let nearestDistanceKm = MAX_TOWN_DISTANCE_KM;
  for (const latitudeOffset of NEIGHBOR_OFFSETS_DEGREES) {
    for (const longitudeOffset of NEIGHBOR_OFFSETS_DEGREES) {
      const key = getCellKey(point.latitude + latitudeOffset, point.longitude + longitudeOffset);
      for (const town of TOWNS_BY_CELL.get(key) ?? []) {
        const distanceKm = getDistanceKm(town, point);
        if (distanceKm < nearestDistanceKm) {
          nearestTown = town;
          nearestDistanceKm = distanceKm;
        }
      }
    }
  }
  return nearestTown;
}

/** Place texts in each agency's style, as the app's parsers return them. */
export function describePlace(hypocenter: Hypocenter): PlaceDescription {
  const town = findNearestTown(hypocenter);
  if (!town) {
    const { regionName } = hypocenter;
    return {
      usgsText: regionName,
      emscText: formatEmscText(regionName),
      isInUnitedStates: regionName.endsWith('Alaska'),
      townDistanceKm: null,
    };
  }
  const { name, provinceName, countryName } = town;
  const stateName = countryName === UNITED_STATES ? provinceName : null;
  const areaName = stateName === 'California' ? 'CA' : (stateName ?? countryName);
  const townDistanceKm = Math.ceil(getDistanceKm(town, hypocenter));
  const direction = getCompassPoint(getBearingDegrees(town, hypocenter));
  return {
    usgsText: `${townDistanceKm} km ${direction} of ${name}, ${areaName}`,
    emscText: formatEmscText(
      stateName ?? (provinceName ? `${provinceName}, ${countryName}` : `${countryName} region`),
    ),
    isInUnitedStates: countryName === UNITED_STATES || countryName === 'Puerto Rico',
    townDistanceKm,
  };
}

/** EMSC's region names are ASCII, have no administrative suffix, and keep the name Turkey. */
function formatEmscText(regionName: string): string {
  const asciiName = regionName
    .replace('Türkiye', 'Turkey')
    .replace(/ (Prefecture|Province|Region|Department|Krai|Oblast),/, ',')
    .replace('–', '-')
    .normalize('NFD')
    .replace(/[^ -~]/g, '');
  return formatEmscRegionName(asciiName.toUpperCase());
}
