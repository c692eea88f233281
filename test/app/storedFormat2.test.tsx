import { act } from '@testing-library/react-native';

import { MemoryStorage } from '../fakes/MemoryStorage';
// Written by release 1.1. Never regenerate it: every later release must open it whole.
import storedFormat2 from '../fixtures/storedFormat2.json';
import { createTestServices } from '../support/createTestServices';
import { getEventSheet, pressMarker } from '../support/eventSheet';
import { launchApp } from '../support/renderApp';

/** Launches with the agencies and the store unreachable, so that all state comes from storage. */
function launchOffline() {
  const services = {
    ...createTestServices({ location: { latitude: 36.21, longitude: 36.16 } }),
    userStorage: new MemoryStorage(storedFormat2.userStorage),
    cacheStorage: new MemoryStorage(storedFormat2.cacheStorage),
  };
  for (const [key, text] of Object.entries(storedFormat2.archiveStorage)) {
    services.archiveStorage.values.setString(key, text);
  }
  services.agency.setFault('US', 'offline');
  services.agency.setFault('EU', 'offline');
  services.billing.setConnection('unreachable');
  return launchApp(services);
}

it('has no record that fails validation', async () => {
  const { stores } = await launchOffline();

  expect(stores.storage.getState().issues).toEqual([]);
});

it('keeps a rule by shaking', async () => {
  const { stores } = await launchOffline();

  expect(stores.alerts.getState().rules[3]).toMatchObject({
    intensityMin: 'VI',
    savedLocationId: '323779',
  });
});

it('keeps the names of saved places', async () => {
  const { stores } = await launchOffline();

  expect(stores.savedLocations.getState().locations.map(({ name }) => name)).toEqual([
    'Tokyo',
    'Parents',
  ]);
});

it('keeps the layer settings', async () => {
  const { stores } = await launchOffline();

  expect(stores.settings.getState().settings).toMatchObject({
    markerColorMode: 'depth',
    plateMotionVisible: true,
  });
});

it('keeps the alert history', async () => {
  const { stores } = await launchOffline();

  expect(stores.alerts.getState().log.history.map(({ event }) => event.magnitude)).toEqual([
    7.8, 5.1,
  ]);
});

it('shows the stored ShakeMap', async () => {
  await launchOffline();

  await pressMarker('us:test1');

  expect(await getEventSheet().findByText('Violent in Antakya')).toBeVisible();
});

it('reads the stored archive', async () => {
  const { stores } = await launchOffline();

  await act(() => stores.archive.getState().readArchive());

  expect(stores.archive.getState().content.m6.events.map(({ magnitude }) => magnitude)).toEqual([
    7.8, 6.4,
  ]);
});
