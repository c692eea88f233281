import sharp, { type Sharp } from 'sharp';

import {
  type Coordinates,
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getDestination,
  getDistanceKm,
} from '@/domain/geodesy';
import { clamp, lerp, toDegrees, toRadians } from '@/domain/math';

/** An orthographic view of the Earth, north up, on an image. Lengths are in pixels. */
export interface GlobeProjection {
  target: Coordinates;
  width: number;
  height: number;
  centerX: number;
  centerY: number;
  radius: number;
}

/** Returns null on the far side. */
export function projectPoint(
  { target, centerX, centerY, radius }: GlobeProjection,
  point: Coordinates,
): { x: number; y: number } | null {
  const arc = getDistanceKm(target, point) / EARTH_RADIUS_KM;
  if (arc > Math.PI / 2) {
    return null;
  }
  const bearing = toRadians(getBearingDegrees(target, point));
  const offset = radius * Math.sin(arc);
  return { x: centerX + offset * Math.sin(bearing), y: centerY - offset * Math.cos(bearing) };
}

/** Returns null outside the globe. */
function unprojectPixel(projection: GlobeProjection, x: number, y: number): Coordinates | null {
  const east = (x - projection.centerX) / projection.radius;
  const north = (projection.centerY - y) / projection.radius;
  const offset = Math.hypot(east, north);
  if (offset > 1) {
    return null;
  }
  const bearingDegrees = toDegrees(Math.atan2(east, north));
  return getDestination(projection.target, bearingDegrees, Math.asin(offset) * EARTH_RADIUS_KM);
}

/** Wraps the equirectangular `map` on the globe, with bilinear filtering. Space is black. */
export async function projectMap(projection: GlobeProjection, map: Sharp): Promise<Sharp> {
  const { data, info } = await map.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = projection;
  const { channels } = info;
  const pixels = Buffer.alloc(width * height * channels);

  function sampleRow(row: number, column: number, channel: number): number {
    const rowStart = clamp(row, 0, info.height - 1) * info.width;
    const left = data[(rowStart + (Math.floor(column) % info.width)) * channels + channel];
    const right = data[(rowStart + (Math.ceil(column) % info.width)) * channels + channel];
    return lerp(left, right, column % 1);
  }

  for (let index = 0; index < width * height; index++) {
    const point = unprojectPixel(projection, index % width, Math.floor(index / width));
    if (!point) {
      continue;
    }
    const column = ((point.longitude + 180) / 360) * info.width;
    const row = ((90 - point.latitude) / 180) * info.height;
    for (let channel = 0; channel < channels; channel++) {
      const upper = sampleRow(Math.floor(row), column, channel);
      const lower = sampleRow(Math.ceil(row), column, channel);
      pixels[index * channels + channel] = lerp(upper, lower, row % 1);
    }
  }
  return sharp(pixels, { raw: { width, height, channels } });
}
