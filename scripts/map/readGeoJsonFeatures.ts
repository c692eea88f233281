import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** Reads a GeoJSON feature collection, gzipped if `path` ends in `.gz`. */
export function readGeoJsonFeatures<Feature>(path: string): Feature[] {
  const bytes = readFileSync(path);
  const { features } = JSON.parse((path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString());
  if (!Array.isArray(features)) {
    throw new TypeError(`${path} must be a GeoJSON feature collection`);
  }
  return features;
}
