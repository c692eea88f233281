import { dFdx, dFdy, float, If, smoothstep, texture, vec2, vec3 } from 'three/tsl';
import type { Node, Texture } from 'three/webgpu';

import { GRAIN_SIZE } from '../assetFormats';
import { getMapUv } from '../equirectangular';
import type { TileAtlas } from '../tiles/TileAtlas';
import {
  FINEST_LEVEL,
  getLevelWidth,
  LEVEL_FADE_TEXELS_PER_PIXEL,
  MAX_IMAGERY_PIXEL_RATIO,
  TILE_LEVELS,
} from '../tiles/tileGrid';
import { lookUpTile, sampleAtlas, sampleWithSharpCoast } from './tileShader';

export interface Imagery {
  baseTexture: Texture;
  ruggednessTexture: Texture;
  grainTexture: Texture;
  tileAtlas: TileAtlas;
}

/** A pixel's position and extent on the equirectangular map. */
interface MapFootprint {
  uv: Node<'vec2'>;
  uvPerPixelX: Node<'vec2'>;
  uvPerPixelY: Node<'vec2'>;
  /** The side of a square with the pixel's area, as a fraction of the map's width. */
  size: Node<'float'>;
}

/** Whole numbers leave no seam at 180°, and this ratio leaves the grain unstretched at 37°. */
const GRAIN_REPEATS = { eastWest: 48, northSouth: 30 };
/** Strongest in red, so that lit slopes are warm and shaded ones cool. */
const GRAIN_STRENGTH = vec3(0.9, 0.8, 0.62);
/** The grain fades out as a pixel grows to cover this many of its texels. */
const GRAIN_FADE_TEXELS_PER_PIXEL = [5, 14] as const;
/** Water is told from land by how far blue exceeds red. */
const WATER_BLUENESS_RANGE = [0.05, 0.2] as const;

/** Takes derivatives, so it must be called outside any branch. */
export function getMapFootprint(surfaceNormal: Node<'vec3'>): MapFootprint {
  const uv = getMapUv(surfaceNormal).toVar();
  // u jumps by 1 at the 180° meridian; rounding finds that jump.
  const [uvPerPixelX, uvPerPixelY] = [dFdx(uv), dFdy(uv)].map(delta =>
    delta.sub(delta.round()).toVar(),
  );
  const uvArea = uvPerPixelX.x.mul(uvPerPixelY.y).sub(uvPerPixelX.y.mul(uvPerPixelY.x)).abs();
  // Near a pole a pixel spans many texels of one color; counting them would pick a blurred mipmap.
  const groundScale = vec2(surfaceNormal.xz.length(), 1);
  return {
    uv,
    uvPerPixelX: uvPerPixelX.mul(groundScale),
    uvPerPixelY: uvPerPixelY.mul(groundScale),
    size: uvArea.div(2).sqrt().toVar(),
  };
}

function applyGrain(color: Node<'vec3'>, imagery: Imagery, footprint: MapFootprint): void {
  const texelsPerPixel = footprint.size.mul(GRAIN_REPEATS.eastWest * GRAIN_SIZE).toVar();
  const zoomRatio = smoothstep(...GRAIN_FADE_TEXELS_PER_PIXEL, texelsPerPixel).oneMinus();
  const landRatio = smoothstep(...WATER_BLUENESS_RANGE, color.b.sub(color.r)).oneMinus();
  const opacity = zoomRatio.mul(landRatio).toVar();

  If(opacity.greaterThan(0), () => {
    const grainUv = footprint.uv.mul(vec2(GRAIN_REPEATS.eastWest, GRAIN_REPEATS.northSouth));
    const hillshade = texture(imagery.grainTexture, grainUv, texelsPerPixel.log2()).r.sub(0.5);
    const ruggedness = texture(imagery.ruggednessTexture, footprint.uv, float(0)).r;
    color.mulAssign(GRAIN_STRENGTH.mul(hillshade.mul(ruggedness).mul(opacity)).add(1));
  });
}

/** Blends the levels from the finest down, so a tile that is not loaded shows the level below. */
export function sampleImagery(
  imagery: Imagery,
  footprint: MapFootprint,
  pixelRatio: Node<'float'>,
): Node<'vec3'> {
  const { tileAtlas, baseTexture } = imagery;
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
      const { atlasTexel, opacity } = lookUpTile(tileAtlas, level, footprint.uv);
      const tileColor =
        level === FINEST_LEVEL
          ? sampleWithSharpCoast(tileAtlas, atlasTexel.toVar(), texelsPerPixel)
          : sampleAtlas(tileAtlas, atlasTexel).rgb;
      color.addAssign(tileColor.mul(levelWeight).mul(opacity));
      remainingWeight.subAssign(levelWeight.mul(opacity));
    });
  }
  If(remainingWeight.greaterThan(0), () => {
    const base = texture(baseTexture, footprint.uv).grad(
      footprint.uvPerPixelX,
      footprint.uvPerPixelY,
    );
    color.addAssign(base.rgb.mul(remainingWeight));
  });
  applyGrain(color, imagery, footprint);
  return color;
}
