import sharp from 'sharp';
import { MathUtils } from 'three/webgpu';

import { KM_PER_DEGREE } from '@/domain/geodesy';
import { lerp, toRadians } from '@/domain/math';
import { MAX_TERRAIN_ELEVATION_M } from '@/globe/map/assetFormats';
import type { TerrainGrid } from '@/globe/map/terrainGrid';

import { getSampleIndex, type Raster } from '../raster/raster';

/** Ruggedness grows with the slope, and levels off from this value. */
const RUGGED_SLOPE = 0.014;
const PLAIN_RUGGEDNESS = 0.1;
/** The grain would be squeezed beyond these latitudes, where most land is under ice anyway. */
const RUGGEDNESS_FADE_LATITUDES = [64, 78] as const;

/** Evaluates `getRatio`, from 0 to 1, at each texel of `source`, and resizes the result. */
function createByteGrid(
  source: Raster,
  width: number,
  getRatio: (column: number, row: number) => number,
): Promise<Uint8Array> {
  const raw = { width: source.width, height: source.width / 2, channels: 1 } as const;
  const bytes = new Uint8ClampedArray(raw.width * raw.height).map(
    (_, index) => 255 * getRatio(index % raw.width, Math.floor(index / raw.width)),
  );
  return sharp(bytes, { raw })
    .resize({ width, kernel: 'mitchell' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

function getLandElevationM(elevation: Raster, column: number, row: number): number {
  return Math.max(0, elevation.samples[getSampleIndex(elevation, column, row)]);
}

export async function buildTerrainGrid(elevation: Raster, width: number): Promise<TerrainGrid> {
  const samples = await createByteGrid(
    elevation,
    width,
    (column, row) => getLandElevationM(elevation, column, row) / MAX_TERRAIN_ELEVATION_M,
  );
  return { samples, width };
}

/** The strength of the decorative grain: low on plains, up to 255 in mountains. */
export function buildRuggednessGrid(elevation: Raster, width: number): Promise<Uint8Array> {
  const texelDegrees = 360 / elevation.width;
  const runM = 2 * texelDegrees * KM_PER_DEGREE * 1000;
  return createByteGrid(elevation, width, (column, row) => {
    const latitude = 90 - (row + 0.5) * texelDegrees;
    const eastRiseM =
      getLandElevationM(elevation, column + 1, row) - getLandElevationM(elevation, column - 1, row);
    const southRiseM =
      getLandElevationM(elevation, column, row + 1) - getLandElevationM(elevation, column, row - 1);
    const slope = Math.hypot(eastRiseM / Math.cos(toRadians(latitude)), southRiseM) / runM;
    const polarRatio = MathUtils.smoothstep(Math.abs(latitude), ...RUGGEDNESS_FADE_LATITUDES);
    return lerp(PLAIN_RUGGEDNESS, 1, Math.tanh(slope / RUGGED_SLOPE)) * (1 - polarRatio);
  });
}
