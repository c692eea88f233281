import { Vector3 } from 'three/webgpu';

import { getMarkerRadius } from '@/domain/magnitude';
import { getDepthClassIndex } from '@/domain/markerColoring';
import type { QuakeEvent } from '@/domain/quakeEvent';

import type { Terrain } from '../map/terrain';
import { toWorldPosition } from '../worldSpace';

/** A marker is two RGBA texels of a float texture. */
export const FLOATS_PER_MARKER = 8;
export const MARKERS_PER_TEXTURE_ROW = 256;

// Offsets within a marker. Its world position is at 0, 1 and 2.
export const RADIUS_OFFSET = 3;
export const MAGNITUDE_OFFSET = 4;
const DEPTH_CLASS_OFFSET = 5;
/** Milliseconds after the set's `originUtc`: a 32-bit float cannot hold an epoch time. */
export const TIME_OFFSET = 6;
/** The zoom, in points per Earth radius, below which the marker shows only its core. */
export const COLLAPSE_SCALE_OFFSET = 7;

export const CORE_RADIUS_RATIO = 0.32;

/** The radius, in points, of a marker whose rings last exactly the scene's `ringDurationMs`. */
export const RING_DURATION_BASE_RADIUS = 6;

export const EVENTS_PER_STEP = 200;

const scratchPosition = new Vector3();

/** What the shaders draw and what picking searches. */
export interface MarkerSet {
  /** Topmost first. */
  events: readonly QuakeEvent[];
  /** Parallel to `events`, and padded to whole texture rows. */
  data: Float32Array;
  originUtc: number;
}

export type TerrainHeights = Pick<Terrain, 'getRadius'>;

export function allocateMarkerSet(events: readonly QuakeEvent[], originUtc: number): MarkerSet {
  const rowCount = Math.max(1, Math.ceil(events.length / MARKERS_PER_TEXTURE_ROW));
  const data = new Float32Array(rowCount * MARKERS_PER_TEXTURE_ROW * FLOATS_PER_MARKER);
  return { events, data, originUtc };
}

/** Writes every field but the collapse scale. `worldRadius` is from the Earth's centre. */
export function writeMarker(markers: MarkerSet, index: number, worldRadius: number): void {
  const { events, data, originUtc } = markers;
  const { magnitude, depthKm, timeUtc } = events[index];
  const offset = index * FLOATS_PER_MARKER;
  toWorldPosition(events[index], worldRadius, scratchPosition).toArray(data, offset);
  data[offset + RADIUS_OFFSET] = getMarkerRadius(magnitude);
  data[offset + MAGNITUDE_OFFSET] = magnitude;
  data[offset + DEPTH_CLASS_OFFSET] = getDepthClassIndex(depthKm);
  data[offset + TIME_OFFSET] = timeUtc - originUtc;
}

/** The markers of `events`, all of which are in `source`. */
export function selectMarkers(source: MarkerSet, events: readonly QuakeEvent[]): MarkerSet {
  const markers = allocateMarkerSet(events, source.originUtc);
  events.forEach((event, index) => {
    const sourceOffset = source.events.indexOf(event) * FLOATS_PER_MARKER;
    const values = source.data.subarray(sourceOffset, sourceOffset + FLOATS_PER_MARKER);
    markers.data.set(values, index * FLOATS_PER_MARKER);
  });
  return markers;
}
