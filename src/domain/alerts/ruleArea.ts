import type { Coordinates } from '../geodesy';
import type { Region } from '../geography/region';
import type { SavedLocation } from '../savedLocation';
import type { LocationStatus } from '../userLocation';
import type { RuleCriteria, RuleIntensity } from './alertRule';

/** A saved location, or the user's position when `name` is null. */
export interface WatchedSite extends Coordinates {
  name: string | null;
}

export type RuleArea =
  | { kind: 'circle'; center: WatchedSite; radiusKm: number }
  | { kind: 'shaking'; center: WatchedSite; intensityMin: RuleIntensity }
  | { kind: 'region'; region: Region }
  | { kind: 'anywhere' };

export type AreaCriteria = Omit<RuleCriteria, 'magMin'>;

/** What the area fields of a rule refer to. */
export interface AreaContext {
  userPosition: Coordinates | null;
  savedLocations: readonly SavedLocation[];
  findRegion: (regionId: string | null) => Region | undefined;
}

/** True when "Near me" is disabled: there is no position, and none is pending or yet to be requested. */
export function isLocationUnavailable(
  status: LocationStatus,
): status is 'off' | 'denied' | 'blocked' | 'unavailable' {
  return status !== 'active' && status !== 'locating' && status !== 'notRequested';
}

export function getUserSite({ userPosition }: AreaContext): WatchedSite | null {
  return userPosition && { ...userPosition, name: null };
}

/** The user's position, if known, and then the saved locations. */
export function listWatchedSites(context: AreaContext): readonly WatchedSite[] {
  const userSite = getUserSite(context);
  return userSite ? [userSite, ...context.savedLocations] : context.savedLocations;
}

export function getAreaCenter(area: RuleArea | null): WatchedSite | null {
  return area && 'center' in area ? area.center : null;
}

function resolveCenteredArea(
  { radiusKm, intensityMin }: AreaCriteria,
  center: WatchedSite | null | undefined,
): RuleArea | null {
  if (center && intensityMin) {
    return { kind: 'shaking', center, intensityMin };
  }
  return center && radiusKm ? { kind: 'circle', center, radiusKm } : null;
}

/** Null when the position, saved location, radius or region that `criteria` needs is unavailable. */
export function resolveArea(criteria: AreaCriteria, context: AreaContext): RuleArea | null {
  switch (criteria.areaType) {
    case 'nearMe':
      return resolveCenteredArea(criteria, getUserSite(context));
    case 'savedLocation':
      return resolveCenteredArea(
        criteria,
        context.savedLocations.find(({ id }) => id === criteria.savedLocationId),
      );
    case 'region': {
      const region = context.findRegion(criteria.regionId);
      return region ? { kind: 'region', region } : null;
    }
    case 'anywhere':
      return { kind: 'anywhere' };
  }
}
