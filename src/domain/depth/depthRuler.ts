import { convertFromKm, convertToKm, type DistanceUnit } from '../units';

const RULER_STEPS = [10, 25, 50, 100];
const MAX_INTERVAL_COUNT = 5;
/** About the thickness of continental crust. */
const MIN_RULER_DEPTH_KM = 40;

interface RulerTick {
  /** A round number in the ruler's unit. */
  depth: number;
  depthKm: number;
}

/** Ticks from the surface down to the first one at or below `maxDepthKm`. */
export function getRulerTicks(maxDepthKm: number, unit: DistanceUnit): RulerTick[] {
  const maxDepth = Math.round(convertFromKm(Math.max(MIN_RULER_DEPTH_KM, maxDepthKm), unit));
  const step =
    RULER_STEPS.find(candidate => maxDepth / candidate <= MAX_INTERVAL_COUNT) ??
    Math.max(...RULER_STEPS);
  return Array.from({ length: Math.ceil(maxDepth / step) + 1 }, (_, index) => ({
    depth: index * step,
    depthKm: convertToKm(index * step, unit),
  }));
}
