import type { Coordinates } from '@/domain/geodesy';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationProvider {
  /** Never prompts. A permission that was never requested is `denied`. */
  getPermissionStatus(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** A coarse position. Rejects when no fix is available. */
  getCurrentPosition(): Promise<Coordinates>;
}
