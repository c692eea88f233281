import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { buildDepthSection } from '@/domain/depth/depthSection';
import { getSliceCoordinates, type DepthSlice } from '@/domain/depth/depthSlice';
import type { Coordinates } from '@/domain/geodesy';

import { loadSlabGrids } from '../../../dev/slabFile';
import { createEvent } from '../../support/factories';

export const SLAB_GRIDS = loadSlabGrids();

export const PLACES = {
  Seattle: { latitude: 47.61, longitude: -122.33 },
  Anchorage: { latitude: 61.22, longitude: -149.9 },
  Mindanao: { latitude: 7.07, longitude: 125.6 },
  Athens: { latitude: 37.98, longitude: 23.73 },
  Tokyo: { latitude: 35.68, longitude: 139.7 },
  'San Francisco': { latitude: 37.77, longitude: -122.42 },
  Istanbul: { latitude: 41, longitude: 29 },
  Hawaii: { latitude: 19.4, longitude: -155.3 },
};

/** Its strike is north, so right is east. */
export const SLICE: DepthSlice = {
  center: { latitude: 0, longitude: 0 },
  strikeDegrees: 0,
  widthKm: 900,
  thicknessKm: 440,
};

export function buildSection(target: Coordinates) {
  return buildDepthSection(target, SLAB_GRIDS, loadPlateBoundaries());
}

export function createEventAt(
  acrossKm: number,
  alongKm: number,
  depthKm: number | null,
  slice = SLICE,
) {
  return createEvent({ ...getSliceCoordinates(slice, { acrossKm, alongKm }), depthKm });
}
