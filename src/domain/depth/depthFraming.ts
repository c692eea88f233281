import type { Coordinates } from '../geodesy';
import { toRadians } from '../math';
import { translateSlice, type DepthSlice } from './depthSlice';

export const DEPTH_ANGLES = ['above', 'tilted', 'side'] as const;
export type DepthAngle = (typeof DEPTH_ANGLES)[number];

const TILT_DEGREES: Record<DepthAngle, number> = { above: 0, tilted: 70, side: 88 };

/** Looking down spreads a slice's thickness over its ruler, so a shallow one is seen from lower. */
const SHALLOW_SLICE_TILT_DEGREES: Record<DepthAngle, number> = { above: 0, tilted: 83, side: 90 };
const MAX_SHALLOW_SLICE_DEPTH_KM = 300;

/** The boundary's label stands this high, which clears the pane's far edge in the tilted view. */
export const LEADER_HEIGHT_KM = 110;

/** The camera orbits, and tilts past 70°, only around a target below the surface. */
const MIN_TARGET_DEPTH_KM = 10;

// Fractions of the slice's extent.
const RULER_WIDTH_RATIO = 0.13;
const MARGIN_RATIO = 0.14;

interface DepthFraming {
  target: Coordinates;
  targetDepthKm: number;
  headingDegrees: number;
  tiltDegrees: number;
  /** The extent, facing the camera, that must fit on screen. */
  widthKm: number;
  heightKm: number;
}

/** A view along the strike of `slice` that holds it with its ruler and labels. */
export function getDepthFraming(slice: DepthSlice, angle: DepthAngle): DepthFraming {
  const isShallow = slice.maxDepthKm <= MAX_SHALLOW_SLICE_DEPTH_KM;
  const tiltDegrees = (isShallow ? SHALLOW_SLICE_TILT_DEGREES : TILT_DEGREES)[angle];
  const tilt = toRadians(tiltDegrees);
  const rulerWidthKm = angle === 'above' ? 0 : slice.widthKm * RULER_WIDTH_RATIO;
  const { center, strikeDegrees } = translateSlice(slice, -rulerWidthKm / 2);
  const projectedHeightKm =
    (slice.maxDepthKm + LEADER_HEIGHT_KM) * Math.sin(tilt) + slice.thicknessKm * Math.cos(tilt);
  return {
    target: center,
    targetDepthKm: Math.max(MIN_TARGET_DEPTH_KM, (slice.maxDepthKm - LEADER_HEIGHT_KM) / 2),
    headingDegrees: strikeDegrees,
    tiltDegrees,
    widthKm: slice.widthKm * (1 + MARGIN_RATIO) + rulerWidthKm,
    heightKm: projectedHeightKm * (1 + MARGIN_RATIO),
  };
}
