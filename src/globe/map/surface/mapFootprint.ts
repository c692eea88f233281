import { dFdx, dFdy, texture, vec2 } from 'three/tsl';
import type { Node, Texture } from 'three/webgpu';

import { getMapUv } from '../equirectangular';

/** A pixel's position and extent on the equirectangular map. */
export interface MapFootprint {
  surfaceNormal: Node<'vec3'>;
  uv: Node<'vec2'>;
  uvPerPixelX: Node<'vec2'>;
  uvPerPixelY: Node<'vec2'>;
  /** The side of a square with the pixel's area, as a fraction of the map's width. */
  size: Node<'float'>;
}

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
    surfaceNormal,
    uv,
    uvPerPixelX: uvPerPixelX.mul(groundScale),
    uvPerPixelY: uvPerPixelY.mul(groundScale),
    size: uvArea.div(2).sqrt(),
  };
}

export function sampleWorldImage(image: Texture, footprint: MapFootprint): Node<'vec3'> {
  return texture(image, footprint.uv).grad(footprint.uvPerPixelX, footprint.uvPerPixelY).rgb;
}
