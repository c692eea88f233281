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
  const target = normal.clone().multiplyScalar(1 - pose.targetDepthKm / EARTH_RADIUS_KM);
  const distance = pose.distanceKm / EARTH_RADIUS_KM;
  const tilt = toRadians(pose.tiltDegrees);
  camera.position
    .copy(target)
    .addScaledVector(normal, distance * Math.cos(tilt))
    .addScaledVector(forward, -distance * Math.sin(tilt));
  camera.up.copy(forward).multiplyScalar(Math.cos(tilt)).addScaledVector(normal, Math.sin(tilt));
  camera.lookAt(target);
  camera.updateMatrixWorld();

  const { width, height } = viewport;
  const center = getViewCenter(viewport);
  const centerDistance = camera.position.length();
  camera.near = Math.max(centerDistance - SCENE_RADIUS, distance * MIN_NEAR_DISTANCE_RATIO);
  camera.far = centerDistance + SCENE_RADIUS;
  camera.fov = toDegrees(2 * Math.atan(height / 2 / getFocalLength(viewport)));
  // This also sets the aspect ratio and updates the projection matrix.
  camera.setViewOffset(width, height, width / 2 - center.x, height / 2 - center.y, width, height);
}
