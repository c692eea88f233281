import { DEPTH_CLASSES, getDepthClass } from './event/depthClass';
import { getMagnitudeClassIndex } from './magnitude';
import type { Report } from './quakeEvent';
import { DAY_MS, HOUR_MS } from './time';

export const MARKER_COLOR_MODES = ['magnitude', 'depth', 'age'] as const;
export type MarkerColorMode = (typeof MARKER_COLOR_MODES)[number];

/** Only the age mode holds the time, so the other two cause no frame when the clock advances. */
export type MarkerColoring = { mode: 'magnitude' | 'depth' } | { mode: 'age'; nowUtc: number };

/** The ages at which the second, third and fourth age classes begin. */
export const AGE_CLASS_LIMITS_MS = [HOUR_MS, DAY_MS, 7 * DAY_MS] as const;

/** An unknown depth follows the last of `DEPTH_CLASSES`. */
export function getDepthClassIndex(depthKm: number | null): number {
  return depthKm === null ? DEPTH_CLASSES.length : DEPTH_CLASSES.indexOf(getDepthClass(depthKm));
}

/** An index into the palette of `coloring.mode`. */
export function getColorClassIndex(report: Report, coloring: MarkerColoring): number {
  switch (coloring.mode) {
    case 'magnitude':
      return getMagnitudeClassIndex(report.magnitude);
    case 'depth':
      return getDepthClassIndex(report.depthKm);
    case 'age':
      return AGE_CLASS_LIMITS_MS.filter(limitMs => coloring.nowUtc - report.timeUtc >= limitMs)
        .length;
  }
}
