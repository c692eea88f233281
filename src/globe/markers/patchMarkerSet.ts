import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';

import {
  getClearanceScale,
  getContactScale,
  MAX_COLLAPSE_SCALE,
  MIN_COLLAPSE_SCALE,
} from './markerContact';
import { COLLAPSE_SCALE_OFFSET, FLOATS_PER_MARKER, RADIUS_OFFSET } from './markerLayout';
import {
  allocateMarkerSet,
  EVENTS_PER_STEP,
  writeMarker,
  type MarkerSet,
  type TerrainHeights,
} from './markerSet';

/** Each change costs about one pass over the markers. Past this many, a full build is quicker. */
const MAX_CHANGE_COUNT = 48;

/** A marker that switched between disc and core at the zooms from `minScale` to `maxScale`. */
interface Change {
  data: Float32Array;
  marker: number;
  y: number;
  minScale: number;
  maxScale: number;
}

/** An absent marker counts as having `MAX_COLLAPSE_SCALE`: neither is a disc at any zoom. */
function createChange(data: Float32Array, marker: number, otherScale: number): Change {
  const scale = data[marker + COLLAPSE_SCALE_OFFSET];
  const y = data[marker + 1];
  return {
    data,
    marker,
    y,
    minScale: Math.min(scale, otherScale),
    maxScale: Math.max(scale, otherScale),
  };
}

function isAffected(data: Float32Array, marker: number, changes: readonly Change[]): boolean {
  const collapseScale = data[marker + COLLAPSE_SCALE_OFFSET];
  // The first change is the strongest, so no marker here is larger.
  const maxContactDistance =
    (2 * changes[0].data[changes[0].marker + RADIUS_OFFSET]) / collapseScale;
  const minY = data[marker + 1] - maxContactDistance;
  const maxY = data[marker + 1] + maxContactDistance;
  for (let index = 0; index < changes.length; index++) {
    const change = changes[index];
    if (change.y >= minY && change.y <= maxY) {
      const scale = Math.fround(getContactScale(data, marker, change.data, change.marker));
      if (scale >= collapseScale && scale > change.minScale && scale <= change.maxScale) {
        return true;
      }
    }
  }
  return false;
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
  if (Math.abs(events.length - previous.events.length) > MAX_CHANGE_COUNT) {
    return null;
  }
  const markers = allocateMarkerSet(events, previous.originUtc);
  const { data } = markers;
  const changes: Change[] = [];
  const strongerMarkers: number[] = [];
  let previousIndex = 0;
  let isTailCopied = false;

  for (let index = 0; index < events.length; index++) {
    const marker = index * FLOATS_PER_MARKER;
    const matchIndex = previous.events.indexOf(events[index], previousIndex);
    const isAdded = matchIndex === -1;
    // Both sets are in the same order, so the markers that a match skips were removed.
    const removedCount = isAdded ? 0 : matchIndex - previousIndex;
    if (changes.length + removedCount > MAX_CHANGE_COUNT) {
      return null;
    }
    for (; previousIndex < matchIndex; previousIndex++) {
      changes.push(
        createChange(previous.data, previousIndex * FLOATS_PER_MARKER, MAX_COLLAPSE_SCALE),
      );
    }

    if (isAdded) {
      writeMarker(markers, index, terrain.getRadius(events[index]));
    } else if (removedCount > 0 || !isTailCopied) {
      const tail = previous.data.subarray(matchIndex * FLOATS_PER_MARKER);
      data.set(tail.subarray(0, data.length - marker), marker);
    }
    isTailCopied = !isAdded;
    previousIndex = isAdded ? previousIndex : matchIndex + 1;

    if (isAdded || (changes.length > 0 && isAffected(data, marker, changes))) {
      const previousScale = isAdded ? MAX_COLLAPSE_SCALE : data[marker + COLLAPSE_SCALE_OFFSET];
      data[marker + COLLAPSE_SCALE_OFFSET] = getClearanceScale(
        data,
        marker,
        strongerMarkers,
        MIN_COLLAPSE_SCALE,
      );
      changes.push(createChange(data, marker, previousScale));
      yield;
    } else if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
    strongerMarkers.push(marker);
  }
  return markers;
}
