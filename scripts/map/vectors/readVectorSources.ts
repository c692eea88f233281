import type { Position } from '@/domain/mapFeatures';
import type { VectorLayer } from '@/globe/map/vector/vectorTileFormat';

import type { SourcePaths } from '../buildOptions';
import { getRingAreaKm2, interpolatePosition, simplifyPolyline } from '../polylines';
import { readGeoJsonFeatures } from '../readGeoJsonFeatures';
import { readPolygonFeatures, type Polygon } from '../readPolygonFeatures';
import { readCountryBorders } from './countryBorders';

export type LayerGeometry = { lines: Position[][] } | { polygons: Polygon[] };
export type VectorSources = Partial<Record<VectorLayer, LayerGeometry>>;

interface LineFeature {
  properties: { type?: string; featurecla?: string };
  geometry:
    | { type: 'LineString'; coordinates: Position[] }
    | { type: 'MultiLineString'; coordinates: Position[][] };
}

const HIGHWAY_TYPES = ['Major Highway', 'Beltway', 'Bypass'];
const FINE_TOLERANCE_KM = 0.1;
const COARSE_TOLERANCE_KM = 1.3;
/** A quarter of all coastline points lie beyond this latitude, where few people live. */
const POLAR_LATITUDE = 67;
const POLAR_TOLERANCE_KM = 0.5;
const CORNER_CUT_RATIOS = [0.25, 0.75];
const MIN_RING_LENGTH = 4;

function getLines(features: readonly LineFeature[]): Position[][] {
  return features.flatMap(({ geometry }) =>
    geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates,
  );
}

function readPolygons(path: string): Polygon[] {
  return readPolygonFeatures(path).flatMap(feature => feature.polygons);
}

/** One step of Chaikin's corner cutting. */
function cutCorners(ring: readonly Position[]): Position[] {
  const positions = ring
    .slice(1)
    .flatMap((end, index) =>
      CORNER_CUT_RATIOS.map(ratio => interpolatePosition(ring[index], end, ratio)),
    );
  return [...positions, positions[0]];
}

/** Only polygons are rounded here: the stroke shader rounds lines. */
function readRoundedPolygons(path: string): Polygon[] {
  return readPolygons(path).map(rings => rings.map(ring => cutCorners(cutCorners(ring))));
}

function simplifyGeometry(geometry: LayerGeometry, toleranceKm: number): LayerGeometry {
  const simplifyLine = (positions: Position[]): Position[] =>
    simplifyPolyline(positions, latitude =>
      Math.abs(latitude) > POLAR_LATITUDE ? Math.max(toleranceKm, POLAR_TOLERANCE_KM) : toleranceKm,
    );
  if ('lines' in geometry) {
    return { lines: geometry.lines.map(simplifyLine) };
  }
  const isVisibleRing = (ring: Position[]): boolean =>
    ring.length >= MIN_RING_LENGTH && getRingAreaKm2(ring) > (2 * toleranceKm) ** 2;
  const polygons = geometry.polygons
    .map(rings => rings.map(simplifyLine))
    .filter(([exteriorRing]) => isVisibleRing(exteriorRing))
    .map(rings => rings.filter(isVisibleRing));
  return { polygons };
}

function simplifySources(sources: VectorSources, toleranceKm: number): VectorSources {
  return Object.fromEntries(
    Object.entries(sources).map(([layer, geometry]) => [
      layer,
      simplifyGeometry(geometry, toleranceKm),
    ]),
  );
}

/** The geometry of each level of detail, in longitude and latitude. */
export function readVectorSources(paths: SourcePaths): Record<'coarse' | 'fine', VectorSources> {
  const roads = readGeoJsonFeatures<LineFeature>(paths.roads);
  const isHighway = ({ properties }: LineFeature): boolean =>
    HIGHWAY_TYPES.includes(properties.type ?? '');
  const rivers = readGeoJsonFeatures<LineFeature>(paths.rivers).filter(
    ({ properties }) => properties.featurecla !== 'Lake Centerline',
  );
  const majorSources: VectorSources = {
    land: { polygons: readPolygons(paths.land) },
    lake: { polygons: readRoundedPolygons(paths.lakes) },
    urban: { polygons: readRoundedPolygons(paths.urbanAreas) },
    river: { lines: getLines(rivers) },
    highway: { lines: getLines(roads.filter(isHighway)) },
    country: { lines: readCountryBorders(paths) },
  };
  const minorSources: VectorSources = {
    road: { lines: getLines(roads.filter(road => !isHighway(road))) },
    province: { lines: getLines(readGeoJsonFeatures(paths.provinceBorders)) },
  };
  return {
    coarse: simplifySources(majorSources, COARSE_TOLERANCE_KM),
    fine: simplifySources({ ...majorSources, ...minorSources }, FINE_TOLERANCE_KM),
  };
}
