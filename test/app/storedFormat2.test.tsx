import { act } from '@testing-library/react-native';

// Written by release 1.1. Never regenerate it: every later release must open it whole.
import storedFormat2 from '../fixtures/storedFormat2.json';
import { getEventSheet, pressMarker } from '../support/eventSheet';
import { launchOffline } from '../support/launchOffline';

const ANTAKYA = { latitude: 36.21, longitude: 36.16 };

it('has no record that fails validation', async () => {
  const { stores } = await launchOffline(storedFormat2, ANTAKYA);

  expect(stores.storage.getState().issues).toEqual([]);
});

it('keeps a rule by shaking', async () => {
  const { stores } = await launchOffline(storedFormat2, ANTAKYA);

  expect(stores.alerts.getState().rules[3]).toMatchObject({
    intensityMin: 'VI',
    savedLocationId: '323779',
  });
});

it('keeps the names of saved places', async () => {
  const { stores } = await launchOffline(storedFormat2, ANTAKYA);

  expect(stores.savedLocations.getState().locations.map(({ name }) => name)).toEqual([
    'Tokyo',
    'Parents',
  ]);
});

it('keeps the layer settings', async () => {
  const { stores } = await launchOffline(storedFormat2, ANTAKYA);

  expect(stores.settings.getState().settings).toMatchObject({
    markerColorMode: 'depth',
    plateMotionVisible: true,
  });
});

it('keeps the alert history', async () => {
  const { stores } = await launchOffline(storedFormat2, ANTAKYA);

  expect(stores.alerts.getState().log.history.map(({ event }) => event.magnitude)).toEqual([
    7.8, 5.1,
  ]);
});

it('shows the stored ShakeMap', async () => {
  await launchOffline(storedFormat2, ANTAKYA);

  await pressMarker('us:test1');

  expect(await getEventSheet().findByText('Violent in Antakya')).toBeVisible();
});

it('reads the stored archive', async () => {
  const { stores } = await launchOffline(storedFormat2, ANTAKYA);

  await act(() => stores.archive.getState().readArchive());

  expect(stores.archive.getState().content.m6.events.map(({ magnitude }) => magnitude)).toEqual([
    7.8, 6.4,
  ]);
});
