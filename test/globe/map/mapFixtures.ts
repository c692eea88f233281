import { PerspectiveCamera } from 'three/webgpu';

import { INITIAL_POSE } from '@/globe/camera/cameraPose';
import { getPointsPerUnit, NO_INSETS } from '@/globe/camera/viewport';
import type { GlobeFrame } from '@/globe/globeLayer';
import type { CameraPose } from '@/globe/globeView.types';
import { applyCameraPose } from '@/globe/renderer/applyCameraPose';

export const JAPAN_POSE = { target: { latitude: 37, longitude: 139 }, distanceKm: 6000 };

export function createFrame(poseOverrides: Partial<CameraPose>, insets = NO_INSETS): GlobeFrame {
  const pose = { ...INITIAL_POSE, ...poseOverrides };
  const viewport = { width: 390, height: 844, insets };
  const camera = new PerspectiveCamera();
  applyCameraPose(camera, pose, viewport);
  const pointsPerUnit = getPointsPerUnit(pose.distanceKm, viewport);
  return { camera, pose, viewport, pointsPerUnit, isCameraMoving: false, timeMs: 0 };
}
