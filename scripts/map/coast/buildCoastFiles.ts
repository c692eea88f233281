import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { KM_PER_DEGREE, type Coordinates } from '@/domain/geodesy';
import {
  MAX_SEA_DISTANCE_KM,
  WARNING_CENTER_URLS,
  type CoastGrid,
  type WarningCenterId,
} from '@/domain/impact/coastAdvice';

import type { SourcePaths } from '../buildOptions';
import { createDataFile, type OutputFile } from '../outputFile';
import { readPolygonFeatures } from '../readPolygonFeatures';
import { findNearestSeaIndex, rasterizeSeas, SAMPLE_DEGREES } from './seaRaster';
import {
  findRegionalCenter,
  NATIONAL_BOUNDS,
  NATIONAL_CENTERS,
  NATIONAL_RANGE_KM,
} from './warningAreas';

const CELL_DEGREES = 0.2;
/** Half the diagonals of a cell and of a sample, so that rounding errs towards giving advice. */
const MARGIN_KM = (CELL_DEGREES + SAMPLE_DEGREES) * Math.SQRT1_2 * KM_PER_DEGREE;
const CENTER_IDS = [null, ...(Object.keys(WARNING_CENTER_URLS) as WarningCenterId[])];
const INLAND_LETTER = 'z';

function getLetter(centerId: WarningCenterId | null): string {
  return String.fromCharCode('a'.charCodeAt(0) + CENTER_IDS.indexOf(centerId));
}

function createNationalLookup(
  countriesPath: string,
): (point: Coordinates) => WarningCenterId | null {
  const vertices = readPolygonFeatures<{ ISO_A2_EH: string }>(countriesPath).flatMap(
    ({ properties, polygons }) =>
      polygons.flat(2).map(position => ({ position, countryCode: properties.ISO_A2_EH })),
  );
  const index = new KDBush(vertices.length);
  vertices.forEach(({ position }) => index.add(position[0], position[1]));
  index.finish();

  return ({ latitude, longitude }) => {
    const { west, east, south, north } = NATIONAL_BOUNDS;
    if (longitude < west || longitude > east || latitude < south || latitude > north) {
      return null;
    }
    const [vertexIndex] = around(index, longitude, latitude, 1, NATIONAL_RANGE_KM);
    return NATIONAL_CENTERS[vertices[vertexIndex]?.countryCode] ?? null;
  };
}

/** Marks each cell at or near the sea with its tsunami warning center. */
export async function buildCoastFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const seas = readPolygonFeatures<{ name: string; featurecla: string }>(paths.marineAreas).filter(
    ({ properties }) => properties.featurecla !== 'river',
  );
  const raster = rasterizeSeas(seas);
  const findNationalCenter = createNationalLookup(paths.countries);

  function getCellLetter(row: number, column: number): string {
    const point = {
      latitude: 90 - (row + 0.5) * CELL_DEGREES,
      longitude: (column + 0.5) * CELL_DEGREES - 180,
    };
    const seaIndex = findNearestSeaIndex(raster, point, MAX_SEA_DISTANCE_KM + MARGIN_KM);
    if (seaIndex === null) {
      return INLAND_LETTER;
    }
    const seaName = seas[seaIndex].properties.name;
    return getLetter(findNationalCenter(point) ?? findRegionalCenter(seaName, point));
  }

  const coastGrid: CoastGrid = {
    rows: Array.from({ length: 180 / CELL_DEGREES }, (_row, row) =>
      Array.from({ length: 360 / CELL_DEGREES }, (_cell, column) => getCellLetter(row, column))
        .join('')
        .replace(/(.)\1*/g, (run, letter) => `${letter}${run.length}`),
    ),
    adviceByLetter: Object.fromEntries(
      CENTER_IDS.map(centerId => [getLetter(centerId), { centerId }]),
    ),
  };
  return [createDataFile('coastGrid', { coastGrid })];
}
