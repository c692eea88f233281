import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createReport } from '../../support/factories';
import { pressButton, pressControl, relaunchApp } from '../../support/renderApp';
import { getMarkerIds, renderFilters, withinFilters } from './filterActions';

// The clock starts on 10 October 2026.
const reports = [
  createReport({ id: 'us:today' }),
  createReport({ id: 'us:october', timeUtc: Date.parse('2026-10-04T12:00Z') }),
  createReport({ id: 'us:september', timeUtc: Date.parse('2026-09-20T12:00Z') }),
  createReport({ id: 'us:august', timeUtc: Date.parse('2026-08-04T12:00Z') }),
];

function renderProFilters(timeZone?: string) {
  return renderFilters({ reports, tier: 'pro', timeZone });
}

/** Opens the calendar, presses each of `buttonNames` and applies the result. */
async function chooseDates(...buttonNames: string[]) {
  await pressControl('radio', 'Custom');
  for (const name of [...buttonNames, 'Apply']) {
    await pressButton(name);
  }
}

function chooseAugustDates() {
  return chooseDates('Prev', 'Prev', '3', '5');
}

function expectMarkerIds(expectedIds: string[]) {
  return waitFor(() => expect(getMarkerIds()).toEqual(expectedIds));
}

it('loads a range that is older than the cache, and leaves the cache as it was', async () => {
  const { stores } = await renderProFilters();
  const cachedEvents = stores.catalog.getState().events;

  await chooseAugustDates();

  await expectMarkerIds(['us:august']);
  expect(stores.catalog.getState().events).toBe(cachedEvents);
});

it('shows a range inside the cache without a request', async () => {
  const { services } = await renderProFilters();
  const requestCount = services.agency.requestUrls.length;

  await chooseDates('3', '5');

  expect(getMarkerIds()).toEqual(['us:october']);
  expect(services.agency.requestUrls).toHaveLength(requestCount);
});

it("starts the range at midnight in the device's time zone", async () => {
  const { stores } = await renderProFilters('Asia/Tokyo');

  await chooseDates('3', '5');

  expect(stores.filter.getState().criteria.fromUtc).toBe(Date.parse('2026-10-03T00:00+09:00'));
});

it.each([
  [['3'], '3 Oct 2026'],
  [['5', '3'], '3–5 Oct 2026'],
  [['Prev', '28', 'Next', '2'], '28 Sept – 2 Oct 2026'],
])('pressing %j chooses %s', async (buttonNames, expected) => {
  await renderProFilters();

  await chooseDates(...buttonNames);

  expect(screen.getByRole('button', { name: `Dates, ${expected}` })).toBeOnTheScreen();
});

it('announces the chosen dates to a screen reader', async () => {
  await renderProFilters();
  await pressControl('radio', 'Custom');

  await pressButton('3');
  await pressButton('5');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '3–5 Oct 2026 · 3 days',
  );
});

it('disables the days after today', async () => {
  await renderProFilters();

  await pressControl('radio', 'Custom');

  expect(screen.getByRole('button', { name: '10' })).toBeEnabled();
  expect(screen.getByRole('button', { name: '11' })).toBeDisabled();
});

it.each([
  [[], 'Choose at least one day.'],
  [['Prev', '1', 'Next', '1'], 'Choose 30 days or fewer.'],
])('rejects %j at the calendar', async (buttonNames, message) => {
  const { stores } = await renderProFilters();

  await chooseDates(...buttonNames);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(stores.filter.getState().criteria.period).toBe('24h');
});

it('shows progress until another period cancels the load', async () => {
  const { services } = await renderProFilters();
  services.agency.setFault('EU', 'hang');
  await chooseAugustDates();
  await withinFilters().findByRole('progressbar', { value: { now: 50 } });

  await pressControl('radio', '24 h');

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(getMarkerIds()).toEqual(['us:today']);
});

it('loads the range on Retry after a failure', async () => {
  const { services } = await renderProFilters();
  services.agency.setFault('US', 'http500');
  await chooseAugustDates();
  const retryButton = await withinFilters().findByRole('button', { name: 'Retry' });

  services.agency.setFault('US', null);
  await fireEvent.press(retryButton);

  await expectMarkerIds(['us:august']);
});

it('loads the range from one source while the other is down', async () => {
  const { services } = await renderProFilters();
  services.agency.setFault('EU', 'http500');
  await chooseAugustDates();

  await pressControl('radio', 'USGS');

  await expectMarkerIds(['us:august']);
});

it('names the agency whose reports are missing from a range', async () => {
  const { services } = await renderProFilters();
  services.agency.setFault('EU', 'http500');

  await chooseAugustDates();

  expect(await withinFilters().findByRole('alert', { name: /^EMSC didn’t answer/ })).toBeVisible();
});

it('loads the range again after a relaunch', async () => {
  const { services } = await renderProFilters();
  await chooseAugustDates();

  await relaunchApp(services);

  await expectMarkerIds(['us:august']);
});

it('keeps the first day when an earlier last day corrects an overlong range', async () => {
  await renderProFilters();

  await chooseDates('Prev', '5', 'Next', '9', '2');

  expect(screen.getByRole('button', { name: 'Dates, 5 Sept – 2 Oct 2026' })).toBeOnTheScreen();
});

it('opens no future month when the current year is chosen', async () => {
  await renderProFilters();

  await chooseDates('2026', '2025', 'Next', 'Next', '2025', '2026', '3');

  expect(screen.getByRole('button', { name: 'Dates, 3 Oct 2026' })).toBeOnTheScreen();
});

it('loads a failed range at the next refresh', async () => {
  const { services, refreshCatalog } = await renderProFilters();
  services.agency.setFault('US', 'offline');
  await chooseAugustDates();
  await withinFilters().findByRole('button', { name: 'Retry' });
  services.agency.setFault('US', null);

  await refreshCatalog();

  await expectMarkerIds(['us:august']);
});
