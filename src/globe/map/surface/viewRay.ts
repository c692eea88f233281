import { cameraPosition, cameraWorldMatrix, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

/** A ray from the camera, and where it meets the sea-level sphere. */
export interface ViewRay {
  direction: Node<'vec3'>;
  /** The first intersection, or for a ray that misses, the nearest point of the limb. */
  surfaceNormal: Node<'vec3'>;
  /** Between the ray and the surface normal: 1 from overhead, 0 at the limb and beyond. */
  facingCosine: Node<'float'>;
  /** How far the ray passes outside the sphere, in Earth radii; negative when it hits. */
  limbHeight: Node<'float'>;
  /** Between the light and the surface normal. */
  lightCosine: Node<'float'>;
}

/** In view space: from the upper left, so the visible side is always lit. */
const LIGHT_DIRECTION = vec4(-0.48, 0.52, 0.71, 0);

export function castViewRay(direction: Node<'vec3'>): ViewRay {
  const closestDistance = cameraPosition.dot(direction).negate().max(0);
  const closestPoint = cameraPosition.add(direction.mul(closestDistance)).toVar();
  const facingCosine = closestPoint.lengthSq().oneMinus().max(0).sqrt().toVar();
  const surfaceNormal = closestPoint.sub(direction.mul(facingCosine)).normalize().toVar();
  return {
    direction,
    surfaceNormal,
    facingCosine,
    limbHeight: closestPoint.length().sub(1).toVar(),
    lightCosine: surfaceNormal.dot(cameraWorldMatrix.mul(LIGHT_DIRECTION).xyz).toVar(),
  };
}
