import { NativeModules, Platform } from 'react-native';

// Jest resolves the library's iOS files, which lack the names of the Android permissions.
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions'),
  PERMISSIONS: require('react-native-permissions/mock').PERMISSIONS,
}));

const PRECISE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

let device;

NativeModules.RNPermissions = {
  check: async () => device.status,
  async request(permission) {
    device.promptedPermissions.push(permission);
    return device.status;
  },
};
NativeModules.RNCGeolocation = {
  addListener() {},
  removeListeners() {},
  setConfiguration: configuration => Object.assign(device, configuration),
  getCurrentPosition(_options, onSuccess, onError) {
    if (!device.skipPermissionRequests) {
      device.promptedPermissions.push(PRECISE_PERMISSION);
    }
    return device.coords
      ? onSuccess({ coords: device.coords })
      : onError({ code: 3, message: 'Location request timed out' });
  },
};
const { createGeolocationProvider } = require('@/native/geolocationProvider');

beforeEach(() => {
  const coords = { latitude: 35, longitude: 139, altitude: 40, accuracy: 2000 };
  device = { status: 'granted', promptedPermissions: [], coords };
});

it.each([
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
])('on %s prompts only for %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const provider = createGeolocationProvider();

  await provider.requestPermission();
  await provider.getCurrentPosition();

  expect(device.promptedPermissions).toEqual([expectedPermission]);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  device.status = status;

  await expect(createGeolocationProvider().getPermissionStatus()).resolves.toBe(expectedPermission);
});

it('returns only the coordinates of a position', async () => {
  const position = await createGeolocationProvider().getCurrentPosition();

  expect(position).toEqual({ latitude: 35, longitude: 139 });
});

it('rejects with the error code when there is no fix', async () => {
  device.coords = null;

  await expect(createGeolocationProvider().getCurrentPosition()).rejects.toThrow('code 3');
});
