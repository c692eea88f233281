import { getBearingDegrees, getCompassPoint, getDistanceKm } from '@/domain/geodesy';
import { formatEmscRegionName } from '@/services/agencies/emscRegionName';

import { loadGazetteer } from '../../gazetteerFiles';
import type { Hypocenter } from './hypocenters';

export interface PlaceDescription {
  usgsText: string;
  emscText: string;
  isInUnitedStates: boolean;
  /** Null far from any town. */
  townDistanceKm: number | null;
}

/** Place texts in each agency's style, as the app's parsers return them. */
export function describePlace(hypocenter: Hypocenter): PlaceDescription {
  const town = loadGazetteer().findNamingTown(hypocenter);
  if (!town) {
    const { regionName } = hypocenter;
    return {
      usgsText: regionName,
      emscText: formatEmscText(regionName),
      isInUnitedStates: regionName.endsWith('Alaska'),
      townDistanceKm: null,
    };
  }
  const { name, provinceName, countryCode, countryName } = town;
  const stateName = countryCode === 'US' ? provinceName : null;
  const areaName = stateName === 'California' ? 'CA' : (stateName ?? countryName);
  const townDistanceKm = Math.ceil(getDistanceKm(town, hypocenter));
  const direction = getCompassPoint(getBearingDegrees(town, hypocenter));
  return {
    usgsText: `${townDistanceKm} km ${direction} of ${name}, ${areaName}`,
    emscText: formatEmscText(
      stateName ?? (provinceName ? `${provinceName}, ${countryName}` : `${countryName} region`),
    ),
    isInUnitedStates: countryCode === 'US' || countryCode === 'PR',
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
