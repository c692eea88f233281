import { getDistanceKm, type Coordinates } from '../geodesy';
import { sampleIntensityGrid, type IntensityGrid } from '../impact/intensityGrid';
import type { Report } from '../quakeEvent';
import { getDepthClass } from './depthClass';

/** Modified Mercalli levels that people notice, from intensity 2 upward. */
export const INTENSITY_LEVELS = ['II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'] as const;
const FIRST_LEVEL_INTENSITY = 2;

export type IntensityLevel = (typeof INTENSITY_LEVELS)[number];

/** `modeled` and `reported` come from USGS. `rough` is an estimate outside the fitted range. */
type ShakingBasis = 'modeled' | 'reported' | 'estimated' | 'rough';

export interface Shaking {
  /** Modified Mercalli intensity, for comparisons only; the UI shows `level`. */
  intensity: number;
  level: IntensityLevel;
  basis: ShakingBasis;
}

/** The equation diverges near zero distance, where M2.5 gives intensity 10. */
const MIN_DISTANCE_KM = 5;
export const MAX_SHAKING_DISTANCE_KM = 1000;
const FAR_FIELD_DISTANCE_KM = 50;
const FITTED_RANGE = { minMagnitude: 5, maxMagnitude: 7.9, maxDistanceKm: 300 };

/** Allen, Wald and Worden (2012), hypocentral form: shallow crust, no site effects. */
export function predictIntensity(magnitude: number, hypocentralDistanceKm: number): number {
  const distanceKm = Math.max(MIN_DISTANCE_KM, hypocentralDistanceKm);
  const saturationKm = -0.209 + 2.042 * Math.exp(magnitude - 5);
  const attenuation = 1.402 * Math.log(Math.hypot(distanceKm, saturationKm));
  const farFieldTerm = 0.078 * Math.log(Math.max(1, distanceKm / FAR_FIELD_DISTANCE_KM));
  return 2.085 + 1.428 * magnitude - attenuation + farFieldTerm;
}

/** The nearest level, at most X. Null below level II. */
function getIntensityLevel(intensity: number): IntensityLevel | null {
  const levelIndex = Math.round(intensity) - FIRST_LEVEL_INTENSITY;
  return INTENSITY_LEVELS[Math.min(levelIndex, INTENSITY_LEVELS.length - 1)] ?? null;
}

/** 8 for "VIII". */
export function getLevelIntensity(level: IntensityLevel): number {
  return INTENSITY_LEVELS.indexOf(level) + FIRST_LEVEL_INTENSITY;
}

export function isAtLeastLevel(shaking: Shaking | null, level: IntensityLevel): boolean {
  return shaking !== null && getLevelIntensity(shaking.level) >= getLevelIntensity(level);
}

export function createShaking(intensity: number | null, basis: ShakingBasis): Shaking | null {
  if (intensity === null) {
    return null;
  }
  const level = getIntensityLevel(intensity);
  return level && { intensity, level, basis };
}

/**
 * Null where the equation does not apply or predicts less than level II.
 * Null never means "not felt": the equation's standard deviation is about one level.
 */
export function estimateShaking(report: Report, site: Coordinates): Shaking | null {
  const { kind, magnitude, depthKm } = report;
  if (kind !== 'earthquake' || depthKm === null || getDepthClass(depthKm) === 'deep') {
    return null;
  }
  const distanceKm = Math.hypot(getDistanceKm(site, report), depthKm);
  if (distanceKm > MAX_SHAKING_DISTANCE_KM) {
    return null;
  }
  const isInFittedRange =
    magnitude >= FITTED_RANGE.minMagnitude &&
    magnitude <= FITTED_RANGE.maxMagnitude &&
    distanceKm <= FITTED_RANGE.maxDistanceKm &&
    getDepthClass(depthKm) === 'shallow';
  const intensity = predictIntensity(magnitude, distanceKm);
  return createShaking(intensity, isInFittedRange ? 'estimated' : 'rough');
}

/** USGS gives a peak of 0 for a ShakeMap without land. */
export function isShakeMapAtSea(report: Report): boolean {
  return report.modeledIntensity === 0;
}

/** The ShakeMap's value where `grid` covers `site`, otherwise the estimate. Null below level II. */
export function getIntensityAt(
  report: Report,
  site: Coordinates,
  grid: IntensityGrid | null = null,
): Shaking | null {
  const intensity = grid && !isShakeMapAtSea(report) ? sampleIntensityGrid(grid, site) : null;
  return intensity === null ? estimateShaking(report, site) : createShaking(intensity, 'modeled');
}

/** The first of the highest level, so that a tie keeps the better basis. */
function findHighestLevel(candidates: readonly (Shaking | null)[]): Shaking | null {
  return candidates.reduce(
    (highest, shaking) => (shaking && !isAtLeastLevel(highest, shaking.level) ? shaking : highest),
    null,
  );
}

/**
 * The ShakeMap's peak on land, otherwise the higher of the reported and the estimated peak.
 * It is never below any of `placeShakings`, which are shown beside it.
 */
export function getPeakShaking(
  report: Report,
  placeShakings: readonly (Shaking | null)[] = [],
): Shaking | null {
  const reportedPeak = getReportedShaking(report);
  const peak =
    report.modeledIntensity === null
      ? findHighestLevel([reportedPeak, estimateShaking(report, report)])
      : (createShaking(report.modeledIntensity, 'modeled') ?? reportedPeak);
  return peak && findHighestLevel([peak, ...placeShakings]);
}

/** The highest intensity in the public's felt reports. */
export function getReportedShaking(report: Report): Shaking | null {
  return createShaking(report.reportedIntensity, 'reported');
}
