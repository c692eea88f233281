import type { Coordinates } from './geodesy';
import { DAY_MS } from './time';

export interface UserLocation extends Coordinates {
  capturedAt: number;
  coarse: boolean;
}

/**
 * `off`: switched off in Settings. `denied`: refused, and can be requested again. `blocked`:
 * changes only in the system settings. `unavailable`: granted, but the device has no position.
 */
export type LocationStatus =
  'notRequested' | 'off' | 'denied' | 'blocked' | 'locating' | 'unavailable' | 'active';

/** Text about an outdated position names its town in place of "you". */
export function isPositionOutdated({ capturedAt }: UserLocation, nowUtc: number): boolean {
  return nowUtc - capturedAt > DAY_MS;
}
