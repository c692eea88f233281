import { COLLAPSE_SCALE_OFFSET, RADIUS_OFFSET } from './markerSet';

// The range of zoom that the camera can reach on any screen, in points per Earth radius.
export const MIN_COLLAPSE_SCALE = 50;
export const MAX_COLLAPSE_SCALE = 250_000;

/** The zoom at which the discs of the markers at `offset` and `otherOffset` just touch. */
export function getContactScale(
  data: Float32Array,
  offset: number,
  otherData: Float32Array,
  otherOffset: number,
): number {
  const deltaX = otherData[otherOffset] - data[offset];
  const deltaY = otherData[otherOffset + 1] - data[offset + 1];
  const deltaZ = otherData[otherOffset + 2] - data[offset + 2];
  const distance = (deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ) ** 0.5;
  const scale = (data[offset + RADIUS_OFFSET] + otherData[otherOffset + RADIUS_OFFSET]) / distance;
  return scale < MAX_COLLAPSE_SCALE ? scale : MAX_COLLAPSE_SCALE;
}

/**
 * The least zoom, from `minScale` up, at which the marker at `offset` overlaps no full disc among
 * those at `otherOffsets`, which are strongest first.
 */
export function getClearanceScale(
  data: Float32Array,
  offset: number,
  otherOffsets: readonly number[],
  minScale: number,
): number {
  const y = data[offset + 1];
  const maxRadiusSum = data[offset + RADIUS_OFFSET] + data[otherOffsets[0] + RADIUS_OFFSET];
  let scale = minScale;
  let minY = y - maxRadiusSum / scale;
  let maxY = y + maxRadiusSum / scale;
  for (let index = 0; index < otherOffsets.length; index++) {
    const otherOffset = otherOffsets[index];
    const otherY = data[otherOffset + 1];
    if (otherY > minY && otherY < maxY) {
      const contactScale = getContactScale(data, offset, data, otherOffset);
      if (contactScale > scale && contactScale > data[otherOffset + COLLAPSE_SCALE_OFFSET]) {
        scale = contactScale;
        minY = y - maxRadiusSum / scale;
        maxY = y + maxRadiusSum / scale;
      }
    }
  }
  return scale;
}
