import { toDegrees } from '@/domain/math';

import { createInertia, easeOut } from '../camera/cameraAnimations';
import { orbitPose, zoomPose } from '../camera/cameraPose';
import type { CameraState } from '../camera/CameraState';
import { ZOOM_DURATION_MS } from '../camera/createGlobeController';
import { dragPose, ORBIT_DEGREES_PER_POINT, pivotPose } from '../camera/gesturePoses';
import type { ScreenPoint } from '../camera/viewport';

interface GestureActions {
  beginGesture(): void;
  endGesture(): void;
  applyDrag(from: ScreenPoint, to: ScreenPoint): void;
  /** `velocity` is in points per second. */
  applyFling(point: ScreenPoint, velocity: ScreenPoint): void;
  applyPinch(pivot: ScreenPoint, factor: number): void;
  applyRotation(pivot: ScreenPoint, clockwiseRadians: number): void;
  applyTilt(deltaY: number): void;
  animateZoom(pivot: ScreenPoint, factor: number): void;
}

export function createGestureActions(camera: CameraState): GestureActions {
  return {
    beginGesture: () => camera.beginGesture(),

    endGesture: () => camera.endGesture(),

    applyDrag: (from, to) => camera.setPose(dragPose(camera.pose, camera.viewport, from, to)),

    applyFling: (point, velocity) => {
      const inertia = createInertia(camera.pose, camera.viewport, point, velocity);
      if (inertia && !camera.isMotionReduced) {
        camera.startAnimation({
          durationMs: inertia.durationMs,
          getPose: progress => camera.applyDistanceFit(inertia.getPose(progress)),
        });
      }
    },

    applyPinch: (pivot, factor) => {
      const { pose, viewport } = camera;
      camera.distanceFit = null;
      camera.setPose(pivotPose(pose, zoomPose(pose, factor), viewport, pivot));
    },

    applyRotation: (pivot, clockwiseRadians) => {
      const { pose, viewport } = camera;
      const turnedPose = orbitPose(pose, -toDegrees(clockwiseRadians), 0);
      camera.setPose(pivotPose(pose, turnedPose, viewport, pivot));
    },

    applyTilt: deltaY =>
      camera.setPose(orbitPose(camera.pose, 0, -deltaY * ORBIT_DEGREES_PER_POINT)),

    animateZoom: (pivot, factor) => {
      const { pose, viewport } = camera;
      camera.distanceFit = null;
      camera.startAnimation({
        durationMs: ZOOM_DURATION_MS,
        getPose: progress =>
          pivotPose(pose, zoomPose(pose, factor ** easeOut(progress)), viewport, pivot),
      });
    },
  };
}
