import type { Position } from '@/domain/mapFeatures';

import { readGeoJsonFeatures } from './readGeoJsonFeatures';

/** The exterior ring, then any holes. Each ring ends with its first position. */
export type Polygon = Position[][];

export interface PolygonFeature<Properties = unknown> {
  properties: Properties;
  polygons: Polygon[];
}

interface GeoJsonFeature<Properties> {
  properties: Properties;
  geometry:
    { type: 'Polygon'; coordinates: Polygon } | { type: 'MultiPolygon'; coordinates: Polygon[] };
}

export function readPolygonFeatures<Properties>(path: string): PolygonFeature<Properties>[] {
  return readGeoJsonFeatures<GeoJsonFeature<Properties>>(path).map(({ properties, geometry }) => ({
    properties,
    polygons: geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  }));
}
