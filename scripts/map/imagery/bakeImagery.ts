import { lerp } from '@/domain/math';
import { FINEST_LEVEL, listTiles, TILE_SIZE, type Tile } from '@/globe/map/tiles/tileGrid';

import { createField, type Field, type TexelWindow } from '../raster/field';
import { getSampleIndex, type Raster } from '../raster/raster';
import { createLandCover } from './landCover';
import { createLandMask } from './landMask';
import { createRelief } from './relief';
import { RGB_CHANNELS } from './rgb';
import { shadeLand } from './shadeLand';
import { shadeSea } from './shadeSea';

interface ImagerySources {
  satelliteImage: Raster;
  elevation: Raster;
  coastField: Raster;
}

/** Texels computed around a tile, beyond the combined reach of all blurs. */
const APRON = 26;

function shadeWindow(window: TexelWindow, sources: ImagerySources): Field[] {
  const { satelliteImage, elevation, coastField } = sources;
  const landMask = createLandMask(coastField, satelliteImage, window);
  const relief = createRelief(elevation, window);
  const sea = shadeSea(relief, window);
  if (landMask.every(coverage => coverage === 0)) {
    return sea;
  }
  const land = shadeLand(createLandCover(satelliteImage, landMask, window), relief, window);
  return RGB_CHANNELS.map(channel =>
    createField(window.size, index =>
      lerp(sea[channel][index], land[channel][index], landMask[index]),
    ),
  );
}

function bakeTile(tile: Tile, sources: ImagerySources, image: Raster): void {
  const left = tile.column * TILE_SIZE - APRON;
  const top = tile.row * TILE_SIZE - APRON;
  const size = TILE_SIZE + 2 * APRON;
  const channels = shadeWindow({ left, top, size, worldWidth: image.width }, sources);
  const bytes = new Uint8ClampedArray(image.samples.buffer);
  for (let row = APRON; row < APRON + TILE_SIZE; row++) {
    let sampleIndex = getSampleIndex(image, left + APRON, top + row);
    for (let column = APRON; column < APRON + TILE_SIZE; column++) {
      for (const values of channels) {
        bytes[sampleIndex++] = 255 * values[row * size + column];
      }
    }
  }
}

/** The shaded world image, as wide as `sources.coastField`. */
export function bakeImagery(sources: ImagerySources): Raster<Uint8Array> {
  const { width } = sources.coastField;
  const channelCount = RGB_CHANNELS.length;
  const image = { samples: new Uint8Array((channelCount * width ** 2) / 2), width, channelCount };
  listTiles(FINEST_LEVEL).forEach(tile => bakeTile(tile, sources, image));
  return image;
}
