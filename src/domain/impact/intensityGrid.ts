import { wrapLongitude, type Coordinates } from '../geodesy';
import { lerp } from '../math';

/** USGS publishes a grid's intensities with one decimal. */
export const GRID_STEPS_PER_LEVEL = 10;

/** A ShakeMap. The bounds are the outermost nodes, and `east` exceeds 180 across the antimeridian. */
export interface IntensityGrid {
  west: number;
  east: number;
  south: number;
  north: number;
  columnCount: number;
  rowCount: number;
  /** Intensity × `GRID_STEPS_PER_LEVEL`, in rows from south to north. */
  values: Uint8Array;
}

/** Bilinear interpolation. Null outside the grid, where the intensity is unknown. */
export function sampleIntensityGrid(grid: IntensityGrid, point: Coordinates): number | null {
  const { west, east, south, north, columnCount, rowCount, values } = grid;
  const xFraction = 0.5 + wrapLongitude(point.longitude - (west + east) / 2) / (east - west);
  const yFraction = (point.latitude - south) / (north - south);
  if (xFraction < 0 || xFraction > 1 || yFraction < 0 || yFraction > 1) {
    return null;
  }
  const x = xFraction * (columnCount - 1);
  const y = yFraction * (rowCount - 1);
  const column = Math.min(Math.floor(x), columnCount - 2);
  const row = Math.min(Math.floor(y), rowCount - 2);
  const southIndex = row * columnCount + column;
  const northIndex = southIndex + columnCount;
  const southValue = lerp(values[southIndex], values[southIndex + 1], x - column);
  const northValue = lerp(values[northIndex], values[northIndex + 1], x - column);
  return lerp(southValue, northValue, y - row) / GRID_STEPS_PER_LEVEL;
}
