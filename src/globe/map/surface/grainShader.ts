import { float, If, smoothstep, texture, vec2, vec3 } from 'three/tsl';
import type { Node, Texture } from 'three/webgpu';

import { GRAIN_SIZE } from '../assetFormats';
import type { MapFootprint } from './mapFootprint';

export interface GrainTextures {
  grainTexture: Texture;
  ruggednessTexture: Texture;
}

/** Around the equator. A whole number leaves no seam at 180°. */
const GRAIN_REPEAT_COUNT = 46;
/** Strongest in red, so that lit slopes are warm and shaded ones cool. */
const GRAIN_STRENGTH = vec3(0.9, 0.8, 0.62);
/** The grain fades out as a pixel grows to cover this many of its texels. */
const GRAIN_FADE_TEXELS_PER_PIXEL = [5, 14] as const;
/** Water is told from land by how far blue exceeds red. */
const WATER_BLUENESS_RANGE = [0.05, 0.2] as const;

/** Shades the land in the variable `color` with decorative valleys, finer than the imagery. */
export function applyGrain(
  color: Node<'vec3'>,
  { grainTexture, ruggednessTexture }: GrainTextures,
  { surfaceNormal, uv, size }: MapFootprint,
): void {
  // The grain is tiled in the Mercator projection, which stretches no shape.
  const latitudeSecant = surfaceNormal.xz.length().reciprocal().toVar();
  const texelsPerPixel = size
    .mul(latitudeSecant.sqrt())
    .mul(GRAIN_REPEAT_COUNT * GRAIN_SIZE)
    .toVar();
  const zoomRatio = smoothstep(...GRAIN_FADE_TEXELS_PER_PIXEL, texelsPerPixel).oneMinus();
  const landRatio = smoothstep(...WATER_BLUENESS_RANGE, color.b.sub(color.r)).oneMinus();
  const opacity = zoomRatio.mul(landRatio).toVar();

  If(opacity.greaterThan(0), () => {
    const mercatorY = surfaceNormal.y.add(1).mul(latitudeSecant).log();
    const grainUv = vec2(uv.x, mercatorY.div(-2 * Math.PI)).mul(GRAIN_REPEAT_COUNT);
    const hillshade = texture(grainTexture, grainUv, texelsPerPixel.log2()).r.sub(0.5);
    const ruggedness = texture(ruggednessTexture, uv, float(0)).r;
    color.mulAssign(GRAIN_STRENGTH.mul(hillshade.mul(ruggedness).mul(opacity)).add(1));
  });
}
