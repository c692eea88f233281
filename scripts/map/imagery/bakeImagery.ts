import { COAST_FIELD, FLAT_HILLSHADE_BYTE } from '@/globe/map/assetFormats';
import { getLevelWidth, listTiles, TILE_SIZE } from '@/globe/map/tiles/tileGrid';

import { resizeRaster } from '../raster/encodeTiles';
import { createField, type Field, type TexelWindow } from '../raster/field';
import { createRaster, getSampleIndex, type Raster } from '../raster/raster';
import { createLandCover } from './landCover';
import { createRelief } from './relief';
import { shadeLand } from './shadeLand';
import { shadeSea } from './shadeSea';

interface ImagerySources {
  satelliteImage: Raster;
  elevation: Raster;
  hillshade: Raster<Uint8Array>;
  coastField: Raster<Uint8Array>;
}

/** Colors that each continue past the coast. */
type SurfaceColors = Record<'land' | 'sea', Raster<Uint8Array>>;

const CHANNEL_COUNT = 3;
/** This level already exceeds the resolution of the satellite image and of the elevation. */
const COLOR_LEVEL = 1;
/** Texels computed around a tile, beyond the combined reach of all blurs. */
const WINDOW_MARGIN = 14;
/** Brightness per hillshade step. Strongest in red, so lit slopes are warm and shaded ones cool. */
const HILLSHADE_GAINS = [0.0062, 0.0055, 0.0043];

function createLandMask(coastField: Raster, { left, top, size }: TexelWindow): Field {
  const { zeroAlpha, alphaPerTexel, rangeTexels } = COAST_FIELD;
  return createField(size, (_, column, row) => {
    const alpha = coastField.samples[getSampleIndex(coastField, left + column, top + row)];
    return 0.5 + (alpha - zeroAlpha) / (2 * rangeTexels * alphaPerTexel);
  });
}

function writeWindow(image: Raster, { left, top, size }: TexelWindow, channels: Field[]): void {
  const bytes = new Uint8ClampedArray(image.samples.buffer);
  for (let row = WINDOW_MARGIN; row < size - WINDOW_MARGIN; row++) {
    let sampleIndex = getSampleIndex(image, left + WINDOW_MARGIN, top + row);
    for (let column = WINDOW_MARGIN; column < size - WINDOW_MARGIN; column++) {
      for (const values of channels) {
        bytes[sampleIndex++] = 255 * values[row * size + column];
      }
    }
  }
}

async function shadeSurfaces(sources: ImagerySources): Promise<SurfaceColors> {
  const worldWidth = getLevelWidth(COLOR_LEVEL);
  const coastField = await resizeRaster(sources.coastField, worldWidth, 'linear');
  const land = createRaster(worldWidth, CHANNEL_COUNT);
  const sea = createRaster(worldWidth, CHANNEL_COUNT);
  for (const { column, row } of listTiles(COLOR_LEVEL)) {
    const window = {
      left: column * TILE_SIZE - WINDOW_MARGIN,
      top: row * TILE_SIZE - WINDOW_MARGIN,
      size: TILE_SIZE + 2 * WINDOW_MARGIN,
      worldWidth,
    };
    const relief = createRelief(sources.elevation, window);
    writeWindow(sea, window, shadeSea(relief, window));
    const landMask = createLandMask(coastField, window);
    if (landMask.some(coverage => coverage > 0)) {
      const cover = createLandCover(sources.satelliteImage, landMask, window);
      writeWindow(land, window, shadeLand(cover, relief, window));
    }
  }
  const { width } = sources.coastField;
  return { land: await resizeRaster(land, width), sea: await resizeRaster(sea, width) };
}

/** The shaded world image, as wide as `sources.coastField`. */
export async function bakeImagery(sources: ImagerySources): Promise<Raster<Uint8Array>> {
  const { samples: coastAlphas, width } = sources.coastField;
  const { zeroAlpha, alphaPerTexel } = COAST_FIELD;
  const { land, sea } = await shadeSurfaces(sources);
  const hillshade = await resizeRaster(sources.hillshade, width);
  const image = sea;

  for (let texel = 0; texel < coastAlphas.length; texel++) {
    const landRatio = Math.min(1, (coastAlphas[texel] - zeroAlpha) / alphaPerTexel + 0.5);
    if (landRatio > 0) {
      const slopeSteps = hillshade.samples[texel] - FLAT_HILLSHADE_BYTE;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const index = texel * CHANNEL_COUNT + channel;
        const brightness = 1 + HILLSHADE_GAINS[channel] * slopeSteps;
        const landValue = Math.min(255, land.samples[index] * brightness);
        image.samples[index] += Math.round((landValue - sea.samples[index]) * landRatio);
      }
    }
  }
  return image;
}
