import {
  estimateShaking,
  getLevelIntensity,
  INTENSITY_LEVELS,
  MAX_SHAKING_DISTANCE_KM,
  predictIntensity,
  type IntensityLevel,
} from '../event/shaking';
import { findPartitionIndex } from '../math';
import type { Report } from '../quakeEvent';
import type { Rupture } from './eventDetails';
import { GRID_STEPS_PER_LEVEL, type IntensityGrid } from './intensityGrid';

/** One earthquake's shaking, as the globe draws it. */
export interface ShakingMap {
  report: Report;
  /** USGS's ShakeMap. Without it, the map is rings estimated from `report`. */
  grid: IntensityGrid | null;
  rupture: Rupture;
  /** The levels that get a numeral and a place in the legend, weakest first. Never empty. */
  levels: IntensityLevel[];
}

/** A weaker estimate would be one ring of a few kilometres, within the epicentre's own error. */
const MIN_ESTIMATED_PEAK = getLevelIntensity('IV');

/** The ShakeMap's peak on land, as on the sheet. A map without land has only its peak at sea. */
function getPeakIntensity(report: Report, grid: IntensityGrid | null): number {
  if (!grid) {
    return estimateShaking(report, report)?.intensity ?? 0;
  }
  return (
    report.modeledIntensity ||
    grid.values.reduce((maximum, value) => Math.max(maximum, value)) / GRID_STEPS_PER_LEVEL
  );
}

/** Null when the shaking is too weak to draw, or cannot be estimated. */
export function createShakingMap(
  report: Report,
  grid: IntensityGrid | null,
  rupture: Rupture | null,
): ShakingMap | null {
  const peak = Math.round(getPeakIntensity(report, grid));
  const minimum = getLevelIntensity(peak >= getLevelIntensity('VI') ? 'IV' : 'III');
  const levels = INTENSITY_LEVELS.filter(
    level => getLevelIntensity(level) >= minimum && getLevelIntensity(level) <= peak,
  );
  const isDrawn = grid ? levels.length > 0 : peak >= MIN_ESTIMATED_PEAK;
  return isDrawn ? { report, grid, rupture: rupture ?? [], levels } : null;
}

/** The half level at which `level` begins. */
export function getContourIntensity(level: IntensityLevel): number {
  return getLevelIntensity(level) - 0.5;
}

export function estimateRingIntensity({ magnitude, depthKm }: Report, radiusKm: number): number {
  return predictIntensity(magnitude, Math.hypot(radiusKm, depthKm ?? 0));
}

/** Where the estimate falls to `intensity`, to the next kilometre, within the equation's range. */
export function getRingRadiusKm(report: Report, intensity: number): number {
  return findPartitionIndex(
    MAX_SHAKING_DISTANCE_KM,
    radiusKm => estimateRingIntensity(report, radiusKm) > intensity,
  );
}
