import type { BoundingBox } from '../boundingBox';
import { createShaking, type Shaking } from '../event/shaking';
import { wrapLongitude } from '../geodesy';
import type { Gazetteer } from '../geography/Gazetteer';
import type { Town } from '../geography/TownTable';
import { lerp } from '../math';
import { GRID_STEPS_PER_LEVEL, sampleIntensityGrid, type IntensityGrid } from './intensityGrid';

export interface TownShaking {
  town: Town;
  shaking: Shaking;
}

const MAIN_TOWN_COUNT = 5;
const CANDIDATE_COUNT = 200;
const MIN_LISTED_INTENSITY = 4;

/** Encloses every cell that has a node of `minIntensity` or more. */
function findShakenBox(grid: IntensityGrid, minIntensity: number): BoundingBox | null {
  const { values, columnCount, rowCount } = grid;
  const minValue = minIntensity * GRID_STEPS_PER_LEVEL;
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] >= minValue) {
      columns.add(index % columnCount);
      rows.add(Math.floor(index / columnCount));
    }
  }
  if (rows.size === 0) {
    return null;
  }
  const getLongitude = (column: number): number =>
    wrapLongitude(lerp(grid.west, grid.east, column / (columnCount - 1)));
  const getLatitude = (row: number): number => lerp(grid.south, grid.north, row / (rowCount - 1));
  return [
    getLongitude(Math.min(...columns) - 1),
    getLatitude(Math.min(...rows) - 1),
    getLongitude(Math.max(...columns) + 1),
    getLatitude(Math.max(...rows) + 1),
  ];
}

/**
 * The most populous towns in the two levels up to `peakIntensity`, hardest shaken first.
 * When those levels have no town, the next lower level that has one.
 */
export function findMainTowns(
  gazetteer: Pick<Gazetteer, 'findLargestTownsInBox'>,
  grid: IntensityGrid,
  peakIntensity: number,
): TownShaking[] {
  const firstIntensity = Math.max(Math.round(peakIntensity) - 1, MIN_LISTED_INTENSITY);
  for (let intensity = firstIntensity; intensity >= MIN_LISTED_INTENSITY; intensity -= 1) {
    const minIntensity = intensity - 0.5;
    const box = findShakenBox(grid, minIntensity);
    const candidates = box ? gazetteer.findLargestTownsInBox(box, CANDIDATE_COUNT) : [];
    const towns = candidates.flatMap(town => {
      const shaking = createShaking(sampleIntensityGrid(grid, town), 'modeled');
      return shaking && shaking.intensity >= minIntensity && town.population > 0
        ? { town, shaking }
        : [];
    });
    if (towns.length > 0) {
      return towns
        .slice(0, MAIN_TOWN_COUNT)
        .sort((first, second) => second.shaking.intensity - first.shaking.intensity);
    }
  }
  return [];
}
