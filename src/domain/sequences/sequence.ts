import type { Steps } from '@/scheduling/steps';
import { forEachInSteps } from '@/scheduling/steps';

import { isInsideCircle, type Circle, type Coordinates } from '../geodesy';
import { clamp } from '../math';
import type { QuakeEvent } from '../quakeEvent';
import { sortStrongestFirst } from '../sortStrongestFirst';
import { DAY_MS, MINUTE_MS, type TimeRange } from '../time';
import { CircleIndex } from './CircleIndex';

export interface Sequence extends Circle {
  mainshock: QuakeEvent;
  /** Strongest first, beginning with `mainshock`. */
  events: QuakeEvent[];
  aftershockWindowMs: number;
}

type SequenceRole = 'foreshock' | 'mainshock' | 'aftershock';

const LONG_WINDOW_MAGNITUDE = 6.5;
const LONG_RUPTURE_MAGNITUDE = 7.5;

/** The aftershock window lasts years for a large mainshock, which is too long for foreshocks. */
const MAX_FORESHOCK_WINDOW_MS = 30 * DAY_MS;

/** The diameter of the window of an M9.2. */
const NEIGHBORHOOD_RADIUS_KM = 2000;

const RANGE_MARGIN_RATIO = 0.04;
const MIN_RANGE_MARGIN_MS = 5 * MINUTE_MS;

/** Gardner and Knopoff (1974), or the rupture length of Wells and Coppersmith (1994) if longer. */
export function getSequenceRadiusKm(magnitude: number): number {
  const radiusKm = 10 ** (0.1238 * magnitude + 0.983);
  return magnitude < LONG_RUPTURE_MAGNITUDE
    ? radiusKm
    : Math.max(radiusKm, 10 ** (0.59 * magnitude - 2.44));
}

/** Gardner and Knopoff (1974). */
export function getSequenceWindowDays(magnitude: number): number {
  return magnitude < LONG_WINDOW_MAGNITUDE
    ? 10 ** (0.5409 * magnitude - 0.547)
    : 10 ** (0.032 * magnitude + 2.7389);
}

function createSequence(mainshock: QuakeEvent): Sequence {
  return {
    mainshock,
    events: [mainshock],
    center: mainshock,
    radiusKm: getSequenceRadiusKm(mainshock.magnitude),
    aftershockWindowMs: getSequenceWindowDays(mainshock.magnitude) * DAY_MS,
  };
}

function isInsideTimeWindow(
  event: QuakeEvent,
  { mainshock, aftershockWindowMs }: Sequence,
): boolean {
  const delayMs = event.timeUtc - mainshock.timeUtc;
  return delayMs >= -MAX_FORESHOCK_WINDOW_MS && Math.abs(delayMs) <= aftershockWindowMs;
}

/**
 * Assigns each earthquake to the strongest mainshock whose window contains it.
 * An earthquake outside every window is a mainshock. Omits mainshocks that remain alone.
 */
export function* groupSequences(events: readonly QuakeEvent[]): Steps<Sequence[]> {
  const earthquakes = yield* sortStrongestFirst(
    events.filter(event => event.kind === 'earthquake'),
    (first, second) => first.timeUtc - second.timeUtc,
  );
  const sequences = new Set<Sequence>();
  const sequenceIndex = new CircleIndex<Sequence>();

  function assignEvent(event: QuakeEvent): void {
    const sequence = sequenceIndex.findCircle(event, isInsideTimeWindow);
    if (sequence) {
      sequence.events.push(event);
      sequences.add(sequence);
    } else {
      sequenceIndex.addCircle(createSequence(event));
    }
  }

  yield* forEachInSteps(earthquakes, assignEvent);
  return Array.from(sequences);
}

/** Groups only the events that are near enough to affect the sequence at `center`. */
export function* groupNearbySequences(
  events: readonly QuakeEvent[],
  center: Coordinates,
): Steps<Sequence[]> {
  const neighborhood = { center, radiusKm: NEIGHBORHOOD_RADIUS_KM };
  const nearbyEvents: QuakeEvent[] = [];
  yield* forEachInSteps(events, event => {
    if (isInsideCircle(event, neighborhood)) {
      nearbyEvents.push(event);
    }
  });
  return yield* groupSequences(nearbyEvents);
}

export function findSequence(
  sequences: readonly Sequence[],
  event: QuakeEvent,
): Sequence | undefined {
  return sequences.find(sequence => sequence.events.some(member => member.id === event.id));
}

export function getSequenceRole({ mainshock }: Sequence, event: QuakeEvent): SequenceRole {
  if (event.id === mainshock.id) {
    return 'mainshock';
  }
  return event.timeUtc < mainshock.timeUtc ? 'foreshock' : 'aftershock';
}

export function countEventsInRole(sequence: Sequence, role: SequenceRole): number {
  return sequence.events.filter(event => getSequenceRole(sequence, event) === role).length;
}

/** True while a stronger earthquake could still make the mainshock a foreshock. */
export function isMainshockProvisional({ mainshock }: Sequence, nowUtc: number): boolean {
  return nowUtc - mainshock.timeUtc <= MAX_FORESHOCK_WINDOW_MS;
}

/** Spans the non-empty `events`, with a margin for a dot or ring that ends by `nowUtc`. */
export function getSequenceRange(events: readonly QuakeEvent[], nowUtc = Infinity): TimeRange {
  const firstUtc = events.reduce((minimum, event) => Math.min(minimum, event.timeUtc), Infinity);
  const lastUtc = events.reduce((maximum, event) => Math.max(maximum, event.timeUtc), -Infinity);
  const marginMs = Math.max(
    MIN_RANGE_MARGIN_MS,
    Math.round((lastUtc - firstUtc) * RANGE_MARGIN_RATIO),
  );
  return { fromUtc: firstUtc - marginMs, toUtc: clamp(nowUtc, lastUtc, lastUtc + marginMs) };
}
