import { toRadians } from '../math';

import type { Subduction } from './boundaryCrossing';
import { isShallow, type DepthSection, type Hypocenter } from './depthSection';

/** Fewer events below the shallow range than this do not outline a slab. */
const MIN_SLAB_EVENT_COUNT = 10;
/** The events far from the trench must be this many times as deep, on average, as those near it. */
const MIN_DEEPENING_RATIO = 1.25;

/** What the hypocenters of a section show. */
export type DepthPattern =
  | { kind: 'slab'; subduction: Subduction }
  | { kind: 'mixed'; deepEventCount: number }
  | { kind: 'shallow' | 'empty' };

function getMeanDepthKm(hypocenters: readonly Hypocenter[]): number {
  return hypocenters.reduce((sum, { depthKm }) => sum + depthKm, 0) / hypocenters.length;
}

/** `dipSign` is 1 when the plate sinks to the right of the boundary and -1 to its left. */
function isDeepeningDownDip(deepHypocenters: readonly Hypocenter[], dipSign: number): boolean {
  const downDipHypocenters = deepHypocenters
    .filter(({ acrossKm }) => acrossKm * dipSign > 0)
    .sort((first, second) => (first.acrossKm - second.acrossKm) * dipSign);
  if (downDipHypocenters.length < MIN_SLAB_EVENT_COUNT) {
    return false;
  }
  const middleIndex = Math.floor(downDipHypocenters.length / 2);
  const nearDepthKm = getMeanDepthKm(downDipHypocenters.slice(0, middleIndex));
  const farDepthKm = getMeanDepthKm(downDipHypocenters.slice(middleIndex));
  return farDepthKm >= nearDepthKm * MIN_DEEPENING_RATIO;
}

export function getDipSign(subduction: Subduction, strikeDegrees: number): number {
  return Math.sign(Math.sin(toRadians(subduction.dipDirectionDegrees - strikeDegrees)));
}

/** Reports a slab only where the boundary is a trench and the events do deepen away from it. */
export function getDepthPattern({ crossing, hypocenters }: DepthSection): DepthPattern {
  if (hypocenters.length === 0) {
    return { kind: 'empty' };
  }
  const { subduction, strikeDegrees } = crossing;
  const deepHypocenters = hypocenters.filter(hypocenter => !isShallow(hypocenter));
  if (subduction && isDeepeningDownDip(deepHypocenters, getDipSign(subduction, strikeDegrees))) {
    return { kind: 'slab', subduction };
  }
  return deepHypocenters.length > 0
    ? { kind: 'mixed', deepEventCount: deepHypocenters.length }
    : { kind: 'shallow' };
}
