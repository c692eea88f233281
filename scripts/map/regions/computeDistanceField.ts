import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { COLUMN_COUNT, ROW_COUNT } from '@/domain/geography/cellMask';
import { toRadians } from '@/domain/math';

import type { Polygon } from '../readPolygonFeatures';
import { CELL_COUNT, getCell, getCellCenter, getInteriorCells, sampleOutline } from './cellGrid';

/** Parallel arrays. The distance is from a cell's center to the polygons, and 0 inside them. */
export interface DistanceField {
  cells: number[];
  distancesKm: number[];
}

function getTrigonometry(degrees: number): { sine: number; cosine: number } {
  return { sine: Math.sin(toRadians(degrees)), cosine: Math.cos(toRadians(degrees)) };
}

const ROW_ANGLES = Array.from({ length: ROW_COUNT }, (_, row) =>
  getTrigonometry(getCellCenter(row * COLUMN_COUNT).latitude),
);
const COLUMN_ANGLES = Array.from({ length: COLUMN_COUNT }, (_, column) =>
  getTrigonometry(getCellCenter(column).longitude),
);

/**
 * Covers the cells within `maxDistanceKm` of `polygons`. Each cell passes its nearest outline
 * sample to its neighbors, breadth first. Arcs are compared by cosine, which needs no trigonometry.
 */
export function computeDistanceField(
  polygons: readonly Polygon[],
  maxDistanceKm: number,
): DistanceField {
  const minCosine = Math.cos(maxDistanceKm / EARTH_RADIUS_KM);
  const outline = sampleOutline(polygons);
  const samples = outline.map(position => position.map(getTrigonometry));
  const arcCosines = new Float64Array(CELL_COUNT);
  const cells = polygons.flatMap(getInteriorCells);
  for (const cell of cells) {
    arcCosines[cell] = 1;
  }
  // A Map iterates over entries added during the loop, so it is a queue without duplicates.
  const queuedSampleIndices = new Map<number, number>();

  function updateCell(row: number, column: number, sampleIndex: number): void {
    const [longitude, latitude] = samples[sampleIndex];
    const { sine, cosine } = COLUMN_ANGLES[column];
    const longitudeCosine = cosine * longitude.cosine + sine * longitude.sine;
    const arcCosine =
      ROW_ANGLES[row].sine * latitude.sine +
      ROW_ANGLES[row].cosine * latitude.cosine * longitudeCosine;
    const cell = row * COLUMN_COUNT + column;
    if (arcCosine >= minCosine && arcCosine > arcCosines[cell]) {
      if (arcCosines[cell] === 0) {
        cells.push(cell);
      }
      arcCosines[cell] = arcCosine;
      queuedSampleIndices.set(cell, sampleIndex);
    }
  }

  function updateNeighborhood(cell: number, sampleIndex: number): void {
    const centerRow = Math.floor(cell / COLUMN_COUNT);
    const lastRow = Math.min(centerRow + 1, ROW_COUNT - 1);
    for (let row = Math.max(centerRow - 1, 0); row <= lastRow; row += 1) {
      for (let offset = -1; offset <= 1; offset += 1) {
        updateCell(row, (cell + offset + COLUMN_COUNT) % COLUMN_COUNT, sampleIndex);
      }
    }
  }

  outline.forEach((position, sampleIndex) => updateNeighborhood(getCell(position), sampleIndex));
  queuedSampleIndices.forEach((sampleIndex, cell) => {
    queuedSampleIndices.delete(cell);
    updateNeighborhood(cell, sampleIndex);
  });
  const distancesKm = cells.map(cell => Math.acos(Math.min(arcCosines[cell], 1)) * EARTH_RADIUS_KM);
  return { cells, distancesKm };
}
