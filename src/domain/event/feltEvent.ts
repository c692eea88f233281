import {
  getBearingDegrees,
  getDestination,
  getDistanceKm,
  isInsideCircle,
  type Circle,
  type Coordinates,
} from '../geodesy';
import { MIN_TSUNAMI_MAGNITUDE } from '../impact/coastAdvice';
import { countEventsAfter, type QuakeEvent } from '../quakeEvent';
import type { SavedLocation } from '../savedLocation';
import { DAY_MS, HOUR_MS } from '../time';
import { getIntensityAt, isAtLeastLevel, MAX_SHAKING_DISTANCE_KM, type Shaking } from './shaking';

/** The first level that many people indoors notice. */
export const MIN_FELT_LEVEL = 'III';
const MIN_DAMAGING_LEVEL = 'VI';
const MAX_AGE_MS = DAY_MS;
const RECENT_WINDOW_MS = HOUR_MS;
/** Leaves space for the markers and the names of the towns around them. */
const VIEW_MARGIN = { fixedKm: 50, distanceFraction: 0.2 };

export type ShakingLookup = (event: QuakeEvent, site: Coordinates) => Shaking | null;

export interface FeltEvent {
  event: QuakeEvent;
  site: Coordinates;
  /** Null when `site` is the user's position. */
  savedLocation: SavedLocation | null;
  shaking: Shaking;
}

interface MonitoredSites {
  userPosition: Coordinates | null;
  savedLocations: readonly SavedLocation[];
}

function findMostIntense(feltEvents: readonly FeltEvent[]): FeltEvent | null {
  const maxIntensity = Math.max(...feltEvents.map(({ shaking }) => shaking.intensity));
  return feltEvents.find(({ shaking }) => shaking.intensity === maxIntensity) ?? null;
}

/** Prefers the user's position to a saved location, whatever their intensities. */
function findFeltSite(
  event: QuakeEvent,
  { userPosition, savedLocations }: MonitoredSites,
  getShaking: ShakingLookup,
): FeltEvent | null {
  const shakingArea = { center: event, radiusKm: MAX_SHAKING_DISTANCE_KM };
  const isInRange = (site: Coordinates): boolean => isInsideCircle(site, shakingArea);

  function createFeltEvent(
    site: Coordinates,
    savedLocation: SavedLocation | null,
  ): FeltEvent | null {
    const shaking = getShaking(event, site);
    return shaking && isAtLeastLevel(shaking, MIN_FELT_LEVEL)
      ? { event, site, savedLocation, shaking }
      : null;
  }

  const atUser = userPosition && isInRange(userPosition) && createFeltEvent(userPosition, null);
  const locations = savedLocations.filter(isInRange);
  return atUser || findMostIntense(locations.flatMap(site => createFeltEvent(site, site) ?? []));
}

function isHazardous({ event, shaking }: FeltEvent): boolean {
  return event.magnitude >= MIN_TSUNAMI_MAGNITUDE || isAtLeastLevel(shaking, MIN_DAMAGING_LEVEL);
}

/**
 * The answer to "what was that?": the most intense shaking of the past day at any site.
 * Shaking in the past hour takes precedence, unless it followed stronger shaking at the same site
 * by at most an hour, or that shaking can have caused damage or a tsunami. Aftershocks therefore
 * displace only a lesser mainshock, and only after its first hour.
 * `events` must be ordered newest first.
 */
export function findFeltEvent(
  events: readonly QuakeEvent[],
  sites: MonitoredSites,
  nowUtc: number,
  getShaking: ShakingLookup = getIntensityAt,
): FeltEvent | null {
  const candidates = events.slice(0, countEventsAfter(events, nowUtc - MAX_AGE_MS));
  const feltEvents = candidates.flatMap(event => findFeltSite(event, sites, getShaking) ?? []);

  const recent = feltEvents.filter(({ event }) => nowUtc - event.timeUtc <= RECENT_WINDOW_MS);
  if (recent.length === 0) {
    return findMostIntense(feltEvents);
  }
  const latest = recent.find(({ savedLocation }) => savedLocation === null) ?? recent[0];
  return findMostIntense(
    feltEvents.filter(
      feltEvent =>
        feltEvent.savedLocation === latest.savedLocation &&
        (latest.event.timeUtc - feltEvent.event.timeUtc <= RECENT_WINDOW_MS ||
          isHazardous(feltEvent)),
    ),
  );
}

/** The area that shows both the epicentre and the site. */
export function getFeltView({ event, site }: FeltEvent): Circle {
  const distanceKm = getDistanceKm(site, event);
  const marginKm = VIEW_MARGIN.fixedKm + VIEW_MARGIN.distanceFraction * distanceKm;
  return {
    center: getDestination(site, getBearingDegrees(site, event), distanceKm / 2),
    radiusKm: distanceKm / 2 + marginKm,
  };
}
