import { Vector3 } from 'three/webgpu';

import type { AnchorTable } from '@/data/mapLabels';

import { getFocalLength } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import { getViewFrustum } from '../viewFrustum';

/** Indices of the anchors in the unobscured view that face the camera at a large enough scale. */
export function findVisibleAnchors(
  { positions, minScales }: AnchorTable,
  { camera, viewport, pointsPerUnit }: GlobeFrame,
  minFacingCosine: number,
  minScaleRatio = 1,
): number[] {
  const frustum = getViewFrustum(camera, viewport);
  // Most of the thousands of anchors face away or lie to one side, so those tests use scalars.
  const [rightPlane, leftPlane] = frustum.planes;
  const { x: rightX, y: rightY, z: rightZ } = rightPlane.normal;
  const { x: leftX, y: leftY, z: leftZ } = leftPlane.normal;
  const rightLimit = -rightPlane.constant;
  const leftLimit = -leftPlane.constant;
  const { x: cameraX, y: cameraY, z: cameraZ } = camera.position;
  // No anchor is nearer to the camera than its altitude.
  const facingLimit = 1 + minFacingCosine * (camera.position.length() - 1);
  const focalLength = getFocalLength(viewport);
  const position = new Vector3();
  const maxScale = pointsPerUnit / minScaleRatio;
  const indices: number[] = [];

  for (let index = 0, offset = 0; minScales[index] <= maxScale; index++, offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    if (
      x * cameraX + y * cameraY + z * cameraZ < facingLimit ||
      x * rightX + y * rightY + z * rightZ < rightLimit ||
      x * leftX + y * leftY + z * leftZ < leftLimit ||
      !frustum.containsPoint(position.set(x, y, z))
    ) {
      continue;
    }
    const distance = position.distanceTo(camera.position);
    const facingCosine = (position.dot(camera.position) - 1) / distance;
    const localScale = (focalLength / distance) * Math.sqrt(facingCosine);
    if (facingCosine >= minFacingCosine && localScale >= minScales[index] * minScaleRatio) {
      indices.push(index);
    }
  }
  return indices;
}
