import { getClearanceScale, MAX_COLLAPSE_SCALE } from './markerContact';
import { RADIUS_OFFSET } from './markerSet';

const MAX_LEAF_SIZE = 12;

/** A k-d tree of markers, each identified by its offset in `data`. Insert them strongest first. */
export interface MarkerTree {
  maxRadius: number;
  /** Empty once the node is split. */
  offsets: number[];
  axis: number;
  splitValue: number;
  children: [lower: MarkerTree, upper: MarkerTree] | null;
}

export function createMarkerTree(data: Float32Array, offsets: number[]): MarkerTree {
  const maxRadius = data[offsets[0] + RADIUS_OFFSET];
  return { maxRadius, offsets, axis: 0, splitValue: 0, children: null };
}

/** Splits `leaf` at the middle of its longest side. */
function splitLeaf(data: Float32Array, leaf: MarkerTree): void {
  let maxExtent = 0;
  for (let axis = 0; axis < 3; axis++) {
    const values = leaf.offsets.map(offset => data[offset + axis]);
    const minimum = Math.min(...values);
    const extent = Math.max(...values) - minimum;
    if (extent > maxExtent) {
      maxExtent = extent;
      leaf.axis = axis;
      leaf.splitValue = minimum + extent / 2;
    }
  }
  const lowerOffsets = leaf.offsets.filter(offset => data[offset + leaf.axis] < leaf.splitValue);
  const upperOffsets = leaf.offsets.filter(offset => data[offset + leaf.axis] >= leaf.splitValue);
  leaf.children = [createMarkerTree(data, lowerOffsets), createMarkerTree(data, upperOffsets)];
  leaf.offsets = [];
}

/** The marker at `offset` must not be at the same position as one in `tree`. */
export function insertMarker(data: Float32Array, offset: number, tree: MarkerTree): void {
  let node = tree;
  while (node.children) {
    node = node.children[data[offset + node.axis] < node.splitValue ? 0 : 1];
  }
  node.offsets.push(offset);
  if (node.offsets.length > MAX_LEAF_SIZE) {
    splitLeaf(data, node);
  }
}

/** `getClearanceScale` against every marker in `tree`. */
export function getTreeClearanceScale(
  data: Float32Array,
  offset: number,
  tree: MarkerTree,
  minScale: number,
): number {
  if (!tree.children) {
    return getClearanceScale(data, offset, tree.offsets, minScale);
  }
  const splitDelta = data[offset + tree.axis] - tree.splitValue;
  const isLower = splitDelta < 0;
  const scale = getTreeClearanceScale(data, offset, tree.children[isLower ? 0 : 1], minScale);
  const farChild = tree.children[isLower ? 1 : 0];
  const splitDistancePoints = (isLower ? -splitDelta : splitDelta) * scale;
  const isFarChildInRange = splitDistancePoints < data[offset + RADIUS_OFFSET] + farChild.maxRadius;
  return isFarChildInRange && scale < MAX_COLLAPSE_SCALE
    ? getTreeClearanceScale(data, offset, farChild, scale)
    : scale;
}
