import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { sortStrongestFirst } from '@/domain/sortStrongestFirst';
import type { Steps } from '@/scheduling/steps';

import type { GlobeScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';
import { writeCollapseScales } from './collapseScales';
import {
  allocateMarkerSet,
  EVENTS_PER_STEP,
  writeMarker,
  type MarkerSet,
  type TerrainHeights,
} from './markerSet';
import { patchMarkerSet } from './patchMarkerSet';

export interface BuiltScene {
  scene: GlobeScene;
  markers: MarkerSet;
}

function hasSameMarkers(first: GlobeScene, second: GlobeScene): boolean {
  const [firstTraits, secondTraits] = [getSceneTraits(first), getSceneTraits(second)];
  return (
    first.events === second.events &&
    firstTraits.section === secondTraits.section &&
    firstTraits.timeline?.ringDurationMs === secondTraits.timeline?.ringDurationMs
  );
}

/** True when the markers are on the terrain, and only their positions decide which collapse. */
function isPatchable(scene: GlobeScene): boolean {
  const { timeline, section } = getSceneTraits(scene);
  return !timeline && !section && scene.events.length > 0;
}

/** The markers of `scene`, reusing as much of `previous` as still holds. */
export function* buildMarkerSet(
  scene: GlobeScene,
  terrain: TerrainHeights,
  previous: BuiltScene | null = null,
): Steps<MarkerSet> {
  if (previous && hasSameMarkers(previous.scene, scene)) {
    return previous.markers;
  }
  const events = yield* sortStrongestFirst(scene.events);
  const patchedMarkers =
    previous && isPatchable(previous.scene) && isPatchable(scene)
      ? yield* patchMarkerSet(previous.markers, events, terrain)
      : null;
  return patchedMarkers ?? (yield* packMarkers(events, scene, terrain));
}

/** Markers in the order of `events`: at the hypocentre in a section, otherwise on the terrain. */
export function* packMarkers(
  events: readonly QuakeEvent[],
  scene: GlobeScene,
  terrain: TerrainHeights,
): Steps<MarkerSet> {
  const { timeline, section } = getSceneTraits(scene);
  const markers = allocateMarkerSet(events, events[0]?.timeUtc ?? 0);
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const worldRadius = section
      ? 1 - (event.depthKm ?? 0) / EARTH_RADIUS_KM
      : terrain.getRadius(event);
    writeMarker(markers, index, worldRadius);
    if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
  }
  if (!section) {
    yield* writeCollapseScales(markers, timeline?.ringDurationMs ?? null);
  }
  return markers;
}
