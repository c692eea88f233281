import { isInsideBox } from '../boundingBox';
import { getDepthClass } from '../event/depthClass';
import type { QuakeEvent } from '../quakeEvent';
import { getSliceBox, getSliceOffset, translateSlice, type DepthSlice } from './depthSlice';

import type { BoundaryCrossing } from './boundaryCrossing';

const SLICE_THICKNESS_KM = 440;
/** The slab under Japan, the longest, is 600 km deep at 1,200 km from its trench. */
const MAX_SLAB_EXTENT_KM = 1300;
/** Deep events beyond a wider horizontal gap belong to another slab. */
const MAX_SLAB_GAP_KM = 350;
const SLAB_MARGIN_KM = 70;
const MIN_EXTENT_KM = 160;
const DEPTH_STEP_KM = 100;

export interface SectionPoint {
  /** To the right of the boundary. */
  acrossKm: number;
  depthKm: number;
}

export interface Hypocenter extends SectionPoint {
  event: QuakeEvent;
}

export interface DepthSection {
  crossing: BoundaryCrossing;
  slice: DepthSlice;
  hypocenters: readonly Hypocenter[];
}

/** The widest slice through `crossing`; it holds a slab that dips to either side. */
export function getSearchSlice({ point, strikeDegrees }: BoundaryCrossing): DepthSlice {
  return {
    center: point,
    strikeDegrees,
    widthKm: 2 * (MAX_SLAB_EXTENT_KM + SLAB_MARGIN_KM),
    thicknessKm: SLICE_THICKNESS_KM,
    maxDepthKm: Infinity,
  };
}

export function isShallow(hypocenter: Hypocenter): boolean {
  return getDepthClass(hypocenter.depthKm) === 'shallow';
}

export function getMaxDepthKm(points: readonly SectionPoint[]): number {
  return points.reduce((maximum, { depthKm }) => Math.max(maximum, depthKm), 0);
}

function findHypocenters(events: readonly QuakeEvent[], slice: DepthSlice): Hypocenter[] {
  const box = getSliceBox(slice);
  return events
    .filter(event => isInsideBox(event, box))
    .flatMap(event => {
      const { acrossKm, alongKm } = getSliceOffset(slice, event);
      const isInside = Math.abs(alongKm) <= slice.thicknessKm / 2;
      return isInside && event.depthKm !== null ? { event, acrossKm, depthKm: event.depthKm } : [];
    });
}

/** How far the slice must extend on one side of the boundary to hold the deep events there. */
function getExtentKm(hypocenters: readonly Hypocenter[], side: 'left' | 'right'): number {
  const distancesKm = hypocenters
    .filter(hypocenter => !isShallow(hypocenter))
    .map(({ acrossKm }) => (side === 'right' ? acrossKm : -acrossKm))
    .filter(distanceKm => distanceKm > 0 && distanceKm <= MAX_SLAB_EXTENT_KM)
    .sort((first, second) => first - second);
  let slabExtentKm = 0;
  for (const distanceKm of distancesKm) {
    if (distanceKm - slabExtentKm > MAX_SLAB_GAP_KM) {
      break;
    }
    slabExtentKm = distanceKm;
  }
  return Math.max(MIN_EXTENT_KM, slabExtentKm + SLAB_MARGIN_KM);
}

/** Fits a slice through `crossing` around the slab in `events`. Unknown depths are left out. */
export function buildDepthSection(
  crossing: BoundaryCrossing,
  events: readonly QuakeEvent[],
): DepthSection {
  const searchSlice = getSearchSlice(crossing);
  const candidates = findHypocenters(events, searchSlice);
  const leftKm = -getExtentKm(candidates, 'left');
  const rightKm = getExtentKm(candidates, 'right');
  const hypocenters = candidates.filter(
    ({ acrossKm }) => acrossKm >= leftKm && acrossKm <= rightKm,
  );
  const depthStepCount = Math.max(1, Math.ceil(getMaxDepthKm(hypocenters) / DEPTH_STEP_KM));
  const slice = {
    ...translateSlice(searchSlice, (leftKm + rightKm) / 2),
    widthKm: rightKm - leftKm,
    maxDepthKm: depthStepCount * DEPTH_STEP_KM,
  };
  return { crossing, slice, hypocenters };
}
