import { Quaternion, type PerspectiveCamera, type Vector3 } from 'three/webgpu';

import type { Viewport } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';

// The padding covers the view until the camera has moved by this share of its distance from the
// ground, or turned by this angle.
export const MAX_TRAVEL_RATIO = 0.07;
export const MAX_TURN_RADIANS = 0.025;

/** The view for which something was prepared with a margin, so that it serves several frames. */
export interface PaddedView {
  viewport: Viewport;
  cameraPosition: Vector3;
  cameraRotation: Quaternion;
  /** In Earth radii. */
  maxTravel: number;
}

function getRotation(camera: PerspectiveCamera): Quaternion {
  return new Quaternion().setFromRotationMatrix(camera.matrixWorld);
}

/** `groundDistance` is in Earth radii. */
export function createPaddedView(
  { camera, viewport }: GlobeFrame,
  groundDistance: number,
): PaddedView {
  return {
    viewport,
    cameraPosition: camera.position.clone(),
    cameraRotation: getRotation(camera),
    maxTravel: MAX_TRAVEL_RATIO * groundDistance,
  };
}

export function isViewCovered(view: PaddedView, { camera, viewport }: GlobeFrame): boolean {
  return (
    view.viewport === viewport &&
    view.cameraPosition.distanceTo(camera.position) < view.maxTravel &&
    view.cameraRotation.angleTo(getRotation(camera)) < MAX_TURN_RADIANS
  );
}
