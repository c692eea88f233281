import { forEachInSteps, type Steps } from '@/scheduling/steps';

import { findStrongestEvent, type QuakeEvent } from '../quakeEvent';
import { CircleIndex } from '../sequences/CircleIndex';
import { densifyLine, type BoundaryLine } from './boundaryLines';

export const ACTIVITY_RADIUS_KM = 200;

/** Circles this far apart cover the corridor along a line to within 1 km of its edge. */
const CIRCLE_SPACING_KM = 40;

export interface BoundaryActivity {
  eventCount: number;
  largestEvent: QuakeEvent | null;
}

/** Summarizes the earthquakes among `events` within `ACTIVITY_RADIUS_KM` of any of `lines`. */
export function* summarizeActivity(
  lines: readonly BoundaryLine[],
  events: readonly QuakeEvent[],
): Steps<BoundaryActivity> {
  const corridor = new CircleIndex();
  for (const { coordinates } of lines) {
    for (const center of densifyLine(coordinates, CIRCLE_SPACING_KM)) {
      corridor.addCircle({ center, radiusKm: ACTIVITY_RADIUS_KM });
    }
    yield;
  }
  const nearbyEvents: QuakeEvent[] = [];
  yield* forEachInSteps(events, event => {
    if (event.kind === 'earthquake' && corridor.findCircle(event, () => true)) {
      nearbyEvents.push(event);
    }
  });
  return { eventCount: nearbyEvents.length, largestEvent: findStrongestEvent(nearbyEvents) };
}
