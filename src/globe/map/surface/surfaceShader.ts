import {
  attribute,
  cameraProjectionMatrixInverse,
  cameraWorldMatrix,
  dFdx,
  dFdy,
  Fn,
  If,
  mix,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../../shaders/globeUniforms';
import { getHaloColor } from './atmosphereShader';
import { getMapFootprint, type MapFootprint } from './mapFootprint';
import { getStarColor } from './starShader';
import { castViewRay, type ViewRay } from './viewRay';

/** The clip-space position of a vertex of the grid that covers the screen. */
export function getGridPosition(): Node<'vec2'> {
  return attribute('position', 'vec3').xy;
}

/** A world-space vector from the camera through the grid's vertex. */
export function getRayVector(): Node<'vec3'> {
  const viewVector = cameraProjectionMatrixInverse.mul(vec4(getGridPosition(), 1, 1)).xyz;
  return cameraWorldMatrix.mul(vec4(viewVector, 0)).xyz;
}

/**
 * Draws the Earth and the sky. Each pixel casts a ray at the sphere, which gives an exact,
 * antialiased limb and leaves no seam at 180° or at the poles.
 */
export function createSurfaceFragment(
  shadeGround: (ray: ViewRay, footprint: MapFootprint) => Node<'vec3'>,
  uniforms: GlobeUniforms,
): Node<'vec4'> {
  return Fn(() => {
    const ray = castViewRay(varying(getRayVector()).normalize().toVar());
    const footprint = getMapFootprint(ray.surfaceNormal);
    const heightPerPixel = vec2(dFdx(ray.limbHeight), dFdy(ray.limbHeight)).length();
    const skyCoverage = ray.limbHeight.div(heightPerPixel).add(0.5).saturate().toVar();
    const pixelColor = vec3(0).toVar();

    If(skyCoverage.lessThan(1), () => {
      pixelColor.assign(shadeGround(ray, footprint));
    });
    If(skyCoverage.greaterThan(0), () => {
      const skyColor = getHaloColor(ray).add(getStarColor(ray.direction, uniforms));
      pixelColor.assign(mix(pixelColor, skyColor, skyCoverage));
    });
    return vec4(pixelColor, 1);
  })();
}
