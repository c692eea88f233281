import { getCircleBox, getLongitudeSpan, type BoundingBox } from '@/domain/boundingBox';
import { getDistanceKm, KM_PER_DEGREE, wrapLongitude, type Coordinates } from '@/domain/geodesy';
import {
  GRID_STEPS_PER_LEVEL,
  sampleIntensityGrid,
  type IntensityGrid,
} from '@/domain/impact/intensityGrid';
import {
  estimateRingIntensity,
  getContourIntensity,
  getRingRadiusKm,
  type ShakingMap,
} from '@/domain/impact/shakingMap';
import { lerp } from '@/domain/math';
import type { Steps } from '@/scheduling/steps';

import { toWorldPosition } from '../worldSpace';

/** Along each side of the mesh that carries a field. */
export const MESH_CELL_COUNT = 48;
/** Beyond the outermost contour, the surface fades out over this fall in intensity. */
export const OUTER_FADE_INTENSITY = 0.4;

/** Three box filters approximate a Gaussian with a deviation of 1.4 cells. */
const SMOOTHING_PASS_COUNT = 3;
/** The share of a field, at each edge, over which it fades out. */
const EDGE_FADE_RATIO = 0.06;
const RING_TEXEL_COUNT = 512;

/** A `ShakingMap` prepared for the GPU. */
export interface ShakingField {
  map: ShakingMap;
  /** From the centre to the northern edge. */
  radiusKm: number;
  /** The unit vector of each mesh vertex, in rows from north to south. */
  directions: Float32Array;
  /**
   * Each texel is an intensity, the intensity that contours follow, an opacity and one unused
   * float. Rings have one row, from the epicentre outward.
   */
  texels: Float32Array;
  columnCount: number;
  /** The intensity that contours follow. Null outside the field. */
  sampleIntensity(point: Coordinates): number | null;
}

function* computeDirections(box: BoundingBox): Steps<Float32Array> {
  const [west, south, , north] = box;
  const east = west + getLongitudeSpan(box);
  const components: number[] = [];
  for (let row = 0; row <= MESH_CELL_COUNT; row++) {
    yield;
    const latitude = lerp(north, south, row / MESH_CELL_COUNT);
    for (let column = 0; column <= MESH_CELL_COUNT; column++) {
      const longitude = lerp(west, east, column / MESH_CELL_COUNT);
      toWorldPosition({ latitude, longitude }).toArray(components, components.length);
    }
  }
  return new Float32Array(components);
}

/** Replaces each value by the mean of its 3×3 neighbourhood. The edges are repeated outward. */
function* applyBoxFilter(values: Float32Array, columnCount: number): Steps<Float32Array> {
  const means = new Float32Array(values.length);
  for (let start = 0; start < values.length; start += columnCount) {
    yield;
    const below = Math.max(start - columnCount, 0);
    const above = Math.min(start + columnCount, values.length - columnCount);
    let leftSum = values[below] + values[start] + values[above];
    let middleSum = leftSum;
    for (let column = 0; column < columnCount; column++) {
      const right = column + 1 < columnCount ? column + 1 : column;
      const rightSum = values[below + right] + values[start + right] + values[above + right];
      means[start + column] = (leftSum + middleSum + rightSum) / 9;
      leftSum = middleSum;
      middleSum = rightSum;
    }
  }
  return means;
}

function getEdgeOpacity(index: number, count: number): number {
  return Math.min(1, Math.min(index, count - 1 - index) / (EDGE_FADE_RATIO * count));
}

function* computeGridField(map: ShakingMap, grid: IntensityGrid): Steps<ShakingField> {
  const { west, east, south, north, columnCount, rowCount, values } = grid;
  let smoothedValues: Float32Array = new Float32Array(values);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    smoothedValues = yield* applyBoxFilter(smoothedValues, columnCount);
  }
  const columnOpacities = Array.from({ length: columnCount }, (_, column) =>
    getEdgeOpacity(column, columnCount),
  );
  const texels = new Float32Array(4 * values.length);
  for (let row = 0; row < rowCount; row++) {
    yield;
    const rowOpacity = getEdgeOpacity(row, rowCount);
    for (let column = 0; column < columnCount; column++) {
      const index = row * columnCount + column;
      texels[4 * index] = values[index] / GRID_STEPS_PER_LEVEL;
      // Half a step keeps an area of exactly 4.5 inside level V, and off the contour.
      texels[4 * index + 1] = (smoothedValues[index] + 0.5) / GRID_STEPS_PER_LEVEL;
      texels[4 * index + 2] = rowOpacity * columnOpacities[column];
    }
  }
  const smoothedGrid = { ...grid, values: new Uint8Array(new Uint8ClampedArray(smoothedValues)) };
  return {
    map,
    radiusKm: ((north - south) / 2) * KM_PER_DEGREE,
    directions: yield* computeDirections([west, south, wrapLongitude(east), north]),
    texels,
    columnCount,
    sampleIntensity: point => sampleIntensityGrid(smoothedGrid, point),
  };
}

function* computeRingField(map: ShakingMap): Steps<ShakingField> {
  const { report, levels } = map;
  const radiusKm = getRingRadiusKm(report, getContourIntensity(levels[0]) - OUTER_FADE_INTENSITY);
  const texels = new Float32Array(4 * RING_TEXEL_COUNT);
  for (let index = 0; index < RING_TEXEL_COUNT; index++) {
    const radiusRatio = index / (RING_TEXEL_COUNT - 1);
    const intensity = estimateRingIntensity(report, radiusRatio * radiusKm);
    texels.set([intensity, intensity, Math.min(1, (1 - radiusRatio) / EDGE_FADE_RATIO)], 4 * index);
  }
  return {
    map,
    radiusKm,
    directions: yield* computeDirections(getCircleBox({ center: report, radiusKm })),
    texels,
    columnCount: RING_TEXEL_COUNT,
    sampleIntensity(point) {
      const distanceKm = getDistanceKm(report, point);
      return distanceKm < radiusKm ? estimateRingIntensity(report, distanceKm) : null;
    },
  };
}

export function computeShakingField(map: ShakingMap): Steps<ShakingField> {
  return map.grid ? computeGridField(map, map.grid) : computeRingField(map);
}
