import type { Coordinates } from './geodesy';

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
