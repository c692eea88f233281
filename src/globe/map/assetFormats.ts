// The contract between the asset build (scripts/map) and the layers that read its output.

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

/** Relative to assets/map. Tile paths come from `getTilePath`. */
export const ASSET_PATHS = {
  baseImage: 'base.webp',
  terrainGrid: 'terrain.bin',
  coarseTectonicLines: 'lines/tectonic-coarse.bin',
  fineTectonicLines: 'lines/tectonic-fine.bin',
  coarseBorders: 'lines/borders-coarse.bin',
  fineBorders: 'lines/borders-fine.bin',
} as const;

// Widths of equirectangular rasters, which are half as high.
export const BASE_IMAGE_WIDTH = 4096;
export const TERRAIN_GRID_WIDTH = 1024;

/** Terrain samples are bytes: 0 is sea level and 255 is this elevation. */
export const MAX_TERRAIN_ELEVATION_M = 6500;
const TERRAIN_EXAGGERATION = 12;
/** The displacement of the highest terrain sample, in Earth radii. */
export const MAX_TERRAIN_HEIGHT =
  (TERRAIN_EXAGGERATION * MAX_TERRAIN_ELEVATION_M) / 1000 / EARTH_RADIUS_KM;

/**
 * The imagery's alpha holds the signed distance to the coastline, positive on land. It stays near
 * 255 because phones premultiply while decoding, which would lose the color under a low alpha.
 */
export const COAST_FIELD = { zeroAlpha: 223, alphaPerTexel: 16, rangeTexels: 2 } as const;

/** A relief tile's red is the hillshade, with level ground at this value. */
export const FLAT_HILLSHADE_BYTE = 128;
/** A relief tile's blue exceeds its red by `maxBlueSteps * sqrt(depthM / maxDepthM)`. */
export const RELIEF_DEPTH = { maxDepthM: 4000, maxBlueSteps: 120 } as const;
