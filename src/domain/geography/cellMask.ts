import { getLongitudeSpan, type BoundingBox } from '../boundingBox';
import { getDistanceKm, KM_PER_DEGREE, wrapLongitude, type Coordinates } from '../geodesy';
import { clamp } from '../math';

export const CELLS_PER_DEGREE = 10;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
export const ROW_COUNT = 180 * CELLS_PER_DEGREE;

const BLOCK_DEGREES = 10;
const CELLS_PER_BLOCK = BLOCK_DEGREES * CELLS_PER_DEGREE;
export const BLOCK_COUNT = (ROW_COUNT / CELLS_PER_BLOCK) * (COLUMN_COUNT / CELLS_PER_BLOCK);

/** A set of cells of the 0.1° world grid. Row 0 is at the South Pole and column 0 at 180° W. */
export interface CellMask {
  /** The 10° blocks that hold any of the cells. */
  blocks: readonly number[];
  firstRow: number;
  /**
   * For each row, the lengths of its runs, alternately outside and inside the mask. It is text so
   * that only the masks in use take heap.
   */
  runLengthsJson: string;
}

const runLengthsByMask = new WeakMap<CellMask, number[][]>();

function parseRunLengths(mask: CellMask): number[][] {
  const runLengths: number[][] = JSON.parse(mask.runLengthsJson);
  runLengthsByMask.set(mask, runLengths);
  return runLengths;
}

/* eslint-disable no-bitwise -- These run per event, and `Math.floor` is a call without a JIT. */
export function getCellRow(latitude: number): number {
  const row = ((latitude + 90) * CELLS_PER_DEGREE) | 0;
  return row < ROW_COUNT ? row : ROW_COUNT - 1;
}

export function getCellColumn(longitude: number): number {
  return (((longitude + 540) * CELLS_PER_DEGREE) | 0) % COLUMN_COUNT;
}
/* eslint-enable no-bitwise */

export function getBlockIndex({ latitude, longitude }: Coordinates): number {
  const blockRow = Math.floor(getCellRow(latitude) / CELLS_PER_BLOCK);
  const blockColumn = Math.floor(getCellColumn(longitude) / CELLS_PER_BLOCK);
  return blockRow * (COLUMN_COUNT / CELLS_PER_BLOCK) + blockColumn;
}

/** The blocks that `box` overlaps. */
export function getBoxBlocks(box: BoundingBox): number[] {
  const [west, south, , north] = box;
  const sampleRange = (start: number, span: number): number[] =>
    Array.from(
      { length: Math.ceil(span / BLOCK_DEGREES) + 1 },
      (_, index) => start + Math.min(index * BLOCK_DEGREES, span),
    );
  const blocks = sampleRange(south, north - south).flatMap(latitude =>
    sampleRange(west, getLongitudeSpan(box)).map(longitude =>
      getBlockIndex({ latitude, longitude }),
    ),
  );
  return Array.from(new Set(blocks));
}

export function isInsideMask(point: Coordinates, mask: CellMask): boolean {
  const rows = runLengthsByMask.get(mask) ?? parseRunLengths(mask);
  const rowIndex = getCellRow(point.latitude) - mask.firstRow;
  if (rowIndex < 0 || rowIndex >= rows.length) {
    return false;
  }
  const runLengths = rows[rowIndex];
  let remainingColumnCount = getCellColumn(point.longitude);
  for (let index = 0; index < runLengths.length; index += 1) {
    remainingColumnCount -= runLengths[index];
    if (remainingColumnCount < 0) {
      return index % 2 === 1;
    }
  }
  return false;
}

/** Degrees of longitude from `longitude` to the nearest inside run. Infinity if there is none. */
function getLongitudeGap(longitude: number, runLengths: readonly number[]): number {
  let gapDegrees = Infinity;
  let endColumn = 0;
  for (let index = 1; index < runLengths.length; index += 2) {
    endColumn += runLengths[index - 1] + runLengths[index];
    const halfSpan = runLengths[index] / 2 / CELLS_PER_DEGREE;
    const centerLongitude = endColumn / CELLS_PER_DEGREE - 180 - halfSpan;
    const offset = Math.abs(wrapLongitude(longitude - centerLongitude));
    gapDegrees = Math.min(gapDegrees, Math.max(0, offset - halfSpan));
  }
  return gapDegrees;
}

/** 0 inside `mask`, and Infinity when it is empty. */
export function getDistanceToMaskKm(point: Coordinates, mask: CellMask): number {
  const rows = runLengthsByMask.get(mask) ?? parseRunLengths(mask);
  return rows.reduce((nearestKm, runLengths, rowIndex) => {
    const south = (mask.firstRow + rowIndex) / CELLS_PER_DEGREE - 90;
    const latitude = clamp(point.latitude, south, south + 1 / CELLS_PER_DEGREE);
    const northwardKm = Math.abs(latitude - point.latitude) * KM_PER_DEGREE;
    if (northwardKm >= nearestKm || runLengths.length === 0) {
      return nearestKm;
    }
    const longitude = point.longitude + getLongitudeGap(point.longitude, runLengths);
    return Math.min(nearestKm, getDistanceKm(point, { latitude, longitude }));
  }, Infinity);
}
