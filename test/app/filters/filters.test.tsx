import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_CRITERIA } from '@/domain/filters/filter';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';
import {
  mountApp,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';
import {
  adjustThumb,
  dragMinimumMagnitude,
  getMarkerIds,
  openFilters,
  renderFilters,
  getFiltersSheet,
} from './filterActions';

const reports = [
  createReport({ id: 'us:weak', magnitude: 3, depthKm: 5, timeUtc: NOW_UTC - HOUR_MS }),
  createReport({ id: 'us:moderate', magnitude: 5.9, timeUtc: NOW_UTC - 2 * HOUR_MS }),
  createReport({ id: 'us:strong', magnitude: 6, timeUtc: NOW_UTC - 3 * DAY_MS }),
  createReport({ id: 'us:great', magnitude: 9.1, timeUtc: NOW_UTC - 29 * DAY_MS }),
  createReport({ id: 'us:old', magnitude: 7, timeUtc: NOW_UTC - 31 * DAY_MS }),
];

async function typeMagnitudes(minimumText: string, maximumText: string) {
  await pressButton(/type exact magnitudes/);
  await fireEvent.changeText(screen.getByLabelText('Minimum'), minimumText);
  await fireEvent.changeText(screen.getByLabelText('Maximum'), maximumText);
  await pressButton('Apply');
}

describe('on the free tier', () => {
  it('acceptance check 5: 7 d opens the Paywall and leaves the filter unchanged', async () => {
    const { stores } = await renderFilters({ reports });

    await pressControl('radio', '7 d, needs Pro');

    expect(screen.getByTestId('paywall')).toBeVisible();
    expect(stores.filter.getState().criteria).toEqual(DEFAULT_CRITERIA);
  });

  it('releasing the minimum on 3.5 opens the Paywall and changes nothing', async () => {
    const { stores } = await renderFilters({ reports });

    await dragMinimumMagnitude(3.5);

    expect(screen.getByTestId('paywall')).toBeVisible();
    expect(stores.filter.getState().criteria).toEqual(DEFAULT_CRITERIA);
  });

  it('accepts a minimum of 4.5', async () => {
    await renderFilters({ reports });

    await dragMinimumMagnitude(4.5);

    expect(getMarkerIds()).toEqual(['us:moderate']);
  });

  it('lets a screen reader step from 2.5 to 4.5', async () => {
    await renderFilters();

    await adjustThumb('Minimum magnitude', 'increment');

    expect(screen.getByLabelText('Minimum magnitude')).toHaveAccessibilityValue({ text: '4.5' });
  });

  it.each([
    ['radio', 'Custom, needs Pro'],
    ['button', 'Region, Worldwide, needs Pro'],
  ])('the %s "%s" opens the Paywall', async (role, name) => {
    await renderFilters();

    await pressControl(role, name);

    expect(screen.getByTestId('paywall')).toBeVisible();
  });

  it('filters by depth', async () => {
    await renderFilters({ reports });

    await adjustThumb('Minimum depth', 'increment');

    expect(getMarkerIds()).toEqual(['us:moderate']);
  });
});

it('acceptance check 6: M6.0+ over 30 d applies to the globe and the List', async () => {
  await renderFilters({ reports, tier: 'pro' });

  await dragMinimumMagnitude(6);
  await pressControl('radio', '30 d');
  await pressButton('Show 2 earthquakes');

  expect(getMarkerIds()).toEqual(['us:strong', 'us:great']);
  await fireEvent.press(screen.getByTestId('open-list'));
  const rows = screen.getAllByTestId('event-row');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/^Magnitude 6\.0/);
  expect(rows[1]).toHaveAccessibleName(/^Magnitude 9\.1/);
});

it("shows a merged event with EMSC's values under the EMSC source", async () => {
  const emscReport = createReport({ id: 'eu:1', source: 'EU', magnitude: 4.8 });
  await renderFilters({ reports: [createReport({ magnitude: 4.6 }), emscReport] });

  await pressControl('radio', 'EMSC');
  await pressButton('Show 1 earthquake');

  expect(screen.getByTestId('marker')).toHaveTextContent('Marker M4.8 eu:1');
});

it('applies typed magnitudes with a decimal comma', async () => {
  await renderFilters();

  await typeMagnitudes('5,5', '6');

  expect(screen.getByText('5.5 to 6.0')).toBeOnTheScreen();
});

it.each([
  ['6', '5', 'Enter a maximum above the minimum, or leave it empty.'],
  ['2', '', 'Enter a minimum from 2.5 to 8.9.'],
  ['3', '', 'A minimum from 2.6 to 4.4 needs Pro.'],
])(
  'rejects the magnitudes "%s" to "%s" at the field',
  async (minimumText, maximumText, message) => {
    const { stores } = await renderFilters();

    await typeMagnitudes(minimumText, maximumText);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(stores.filter.getState().criteria).toEqual(DEFAULT_CRITERIA);
  },
);

it('removes the magnitude error when the text changes', async () => {
  await renderFilters();
  await typeMagnitudes('6', '5');

  await fireEvent.changeText(screen.getByLabelText('Maximum'), '7');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows no count before the first response', async () => {
  const services = createTestServices({ reports });
  services.agency.setFault('US', 'hang');
  services.agency.setFault('EU', 'hang');
  await mountApp(services);

  await openFilters();

  expect(getFiltersSheet().queryByRole('button', { name: 'No earthquakes match' })).toBeNull();
});

it('shows the depth range in miles', async () => {
  const { stores } = await renderFilters();
  await act(() => stores.settings.getState().updateSettings({ units: 'mi' }));

  await adjustThumb('Minimum depth', 'increment');

  expect(screen.getByText('6 to 435+ mi')).toBeOnTheScreen();
});

it('returns to the default on Reset', async () => {
  await renderFilters({ reports, tier: 'pro' });
  await pressControl('radio', '30 d');

  await fireEvent.press(getFiltersSheet().getByRole('button', { name: 'Reset' }));

  expect(getMarkerIds()).toEqual(['us:weak', 'us:moderate']);
});

it('keeps the filter across a relaunch', async () => {
  const { services } = await renderFilters({ reports, tier: 'pro' });
  await pressControl('radio', '7 d');

  await relaunchApp(services);

  expect(getMarkerIds()).toEqual(['us:weak', 'us:moderate', 'us:strong']);
});

it('keeps the same result array when a refresh changes no matching event', async () => {
  const { services, stores, refreshCatalog } = await renderApp({ reports });
  const { events } = stores.filteredEvents.getState();

  services.clock.advanceBy(MINUTE_MS);
  services.agency.publishReports([createReport({ timeUtc: NOW_UTC - 5 * DAY_MS })]);
  await refreshCatalog();

  expect(stores.catalog.getState().events).toHaveLength(5);
  expect(stores.filteredEvents.getState().events).toBe(events);
});
