import { Frustum, Matrix4, type PerspectiveCamera } from 'three/webgpu';

import { getUnobscuredSize, type Viewport } from '../camera/viewport';

/** The frustum of the part of the view that the insets of `viewport` leave. */
export function getViewFrustum(camera: PerspectiveCamera, viewport: Viewport): Frustum {
  const { left, right, top, bottom } = viewport.insets;
  const { width, height } = getUnobscuredSize(viewport);
  const croppedProjection = new Matrix4()
    .makeScale(viewport.width / width, viewport.height / height, 1)
    .setPosition((right - left) / width, (top - bottom) / height, 0)
    .multiply(camera.projectionMatrix)
    .multiply(camera.matrixWorldInverse);
  return new Frustum().setFromProjectionMatrix(croppedProjection, camera.coordinateSystem);
}
