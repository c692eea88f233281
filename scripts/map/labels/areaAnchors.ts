import { createCanvas, Path2D } from '@napi-rs/canvas';

import { KM_PER_DEGREE } from '@/domain/geodesy';
import { clamp, toRadians } from '@/domain/math';
import type { AreaAnchor } from '@/globe/map/labels/AreaTable';

import type { Polygon } from '../readPolygonFeatures';

/** Square cells of longitude and latitude, in rows from the south. */
interface Grid {
  west: number;
  south: number;
  cellDegrees: number;
  width: number;
  height: number;
}

const MAX_GRID_SIZE = 400;
const MIN_CELL_DEGREES = 0.01;
/** An anchor needs half of its polygon's largest clearance, within these limits. */
const MIN_CLEARANCE_LIMITS_KM = [3, 24] as const;
/** Anchors far from an edge are sparser: their spacing is this share of their clearance. */
const SPACING_CLEARANCE_RATIO = 0.6;
const MAX_SPACING_KM = 400;

/** With longitude as x and latitude as y. */
export function createPolygonPath(polygon: Polygon): Path2D {
  return new Path2D(polygon.map(ring => `M${ring.join('L')}Z`).join(''));
}

/** Covers `path`, with an empty cell on each side. */
function createGrid(path: Path2D): Grid {
  const [west, south, east, north] = path.getBounds();
  const cellDegrees = Math.max(
    MIN_CELL_DEGREES,
    Math.sqrt((east - west) * (north - south)) / MAX_GRID_SIZE,
  );
  return {
    west: west - cellDegrees,
    south: south - cellDegrees,
    cellDegrees,
    width: Math.ceil((east - west) / cellDegrees) + 2,
    height: Math.ceil((north - south) / cellDegrees) + 2,
  };
}

function getCellWidthKm({ south, cellDegrees }: Grid, row: number): number {
  return cellDegrees * KM_PER_DEGREE * Math.cos(toRadians(south + (row + 0.5) * cellDegrees));
}

/** Each cell's distance to the outside of `path` or to `excludedPaths`, by a chamfer transform. */
function computeClearancesKm(
  grid: Grid,
  path: Path2D,
  excludedPaths: readonly Path2D[],
): Float32Array {
  const { west, south, cellDegrees, width, height } = grid;
  const context = createCanvas(width, height).getContext('2d');
  context.scale(1 / cellDegrees, 1 / cellDegrees);
  context.translate(-west, -south);
  context.fill(path, 'evenodd');
  context.globalCompositeOperation = 'destination-out';
  excludedPaths.forEach(excludedPath => context.fill(excludedPath, 'evenodd'));
  const pixels = context.getImageData(0, 0, width, height).data;
  const clearances = new Float32Array(width * height).map((_, cell) =>
    pixels[4 * cell + 3] > 127 ? Infinity : 0,
  );

  const cellHeightKm = cellDegrees * KM_PER_DEGREE;
  for (const step of [1, -1]) {
    for (let row = step > 0 ? 1 : height - 2; row > 0 && row < height - 1; row += step) {
      const cellWidthKm = getCellWidthKm(grid, row);
      const diagonalKm = Math.hypot(cellWidthKm, cellHeightKm);
      for (
        let column = step > 0 ? 1 : width - 2;
        column > 0 && column < width - 1;
        column += step
      ) {
        const cell = row * width + column;
        const previousRowCell = cell - step * width;
        clearances[cell] = Math.min(
          clearances[cell],
          clearances[cell - step] + cellWidthKm,
          clearances[previousRowCell] + cellHeightKm,
          Math.min(clearances[previousRowCell - 1], clearances[previousRowCell + 1]) + diagonalKm,
        );
      }
    }
  }
  return clearances;
}

/** Sets `values` to 0 within `radiusKm` of a cell. */
function clearDisc(values: Float32Array, grid: Grid, cell: number, radiusKm: number): void {
  const { width, height, cellDegrees } = grid;
  const centerColumn = cell % width;
  for (let row = 0; row < height; row++) {
    const offsetKm = (row - Math.floor(cell / width)) * cellDegrees * KM_PER_DEGREE;
    if (Math.abs(offsetKm) <= radiusKm) {
      const halfCount = Math.round(
        Math.sqrt(radiusKm ** 2 - offsetKm ** 2) / getCellWidthKm(grid, row),
      );
      const startColumn = Math.max(0, centerColumn - halfCount);
      const endColumn = Math.min(width, centerColumn + halfCount + 1);
      values.subarray(row * width, (row + 1) * width).fill(0, startColumn, endColumn);
    }
  }
}

/** Anchors all over `path`, so that a name can show wherever enough of the area is in view. */
export function createAreaAnchors(
  areaIndex: number,
  path: Path2D,
  excludedPaths: readonly Path2D[],
): AreaAnchor[] {
  const grid = createGrid(path);
  const clearances = computeClearancesKm(grid, path, excludedPaths);
  const maxClearanceKm = clearances.reduce((maximum, value) => Math.max(maximum, value));
  const minClearanceKm = clamp(maxClearanceKm / 2, ...MIN_CLEARANCE_LIMITS_KM);
  // A large area has a long edge, along which its anchors would outnumber all the others.
  const minSpacingKm = Math.min(SPACING_CLEARANCE_RATIO * maxClearanceKm, 3 * minClearanceKm);
  const cells = new Uint32Array(clearances.length)
    .map((_, cell) => cell)
    .filter(cell => clearances[cell] >= minClearanceKm)
    .sort((first, second) => clearances[second] - clearances[first]);

  const anchors: AreaAnchor[] = [];
  for (const cell of cells) {
    const clearanceKm = clearances[cell];
    if (clearanceKm > 0) {
      anchors.push({
        areaIndex,
        clearanceKm,
        longitude: grid.west + ((cell % grid.width) + 0.5) * grid.cellDegrees,
        latitude: grid.south + (Math.floor(cell / grid.width) + 0.5) * grid.cellDegrees,
      });
      const spacingKm = clamp(SPACING_CLEARANCE_RATIO * clearanceKm, minSpacingKm, MAX_SPACING_KM);
      clearDisc(clearances, grid, cell, spacingKm);
    }
  }
  return anchors;
}
