import { isInsideBox } from '../boundingBox';
import { getDistanceKm, KM_PER_DEGREE, type Coordinates } from '../geodesy';
import type { Region } from '../mapFeatures';
import type { SavedLocation } from '../savedLocation';
import type { RuleCriteria } from './alertRule';

interface CircleArea {
  kind: 'circle';
  center: Coordinates;
  /** The saved location's name, or null when `center` is the user's position. */
  centerName: string | null;
  radiusKm: number;
}

export type RuleArea = CircleArea | { kind: 'region'; region: Region } | { kind: 'anywhere' };

/** What the area fields of a rule refer to. */
export interface AreaContext {
  userPosition: Coordinates | null;
  savedLocations: readonly SavedLocation[];
  findRegion: (regionId: string | null) => Region | undefined;
}

/** Null when the position, saved location, radius or region that `criteria` needs is unavailable. */
export function resolveArea(
  criteria: Omit<RuleCriteria, 'magMin'>,
  context: AreaContext,
): RuleArea | null {
  const { radiusKm } = criteria;
  switch (criteria.areaType) {
    case 'nearMe': {
      const center = context.userPosition;
      return center && radiusKm ? { kind: 'circle', center, centerName: null, radiusKm } : null;
    }
    case 'savedLocation': {
      const center = context.savedLocations.find(({ id }) => id === criteria.savedLocationId);
      return center && radiusKm
        ? { kind: 'circle', center, centerName: center.name, radiusKm }
        : null;
    }
    case 'region': {
      const region = context.findRegion(criteria.regionId);
      return region ? { kind: 'region', region } : null;
    }
    case 'anywhere':
      return { kind: 'anywhere' };
  }
}

function isInsideCircle(point: Coordinates, { center, radiusKm }: CircleArea): boolean {
  // The latitude difference is a lower bound on the distance, and needs no trigonometry.
  const latitudeDistanceKm = Math.abs(point.latitude - center.latitude) * KM_PER_DEGREE;
  return latitudeDistanceKm <= radiusKm && getDistanceKm(center, point) <= radiusKm;
}

export function isInsideArea(point: Coordinates, area: RuleArea): boolean {
  switch (area.kind) {
    case 'circle':
      return isInsideCircle(point, area);
    case 'region':
      return isInsideBox(point, area.region.bbox);
    case 'anywhere':
      return true;
  }
}
