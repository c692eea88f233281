import { clamp } from '@/domain/math';

export interface SliderScale {
  minimum: number;
  maximum: number;
  step: number;
}

/** Decimal places kept after snapping, which removes binary error such as 2.5 + 3 × 0.1. */
const SNAP_PRECISION = 6;

export function getScaleFraction(value: number, { minimum, maximum }: SliderScale): number {
  return clamp((value - minimum) / (maximum - minimum), 0, 1);
}

export function getScaleValue(fraction: number, { minimum, maximum }: SliderScale): number {
  return minimum + fraction * (maximum - minimum);
}

export function findNearestThumbIndex(values: readonly number[], value: number): number {
  const distances = values.map(thumbValue => Math.abs(thumbValue - value));
  return distances.indexOf(Math.min(...distances));
}

/** Snaps `value` to a step and keeps it at least one step from the neighbouring thumbs. */
export function moveThumb(
  values: readonly number[],
  thumbIndex: number,
  value: number,
  { minimum, maximum, step }: SliderScale,
): number[] {
  const lowerBound = thumbIndex > 0 ? values[thumbIndex - 1] + step : minimum;
  const upperBound = thumbIndex < values.length - 1 ? values[thumbIndex + 1] - step : maximum;
  const snappedValue = minimum + Math.round((value - minimum) / step) * step;
  const nextValue = Number(clamp(snappedValue, lowerBound, upperBound).toFixed(SNAP_PRECISION));
  return values.map((thumbValue, index) => (index === thumbIndex ? nextValue : thumbValue));
}
