import type { Feature, Geometry } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import type { Position } from '@/domain/mapFeatures';
import { toDegrees, toRadians } from '@/domain/math';
import { getColumnCount, type Tile } from '@/globe/map/tiles/tileGrid';
import { TILE_EXTENT } from '@/globe/map/vector/vectorTileFormat';

import type { LayerGeometry } from './readVectorSources';

/** For each feature in `tile`, its lines or rings, in coordinates from 0 to `TILE_EXTENT`. */
export type TileClipper = (tile: Tile) => Position[][][];

/** Polygons overlap their neighbors, so that no crack opens between tiles. */
const POLYGON_BUFFER = TILE_EXTENT / 256;
/** Polygons that the source cuts at 180° overlap too. */
const CUT_LONGITUDE = 180.001;

/**
 * geojson-vt projects to Web Mercator, which has no poles. Applying the inverse first makes its
 * square equirectangular, with the Earth in the middle half of its rows.
 */
function cancelMercator([longitude, latitude]: Position): number[] {
  return [
    Math.abs(longitude) === 180 ? Math.sign(longitude) * CUT_LONGITUDE : longitude,
    toDegrees(Math.atan(Math.sinh(toRadians(latitude)))),
  ];
}

function createFeature(geometry: Geometry): Feature {
  return { type: 'Feature', properties: null, geometry };
}

export function createTileClipper(geometry: LayerGeometry): TileClipper {
  const features =
    'lines' in geometry
      ? geometry.lines.map(line =>
          createFeature({ type: 'LineString', coordinates: line.map(cancelMercator) }),
        )
      : geometry.polygons.map(rings =>
          createFeature({
            type: 'Polygon',
            coordinates: rings.map(ring => ring.map(cancelMercator)),
          }),
        );
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: TILE_EXTENT, tolerance: 0, buffer: 'lines' in geometry ? 0 : POLYGON_BUFFER },
  );

  return ({ level, column, row }) => {
    const columnCount = getColumnCount(level);
    const tile = tileIndex.getTile(Math.log2(columnCount), column, row + columnCount / 4);
    return tile?.features.map(feature => feature.geometry as Position[][]) ?? [];
  };
}
