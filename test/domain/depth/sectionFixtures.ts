import type { BoundaryCrossing } from '@/domain/depth/boundaryCrossing';
import { KM_PER_DEGREE } from '@/domain/geodesy';

import { createEvent } from '../../support/factories';

/** A trench along the prime meridian, whose slab sinks to the west. */
export const TRENCH_CROSSING: BoundaryCrossing = {
  boundaryId: 'japanTrench',
  point: { latitude: 0, longitude: 0 },
  strikeDegrees: 0,
  subduction: { subductingPlateId: 'PA', dipDirectionDegrees: 270 },
};

export function createEventAt(eastKm: number, depthKm: number | null, northKm = 0) {
  return createEvent({
    latitude: northKm / KM_PER_DEGREE,
    longitude: eastKm / KM_PER_DEGREE,
    depthKm,
  });
}

/** Events on a plane that dips west at 45°, from 50 km down to 650 km. */
export function createSlabEvents() {
  return Array.from({ length: 13 }, (_, index) =>
    createEventAt(-50 * (index + 1), 50 * (index + 1)),
  );
}
