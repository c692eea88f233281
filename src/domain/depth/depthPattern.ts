import { toRadians } from '../math';

import type { Subduction } from './boundaryCrossing';
import { getMaxDepthKm, isShallow, type DepthSection, type SectionPoint } from './depthSection';

/** Fewer events below the shallow range than this do not outline a slab. */
const MIN_SLAB_EVENT_COUNT = 10;
/** The events far from the trench must be this many times as deep as those near it. */
const MIN_DEEPENING_RATIO = 1.25;

const TRACE_INTERVAL_KM = 150;
const TRENCH_POINT: SectionPoint = { acrossKm: 0, depthKm: 20 };

/** What the hypocenters of a section show. */
export type DepthPattern =
  /** `trace` runs from the trench through the mean position of the events in each depth interval. */
  | { kind: 'slab'; subduction: Subduction; trace: SectionPoint[] }
  | { kind: 'mixed'; deepEventCount: number }
  | { kind: 'shallow' | 'empty' };

function getMeanPoint(points: readonly SectionPoint[]): SectionPoint {
  return {
    acrossKm: points.reduce((sum, { acrossKm }) => sum + acrossKm, 0) / points.length,
    depthKm: points.reduce((sum, { depthKm }) => sum + depthKm, 0) / points.length,
  };
}

function isDeepeningWithDistance(points: readonly SectionPoint[]): boolean {
  const sortedPoints = [...points].sort(
    (first, second) => Math.abs(first.acrossKm) - Math.abs(second.acrossKm),
  );
  const middleIndex = Math.floor(points.length / 2);
  const nearDepthKm = getMeanPoint(sortedPoints.slice(0, middleIndex)).depthKm;
  const farDepthKm = getMeanPoint(sortedPoints.slice(middleIndex)).depthKm;
  return farDepthKm >= nearDepthKm * MIN_DEEPENING_RATIO;
}

/** Ends at the first gap in depth, since events below it may be in a detached slab. */
function traceSlab(points: readonly SectionPoint[]): SectionPoint[] {
  const trace = [TRENCH_POINT];
  for (let topKm = 0; topKm < getMaxDepthKm(points); topKm += TRACE_INTERVAL_KM) {
    const bottomKm = topKm + TRACE_INTERVAL_KM;
    const intervalPoints = points.filter(({ depthKm }) => depthKm > topKm && depthKm <= bottomKm);
    if (intervalPoints.length > 0) {
      trace.push(getMeanPoint(intervalPoints));
    } else if (trace.length > 1) {
      break;
    }
  }
  return trace;
}

/** Reports a slab only where the boundary is a trench and the events do deepen away from it. */
export function getDepthPattern({ crossing, hypocenters }: DepthSection): DepthPattern {
  const { subduction, strikeDegrees } = crossing;
  const deepHypocenters = hypocenters.filter(hypocenter => !isShallow(hypocenter));
  if (deepHypocenters.length === 0) {
    return { kind: hypocenters.length === 0 ? 'empty' : 'shallow' };
  }
  if (subduction) {
    const isDipRight = Math.sin(toRadians(subduction.dipDirectionDegrees - strikeDegrees)) > 0;
    const slabHypocenters = deepHypocenters.filter(({ acrossKm }) =>
      isDipRight ? acrossKm > 0 : acrossKm < 0,
    );
    if (
      slabHypocenters.length >= MIN_SLAB_EVENT_COUNT &&
      isDeepeningWithDistance(slabHypocenters)
    ) {
      return { kind: 'slab', subduction, trace: traceSlab(slabHypocenters) };
    }
  }
  return { kind: 'mixed', deepEventCount: deepHypocenters.length };
}
