import type { Coordinates } from './geodesy';

/** A vertical section across a plate boundary. */
export interface DepthSlice {
  center: Coordinates;
  /** Bearing along the boundary; the section's plane is perpendicular to it. */
  strikeDegrees: number;
  /** Extent across the boundary. */
  widthKm: number;
  /** Extent along the boundary. */
  thicknessKm: number;
  maxDepthKm: number;
}
