// A cell is numbered `row * COLUMN_COUNT + column`.

import type { Coordinates } from '@/domain/geodesy';
import {
  CELLS_PER_DEGREE,
  COLUMN_COUNT,
  getBlockIndex,
  getCellColumn,
  getCellRow,
  ROW_COUNT,
  type CellMask,
} from '@/domain/geography/cellMask';
import type { Position } from '@/domain/mapFeatures';
import { lerp } from '@/domain/math';

import type { Polygon } from '../readPolygonFeatures';

export const CELL_COUNT = ROW_COUNT * COLUMN_COUNT;

const OUTLINE_SPACING_DEGREES = 0.03;

export function getCell([longitude, latitude]: Position): number {
  return getCellRow(Math.max(latitude, -90)) * COLUMN_COUNT + getCellColumn(longitude);
}

export function getCellCenter(cell: number): Coordinates {
  return {
    latitude: (Math.floor(cell / COLUMN_COUNT) + 0.5) / CELLS_PER_DEGREE - 90,
    longitude: ((cell % COLUMN_COUNT) + 0.5) / CELLS_PER_DEGREE - 180,
  };
}

function getEdges(rings: Polygon): [Position, Position][] {
  return rings.flatMap(ring =>
    ring.slice(1).map((end, index): [Position, Position] => [ring[index], end]),
  );
}

/** The first row or column whose center is at least `degrees` from the grid's edge. */
function getFirstCenterIndex(degrees: number): number {
  return Math.ceil(degrees * CELLS_PER_DEGREE - 0.5);
}

/** The cells whose centers are inside `polygon`, by a scanline fill. */
export function getInteriorCells(polygon: Polygon): number[] {
  const crossingCells: number[] = [];
  for (const [[startX, startY], [endX, endY]] of getEdges(polygon)) {
    const endRow = getFirstCenterIndex(Math.max(startY, endY) + 90);
    for (let row = getFirstCenterIndex(Math.min(startY, endY) + 90); row < endRow; row += 1) {
      const { latitude } = getCellCenter(row * COLUMN_COUNT);
      const longitude = lerp(startX, endX, (latitude - startY) / (endY - startY));
      crossingCells.push(row * COLUMN_COUNT + getFirstCenterIndex(longitude + 180));
    }
  }
  // Each row has an even number of crossings, so consecutive pairs never span two rows.
  crossingCells.sort((first, second) => first - second);
  const cells: number[] = [];
  for (let index = 0; index < crossingCells.length; index += 2) {
    for (let cell = crossingCells[index]; cell < crossingCells[index + 1]; cell += 1) {
      cells.push(cell);
    }
  }
  return cells;
}

/** Positions along every ring, at most `OUTLINE_SPACING_DEGREES` apart. */
export function sampleOutline(polygons: readonly Polygon[]): Position[] {
  return getEdges(polygons.flat()).flatMap(([[startX, startY], [endX, endY]]) => {
    const length = Math.ceil(Math.hypot(endX - startX, endY - startY) / OUTLINE_SPACING_DEGREES);
    return Array.from({ length }, (_, index): Position => [
      lerp(startX, endX, index / length),
      lerp(startY, endY, index / length),
    ]);
  });
}

export function encodeCellMask(cells: readonly number[]): CellMask {
  const sortedCells = Array.from(Uint32Array.from(new Set(cells)).sort());
  const firstRow = Math.floor((sortedCells[0] ?? 0) / COLUMN_COUNT);
  const rows: number[][] = [];
  sortedCells.forEach((cell, index) => {
    const runLengths = (rows[Math.floor(cell / COLUMN_COUNT) - firstRow] ??= []);
    const gapLength = cell - sortedCells[index - 1] - 1;
    if (runLengths.length === 0) {
      runLengths.push(cell % COLUMN_COUNT, 1);
    } else if (gapLength > 0) {
      runLengths.push(gapLength, 1);
    } else {
      runLengths[runLengths.length - 1] += 1;
    }
  });
  return {
    blocks: [...new Set(sortedCells.map(cell => getBlockIndex(getCellCenter(cell))))],
    firstRow,
    runLengthsJson: JSON.stringify(Array.from(rows, runLengths => runLengths ?? [])),
  };
}
