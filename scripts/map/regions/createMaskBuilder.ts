import { isInsideBox, type BoundingBox } from '@/domain/boundingBox';
import type { Region } from '@/domain/geography/region';

import type { PolygonFeature } from '../readPolygonFeatures';
import { CELL_COUNT, encodeCellMask, getCell, getCellCenter, sampleOutline } from './cellGrid';
import { computeDistanceField, type DistanceField } from './computeDistanceField';

// The membership rule's parameters. docs/geography.md explains them.
const MAX_DISTANCE_KM = 400;
const NEAREST_LAND_FACTOR = 1.25;
const BORDER_MARGIN_KM = 20;

export type RegionMasks = Pick<Region, 'memberCells' | 'landCells'>;

export interface MaskBuilder {
  buildAreaMasks: (area: PolygonFeature) => RegionMasks;
  buildZoneMasks: (box: BoundingBox) => RegionMasks;
}

function isMember(distanceKm: number, nearestLandKm: number): boolean {
  return distanceKm <= NEAREST_LAND_FACTOR * nearestLandKm + BORDER_MARGIN_KM;
}

/** `countries` must cover all land. */
export function createMaskBuilder(countries: readonly PolygonFeature[]): MaskBuilder {
  const countryFields = new Map(
    countries.map(country => [country, computeDistanceField(country.polygons, MAX_DISTANCE_KM)]),
  );
  const nearestLandKm = new Float32Array(CELL_COUNT).fill(Infinity);
  for (const { cells, distancesKm } of countryFields.values()) {
    cells.forEach((cell, index) => {
      nearestLandKm[cell] = Math.min(nearestLandKm[cell], distancesKm[index]);
    });
  }

  /** Includes the sea cells that the coast crosses, so that no small island is lost. */
  function getLandCells(area: PolygonFeature, { cells, distancesKm }: DistanceField): number[] {
    const outlineCells = [...new Set(sampleOutline(area.polygons).map(getCell))];
    const landCells = cells
      .filter((_, index) => distancesKm[index] === 0)
      .concat(outlineCells.filter(cell => nearestLandKm[cell] > 0));
    // An enclave such as the Vatican holds no cell's center and has no coast.
    return landCells.length > 0 ? landCells : outlineCells;
  }

  const worldLandCells = [...countryFields].flatMap(([area, field]) => getLandCells(area, field));

  return {
    buildAreaMasks: area => {
      const field = countryFields.get(area) ?? computeDistanceField(area.polygons, MAX_DISTANCE_KM);
      const { cells, distancesKm } = field;
      return {
        memberCells: encodeCellMask(
          cells.filter((cell, index) => isMember(distancesKm[index], nearestLandKm[cell])),
        ),
        landCells: encodeCellMask(getLandCells(area, field)),
      };
    },
    buildZoneMasks: box => ({
      memberCells: null,
      landCells: encodeCellMask(
        worldLandCells.filter(cell => isInsideBox(getCellCenter(cell), box)),
      ),
    }),
  };
}
