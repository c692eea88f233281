import { getBoxCenter, getLongitudeSpan, type BoundingBox } from '@/domain/boundingBox';
import {
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getDistanceKm,
  type Coordinates,
} from '@/domain/geodesy';
import { lerp, toRadians } from '@/domain/math';

import { getFocalLength, getUnobscuredSize, type Viewport } from './viewport';

// Shares of the unobscured area.
const EARTH_FILL_RATIO = 0.95;
const BOX_FILL_RATIO = 0.88;

const BOX_SAMPLE_RATIOS = [0, 0.25, 0.5, 0.75, 1];

/** The distance at which a rectangle that faces the camera fills the unobscured area. */
export function getExtentFitDistanceKm(
  widthKm: number,
  heightKm: number,
  viewport: Viewport,
): number {
  const { width, height } = getUnobscuredSize(viewport);
  return getFocalLength(viewport) * Math.max(widthKm / width, heightKm / height);
}

export function getEarthFitDistanceKm(viewport: Viewport): number {
  const diameterKm = (2 * EARTH_RADIUS_KM) / EARTH_FILL_RATIO;
  const horizonDistanceKm = getExtentFitDistanceKm(diameterKm, diameterKm, viewport);
  return Math.hypot(horizonDistanceKm, EARTH_RADIUS_KM) - EARTH_RADIUS_KM;
}

function sampleBox(box: BoundingBox): Coordinates[] {
  const [minLongitude, minLatitude, , maxLatitude] = box;
  return BOX_SAMPLE_RATIOS.flatMap(latitudeRatio =>
    BOX_SAMPLE_RATIOS.map(longitudeRatio => ({
      latitude: lerp(minLatitude, maxLatitude, latitudeRatio),
      longitude: minLongitude + getLongitudeSpan(box) * longitudeRatio,
    })),
  );
}

/** The distance above the centre of `box` that shows all of it, or else the whole Earth. */
export function getBoxFitDistanceKm(box: BoundingBox, viewport: Viewport): number {
  const center = getBoxCenter(box);
  const distancesKm = sampleBox(box).map(sample => {
    const arc = getDistanceKm(center, sample) / EARTH_RADIUS_KM;
    const bearing = toRadians(getBearingDegrees(center, sample));
    const extentKm = (2 * EARTH_RADIUS_KM * Math.sin(arc)) / BOX_FILL_RATIO;
    const widthKm = Math.abs(extentKm * Math.sin(bearing));
    const heightKm = Math.abs(extentKm * Math.cos(bearing));
    const curvatureDropKm = EARTH_RADIUS_KM * (1 - Math.cos(arc));
    return getExtentFitDistanceKm(widthKm, heightKm, viewport) - curvatureDropKm;
  });
  return Math.min(Math.max(...distancesKm), getEarthFitDistanceKm(viewport));
}
