import { cameraPosition } from 'three/tsl';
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
}

export function castViewRay(direction: Node<'vec3'>): ViewRay {
  const closestDistance = cameraPosition.dot(direction).negate().max(0);
  const closestPoint = cameraPosition.add(direction.mul(closestDistance)).toVar();
  const facingCosine = closestPoint.lengthSq().oneMinus().max(0).sqrt().toVar();
  return {
    direction,
    surfaceNormal: closestPoint.sub(direction.mul(facingCosine)).normalize().toVar(),
    facingCosine,
    limbHeight: closestPoint.length().sub(1).toVar(),
  };
}
