import { PerspectiveCamera } from 'three/webgpu';

import { INITIAL_POSE } from '@/globe/camera/cameraPose';
import { NO_INSETS } from '@/globe/camera/viewport';
import type { GlobeFrame } from '@/globe/globeLayer';
import type { CameraPose } from '@/globe/globeView.types';
import { createFrame as createGlobeFrame } from '@/globe/renderer/createFrame';

export const JAPAN_POSE = { target: { latitude: 37, longitude: 139 }, distanceKm: 6000 };

export function createFrame(poseOverrides: Partial<CameraPose>, insets = NO_INSETS): GlobeFrame {
  const pose = { ...INITIAL_POSE, ...poseOverrides };
  const viewport = { width: 390, height: 844, insets };
  return createGlobeFrame(new PerspectiveCamera(), { pose, viewport, isMoving: false }, 0);
}
