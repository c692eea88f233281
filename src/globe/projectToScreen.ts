import { Vector2, type Vector3 } from 'three/webgpu';

import { lerp } from '@/domain/math';

import type { GlobeFrame } from './globeLayer';

/** A short step along the surface, in Earth radii. */
const TANGENT_STEP = 0.0001;

/** Where `position`, which is on the terrain, is drawn: in points from the bottom left corner. */
export function projectToScreen(
  position: Vector3,
  { camera, viewport, terrainScale }: GlobeFrame,
): Vector2 {
  const { x, y } = position
    .clone()
    .setLength(lerp(1, position.length(), terrainScale))
    .project(camera);
  return new Vector2(((x + 1) * viewport.width) / 2, ((y + 1) * viewport.height) / 2);
}

/** The unit vector on screen, with +y up, of the world-space `direction` at `position`. */
export function projectDirection(
  position: Vector3,
  direction: Vector3,
  frame: GlobeFrame,
): Vector2 {
  return projectToScreen(position.clone().addScaledVector(direction, TANGENT_STEP), frame)
    .sub(projectToScreen(position, frame))
    .normalize();
}

export function isAboveHorizon(position: Vector3, { camera }: GlobeFrame): boolean {
  return position.dot(camera.position) >= position.length();
}
