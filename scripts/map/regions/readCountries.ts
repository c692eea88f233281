import type { Position } from '@/domain/mapFeatures';

import { isInsidePolygon } from '../isInsidePolygon';
import { readPolygonFeatures, type Polygon, type PolygonFeature } from '../readPolygonFeatures';

export interface CountryProperties {
  ADM0_A3: string;
  /** "-99" for an area without an ISO 3166 code. */
  ISO_A2_EH: string;
  NAME_EN: string;
  NAME_LONG: string;
}

/** Areas that Natural Earth lists apart and ISO 3166 includes in another country. */
const PARENT_CODES: Record<string, string> = {
  BRI: 'BRA',
  CNM: 'CYP',
  CYN: 'CYP',
  ESB: 'CYP',
  IOA: 'AUS',
  KAB: 'KAZ',
  SOL: 'SOM',
  USG: 'CUB',
  WSB: 'CYP',
};

/** Natural Earth has Crimea as a polygon of Russia. In ISO 3166 it is part of Ukraine. */
const CRIMEA_POSITION: Position = [34.1, 44.95];

function getCountryCode(sourceCode: string, polygon: Polygon): string {
  return sourceCode === 'RUS' && isInsidePolygon(CRIMEA_POSITION, polygon)
    ? 'UKR'
    : (PARENT_CODES[sourceCode] ?? sourceCode);
}

/** Natural Earth's polygons, unchanged, regrouped into the countries of ISO 3166. */
export function readCountries(path: string): PolygonFeature<CountryProperties>[] {
  const features = readPolygonFeatures<CountryProperties>(path);
  const parts = features.flatMap(({ properties, polygons }) =>
    polygons.map(polygon => ({ polygon, code: getCountryCode(properties.ADM0_A3, polygon) })),
  );
  return features
    .filter(({ properties }) => !(properties.ADM0_A3 in PARENT_CODES))
    .map(({ properties }) => ({
      properties,
      polygons: parts.filter(part => part.code === properties.ADM0_A3).map(part => part.polygon),
    }));
}
