import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, type PermissionStatus, request } from 'react-native-permissions';

import type { Coordinates } from '@/domain/geodesy';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { LocationPermission, LocationProvider } from '@/services/locationProvider';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15 * SECOND_MS,
  maximumAge: 10 * MINUTE_MS,
};

const PERMISSION_BY_STATUS: Record<PermissionStatus, LocationPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
      ({ code, message }) => reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      POSITION_OPTIONS,
    );
  });
}

/** On Android only `requestPermission` can report `blocked`. */
export function createGeolocationProvider(): LocationProvider {
  // Geolocation's own request would also ask for precise location.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

  return {
    getPermissionStatus: async () => PERMISSION_BY_STATUS[await check(permission)],
    requestPermission: async () => PERMISSION_BY_STATUS[await request(permission)],
    getCurrentPosition,
  };
}
