import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { predictIntensity } from '@/domain/event/shaking';
import {
  getBearingDegrees,
  getDestination,
  getDistanceKm,
  KM_PER_DEGREE,
  type Coordinates,
} from '@/domain/geodesy';
import type { Rupture } from '@/domain/impact/eventDetails';
import type { NodalPlane } from '@/domain/impact/mechanism';
import { clamp, toRadians } from '@/domain/math';
import type { Report } from '@/domain/quakeEvent';

import type { GridBounds } from './productFiles';

/** A rectangular fault, centered on the hypocenter. */
export interface SampleSource extends Coordinates, NodalPlane {
  magnitude: number;
  depthKm: number;
  lengthKm: number;
}

const FAULT_ANGLES = {
  convergent: { dip: 20, rake: 95 },
  divergent: { dip: 50, rake: -85 },
  transform: { dip: 84, rake: 175 },
};
const GRID_NODE_COUNT = 150;
const MIN_OUTLINED_MAGNITUDE = 6.4;

/** The fault is parallel to the nearest plate boundary, and of its type. */
export function createSampleSource(report: Report): SampleSource {
  const { latitude, longitude, magnitude, depthKm } = report;
  const segments = loadPlateBoundaries().flatMap(({ coordinates, type, subductingSide }) => {
    const points = coordinates.map(position => ({ longitude: position[0], latitude: position[1] }));
    return points.slice(1).map((end, index) => ({
      type,
      distanceKm: getDistanceKm(report, end),
      strike: (getBearingDegrees(points[index], end) + (subductingSide === 'left' ? 0 : 180)) % 360,
    }));
  });
  const { type, strike } = segments.reduce((nearest, segment) =>
    segment.distanceKm < nearest.distanceKm ? segment : nearest,
  );
  // Wells and Coppersmith (1994).
  const lengthKm = 10 ** (0.59 * magnitude - 2.44);
  return {
    latitude,
    longitude,
    magnitude,
    depthKm: depthKm ?? 0,
    lengthKm,
    strike,
    ...FAULT_ANGLES[type],
  };
}

/** Smooth noise that is fixed to the ground, in place of soft and hard soils. */
function getSiteAmplification({ latitude, longitude }: Coordinates): number {
  return [2.3, 5.1, 11.7, 23.9].reduce((sum, frequency, octave) => {
    const east = frequency * longitude + Math.sin(frequency * latitude + octave);
    const north = frequency * latitude + Math.sin(0.7 * frequency * longitude);
    return sum + (0.32 * Math.sin(east) * Math.cos(north)) / (1 + 0.6 * octave);
  }, 0);
}

export function getSampleIntensity(source: SampleSource, site: Coordinates): number {
  const distanceKm = getDistanceKm(source, site);
  const angle = toRadians(getBearingDegrees(source, site) - source.strike);
  const pastEndKm = Math.max(0, Math.abs(distanceKm * Math.cos(angle)) - source.lengthKm / 2);
  const faultDistanceKm = Math.hypot(pastEndKm, distanceKm * Math.sin(angle), source.depthKm);
  // ShakeMaps fall off faster at long range than the prediction equation does.
  const intensity =
    predictIntensity(source.magnitude, faultDistanceKm) + 0.4 - faultDistanceKm / 400;
  return clamp(intensity + getSiteAmplification(site), 1, 10);
}

export function getSampleBounds({ latitude, longitude, magnitude }: SampleSource): GridBounds {
  const halfHeight = clamp(220 * (magnitude - 5), 200, 900) / KM_PER_DEGREE;
  const halfWidth = halfHeight / Math.max(0.2, Math.cos(toRadians(latitude)));
  return {
    west: longitude - halfWidth,
    east: longitude + halfWidth,
    south: Math.max(-90, latitude - halfHeight),
    north: Math.min(90, latitude + halfHeight),
    columnCount: GRID_NODE_COUNT,
    rowCount: GRID_NODE_COUNT,
  };
}

export function createSampleRupture(source: SampleSource): Rupture {
  const { magnitude, strike, dip, depthKm, lengthKm } = source;
  if (magnitude < MIN_OUTLINED_MAGNITUDE) {
    return [];
  }
  // prettier-ignore
  const corners = [[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]];
  const ring = corners.map(([alongStrike, downDip]) => {
    const downDipKm = (downDip * lengthKm) / 6;
    const end = getDestination(source, strike, (alongStrike * lengthKm) / 2);
    return {
      ...getDestination(end, strike + 90, downDipKm * Math.cos(toRadians(dip))),
      depthKm: Math.max(0, depthKm + downDipKm * Math.sin(toRadians(dip))),
    };
  });
  return [ring];
}
