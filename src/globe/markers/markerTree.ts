import { getClearanceScale, MAX_COLLAPSE_SCALE } from './markerContact';
import { RADIUS_OFFSET } from './markerLayout';

const MAX_LEAF_SIZE = 12;

/** A k-d tree of markers, each identified by its offset in `data`. Insert them strongest first. */
export interface MarkerTree {
  maxRadius: number;
  /** Empty once the node is split. */
  markers: number[];
  axis: number;
  splitValue: number;
  children: [lower: MarkerTree, upper: MarkerTree] | null;
}

export function createMarkerTree(data: Float32Array, markers: number[]): MarkerTree {
  const maxRadius = data[markers[0] + RADIUS_OFFSET];
  return { maxRadius, markers, axis: 0, splitValue: 0, children: null };
}

/** Splits `leaf` at the middle of its longest side. */
function splitLeaf(data: Float32Array, leaf: MarkerTree): void {
  let maxExtent = 0;
  for (let axis = 0; axis < 3; axis++) {
    const values = leaf.markers.map(marker => data[marker + axis]);
    const minimum = Math.min(...values);
    const extent = Math.max(...values) - minimum;
    if (extent > maxExtent) {
      maxExtent = extent;
      leaf.axis = axis;
      leaf.splitValue = minimum + extent / 2;
    }
  }
  const lowerMarkers = leaf.markers.filter(marker => data[marker + leaf.axis] < leaf.splitValue);
  const upperMarkers = leaf.markers.filter(marker => data[marker + leaf.axis] >= leaf.splitValue);
  leaf.children = [createMarkerTree(data, lowerMarkers), createMarkerTree(data, upperMarkers)];
  leaf.markers = [];
}

/** `marker` must not be at the same position as one in `tree`. */
export function insertMarker(data: Float32Array, marker: number, tree: MarkerTree): void {
  let node = tree;
  while (node.children) {
    node = node.children[data[marker + node.axis] < node.splitValue ? 0 : 1];
  }
  node.markers.push(marker);
  if (node.markers.length > MAX_LEAF_SIZE) {
    splitLeaf(data, node);
  }
}

/** `getClearanceScale` against every marker in `tree`. */
export function getTreeClearanceScale(
  data: Float32Array,
  marker: number,
  tree: MarkerTree,
  minScale: number,
): number {
  if (!tree.children) {
    return getClearanceScale(data, marker, tree.markers, minScale);
  }
  const splitOffset = data[marker + tree.axis] - tree.splitValue;
  const isLower = splitOffset < 0;
  const scale = getTreeClearanceScale(data, marker, tree.children[isLower ? 0 : 1], minScale);
  const farChild = tree.children[isLower ? 1 : 0];
  const splitDistancePoints = (isLower ? -splitOffset : splitOffset) * scale;
  const isFarChildInRange = splitDistancePoints < data[marker + RADIUS_OFFSET] + farChild.maxRadius;
  return isFarChildInRange && scale < MAX_COLLAPSE_SCALE
    ? getTreeClearanceScale(data, marker, farChild, scale)
    : scale;
}
