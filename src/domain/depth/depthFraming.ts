import type { Coordinates } from '../geodesy';
import { toRadians } from '../math';
import { translateSlice, type DepthSlice } from './depthSlice';

export const DEPTH_ANGLES = ['above', 'tilted', 'side'] as const;
export type DepthAngle = (typeof DEPTH_ANGLES)[number];

const TILT_DEGREES: Record<DepthAngle, number> = { above: 0, tilted: 70, side: 88 };

const DEPTH_SCALES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
/** A section narrows towards the Earth's centre, by a quarter at this depth. */
const MAX_DRAWN_DEPTH_KM = 1600;

/** The camera orbits, and tilts past 70°, only around a target below the surface. */
export const MIN_TARGET_DEPTH_KM = 1;

// Fractions of the slice's width.
const RULER_WIDTH_RATIO = 0.11;
const MARGIN_RATIO = 0.07;
/** Holds the labels on their leaders, or the north arrow. */
const TOP_SPACE_RATIO = 0.26;

/** In landscape the top bar lies over the free area, so a view fills only this part of its height. */
export const LANDSCAPE_HEIGHT_RATIO = 0.8;

export interface DepthAxis {
  maxDepthKm: number;
  /** The vertical exaggeration: 1 is true scale. */
  depthScale: number;
}

interface DepthFraming {
  target: Coordinates;
  targetDepthKm: number;
  headingDegrees: number;
  tiltDegrees: number;
  /** The extent, facing the camera, that must fit on screen. */
  widthKm: number;
  heightKm: number;
}

/** The greatest exaggeration that fits an area whose height is `aspectRatio` times its width. */
export function getDepthScale(slice: DepthSlice, maxDepthKm: number, aspectRatio: number): number {
  const heightRatio = aspectRatio * (1 + RULER_WIDTH_RATIO + 2 * MARGIN_RATIO);
  const freeHeightKm = slice.widthKm * (heightRatio - TOP_SPACE_RATIO - MARGIN_RATIO);
  const maxScale = Math.min(freeHeightKm, MAX_DRAWN_DEPTH_KM) / maxDepthKm;
  return Math.max(1, ...DEPTH_SCALES.filter(scale => scale <= maxScale));
}

/** A view along the strike of `slice` that holds it with its ruler and labels. */
export function getDepthFraming(
  slice: DepthSlice,
  { maxDepthKm, depthScale }: DepthAxis,
  angle: DepthAngle,
): DepthFraming {
  const marginKm = slice.widthKm * MARGIN_RATIO;
  const topSpaceKm = slice.widthKm * TOP_SPACE_RATIO;
  const tiltDegrees = TILT_DEGREES[angle];
  if (angle === 'above') {
    return {
      target: slice.center,
      targetDepthKm: MIN_TARGET_DEPTH_KM,
      headingDegrees: slice.strikeDegrees,
      tiltDegrees,
      widthKm: slice.widthKm + 2 * marginKm,
      heightKm: slice.thicknessKm + 2 * topSpaceKm,
    };
  }
  const rulerWidthKm = slice.widthKm * RULER_WIDTH_RATIO;
  const { center, strikeDegrees } = translateSlice(slice, -rulerWidthKm / 2);
  const bottomKm = maxDepthKm * depthScale + marginKm;
  return {
    target: center,
    targetDepthKm: Math.max(MIN_TARGET_DEPTH_KM, (bottomKm - topSpaceKm) / 2),
    headingDegrees: strikeDegrees,
    tiltDegrees,
    widthKm: slice.widthKm + rulerWidthKm + 2 * marginKm,
    heightKm: (bottomKm + topSpaceKm) * Math.sin(toRadians(tiltDegrees)),
  };
}
