import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time';

import { pressButton, relaunchApp, renderApp } from '../../support/renderApp';
import {
  createNearbyReport,
  getPlaceSheet,
  ISTANBUL,
  launchInIstanbulWithFault,
} from './placeFixtures';

const getTile = () => screen.getByTestId('near-you');

it('gives the latest earthquake of the past day within 300 km', async () => {
  const reports = [
    createNearbyReport(3, 310, HOUR_MS),
    createNearbyReport(2.5, 122, 6 * HOUR_MS),
    createNearbyReport(3.5, 200, 9 * HOUR_MS),
  ];

  await renderApp({ location: ISTANBUL, reports });

  expect(getTile()).toHaveAccessibleName('Near you · Magnitude 2.5 · 122 km · 6 h ago');
});

it('opens a page that lists its earthquake first', async () => {
  await renderApp({ location: ISTANBUL, reports: [createNearbyReport(2.5, 280, HOUR_MS)] });

  await fireEvent.press(getTile());

  expect(await getPlaceSheet().findByTestId('event-row')).toHaveTextContent(/280 km/);
});

it.each([
  [[createNearbyReport(3, 100, 12.5 * DAY_MS)], 'None reported for 12 days'],
  [[], 'None reported for 30 days'],
])('says for how long none was reported (%#)', async (reports, expectedText) => {
  await renderApp({ location: ISTANBUL, reports });

  expect(getTile()).toHaveAccessibleName(`Near you · ${expectedText}`);
});

it('counts only the loaded days', async () => {
  await launchInIstanbulWithFault('olderDays503');

  expect(getTile()).toHaveAccessibleName('Near you · None reported for 1 day');
});

it('does not say that none was reported while an agency is down', async () => {
  await launchInIstanbulWithFault('http500', ['EU']);

  expect(getTile()).toHaveAccessibleName('Near you · Some reports are missing');
});

it('asks for the position and turns the globe to it', async () => {
  const { services, stores } = await renderApp();

  await pressButton('Near you · Use my location');

  expect(stores.globe.getState().idlePose.target).toMatchObject(services.locationProvider.position);
});

it('shows a skeleton during the position fix', async () => {
  const { services } = await renderApp();
  services.locationProvider.getCurrentPosition = () => new Promise(() => {});

  await act(async () => {
    fireEvent.press(getTile());
  });

  expect(getTile()).toHaveAccessibleName('Near you · Loading');
});

it('names the town of a position that is over a day old', async () => {
  const { services } = await renderApp({ location: ISTANBUL });
  services.locationProvider.position = null;
  services.clock.advanceBy(2 * DAY_MS);

  await relaunchApp(services);

  expect(await screen.findByText(/^Near .stanbul$/)).toBeVisible();
});
