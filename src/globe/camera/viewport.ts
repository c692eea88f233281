import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { lerp } from '@/domain/math';

import type { GlobeInsets } from '../globeView.types';

/**
 * In lengths of the shorter side, so that a distance gives one view width on every screen. The field
 * of view is 35° along the longer side of a 19.5:9 phone.
 */
const FOCAL_LENGTH_RATIO = 1.6 * (19.5 / 9);

const MIN_UNOBSCURED_POINTS = 120;

export const NO_INSETS: GlobeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Points from the view's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

export interface Viewport extends ViewSize {
  insets: GlobeInsets;
}

/** In points: a length L at distance D from the camera spans `focalLength * L / D` points. */
export function getFocalLength({ width, height }: ViewSize): number {
  return FOCAL_LENGTH_RATIO * Math.min(width, height);
}

/** Screen points that one Earth radius spans at `distanceKm` from the camera. */
export function getPointsPerUnit(distanceKm: number, size: ViewSize): number {
  return (getFocalLength(size) * EARTH_RADIUS_KM) / distanceKm;
}

/** The ground length across the view's shorter side, at `distanceKm` from the camera. */
export function getViewWidthKm(distanceKm: number): number {
  return distanceKm / FOCAL_LENGTH_RATIO;
}

export function getViewDistanceKm(viewWidthKm: number): number {
  return viewWidthKm * FOCAL_LENGTH_RATIO;
}

/** The centre of the area that the insets leave, where the camera's target is drawn. */
export function getViewCenter({ width, height, insets }: Viewport): ScreenPoint {
  return {
    x: (insets.left + width - insets.right) / 2,
    y: (insets.top + height - insets.bottom) / 2,
  };
}

/** The size of the area that the insets leave. */
export function getUnobscuredSize({ width, height, insets }: Viewport): ViewSize {
  return {
    width: Math.max(MIN_UNOBSCURED_POINTS, width - insets.left - insets.right),
    height: Math.max(MIN_UNOBSCURED_POINTS, height - insets.top - insets.bottom),
  };
}

export function interpolateInsets(from: GlobeInsets, to: GlobeInsets, ratio: number): GlobeInsets {
  return {
    top: lerp(from.top, to.top, ratio),
    right: lerp(from.right, to.right, ratio),
    bottom: lerp(from.bottom, to.bottom, ratio),
    left: lerp(from.left, to.left, ratio),
  };
}
