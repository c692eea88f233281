import { screen } from '@testing-library/react-native';

import { leaveAndReturnToApp } from '../support/appState';
import { pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';

const ISTANBUL = { latitude: 41.013, longitude: 28.955 };

it('does not ask for the location at launch', async () => {
  const { services } = await renderApp();

  expect(services.locationProvider.promptCount).toBe(0);
});

it('asks on My location, then flies to the user', async () => {
  const { services, stores } = await renderApp();
  services.locationProvider.position = ISTANBUL;

  await pressButton('My location');

  expect(stores.globe.getState().idlePose?.target).toMatchObject(ISTANBUL);
});

it('explains a refused permission', async () => {
  const { services } = await renderApp();
  services.locationProvider.promptAnswer = 'denied';

  await pressButton('My location');

  expect(screen.getByRole('alert')).toHaveTextContent(/need your approximate location/);
});

it('offers the system settings for a blocked permission', async () => {
  const { services } = await renderApp({ location: 'denied' });

  await pressButton('My location');
  await pressButton('Open settings');

  expect(services.device.settingsOpenCount).toBe(1);
});

it('says so when the phone has no position', async () => {
  const { services } = await renderApp();
  services.locationProvider.position = null;

  await pressButton('My location');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t find your location/);
});

it('keeps the last position when a later fix fails', async () => {
  const { services } = await renderApp({ location: ISTANBUL });
  services.locationProvider.position = null;

  const { stores } = await relaunchApp(services);

  expect(stores.location.getState().position).toMatchObject(ISTANBUL);
});

it('uses a permission granted in the system settings on return', async () => {
  const { services, stores } = await renderApp({ location: 'denied' });
  services.locationProvider.applySetup(ISTANBUL);

  await leaveAndReturnToApp();

  expect(stores.location.getState().position).toMatchObject(ISTANBUL);
});

it('erases the position when the permission was revoked while the app was closed', async () => {
  const { services } = await renderApp({ location: ISTANBUL });
  services.locationProvider.applySetup('denied');

  await relaunchApp(services);

  expect(services.userStorage.getString('location')).toContain('"position":null');
});

it('erases the position when location is switched off in Settings', async () => {
  const { services } = await renderApp({ location: ISTANBUL });

  await pressButton('Settings');
  await pressControl('switch', /location/i);

  expect(services.userStorage.getString('location')).toContain('"position":null');
});
