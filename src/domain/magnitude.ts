export const MIN_MAGNITUDE = 2.5;

/** The upper end of the magnitude scale in the UI, shown as "9.0+". */
export const MAX_SCALE_MAGNITUDE = 9;

/** Lower bound of each colour class: green, yellow, orange, red, purple. */
export const MAGNITUDE_CLASS_MINIMUMS = [MIN_MAGNITUDE, 4, 5, 6, 7] as const;

const MAX_MARKER_RADIUS = 24;

export function roundMagnitude(magnitude: number): number {
  return Math.round(magnitude * 10) / 10;
}

/** Index into `MAGNITUDE_CLASS_MINIMUMS`. */
export function getMagnitudeClassIndex(magnitude: number): number {
  let classIndex = MAGNITUDE_CLASS_MINIMUMS.length - 1;
  while (classIndex > 0 && magnitude < MAGNITUDE_CLASS_MINIMUMS[classIndex]) {
    classIndex -= 1;
  }
  return classIndex;
}

/** Marker radius in points. */
export function getMarkerRadius(magnitude: number): number {
  return Math.min(MAX_MARKER_RADIUS, 3 + 2 * (magnitude - MIN_MAGNITUDE));
}
