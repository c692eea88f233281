import type { PerspectiveCamera } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { toDegrees, toRadians } from '@/domain/math';

import { getFocalLength, getViewCenter, type Viewport } from '../camera/viewport';
import type { CameraPose } from '../globeView.types';
import { getSurfaceTangent, toWorldPosition } from '../worldSpace';

/** The clipping planes enclose this radius, which holds the terrain and the atmosphere. */
const SCENE_RADIUS = 1.3;
const MIN_NEAR_DISTANCE_RATIO = 0.05;

export function applyCameraPose(
  camera: PerspectiveCamera,
  pose: CameraPose,
  viewport: Viewport,
): void {
  const normal = toWorldPosition(pose.target);
  const forward = getSurfaceTangent(pose.target, pose.headingDegrees);
  const distance = pose.distanceKm / EARTH_RADIUS_KM;
  const tilt = toRadians(pose.tiltDegrees);
  const up = forward.clone().multiplyScalar(Math.cos(tilt)).addScaledVector(normal, Math.sin(tilt));
  const right = forward.clone().cross(normal);
  const backward = right.clone().cross(up);
  camera.position
    .copy(normal)
    .multiplyScalar(1 - pose.targetDepthKm / EARTH_RADIUS_KM)
    .addScaledVector(backward, distance);
  // three would otherwise derive these matrices from a quaternion, again in each render pass.
  camera.matrixWorldAutoUpdate = false;
  camera.matrixWorld.makeBasis(right, up, backward).setPosition(camera.position);
  camera.matrixWorldInverse.copy(camera.matrixWorld).invert();

  const { width, height } = viewport;
  const center = getViewCenter(viewport);
  const centerDistance = camera.position.length();
  camera.near = Math.max(centerDistance - SCENE_RADIUS, distance * MIN_NEAR_DISTANCE_RATIO);
  camera.far = centerDistance + SCENE_RADIUS;
  camera.fov = toDegrees(2 * Math.atan(height / 2 / getFocalLength(viewport)));
  // This also sets the aspect ratio and updates the projection matrix.
  camera.setViewOffset(width, height, width / 2 - center.x, height / 2 - center.y, width, height);
}
