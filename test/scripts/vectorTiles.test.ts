import type { Position } from '@/domain/mapFeatures';
import { parseVectorTile } from '@/globe/map/vector/vectorTileFormat';

import { getSignedArea, simplifyPolyline } from '../../scripts/map/polylines';
import { createTileEncoder } from '../../scripts/map/vectors/createTileEncoder';
import { decodeLayer } from '../globe/map/decodeVectorTile';

/** From 0° to 5.625° in longitude and latitude. */
const TILE = { level: 3, column: 32, row: 15 };

function createBox(west: number, south: number, east: number, north: number): Position[] {
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

function encodeLand(rings: Position[][], tile = TILE) {
  return decodeLayer(createTileEncoder({ land: { polygons: [rings] } })(tile), 'land');
}

function getArea(triangles: Position[][]) {
  return triangles.reduce((sum, ring) => sum + Math.abs(getSignedArea(ring)), 0);
}

function getLength(segments: Position[][]) {
  return segments.reduce((sum, [[x1, y1], [x2, y2]]) => sum + Math.hypot(x2 - x1, y2 - y1), 0);
}

describe('createTileEncoder', () => {
  it('fills a polygon but not its hole', () => {
    const { triangles } = encodeLand([createBox(0.2, 0.2, 1.2, 1.2), createBox(0.5, 0.5, 1, 1)]);

    expect(getArea(triangles)).toBeCloseTo(0.75, 3);
  });

  it('strokes no edge where a polygon is clipped', () => {
    expect(encodeLand([createBox(-10, -10, 10, 10)]).segments).toEqual([]);
  });

  it('strokes three sides of an island that is cut at 180°', () => {
    const { segments } = encodeLand([createBox(179, 0.2, 180, 1.2)], { ...TILE, column: 63 });

    expect(getLength(segments)).toBeCloseTo(3, 1);
  });

  it('fills a polygon that has more points than one batch can index', () => {
    const ring = Array.from({ length: 3001 }, (_, index): Position => {
      const angle = (2 * Math.PI * (index % 3000)) / 3000;
      return [0.7 + 0.5 * Math.cos(angle), 0.7 + 0.5 * Math.sin(angle)];
    });

    expect(getArea(encodeLand([ring]).triangles)).toBeCloseTo(Math.PI / 4, 1);
  });

  it('splits a line between cells with no gap or overlap', () => {
    const words = createTileEncoder({ road: { lines: [createBox(1, 1, 5, 5)] } })(TILE);

    expect(getLength(decodeLayer(words, 'road').segments)).toBeCloseTo(16, 2);
  });

  it('gives a listed cell a batch even without geometry', () => {
    const words = createTileEncoder({})({ level: 1, column: 8, row: 3 }, [TILE]);

    expect(parseVectorTile(words).map(batch => batch.tile)).toEqual([TILE]);
  });
});

describe('simplifyPolyline', () => {
  it('keeps a point on 180°, so that the cut edge stays on the meridian', () => {
    // prettier-ignore
    const positions: Position[] = [[-180, 69], [-180, 65.001], [-179.999, 65], [-178, 65]];

    expect(simplifyPolyline(positions, () => 1)).toContainEqual([-180, 65.001]);
  });
});
