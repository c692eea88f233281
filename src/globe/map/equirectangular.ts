import { atan, vec2 } from 'three/tsl';
import type { Node } from 'three/webgpu';

/** Keeps u = 1 and v = 1 inside the last tile. */
export const MAX_MAP_UV = 0.999999;

/** Texture coordinates of a world-space `direction`: u = 0 at 180° W, v = 0 at the North Pole. */
export function getMapUv(direction: Node<'vec3'>): Node<'vec2'> {
  const longitude = atan(direction.x, direction.z);
  const latitude = atan(direction.y, direction.xz.length());
  return vec2(longitude.div(2 * Math.PI), latitude.div(-Math.PI)).add(0.5);
}
