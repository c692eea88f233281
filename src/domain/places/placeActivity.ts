import { forEachInSteps, type Steps } from '@/scheduling/steps';

import { MIN_FELT_LEVEL, type ShakingLookup } from '../event/feltEvent';
import { isAtLeastLevel, MAX_SHAKING_DISTANCE_KM, type Shaking } from '../event/shaking';
import { isInsideCircle, type Circle, type Coordinates } from '../geodesy';
import type { QuakeEvent } from '../quakeEvent';
import { DAY_MS } from '../time';
import { convertToKm, type DistanceUnit } from '../units';

export const PLACE_PERIOD_MS = 30 * DAY_MS;

export const RADIUS_CHOICES = ['small', 'medium', 'large'] as const;
export type RadiusChoice = (typeof RADIUS_CHOICES)[number];

/** In each unit, so that both have round numbers. */
const RADII: Record<DistanceUnit, Record<RadiusChoice, number>> = {
  km: { small: 50, medium: 100, large: 300 },
  mi: { small: 30, medium: 60, large: 200 },
};

export function getRadiusKm(choice: RadiusChoice, unit: DistanceUnit): number {
  return convertToKm(RADII[unit][choice], unit);
}

/** A saved location, a searched town or the position of the user. */
export interface Site extends Coordinates {
  id: string;
}

export interface PlaceActivity {
  /** Inside the circle, newest first. */
  events: QuakeEvent[];
  /** How many of `events` were probably felt at the centre. */
  feltCount: number;
  /** The newest event that was probably felt at the centre. It can be outside the circle. */
  lastFelt: { event: QuakeEvent; shaking: Shaking } | null;
}

interface EventLookups {
  getShaking: ShakingLookup;
  /** The event with the values that its sheet shows. */
  getDisplayed: (event: QuakeEvent) => QuakeEvent;
}

/** `events` are newest first. */
export function* findPlaceActivity(
  events: readonly QuakeEvent[],
  circle: Circle,
  { getShaking, getDisplayed }: EventLookups,
): Steps<PlaceActivity> {
  const activity: PlaceActivity = { events: [], feltCount: 0, lastFelt: null };
  const shakingArea = { center: circle.center, radiusKm: MAX_SHAKING_DISTANCE_KM };

  yield* forEachInSteps(events, primaryEvent => {
    if (!isInsideCircle(primaryEvent, shakingArea)) {
      return;
    }
    const event = getDisplayed(primaryEvent);
    const shaking = getShaking(primaryEvent, circle.center);
    const isFelt = shaking !== null && isAtLeastLevel(shaking, MIN_FELT_LEVEL);
    if (isFelt) {
      activity.lastFelt ??= { event, shaking };
    }
    if (isInsideCircle(event, circle)) {
      activity.events.push(event);
      activity.feltCount += Number(isFelt);
    }
  });
  return activity;
}
