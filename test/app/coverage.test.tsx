import { act, screen, waitFor } from '@testing-library/react-native';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { getDayIndex } from '@/domain/utcDay';

import { createTestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';
import { launchApp, pressButton, relaunchApp, renderApp } from '../support/renderApp';

const REPORTS = [
  createReport(),
  createReport({ timeUtc: NOW_UTC - 4 * DAY_MS, latitude: 36, longitude: -120 }),
];

async function launchWithFault(sources, fault, criteria) {
  const services = createTestServices({ tier: 'pro', reports: REPORTS });
  sources.forEach(source => services.agency.setFault(source, fault));
  const app = await launchApp(services);
  await act(() => app.stores.filter.getState().updateFilter(criteria));
  return app;
}

describe('when only the last day has loaded', () => {
  const launchWithLastDay = criteria => launchWithFault(SOURCES, 'olderDays503', criteria);

  it('the past 24 hours are up to date, with no notice', async () => {
    await launchWithLastDay({});

    expect(screen.getByText('Updated just now')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('the month names its missing dates', async () => {
    await launchWithLastDay({ period: '30d' });

    expect(screen.getByText('Couldn’t load 10 Sept – 9 Oct 2026.')).toBeVisible();
  });

  it('Retry completes the month', async () => {
    const { services } = await launchWithLastDay({ period: '30d' });
    SOURCES.forEach(source => services.agency.setFault(source, null));

    await pressButton('Retry');

    await waitFor(() =>
      expect(screen.getByTestId('event-count')).toHaveTextContent('2 earthquakes'),
    );
  });

  it('dates in the gap are not called empty', async () => {
    await launchWithLastDay({
      period: 'custom',
      fromUtc: NOW_UTC - 5 * DAY_MS,
      toUtc: NOW_UTC - 3 * DAY_MS,
    });

    expect(screen.getByText('Couldn’t load this period')).toBeVisible();
    expect(screen.queryByText(/No earthquakes/)).toBeNull();
  });

  it('Playback marks the missing days', async () => {
    await launchWithLastDay({});

    await pressButton('Playback');

    expect(await screen.findByText('Couldn’t load 3–9 Oct 2026.')).toBeVisible();
  });
});

it('names EMSC when it is the chosen source and is down', async () => {
  await launchWithFault(['EU'], 'http503', { sources: ['EU'] });

  expect(screen.getByText('EMSC didn’t answer')).toBeVisible();
  expect(screen.queryByText(/No earthquakes/)).toBeNull();
});

it('gives the true period of a 3-day-old cache', async () => {
  const { services } = await renderApp({ reports: REPORTS });
  SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
  services.clock.advanceBy(3 * DAY_MS);

  await relaunchApp(services);

  expect(screen.getByText('24 hours to 10 Oct, 12:00 · M2.5+')).toBeVisible();
});

it('offers a region with none in 24 hours the period that has some', async () => {
  const { stores } = await renderApp({ tier: 'pro', reports: REPORTS });
  await act(() => stores.filter.getState().updateFilter({ regionId: 'province:US-CA' }));
  expect(screen.getByText('1 was reported here in the past 7 days.')).toBeVisible();

  await pressButton('Show 7 days');

  expect(screen.getByTestId('event-count')).toHaveTextContent('1 earthquake');
});

it('says from which magnitude a reduced month is complete', async () => {
  const { services, stores } = await renderApp({ tier: 'pro', reports: REPORTS });
  await act(() => stores.filter.getState().updateFilter({ period: '30d' }));
  const manifest = JSON.parse(services.cacheStorage.getString('manifest'));
  const magnitudeFloors = [[getDayIndex(NOW_UTC - 9 * DAY_MS), 3.2]];
  services.cacheStorage.setString('manifest', JSON.stringify({ ...manifest, magnitudeFloors }));

  await relaunchApp(services);

  expect(screen.getByText(/^Complete from M3.2/)).toBeVisible();
});
