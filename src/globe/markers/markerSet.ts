import { Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { getMagnitudeClassIndex, getMarkerRadius } from '@/domain/magnitude';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Steps } from '@/domain/steps';

import type { GlobeScene } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { toWorldPosition } from '../worldSpace';
import { writeCollapseScales } from './collapseScales';
import {
  COLOR_INDEX_OFFSET,
  FLOATS_PER_MARKER,
  MAGNITUDE_OFFSET,
  MARKERS_PER_TEXTURE_ROW,
  RADIUS_OFFSET,
  TIME_OFFSET,
} from './markerLayout';

const EVENTS_PER_STEP = 200;

type SceneKind = GlobeScene['kind'];
type TerrainHeights = Pick<Terrain, 'getRadius'>;

/** What the shaders draw and what picking searches. */
export interface MarkerSet {
  /** Topmost first. */
  events: readonly QuakeEvent[];
  /** Parallel to `events`, as in markerLayout.ts, and padded to whole texture rows. */
  data: Float32Array;
  originUtc: number;
  latestUtc: number;
}

/** A bucket sort, because `Array.prototype.sort` cannot be suspended. Ties keep their order. */
function* sortStrongestFirst(events: readonly QuakeEvent[]): Steps<QuakeEvent[]> {
  const buckets = new Map<number, QuakeEvent[]>();
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const bucket = buckets.get(event.magnitude);
    if (bucket) {
      bucket.push(event);
    } else {
      buckets.set(event.magnitude, [event]);
    }
    if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
  }
  const sortedBuckets = [...buckets.values()].sort((a, b) => b[0].magnitude - a[0].magnitude);
  return ([] as QuakeEvent[]).concat(...sortedBuckets);
}

/** Markers in the order of `events`: at the hypocentre in a depth scene, else on the terrain. */
export function* packMarkers(
  events: readonly QuakeEvent[],
  sceneKind: SceneKind,
  terrain: TerrainHeights,
): Steps<MarkerSet> {
  const rowCount = Math.max(1, Math.ceil(events.length / MARKERS_PER_TEXTURE_ROW));
  const data = new Float32Array(rowCount * MARKERS_PER_TEXTURE_ROW * FLOATS_PER_MARKER);
  const originUtc = events[0]?.timeUtc ?? 0;
  let latestUtc = originUtc;
  const position = new Vector3();
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const offset = index * FLOATS_PER_MARKER;
    const worldRadius =
      sceneKind === 'depth' ? 1 - (event.depthKm ?? 0) / EARTH_RADIUS_KM : terrain.getRadius(event);
    toWorldPosition(event, worldRadius, position).toArray(data, offset);
    data[offset + RADIUS_OFFSET] = getMarkerRadius(event.magnitude);
    data[offset + MAGNITUDE_OFFSET] = event.magnitude;
    data[offset + COLOR_INDEX_OFFSET] = getMagnitudeClassIndex(event.magnitude);
    data[offset + TIME_OFFSET] = event.timeUtc - originUtc;
    latestUtc = Math.max(latestUtc, event.timeUtc);
    if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
  }
  return { events, data, originUtc, latestUtc };
}

export function* buildMarkerSet(
  events: readonly QuakeEvent[],
  sceneKind: SceneKind,
  terrain: TerrainHeights,
): Steps<MarkerSet> {
  const markerSet = yield* packMarkers(yield* sortStrongestFirst(events), sceneKind, terrain);
  // In playback a marker collapses with age instead.
  if (sceneKind === 'live') {
    yield* writeCollapseScales(markerSet.data, events.length);
  }
  return markerSet;
}
