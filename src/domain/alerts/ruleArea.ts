import { isInsideCircle, type Circle, type Coordinates } from '../geodesy';
import { isReportInRegion, type Region } from '../geography/region';
import type { SavedLocation } from '../savedLocation';
import type { RuleCriteria } from './alertRule';

interface CircleArea extends Circle {
  kind: 'circle';
  /** The saved location's name, or null when `center` is the user's position. */
  centerName: string | null;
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

export function isInsideArea(point: Coordinates, area: RuleArea): boolean {
  switch (area.kind) {
    case 'circle':
      return isInsideCircle(point, area);
    case 'region':
      return isReportInRegion(point, area.region);
    case 'anywhere':
      return true;
  }
}
