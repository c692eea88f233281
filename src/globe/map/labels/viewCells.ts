import type { Vector3 } from 'three/webgpu';

import type { BoundingBox } from '@/domain/boundingBox';
import { EARTH_RADIUS_KM, KM_PER_DEGREE, type Coordinates } from '@/domain/geodesy';
import { toRadians } from '@/domain/math';
import type { Steps } from '@/scheduling/steps';

import { unprojectPoint } from '../../camera/projection';
import { getFocalLength, getUnobscuredSize } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import { toWorldPosition } from '../../worldSpace';

/** On screen, a cell spans from this size to twice this size. */
export const MIN_CELL_POINTS = 140;
/** Keeps labels off the limb, where the ground is too foreshortened to name. */
export const MIN_FACING_COSINE = 0.28;

/** In points per Earth radius. */
const MAX_WHOLE_EARTH_SCALE = 430;

const SAMPLE_SPACING_POINTS = 100;
const MAX_CACHED_CELL_COUNT = 200;

/** A roughly square part of the Earth, whose label candidates are read together and cached. */
export interface ViewCell {
  key: string;
  /** It never crosses 180°. */
  box: BoundingBox;
  sizeKm: number;
}

/** The whole Earth names only its largest plates and the pins. */
export function isWholeEarthView({ pointsPerUnit }: GlobeFrame): boolean {
  return pointsPerUnit < MAX_WHOLE_EARTH_SCALE;
}

/** The scale at the sea-level `position`, with foreshortening. It is 0 on the limb and beyond. */
export function getPointsPerKm(position: Vector3, { camera, viewport }: GlobeFrame): number {
  const distance = position.distanceTo(camera.position);
  const facingCosine = (position.dot(camera.position) - 1) / distance;
  return facingCosine < MIN_FACING_COSINE
    ? 0
    : (getFocalLength(viewport) * Math.sqrt(facingCosine)) / (distance * EARTH_RADIUS_KM);
}

function getCell({ latitude, longitude }: Coordinates, pointsPerKm: number): ViewCell {
  const minDegrees = MIN_CELL_POINTS / pointsPerKm / KM_PER_DEGREE;
  const rowCount = 2 ** Math.max(1, Math.floor(Math.log2(180 / minDegrees)));
  const height = 180 / rowCount;
  const row = Math.min(Math.floor((latitude + 90) / height), rowCount - 1);
  const south = row * height - 90;
  const columnCount = Math.ceil(2 * rowCount * Math.cos(toRadians(south + height / 2)));
  const width = 360 / columnCount;
  const column = Math.floor((longitude + 180) / width) % columnCount;
  const west = column * width - 180;
  return {
    key: `${rowCount}/${row}/${column}`,
    box: [west, south, west + width, south + height],
    sizeKm: height * KM_PER_DEGREE,
  };
}

/** The cells under a grid of points in the unobscured view. Distant ground gets larger cells. */
export function findViewCells(frame: GlobeFrame): ViewCell[] {
  if (isWholeEarthView(frame)) {
    return [];
  }
  const { pose, viewport } = frame;
  const { width, height } = getUnobscuredSize(viewport);
  const columnCount = Math.ceil(width / SAMPLE_SPACING_POINTS);
  const rowCount = Math.ceil(height / SAMPLE_SPACING_POINTS);
  const cellsByKey = new Map<string, ViewCell>();
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      const ground = unprojectPoint(pose, viewport, {
        x: viewport.insets.left + (column * width) / columnCount,
        y: viewport.insets.top + (row * height) / rowCount,
      });
      const pointsPerKm = ground ? getPointsPerKm(toWorldPosition(ground), frame) : 0;
      if (ground && pointsPerKm > 0) {
        const cell = getCell(ground, pointsPerKm);
        cellsByKey.set(cell.key, cell);
      }
    }
  }
  return [...cellsByKey.values()];
}

/** The items of the most recently used cells. */
export class CellCache<Item> {
  private readonly itemsByKey = new Map<string, Item[]>();

  constructor(private readonly readItems: (cell: ViewCell) => Item[]) {}

  /** Reads one missing cell in each step, since a zoom replaces all the cells at once. */
  *loadCells(cells: readonly ViewCell[]): Steps {
    for (const cell of cells.filter(({ key }) => !this.itemsByKey.has(key))) {
      yield;
      this.getItems([cell]);
    }
  }

  getItems(cells: readonly ViewCell[]): Item[] {
    const { itemsByKey } = this;
    return cells.flatMap(cell => {
      const items = itemsByKey.get(cell.key) ?? this.readItems(cell);
      // A Map iterates in insertion order, so its first key is the least recently used.
      itemsByKey.delete(cell.key);
      itemsByKey.set(cell.key, items);
      if (itemsByKey.size > MAX_CACHED_CELL_COUNT) {
        const [oldestKey] = itemsByKey.keys();
        itemsByKey.delete(oldestKey);
      }
      return items;
    });
  }
}
