import type { Coordinates } from '@/domain/geodesy';
import type { LocationPermission, LocationProvider } from '@/services/locationProvider';

const TOKYO = { latitude: 35.68, longitude: 139.69 };

/** Coordinates: granted at that position. `notRequested`: a request is granted, in Tokyo. */
export type LocationSetup = Coordinates | 'denied' | 'notRequested';

export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'denied';
  /** The user's answer to the next prompt. */
  promptAnswer: LocationPermission = 'granted';
  promptCount = 0;
  /** null fails each position fix. */
  position: Coordinates | null = TOKYO;

  constructor(setup: LocationSetup = 'notRequested') {
    this.applySetup(setup);
  }

  applySetup(setup: LocationSetup): void {
    if (typeof setup === 'object') {
      this.permission = 'granted';
      this.position = setup;
    } else {
      this.permission = setup === 'denied' ? 'blocked' : 'denied';
    }
  }

  async getPermissionStatus(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'denied') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getCurrentPosition(): Promise<Coordinates> {
    if (this.permission !== 'granted' || this.position === null) {
      throw new Error(`No position fix: permission is ${this.permission}`);
    }
    return this.position;
  }
}
