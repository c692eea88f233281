import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { Position } from '@/domain/mapFeatures';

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

/** Reads a GeoJSON collection of polygons, gzipped if `path` ends in `.gz`. */
export function readPolygonFeatures<Properties>(path: string): PolygonFeature<Properties>[] {
  const bytes = readFileSync(path);
  const text = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
  const features: GeoJsonFeature<Properties>[] = JSON.parse(text).features;
  return features.map(({ properties, geometry }) => ({
    properties,
    polygons: geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  }));
}
