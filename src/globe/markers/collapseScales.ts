import type { Steps } from '@/scheduling/steps';

import { MAX_COLLAPSE_SCALE, MIN_COLLAPSE_SCALE } from './markerContact';
import type { MarkerSet } from './markerSet';
import {
  COLLAPSE_SCALE_OFFSET,
  FLOATS_PER_MARKER,
  RADIUS_OFFSET,
  RING_DURATION_BASE_RADIUS,
  TIME_OFFSET,
} from './markerSet';
import {
  createMarkerTree,
  getTreeClearanceScale,
  insertMarker,
  type MarkerTree,
} from './markerTree';

const MARKERS_PER_STEP = 40;
const SINGLE_TIME_BUCKET = [0];

/** The intervals of `ringDurationMs` in which playback draws the marker at `offset` in full. */
function getTimeBuckets(data: Float32Array, offset: number, ringDurationMs: number): number[] {
  const start = data[offset + TIME_OFFSET] / ringDurationMs;
  const end = start + data[offset + RADIUS_OFFSET] / RING_DURATION_BASE_RADIUS;
  const buckets = [];
  for (let bucket = Math.floor(start); bucket < end; bucket++) {
    buckets.push(bucket);
  }
  return buckets;
}

/**
 * Writes the zoom below which each marker would overlap the full disc of a stronger one. The shader
 * compares it with the current zoom, so zooming costs no JS. With a playback's `ringDurationMs`,
 * only markers of about the same time count as overlapping.
 */
export function* writeCollapseScales(
  { events, data }: MarkerSet,
  ringDurationMs: number | null,
): Steps {
  const treesByBucket = new Map<number, MarkerTree>();
  for (let index = 0; index < events.length; index++) {
    const offset = index * FLOATS_PER_MARKER;
    const buckets = ringDurationMs
      ? getTimeBuckets(data, offset, ringDurationMs)
      : SINGLE_TIME_BUCKET;
    const scale = buckets.reduce((minScale, bucket) => {
      const tree = treesByBucket.get(bucket);
      return tree ? getTreeClearanceScale(data, offset, tree, minScale) : minScale;
    }, MIN_COLLAPSE_SCALE);
    data[offset + COLLAPSE_SCALE_OFFSET] = scale;

    // A marker that is a core at every zoom collapses no other.
    if (scale < MAX_COLLAPSE_SCALE) {
      buckets.forEach(bucket => {
        const tree = treesByBucket.get(bucket);
        if (tree) {
          insertMarker(data, offset, tree);
        } else {
          treesByBucket.set(bucket, createMarkerTree(data, [offset]));
        }
      });
    }
    if (index % MARKERS_PER_STEP === 0) {
      yield;
    }
  }
}
