import type { Steps } from '@/domain/steps';

import { COLLAPSE_SCALE_OFFSET, FLOATS_PER_MARKER, RADIUS_OFFSET } from './markerLayout';

// The range of zoom that the camera can reach on any screen, in points per Earth radius.
export const MIN_SCALE = 50;
export const MAX_SCALE = 16_000;

const MARKERS_PER_STEP = 50;

/** A node of a 3-d tree. Markers are inserted strongest first, so no descendant is larger. */
interface TreeNode {
  x: number;
  y: number;
  z: number;
  radius: number;
  collapseScale: number;
  splitAxis: number;
  lower: TreeNode | null;
  upper: TreeNode | null;
}

function getSplitOffset(marker: TreeNode, node: TreeNode): number {
  if (node.splitAxis === 0) {
    return marker.x - node.x;
  }
  return node.splitAxis === 1 ? marker.y - node.y : marker.z - node.z;
}

/** Raises `marker.collapseScale` until the marker clears every full marker under `node`. */
function raiseCollapseScale(marker: TreeNode, node: TreeNode): void {
  const splitOffset = getSplitOffset(marker, node);
  const nearChild = splitOffset < 0 ? node.lower : node.upper;
  if (nearChild) {
    raiseCollapseScale(marker, nearChild);
  }

  const radiusSum = marker.radius + node.radius;
  const reach = radiusSum / marker.collapseScale;
  if (splitOffset >= reach || splitOffset <= -reach || marker.collapseScale === MAX_SCALE) {
    return;
  }
  const deltaX = marker.x - node.x;
  const deltaY = marker.y - node.y;
  const deltaZ = marker.z - node.z;
  const squaredDistance = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
  if (squaredDistance < reach * reach) {
    const contactScale = radiusSum / Math.sqrt(squaredDistance);
    if (contactScale > node.collapseScale) {
      marker.collapseScale = Math.min(contactScale, MAX_SCALE);
    }
  }

  const farChild = splitOffset < 0 ? node.upper : node.lower;
  if (farChild) {
    raiseCollapseScale(marker, farChild);
  }
}

function insertMarker(marker: TreeNode, node: TreeNode): void {
  const isLower = getSplitOffset(marker, node) < 0;
  const child = isLower ? node.lower : node.upper;
  if (child) {
    insertMarker(marker, child);
  } else {
    marker.splitAxis = (node.splitAxis + 1) % 3;
    node[isLower ? 'lower' : 'upper'] = marker;
  }
}

/**
 * Writes the zoom below which each marker would overlap the full disc of a stronger one. The shader
 * compares it with the current zoom, so zooming costs no JS. `data` is strongest first.
 */
export function* writeCollapseScales(data: Float32Array, markerCount: number): Steps {
  let root: TreeNode | null = null;
  for (let index = 0; index < markerCount; index++) {
    const offset = index * FLOATS_PER_MARKER;
    const marker: TreeNode = {
      x: data[offset],
      y: data[offset + 1],
      z: data[offset + 2],
      radius: data[offset + RADIUS_OFFSET],
      collapseScale: MIN_SCALE,
      splitAxis: 0,
      lower: null,
      upper: null,
    };
    if (root) {
      raiseCollapseScale(marker, root);
      // A marker that is a core at every zoom collapses no other.
      if (marker.collapseScale < MAX_SCALE) {
        insertMarker(marker, root);
      }
    } else {
      root = marker;
    }
    data[offset + COLLAPSE_SCALE_OFFSET] = marker.collapseScale;
    if (index % MARKERS_PER_STEP === 0) {
      yield;
    }
  }
}
