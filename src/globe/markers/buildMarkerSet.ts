import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';

import type { GlobeScene } from '../globeView.types';
import { writeCollapseScales } from './collapseScales';
import { EVENTS_PER_STEP, packMarkers, type MarkerSet, type TerrainHeights } from './markerSet';
import { patchMarkerSet } from './patchMarkerSet';

export interface BuiltScene {
  scene: GlobeScene;
  markers: MarkerSet;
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

function getRingDurationMs(scene: GlobeScene): number | null {
  return scene.kind === 'playback' ? scene.ringDurationMs : null;
}

/** The markers of `scene`, reusing as much of `previous` as still holds. */
export function* buildMarkerSet(
  scene: GlobeScene,
  terrain: TerrainHeights,
  previous: BuiltScene | null = null,
): Steps<MarkerSet> {
  const ringDurationMs = getRingDurationMs(scene);
  const reusable =
    previous?.scene.kind === scene.kind && previous.scene.events.length > 0 ? previous : null;
  if (
    reusable?.scene.events === scene.events &&
    getRingDurationMs(reusable.scene) === ringDurationMs
  ) {
    return reusable.markers;
  }

  const events = yield* sortStrongestFirst(scene.events);
  if (reusable && scene.kind === 'live') {
    const patchedMarkers = yield* patchMarkerSet(reusable.markers, events, terrain);
    if (patchedMarkers) {
      return patchedMarkers;
    }
  }

  const markers = yield* packMarkers(events, scene.kind, terrain);
  if (scene.kind !== 'depth') {
    yield* writeCollapseScales(markers, ringDurationMs);
  }
  return markers;
}
