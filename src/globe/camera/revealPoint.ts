import { getDistanceKm, type Coordinates } from '@/domain/geodesy';

import type { CameraPose, GlobeController } from '../globeView.types';
import { isSubsurfacePose } from './cameraPose';
import type { CameraState } from './CameraState';
import { projectCoordinates } from './projection';
import { getUnobscuredSize, getViewCenter, type Viewport } from './viewport';

const EDGE_MARGIN_POINTS = 32;

/** Further round the globe than this, the surface is too foreshortened to read. */
const MAX_DISTANCE_FROM_TARGET_KM = 6000;

function isInView(pose: CameraPose, viewport: Viewport, coordinates: Coordinates): boolean {
  const point = projectCoordinates(pose, viewport, coordinates);
  const center = getViewCenter(viewport);
  const { width, height } = getUnobscuredSize(viewport);
  return (
    point !== null &&
    Math.abs(point.x - center.x) <= width / 2 - EDGE_MARGIN_POINTS &&
    Math.abs(point.y - center.y) <= height / 2 - EDGE_MARGIN_POINTS &&
    getDistanceKm(pose.target, coordinates) <= MAX_DISTANCE_FROM_TARGET_KM
  );
}

/** Flies to `target` unless it will be in view once the camera rests. Not in a depth view. */
export function revealPoint(
  camera: CameraState,
  controller: GlobeController,
  target: Coordinates,
): void {
  const pose = camera.applyDistanceFit(camera.finalPose, camera.finalViewport);
  if (!isSubsurfacePose(pose) && !isInView(pose, camera.finalViewport, target)) {
    controller.flyTo({ target });
  }
}
