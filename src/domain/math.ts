export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Linear interpolation: `from` at `ratio` 0 and `to` at 1. */
export function lerp(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}
