import {
  cameraPosition,
  cameraProjectionMatrix,
  cameraViewMatrix,
  mix,
  smoothstep,
  vec4,
} from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from './globeUniforms';

/** The facing cosine below which overlays fade out. */
const HORIZON_FADE_COSINE = 0.12;

export function projectToClip(worldPosition: Node<'vec3'>): Node<'vec4'> {
  return cameraProjectionMatrix.mul(cameraViewMatrix.mul(vec4(worldPosition, 1)));
}

/** Lowers `worldPosition` with the terrain under it. A position below sea level stays. */
export function applyTerrainScale(
  worldPosition: Node<'vec3'>,
  uniforms: GlobeUniforms,
): Node<'vec3'> {
  const radius = worldPosition.length();
  return worldPosition.mul(mix(1, radius, uniforms.terrainScale).div(radius).min(1));
}

/** Moves `clipPosition` on screen by `offsetPoints`, with +x right and +y up. */
export function offsetClipPosition(
  clipPosition: Node<'vec4'>,
  offsetPoints: Node<'vec2'>,
  uniforms: GlobeUniforms,
): Node<'vec4'> {
  const clipOffset = offsetPoints.mul(2).div(uniforms.viewportSize).mul(clipPosition.w);
  return clipPosition.add(vec4(clipOffset, 0, 0));
}

/** Cosine between the surface normal and the line of sight: 1 from overhead, 0 at the horizon. */
export function getFacingCosine(worldPosition: Node<'vec3'>): Node<'float'> {
  return worldPosition.normalize().dot(cameraPosition.sub(worldPosition).normalize());
}

/** 1 on the side of the Earth that faces the camera, fading to 0 at the horizon. */
export function getHorizonOpacity(worldPosition: Node<'vec3'>): Node<'float'> {
  return smoothstep(0, HORIZON_FADE_COSINE, getFacingCosine(worldPosition));
}

/** Antialiased coverage of a shape whose `signedDistancePoints` is negative inside it. */
export function getCoverage(
  signedDistancePoints: Node<'float'>,
  uniforms: GlobeUniforms,
): Node<'float'> {
  return signedDistancePoints.mul(uniforms.pixelRatio).negate().add(0.5).saturate();
}
