import type { QuakeEvent } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';

import {
  getClearanceScale,
  getContactScale,
  MAX_COLLAPSE_SCALE,
  MIN_COLLAPSE_SCALE,
} from './markerContact';
import {
  allocateMarkerSet,
  COLLAPSE_SCALE_OFFSET,
  EVENTS_PER_STEP,
  FLOATS_PER_MARKER,
  RADIUS_OFFSET,
  writeMarker,
  type MarkerSet,
  type TerrainHeights,
} from './markerSet';

/** Each change costs about one pass over the markers. Past this many, a full build is quicker. */
const MAX_CHANGE_COUNT = 48;

/** A difference between two event lists, at `index` of the new and `previousIndex` of the old. */
interface Edit {
  kind: 'addition' | 'removal';
  index: number;
  previousIndex: number;
}

/** A marker that switched between disc and core at the zooms from `minScale` to `maxScale`. */
interface Change {
  data: Float32Array;
  offset: number;
  y: number;
  minScale: number;
  maxScale: number;
}

/** Both lists have one order, so the events that a match skips were removed. Stops at the limit. */
function findEdits(previousEvents: readonly QuakeEvent[], events: readonly QuakeEvent[]): Edit[] {
  const edits: Edit[] = [];
  let previousIndex = 0;
  for (let index = 0; index < events.length && edits.length <= MAX_CHANGE_COUNT; index++) {
    const matchIndex = previousEvents.indexOf(events[index], previousIndex);
    if (matchIndex === -1) {
      edits.push({ kind: 'addition', index, previousIndex });
      continue;
    }
    for (; previousIndex < matchIndex; previousIndex++) {
      edits.push({ kind: 'removal', index, previousIndex });
    }
    previousIndex += 1;
  }
  return edits;
}

/** Copies the kept markers, with their old collapse scales, and writes the added ones. */
function applyEdits(
  markers: MarkerSet,
  previous: MarkerSet,
  edits: readonly Edit[],
  terrain: TerrainHeights,
): void {
  function copyRemainingMarkers(previousIndex: number, index: number): void {
    const target = markers.data.subarray(index * FLOATS_PER_MARKER);
    const sourceOffset = previousIndex * FLOATS_PER_MARKER;
    target.set(previous.data.subarray(sourceOffset, sourceOffset + target.length));
  }

  copyRemainingMarkers(0, 0);
  for (const { kind, index, previousIndex } of edits) {
    if (kind === 'addition') {
      writeMarker(markers, index, terrain.getRadius(markers.events[index]));
      markers.data[index * FLOATS_PER_MARKER + COLLAPSE_SCALE_OFFSET] = MAX_COLLAPSE_SCALE;
      copyRemainingMarkers(previousIndex, index + 1);
    } else {
      copyRemainingMarkers(previousIndex + 1, index);
    }
  }
}

/** An absent marker counts as having `MAX_COLLAPSE_SCALE`: neither is a disc at any zoom. */
function createChange(data: Float32Array, offset: number, otherScale: number): Change {
  const scale = data[offset + COLLAPSE_SCALE_OFFSET];
  const y = data[offset + 1];
  return {
    data,
    offset,
    y,
    minScale: Math.min(scale, otherScale),
    maxScale: Math.max(scale, otherScale),
  };
}

function isAffected(data: Float32Array, offset: number, changes: readonly Change[]): boolean {
  const collapseScale = data[offset + COLLAPSE_SCALE_OFFSET];
  // The first change is the strongest, so no marker here is larger.
  const maxContactDistance =
    (2 * changes[0].data[changes[0].offset + RADIUS_OFFSET]) / collapseScale;
  const minY = data[offset + 1] - maxContactDistance;
  const maxY = data[offset + 1] + maxContactDistance;
  for (let index = 0; index < changes.length; index++) {
    const change = changes[index];
    if (change.y >= minY && change.y <= maxY) {
      const scale = Math.fround(getContactScale(data, offset, change.data, change.offset));
      if (scale >= collapseScale && scale > change.minScale && scale <= change.maxScale) {
        return true;
      }
    }
  }
  return false;
}

function updateCollapseScale(
  data: Float32Array,
  offset: number,
  strongerOffsets: readonly number[],
): Change {
  const previousScale = data[offset + COLLAPSE_SCALE_OFFSET];
  const scale = getClearanceScale(data, offset, strongerOffsets, MIN_COLLAPSE_SCALE);
  data[offset + COLLAPSE_SCALE_OFFSET] = scale;
  return createChange(data, offset, previousScale);
}

/** A change affects only weaker markers, so one pass suffices. Returns false past the limit. */
function* propagateChanges(
  { events, data }: MarkerSet,
  previous: MarkerSet,
  edits: readonly Edit[],
): Steps<boolean> {
  const changes: Change[] = [];
  const strongerOffsets: number[] = [];
  let editIndex = 0;
  for (let index = 0; index < events.length && changes.length <= MAX_CHANGE_COUNT; index++) {
    let isAdded = false;
    for (; edits[editIndex]?.index === index; editIndex++) {
      const { kind, previousIndex } = edits[editIndex];
      isAdded = kind === 'addition';
      if (!isAdded) {
        const removedOffset = previousIndex * FLOATS_PER_MARKER;
        changes.push(createChange(previous.data, removedOffset, MAX_COLLAPSE_SCALE));
      }
    }
    const offset = index * FLOATS_PER_MARKER;
    if (isAdded || (changes.length > 0 && isAffected(data, offset, changes))) {
      changes.push(updateCollapseScale(data, offset, strongerOffsets));
      yield;
    } else if (index % EVENTS_PER_STEP === 0) {
      yield;
    }
    strongerOffsets.push(offset);
  }
  return changes.length <= MAX_CHANGE_COUNT;
}

/**
 * The markers of `events`, which are strongest first, copied from `previous` except around the few
 * events that a refresh changes. Returns null when too much has changed.
 */
export function* patchMarkerSet(
  previous: MarkerSet,
  events: readonly QuakeEvent[],
  terrain: TerrainHeights,
): Steps<MarkerSet | null> {
  const edits = findEdits(previous.events, events);
  if (edits.length > MAX_CHANGE_COUNT) {
    return null;
  }
  yield;
  const markers = allocateMarkerSet(events, previous.originUtc);
  applyEdits(markers, previous, edits, terrain);
  const isComplete = yield* propagateChanges(markers, previous, edits);
  return isComplete ? markers : null;
}
