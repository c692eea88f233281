import { float, If, smoothstep, vec3 } from 'three/tsl';
import type { Node, Texture } from 'three/webgpu';

import type { TileAtlas } from '../tiles/TileAtlas';
import {
  FINEST_LEVEL,
  getLevelWidth,
  LEVEL_FADE_TEXELS_PER_PIXEL,
  MAX_IMAGERY_PIXEL_RATIO,
  TILE_LEVELS,
} from '../tiles/tileGrid';
import { sampleWorldImage, type MapFootprint } from './mapFootprint';
import { lookUpTile, sampleAtlas, sampleWithSharpCoast } from './tileShader';

interface Imagery {
  baseTexture: Texture;
  tileAtlas: TileAtlas;
}

/** Blends the levels from the finest down, so a tile that is not loaded shows the level below. */
export function sampleImagery(
  { tileAtlas, baseTexture }: Imagery,
  footprint: MapFootprint,
  pixelRatio: Node<'float'>,
): Node<'vec3'> {
  const color = vec3(0).toVar();
  const remainingWeight = float(1).toVar();
  const excessPixelRatio = pixelRatio.div(MAX_IMAGERY_PIXEL_RATIO).max(1);

  for (const level of [...TILE_LEVELS].reverse()) {
    const texelsPerPixel = footprint.size.mul(getLevelWidth(level)).toVar();
    const unusedRatio = smoothstep(
      ...LEVEL_FADE_TEXELS_PER_PIXEL,
      texelsPerPixel.mul(excessPixelRatio),
    );
    const levelWeight = remainingWeight.mul(unusedRatio.oneMinus()).toVar();

    If(levelWeight.greaterThan(0), () => {
      const { atlasTexel, opacity } = lookUpTile(tileAtlas, 'imagery', level, footprint.uv);
      const tileColor =
        level === FINEST_LEVEL
          ? sampleWithSharpCoast(tileAtlas, atlasTexel.toVar(), texelsPerPixel)
          : sampleAtlas(tileAtlas, atlasTexel).rgb;
      color.addAssign(tileColor.mul(levelWeight).mul(opacity));
      remainingWeight.subAssign(levelWeight.mul(opacity));
    });
  }
  If(remainingWeight.greaterThan(0), () => {
    color.addAssign(sampleWorldImage(baseTexture, footprint).mul(remainingWeight));
  });
  return color;
}
