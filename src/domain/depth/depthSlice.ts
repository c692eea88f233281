import type { BoundingBox } from '../boundingBox';
import {
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getDestination,
  getDistanceKm,
  wrapLongitude,
  type Coordinates,
} from '../geodesy';
import { toRadians } from '../math';

/** The footprint of a vertical section across a slab or a plate boundary. */
export interface DepthSlice {
  center: Coordinates;
  /** Bearing along the boundary; the section's plane is perpendicular to it. */
  strikeDegrees: number;
  /** Extent across the boundary. */
  widthKm: number;
  /** Extent along the boundary. */
  thicknessKm: number;
}

/** Surface distances from a slice's centre, facing along its strike. */
export interface SliceOffset {
  /** Positive to the right. */
  acrossKm: number;
  /** Positive ahead. */
  alongKm: number;
}

export interface SlicePoint extends SliceOffset {
  depthKm: number;
}

/** Covers the curvature of a slice's outline between the sampled points. */
const BOX_MARGIN_DEGREES = 0.5;

/** A box that reaches this latitude spans all longitudes, since its slice may contain a pole. */
const POLAR_LATITUDE = 80;

/** Fractions of a slice's width and thickness at which its outline is sampled. */
const OUTLINE_FRACTIONS = [-0.5, -0.25, 0, 0.25, 0.5];

export function getSliceOffset(slice: DepthSlice, point: Coordinates): SliceOffset {
  const arc = getDistanceKm(slice.center, point) / EARTH_RADIUS_KM;
  const angle = toRadians(getBearingDegrees(slice.center, point) - slice.strikeDegrees);
  return {
    acrossKm: EARTH_RADIUS_KM * Math.atan2(Math.sin(arc) * Math.sin(angle), Math.cos(arc)),
    alongKm: EARTH_RADIUS_KM * Math.asin(Math.sin(arc) * Math.cos(angle)),
  };
}

export function isInsideSlice(point: Coordinates, slice: DepthSlice): boolean {
  const { acrossKm, alongKm } = getSliceOffset(slice, point);
  return Math.abs(acrossKm) <= slice.widthKm / 2 && Math.abs(alongKm) <= slice.thicknessKm / 2;
}

/** The pole of the slice's middle plane, which every line along the strike points at. */
function getPlanePole({ center, strikeDegrees }: DepthSlice): Coordinates {
  return getDestination(center, strikeDegrees, (EARTH_RADIUS_KM * Math.PI) / 2);
}

/** Moves `slice` to the right by `acrossKm`, within its own middle plane. */
export function translateSlice(slice: DepthSlice, acrossKm: number): DepthSlice {
  const center = getDestination(slice.center, slice.strikeDegrees + 90, acrossKm);
  return { ...slice, center, strikeDegrees: getBearingDegrees(center, getPlanePole(slice)) };
}

/** The inverse of `getSliceOffset`. */
export function getSliceCoordinates(slice: DepthSlice, offset: SliceOffset): Coordinates {
  const { center, strikeDegrees } = translateSlice(slice, offset.acrossKm);
  return getDestination(center, strikeDegrees, offset.alongKm);
}

function getPaddedExtent(degrees: readonly number[]): [minimum: number, maximum: number] {
  return [Math.min(...degrees) - BOX_MARGIN_DEGREES, Math.max(...degrees) + BOX_MARGIN_DEGREES];
}

/** A box that contains `slice`. */
export function getSliceBox(slice: DepthSlice): BoundingBox {
  const { center, widthKm, thicknessKm } = slice;
  const points = OUTLINE_FRACTIONS.flatMap(across =>
    OUTLINE_FRACTIONS.map(along =>
      getSliceCoordinates(slice, { acrossKm: across * widthKm, alongKm: along * thicknessKm }),
    ),
  );
  const [minLatitude, maxLatitude] = getPaddedExtent(points.map(point => point.latitude));
  if (maxLatitude > POLAR_LATITUDE || minLatitude < -POLAR_LATITUDE) {
    return center.latitude > 0 ? [-180, minLatitude, 180, 90] : [-180, -90, 180, maxLatitude];
  }
  const [west, east] = getPaddedExtent(
    points.map(point => center.longitude + wrapLongitude(point.longitude - center.longitude)),
  );
  return [wrapLongitude(west), minLatitude, wrapLongitude(east), maxLatitude];
}
