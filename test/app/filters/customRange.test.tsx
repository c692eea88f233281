import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/i18n/i18n';

import { createReport } from '../../support/factories';
import { pressButton, pressControl, relaunchApp } from '../../support/renderApp';
import { getMarkerIds, renderFilters, getFiltersSheet } from './filterActions';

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

function getDayName(dayNumber: string) {
  return new RegExp(`day,? ${dayNumber} `);
}

/** Opens the calendar and presses each of `buttonNames`. A number up to 31 stands for that day. */
async function pressInCalendar(...buttonNames: string[]) {
  await pressControl('radio', i18n.t('filters.period.custom'));
  for (const name of buttonNames) {
    await pressButton(Number(name) <= 31 ? getDayName(name) : name);
  }
}

function chooseDates(...buttonNames: string[]) {
  return pressInCalendar(...buttonNames, 'Apply');
}

function chooseAugustDates() {
  return chooseDates('Previous month', 'Previous month', '3', '5');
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
  [['Previous month', '28', 'Next month', '2'], '28 Sept – 2 Oct 2026'],
])('pressing %j chooses %s', async (buttonNames, expected) => {
  await renderProFilters();

  await chooseDates(...buttonNames);

  expect(screen.getByRole('button', { name: `Dates, ${expected}` })).toBeOnTheScreen();
});

it('announces the chosen dates to a screen reader', async () => {
  await renderProFilters();

  await pressInCalendar('3', '5');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '3–5 Oct 2026 · 3 days',
  );
});

it('disables the days after today', async () => {
  await renderProFilters();

  await pressControl('radio', 'Custom');

  expect(screen.getByRole('button', { name: getDayName('10') })).toBeEnabled();
  expect(screen.getByRole('button', { name: getDayName('11') })).toBeDisabled();
});

it.each([
  [[], 'Choose at least one day.'],
  [['Previous month', '1', 'Next month', '1'], 'Choose 30 days or fewer.'],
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
  await getFiltersSheet().findByRole('progressbar', { value: { now: 50 } });

  await pressControl('radio', '24 h');

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(getMarkerIds()).toEqual(['us:today']);
});

it('loads the range on Retry after a failure', async () => {
  const { services } = await renderProFilters();
  services.agency.setFault('US', 'http500');
  await chooseAugustDates();
  const retryButton = await getFiltersSheet().findByRole('button', { name: 'Retry' });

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

  expect(
    await getFiltersSheet().findByRole('alert', { name: /^EMSC didn’t answer/ }),
  ).toBeVisible();
});

it('loads the range again after a relaunch', async () => {
  const { services } = await renderProFilters();
  await chooseAugustDates();

  await relaunchApp(services);

  await expectMarkerIds(['us:august']);
});

it('keeps the first day when an earlier last day corrects an overlong range', async () => {
  await renderProFilters();

  await chooseDates('Previous month', '5', 'Next month', '9', '2');

  expect(screen.getByRole('button', { name: 'Dates, 5 Sept – 2 Oct 2026' })).toBeOnTheScreen();
});

it('reaches a past month through its year', async () => {
  await renderProFilters();

  await chooseDates('October 2026', 'Earlier years', '1999', 'Aug', '17');

  expect(screen.getByRole('button', { name: 'Dates, 17 Aug 1999' })).toBeOnTheScreen();
});

it('ends the page of years with the current year', async () => {
  await renderProFilters();

  await pressInCalendar('October 2026');

  expect(screen.getByRole('button', { name: '2007–2026' })).toBeOnTheScreen();
});

it('offers no future month when the current year is chosen', async () => {
  await renderProFilters();

  await pressInCalendar('October 2026', '2025', 'Dec', 'December 2025', '2026');

  expect(screen.getByRole('button', { name: 'Oct' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Nov' })).toBeDisabled();
});

it('exposes a day inside the range as selected', async () => {
  await renderProFilters();

  await pressInCalendar('3', '5');

  expect(screen.getByRole('button', { name: /^Sunday,? 4 October 2026$/ })).toBeSelected();
});

it('names a day by its date in the language of the app', async () => {
  await renderFilters({ tier: 'pro', languageTag: 'ja-JP' });

  await pressInCalendar();

  expect(screen.getByRole('button', { name: '2026年10月3日土曜日' })).toBeOnTheScreen();
});

it.each([
  ['en-US', 'Sun'],
  ['en-GB', 'Mon'],
])('starts the week in %s with %s', async (languageTag, expectedWeekday) => {
  await renderFilters({ tier: 'pro', languageTag });

  await pressInCalendar();

  const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstWeekday).toHaveTextContent(expectedWeekday);
});

it('loads a failed range at the next refresh', async () => {
  const { services, refreshCatalog } = await renderProFilters();
  services.agency.setFault('US', 'offline');
  await chooseAugustDates();
  await getFiltersSheet().findByRole('button', { name: 'Retry' });
  services.agency.setFault('US', null);

  await refreshCatalog();

  await expectMarkerIds(['us:august']);
});
