import { COLLAPSE_SCALE_OFFSET, RADIUS_OFFSET } from './markerLayout';

// The range of zoom that the camera can reach on any screen, in points per Earth radius.
export const MIN_COLLAPSE_SCALE = 50;
export const MAX_COLLAPSE_SCALE = 16_000;

/** The zoom at which two markers' discs just touch. A marker is an offset into its data. */
export function getContactScale(
  data: Float32Array,
  marker: number,
  otherData: Float32Array,
  other: number,
): number {
  const deltaX = otherData[other] - data[marker];
  const deltaY = otherData[other + 1] - data[marker + 1];
  const deltaZ = otherData[other + 2] - data[marker + 2];
  const distance = (deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ) ** 0.5;
  const scale = (data[marker + RADIUS_OFFSET] + otherData[other + RADIUS_OFFSET]) / distance;
  return scale < MAX_COLLAPSE_SCALE ? scale : MAX_COLLAPSE_SCALE;
}

/**
 * The least zoom, from `minScale` up, at which `marker` overlaps no full disc among `others`, which
 * are strongest first.
 */
export function getClearanceScale(
  data: Float32Array,
  marker: number,
  others: readonly number[],
  minScale: number,
): number {
  const y = data[marker + 1];
  const maxRadiusSum = data[marker + RADIUS_OFFSET] + data[others[0] + RADIUS_OFFSET];
  let scale = minScale;
  let minY = y - maxRadiusSum / scale;
  let maxY = y + maxRadiusSum / scale;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const otherY = data[other + 1];
    if (otherY > minY && otherY < maxY) {
      const contactScale = getContactScale(data, marker, data, other);
      if (contactScale > scale && contactScale > data[other + COLLAPSE_SCALE_OFFSET]) {
        scale = contactScale;
        minY = y - maxRadiusSum / scale;
        maxY = y + maxRadiusSum / scale;
      }
    }
  }
  return scale;
}
