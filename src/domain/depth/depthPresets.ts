import type { Coordinates } from '../geodesy';

export const DEPTH_PRESETS = ['tonga', 'japan', 'chile'] as const;
export type DepthPreset = (typeof DEPTH_PRESETS)[number];

/** A point above each slab where a year of USGS events outlines the slab clearly. */
export const DEPTH_PRESET_TARGETS: Record<DepthPreset, Coordinates> = {
  tonga: { latitude: -22.6, longitude: -174.3 },
  japan: { latitude: 36.7, longitude: 141.6 },
  chile: { latitude: -23, longitude: -71.3 },
};
