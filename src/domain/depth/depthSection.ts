import { forEachInSteps, type Steps } from '@/scheduling/steps';

import { isInsideBox } from '../boundingBox';
import { type Coordinates } from '../geodesy';
import { clamp } from '../math';
import type { QuakeEvent } from '../quakeEvent';
import { type PlateBoundary } from '../tectonics/boundaryLines';
import { type BoundaryPoint } from '../tectonics/boundaryPoint';
import {
  getSliceBox,
  getSliceOffset,
  isInsideSlice,
  translateSlice,
  type DepthSlice,
} from './depthSlice';
import type { SlabGrid, SlabId } from './SlabGrid';
import { findSlabCrossings, type SlabProfile } from './slabProfile';
import { findTransect, sortCrossings, type Transect } from './transect';

const MAX_SLAB_COUNT = 3;
const MARGIN_KM = 60;
const MIN_WIDTH_KM = 300;
const SIZE_STEP_KM = 20;
/** A thick slice of a tightly curved arc blurs its slab, so thickness follows width. */
const THICKNESS_RATIO = 0.5;
const MIN_THICKNESS_KM = 240;
const MAX_THICKNESS_KM = 440;
const PROFILE_THICKNESS_FRACTIONS = [-3, -2, -1, 0, 1, 2, 3].map(index => index / 6);

export interface SectionSlab {
  id: SlabId;
  /** On the middle plane. */
  profile: SlabProfile;
  /** Parallel profiles through the slice's thickness, nearest first. */
  surface: readonly SlabProfile[];
}

/** The geology around a target. It is independent of events, so it holds still while they load. */
export interface DepthSection {
  /** On the middle plane of `slice`. */
  target: Coordinates;
  slice: DepthSlice;
  /** The slab that orients the slice is first. */
  slabs: readonly SectionSlab[];
  /** The first trench of `slabs` or, away from slabs, the nearest boundary. */
  boundary: BoundaryPoint | null;
}

function roundUpSize(sizeKm: number): number {
  return Math.ceil(sizeKm / SIZE_STEP_KM) * SIZE_STEP_KM;
}

function fitSlice({ line, offsetsKm, boundary }: Transect): DepthSlice {
  const boundaryOffsetKm = boundary ? getSliceOffset(line, boundary.point).acrossKm : 0;
  const leftKm = Math.min(0, boundaryOffsetKm, ...offsetsKm);
  const rightKm = Math.max(0, boundaryOffsetKm, ...offsetsKm);
  const widthKm = Math.max(MIN_WIDTH_KM, roundUpSize(rightKm - leftKm + 2 * MARGIN_KM));
  return {
    ...translateSlice(line, (leftKm + rightKm) / 2),
    widthKm,
    thicknessKm: clamp(roundUpSize(widthKm * THICKNESS_RATIO), MIN_THICKNESS_KM, MAX_THICKNESS_KM),
  };
}

/** Cuts a slice through `target` that holds the slabs, or else the plate boundary, near it. */
export function buildDepthSection(
  target: Coordinates,
  grids: readonly SlabGrid[],
  boundaries: readonly PlateBoundary[],
): DepthSection {
  const transect = findTransect(target, grids, boundaries);
  const slice = fitSlice(transect);
  const crossings = sortCrossings(findSlabCrossings(grids, slice), transect.slabId).slice(
    0,
    MAX_SLAB_COUNT,
  );
  const crossedGrids = crossings.map(({ grid }) => grid);
  const parallelCrossings = PROFILE_THICKNESS_FRACTIONS.flatMap(fraction =>
    findSlabCrossings(crossedGrids, slice, fraction * slice.thicknessKm),
  );
  const slabs = crossings.map(({ grid, profile }) => ({
    id: grid.id,
    profile,
    surface: parallelCrossings
      .filter(crossing => crossing.grid === grid)
      .map(crossing => crossing.profile),
  }));
  return { target, slice, slabs, boundary: transect.boundary };
}

/** The events inside `slice`. Those of unknown depth are left out. */
export function* findSliceEvents(
  events: readonly QuakeEvent[],
  slice: DepthSlice,
): Steps<QuakeEvent[]> {
  const box = getSliceBox(slice);
  const sliceEvents: QuakeEvent[] = [];
  yield* forEachInSteps(events, event => {
    if (event.depthKm !== null && isInsideBox(event, box) && isInsideSlice(event, slice)) {
      sliceEvents.push(event);
    }
  });
  return sliceEvents;
}

export function getMaxDepthKm(points: readonly { depthKm: number | null }[]): number {
  return points.reduce((maximum, { depthKm }) => Math.max(maximum, depthKm ?? 0), 0);
}
