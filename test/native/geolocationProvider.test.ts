import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { createGeolocationProvider } from '@/native/geolocationProvider';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
])('on %s requests only %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createGeolocationProvider().requestPermission();

  expect(request.mock.calls).toEqual([[expectedPermission]]);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  check.mockResolvedValueOnce(status);

  await expect(createGeolocationProvider().getPermissionStatus()).resolves.toBe(expectedPermission);
});

it("disables Geolocation's own permission prompt", () => {
  createGeolocationProvider();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({ skipPermissionRequests: true });
});

it('returns only the coordinates of a position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 35, longitude: 139, altitude: 40, accuracy: 2000 } }),
  );

  const position = await createGeolocationProvider().getCurrentPosition();

  expect(position).toEqual({ latitude: 35, longitude: 139 });
});

it('rejects with the error code when there is no fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(createGeolocationProvider().getCurrentPosition()).rejects.toThrow('code 3');
});
