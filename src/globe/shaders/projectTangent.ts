import { cameraProjectionMatrix, cameraViewMatrix, vec2, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from './globeUniforms';

/** Screen points, with +y up, that `clipPosition` moves per unit of travel along `tangent`. */
export function projectTangent(
  clipPosition: Node<'vec4'>,
  tangent: Node<'vec3'>,
  uniforms: GlobeUniforms,
): Node<'vec2'> {
  const clipTangent = cameraProjectionMatrix.mul(cameraViewMatrix.mul(vec4(tangent, 0)));
  const ndcPosition = clipPosition.xy.div(clipPosition.w);
  const ndcTangent = clipTangent.xy.sub(ndcPosition.mul(clipTangent.w)).div(clipPosition.w);
  return ndcTangent.mul(uniforms.viewportSize).mul(0.5);
}

/** Turns `vector` a quarter turn counterclockwise. */
export function rotateLeft(vector: Node<'vec2'>): Node<'vec2'> {
  return vec2(vector.y.negate(), vector.x);
}
