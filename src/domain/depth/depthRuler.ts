import { convertFromKm, convertToKm, type DistanceUnit } from '../units';

const RULER_STEPS = [20, 50, 100];
const MAX_INTERVAL_COUNT = 5;

interface RulerTick {
  /** A round number in the ruler's unit. */
  depth: number;
  depthKm: number;
}

/** Ticks from the surface down to the one nearest to `maxDepthKm`. */
export function getRulerTicks(maxDepthKm: number, unit: DistanceUnit): RulerTick[] {
  const maxDepth = convertFromKm(maxDepthKm, unit);
  const step =
    RULER_STEPS.find(candidate => maxDepth / candidate <= MAX_INTERVAL_COUNT) ??
    Math.max(...RULER_STEPS);
  return Array.from({ length: Math.round(maxDepth / step) + 1 }, (_, index) => ({
    depth: index * step,
    depthKm: convertToKm(index * step, unit),
  }));
}
