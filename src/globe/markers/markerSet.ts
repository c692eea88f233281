import { Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { getMagnitudeClassIndex, getMarkerRadius } from '@/domain/magnitude';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';

import type { GlobeScene } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { toWorldPosition } from '../worldSpace';
import {
  COLOR_INDEX_OFFSET,
  FLOATS_PER_MARKER,
  MAGNITUDE_OFFSET,
  MARKERS_PER_TEXTURE_ROW,
  RADIUS_OFFSET,
  TIME_OFFSET,
} from './markerLayout';

export const EVENTS_PER_STEP = 200;

const scratchPosition = new Vector3();

/** What the shaders draw and what picking searches. */
export interface MarkerSet {
  /** Topmost first. */
  events: readonly QuakeEvent[];
  /** Parallel to `events`, as in markerLayout.ts, and padded to whole texture rows. */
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
  const { magnitude, timeUtc } = events[index];
  const offset = index * FLOATS_PER_MARKER;
  toWorldPosition(events[index], worldRadius, scratchPosition).toArray(data, offset);
  data[offset + RADIUS_OFFSET] = getMarkerRadius(magnitude);
  data[offset + MAGNITUDE_OFFSET] = magnitude;
  data[offset + COLOR_INDEX_OFFSET] = getMagnitudeClassIndex(magnitude);
  data[offset + TIME_OFFSET] = timeUtc - originUtc;
}

/** Markers in the order of `events`: at the hypocentre in a depth scene, else on the terrain. */
export function* packMarkers(
  events: readonly QuakeEvent[],
  sceneKind: GlobeScene['kind'],
  terrain: TerrainHeights,
): Steps<MarkerSet> {
  const markers = allocateMarkerSet(events, events[0]?.timeUtc ?? 0);
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const worldRadius =
      sceneKind === 'depth' ? 1 - (event.depthKm ?? 0) / EARTH_RADIUS_KM : terrain.getRadius(event);
    writeMarker(markers, index, worldRadius);
    if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
  }
  return markers;
}
