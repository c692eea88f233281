import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Steps } from '@/domain/steps';

import { getClearanceScale, getContactScale, MIN_SCALE } from './markerContact';
import { COLLAPSE_SCALE_OFFSET, FLOATS_PER_MARKER } from './markerLayout';
import {
  allocateMarkerSet,
  EVENTS_PER_STEP,
  writeMarker,
  type MarkerSet,
  type TerrainHeights,
} from './markerSet';

/** Each change costs about one pass over the markers. Past this many, a full build is quicker. */
const MAX_CHANGE_COUNT = 24;
const COMPARISONS_PER_STEP = 2000;

/** A marker that was added or removed, or whose collapse scale was computed again. */
interface Change {
  data: Float32Array;
  marker: number;
}

function isAffected(data: Float32Array, marker: number, changes: readonly Change[]): boolean {
  const collapseScale = data[marker + COLLAPSE_SCALE_OFFSET];
  return changes.some(
    change =>
      Math.fround(getContactScale(data, marker, change.data, change.marker)) >= collapseScale,
  );
}

function* computeCollapseScale(
  data: Float32Array,
  marker: number,
  strongerMarkers: readonly number[],
): Steps<number> {
  let scale = MIN_SCALE;
  for (let start = 0; start < strongerMarkers.length; start += COMPARISONS_PER_STEP) {
    const others = strongerMarkers.slice(start, start + COMPARISONS_PER_STEP);
    scale = getClearanceScale(data, marker, others, scale);
    yield;
  }
  return scale;
}

/**
 * The live scene's markers for `events`, strongest first, copied from `previous` except around the
 * few events that a refresh changes. Returns null when too much has changed.
 */
export function* patchMarkerSet(
  previous: MarkerSet,
  events: readonly QuakeEvent[],
  terrain: TerrainHeights,
): Steps<MarkerSet | null> {
  const markers = allocateMarkerSet(events, previous.originUtc);
  const { data } = markers;
  const changes: Change[] = [];
  const strongerMarkers: number[] = [];
  let previousIndex = 0;

  for (let index = 0; index < events.length; index++) {
    const marker = index * FLOATS_PER_MARKER;
    const matchIndex = previous.events.indexOf(events[index], previousIndex);
    const isAdded = matchIndex === -1;
    if (isAdded) {
      writeMarker(markers, index, terrain.getRadius(events[index]));
    } else {
      // Both sets are in the same order, so the markers that the match skips were removed.
      for (; previousIndex < matchIndex; previousIndex++) {
        changes.push({ data: previous.data, marker: previousIndex * FLOATS_PER_MARKER });
      }
      previousIndex = matchIndex + 1;
      const match = matchIndex * FLOATS_PER_MARKER;
      data.set(previous.data.subarray(match, match + FLOATS_PER_MARKER), marker);
    }
    if (changes.length > MAX_CHANGE_COUNT) {
      return null;
    }
    if (isAdded || isAffected(data, marker, changes)) {
      data[marker + COLLAPSE_SCALE_OFFSET] = yield* computeCollapseScale(
        data,
        marker,
        strongerMarkers,
      );
      changes.push({ data, marker });
    }
    strongerMarkers.push(marker);
    if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
  }
  return markers;
}
