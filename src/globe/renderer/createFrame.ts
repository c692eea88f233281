import { MathUtils, type PerspectiveCamera } from 'three/webgpu';

import type { CameraState } from '../camera/CameraState';
import { getPointsPerUnit, getViewWidthKm } from '../camera/viewport';
import { TERRAIN_FADE_WIDTHS_KM, type GlobeFrame } from '../globeLayer';
import { applyCameraPose } from './applyCameraPose';

/** Moves `camera` to the state's pose, and describes the view from there. */
export function createFrame(
  camera: PerspectiveCamera,
  { pose, viewport, isMoving }: Pick<CameraState, 'pose' | 'viewport' | 'isMoving'>,
  timeMs: number,
): GlobeFrame {
  applyCameraPose(camera, pose, viewport);
  const pointsPerUnit = getPointsPerUnit(pose.distanceKm, viewport);
  const viewWidthKm = getViewWidthKm(pose.distanceKm);
  return {
    camera,
    pose,
    viewport,
    pointsPerUnit,
    viewWidthKm,
    terrainScale: MathUtils.smoothstep(viewWidthKm, ...TERRAIN_FADE_WIDTHS_KM),
    isCameraMoving: isMoving,
    timeMs,
  };
}
