import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createTestServices, type TestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';
import { launchApp, mountApp, pressButton, relaunchApp, renderApp } from '../support/renderApp';

function setAirplaneMode({ agency }: TestServices, isOn: boolean) {
  agency.setFault('US', isOn ? 'offline' : null);
  agency.setFault('EU', isOn ? 'offline' : null);
}

it('acceptance check 1: a fresh install shows the last 24 hours of M2.5+ from both agencies', async () => {
  await renderApp({
    reports: [
      createReport({ id: 'us:recent', timeUtc: NOW_UTC - HOUR_MS }),
      createReport({ id: 'eu:recent', source: 'EU', timeUtc: NOW_UTC - 23 * HOUR_MS }),
      createReport({ id: 'us:old', timeUtc: NOW_UTC - 25 * HOUR_MS }),
      createReport({ id: 'us:weak', magnitude: 2.4, timeUtc: NOW_UTC - 2 * HOUR_MS }),
    ],
  });

  const markers = screen.getAllByTestId('marker');
  expect(markers).toHaveLength(2);
  expect(markers[0]).toHaveTextContent(/us:recent/);
  expect(markers[1]).toHaveTextContent(/eu:recent/);
  expect(screen.getByText('Updated just now')).toBeVisible();
});

it('acceptance check 9: a relaunch in airplane mode shows the cached events', async () => {
  const { services } = await renderApp({ reports: [createReport({ id: 'us:cached' })] });
  setAirplaneMode(services, true);

  await relaunchApp(services);

  expect(screen.getByTestId('marker')).toHaveTextContent(/us:cached/);
  expect(screen.getByText('Offline – cached')).toBeVisible();
});

it('shows a two-day-old cache with its age', async () => {
  const { services } = await renderApp({ reports: [createReport()] });
  setAirplaneMode(services, true);
  services.clock.advanceBy(2 * DAY_MS);

  await relaunchApp(services);

  expect(screen.getByTestId('event-count')).toHaveTextContent('1 earthquake');
  expect(screen.getByText('Last updated 2 days ago')).toBeVisible();
});

it('shows the loading state until an agency answers', async () => {
  await mountApp(createTestServices(), { httpClient: { fetchText: () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar', { name: 'Loading earthquakes' })).toBeVisible();
});

it('shows one agency’s events with a note when the other fails', async () => {
  const services = createTestServices({ reports: [createReport({ source: 'EU' })] });
  services.agency.setFault('US', 'http500');

  await launchApp(services);

  expect(screen.getByTestId('event-count')).toHaveTextContent('1 earthquake');
  expect(screen.getByText('USGS is unavailable')).toBeVisible();
});

it('recovers from the error state with Retry', async () => {
  const services = createTestServices({ reports: [createReport()] });
  setAirplaneMode(services, true);
  const { waitForCatalog } = await launchApp(services);
  setAirplaneMode(services, false);

  await pressButton('Retry');
  await waitForCatalog();

  expect(screen.getByTestId('event-count')).toHaveTextContent('1 earthquake');
});

it('treats EMSC’s 204 and USGS’s empty list as a success', async () => {
  await renderApp({ reports: [] });

  expect(screen.getByTestId('status-pill')).toHaveTextContent(/Updated just now$/);
  expect(screen.getByText('No earthquakes match your filters')).toBeVisible();
});

it('refreshes manually from the status pill', async () => {
  const { services, waitForCatalog } = await renderApp();
  services.agency.publishReports([createReport()]);

  await pressButton(/Updated just now/);
  await pressButton('Refresh now');
  await waitForCatalog();
  await pressButton('Close');

  expect(screen.getByTestId('event-count')).toHaveTextContent('1 earthquake');
});
