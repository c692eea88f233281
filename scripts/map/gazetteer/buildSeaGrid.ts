import { CELLS_PER_DEGREE, COLUMN_COUNT } from '@/domain/geography/cellMask';
import type { TownMetadata } from '@/domain/geography/TownTable';

import { readPolygonFeatures } from '../readPolygonFeatures';
import { createTranslatedName, type NameColumns } from '../regions/areaNames';
import { getInteriorCells } from '../regions/cellGrid';

export interface SeaGrid extends Pick<TownMetadata, 'seas'> {
  /** An index of `seas` for each 1° cell, in rows from the South Pole and 180° W. */
  seaGrid: Uint16Array;
}

/** Each cell takes the smallest named marine area at its center. */
export function buildSeaGrid(marineAreasPath: string): SeaGrid {
  const areas = readPolygonFeatures<NameColumns>(marineAreasPath)
    .map(({ properties, polygons }) => ({ properties, cells: polygons.flatMap(getInteriorCells) }))
    .sort((first, second) => second.cells.length - first.cells.length);
  const seas: SeaGrid['seas'] = [null];
  const seaGrid = new Uint16Array(360 * 180);

  for (const { properties, cells } of areas) {
    if (!properties.name_en) {
      continue;
    }
    for (const cell of cells) {
      const row = Math.floor(cell / COLUMN_COUNT) / CELLS_PER_DEGREE - 0.5;
      const column = (cell % COLUMN_COUNT) / CELLS_PER_DEGREE - 0.5;
      if (Number.isInteger(row) && Number.isInteger(column)) {
        seaGrid[row * 360 + column] = seas.length;
      }
    }
    seas.push(createTranslatedName(properties.name_en, language => properties[`name_${language}`]));
  }
  return { seas, seaGrid };
}
