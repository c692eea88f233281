// Usage: npm run check:faults -- REFERENCE.geojson[.gz]
// Fails if any point of a fault trace is over MAX_DISTANCE_KM from the reference's nearest fault.

import type { Position } from '@/domain/mapFeatures';
import { densifyLine } from '@/domain/tectonics/boundaryLines';

import { FAULT_TRACES } from './map/faults/faultTraces';
import { getNearestDistanceKm } from './map/getNearestDistanceKm';
import { readGeoJsonFeatures } from './map/readGeoJsonFeatures';

interface LineFeature {
  geometry:
    | { type: 'LineString'; coordinates: Position[] }
    | { type: 'MultiLineString'; coordinates: Position[][] };
}

const MAX_DISTANCE_KM = 30;
const SAMPLE_SPACING_KM = 5;
const SEARCH_RADIUS_KM = 300;

const referencePath = process.argv[2];
if (!referencePath) {
  console.error('Usage: npm run check:faults -- REFERENCE.geojson[.gz]');
  process.exit(2);
}
const referencePoints = readGeoJsonFeatures<LineFeature>(referencePath)
  .flatMap(({ geometry }) =>
    geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates,
  )
  .flatMap(positions => densifyLine(positions, SAMPLE_SPACING_KM));

for (const { id, positions } of FAULT_TRACES) {
  const corners = densifyLine(positions, SEARCH_RADIUS_KM);
  const nearbyPoints = referencePoints.filter(
    point => getNearestDistanceKm(point, corners) < SEARCH_RADIUS_KM,
  );
  const distancesKm = densifyLine(positions, SAMPLE_SPACING_KM).map(point =>
    getNearestDistanceKm(point, nearbyPoints),
  );
  const farthestKm = Math.max(...distancesKm);
  const isWithinLimit = farthestKm <= MAX_DISTANCE_KM;
  console.log(`${isWithinLimit ? 'ok  ' : 'FAIL'} ${id}: at most ${farthestKm.toFixed(1)} km`);
  if (!isWithinLimit) {
    process.exitCode = 1;
  }
}
