import { forEachInSteps, type Steps } from '@/scheduling/steps';

import type { LoadedRange } from '../catalog/coverage';
import { getPairCost, MAX_PAIR_INTERVAL_MS } from '../catalog/pairCost';
import {
  findEventById,
  sliceEvents,
  type QuakeEvent,
  type Report,
  type Source,
} from '../quakeEvent';
import { MAGNITUDE_BANDS } from './archiveParts';
import type { KnownRanges } from './partCoverage';

export interface KnownEvents extends KnownRanges {
  /** Newest first. */
  catalogEvents: readonly QuakeEvent[];
}

export interface EventScope {
  fromUtc: number;
  minMagnitude: number;
  sources: readonly Source[];
}

/** Both lists and the result are sorted newest first. */
function* mergeByTime(
  events: readonly QuakeEvent[],
  addedEvents: readonly QuakeEvent[],
): Steps<QuakeEvent[]> {
  const merged: QuakeEvent[] = [];
  let index = 0;
  yield* forEachInSteps(addedEvents, addedEvent => {
    for (; index < events.length && events[index].timeUtc >= addedEvent.timeUtc; index += 1) {
      merged.push(events[index]);
    }
    merged.push(addedEvent);
  });
  return merged.concat(events.slice(index));
}

/** Whether a catalog with `loadedRanges` would have `report`, unless it was withdrawn. */
export function isInLoadedRanges(
  { source, timeUtc, magnitude }: Report,
  loadedRanges: readonly LoadedRange[],
): boolean {
  return loadedRanges.some(
    range =>
      range.source === source &&
      magnitude >= range.minMagnitude &&
      timeUtc >= range.fromUtc &&
      timeUtc <= range.toUtc,
  );
}

/** Whether `events` has the USGS event `archived`, under any id or as EMSC's report. */
function hasEvent(events: readonly QuakeEvent[], archived: QuakeEvent): boolean {
  const candidates = sliceEvents(events, {
    fromUtc: archived.timeUtc - MAX_PAIR_INTERVAL_MS,
    toUtc: archived.timeUtc + MAX_PAIR_INTERVAL_MS,
  });
  return (
    findEventById(candidates, archived.id) !== undefined ||
    candidates.some(event => event.source === 'EU' && getPairCost(archived, event) !== null)
  );
}

/**
 * The events of `scope`, once each and newest first. The catalog is more current than the archive,
 * so its revisions and withdrawals apply wherever it is loaded.
 */
export function* combineEvents(
  { archive, catalogEvents, catalogRanges }: KnownEvents,
  { fromUtc, minMagnitude, sources }: EventScope,
): Steps<QuakeEvent[]> {
  const range = { fromUtc, toUtc: Infinity };
  const currentEvents: QuakeEvent[] = [];
  yield* forEachInSteps(sliceEvents(catalogEvents, range), event => {
    if (event.magnitude >= minMagnitude && sources.includes(event.source)) {
      currentEvents.push(event);
    }
  });
  const catalogStartUtc = Math.min(
    (currentEvents.at(-1)?.timeUtc ?? Infinity) - MAX_PAIR_INTERVAL_MS,
    ...catalogRanges.map(catalogRange => catalogRange.fromUtc),
  );

  function isSuperseded(event: QuakeEvent): boolean {
    return (
      event.timeUtc >= catalogStartUtc &&
      (isInLoadedRanges(event, catalogRanges) || hasEvent(currentEvents, event))
    );
  }

  // An event is in two bands when it was revised between their downloads.
  const archivedIds = new Set<string>();
  let events = currentEvents;
  for (const band of MAGNITUDE_BANDS.filter(({ maxMagnitude }) => maxMagnitude > minMagnitude)) {
    const bandEvents: QuakeEvent[] = [];
    yield* forEachInSteps(sliceEvents(archive[band.id]?.events ?? [], range), event => {
      if (!archivedIds.has(event.id) && !isSuperseded(event)) {
        archivedIds.add(event.id);
        bandEvents.push(event);
      }
    });
    events = yield* mergeByTime(events, bandEvents);
  }
  return events;
}
