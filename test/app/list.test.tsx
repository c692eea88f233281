import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

import type { TestServicesOptions } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

const USER_POSITION = { latitude: 35, longitude: 139 };
const REPORTS = [
  createReport({ place: 'Chile', magnitude: 3, longitude: -70, timeUtc: NOW_UTC - HOUR_MS }),
  createReport({ place: 'Greece', magnitude: 6, longitude: 25, timeUtc: NOW_UTC - 2 * HOUR_MS }),
  createReport({ place: 'Japan', magnitude: 4, longitude: 140, timeUtc: NOW_UTC - 15 * HOUR_MS }),
];

async function openList(options: TestServicesOptions = {}) {
  const app = await renderApp({ reports: REPORTS, ...options });
  await pressButton('List');
  return app;
}

function getListedPlaces() {
  return screen.getAllByText(/^(Chile|Greece|Japan)$/).map(text => text.children[0]);
}

it.each([
  ['Newest', ['Chile', 'Greece', 'Japan']],
  ['Strongest', ['Greece', 'Japan', 'Chile']],
  ['Nearest', ['Japan', 'Greece', 'Chile']],
])('sorts by %s', async (sortLabel, expected) => {
  await openList({ location: USER_POSITION });

  await pressControl('radio', sortLabel);

  expect(getListedPlaces()).toEqual(expected);
});

it('gives magnitude, place, time, depth and distance in a row', async () => {
  await openList({ location: USER_POSITION });

  expect(
    screen.getByRole('button', {
      name: 'Magnitude 4.0 · Japan · 15 h ago · 35 km deep · 143 km away',
    }),
  ).toBeVisible();
});

it('labels an explosion as such', async () => {
  await openList({ reports: [createReport({ kind: 'explosion' })] });

  expect(screen.getByTestId('event-row')).toHaveTextContent(/Explosion/);
});

it('groups the newest-first order by day', async () => {
  await openList();

  expect(screen.getAllByRole('heading', { name: /Today|Yesterday/ })).toHaveLength(2);
});

it('asks for the location when Nearest is first chosen', async () => {
  const { services } = await openList();

  await pressControl('radio', 'Nearest');

  expect(services.locationProvider.promptCount).toBe(1);
  expect(screen.getByRole('radio', { name: 'Nearest' })).toBeChecked();
});

it('keeps the order when the location is denied', async () => {
  await openList({ location: 'denied' });

  await pressControl('radio', 'Nearest');

  expect(screen.getByRole('radio', { name: 'Newest' })).toBeChecked();
});

it('opens the Event sheet from a row', async () => {
  await openList();

  await pressButton(/Chile/);

  expect(screen.getByTestId('event-sheet')).toHaveTextContent(/Chile/);
});

it('loads new events on a pull', async () => {
  const { services, waitForCatalog } = await openList({ reports: [] });
  services.agency.publishReports([REPORTS[0]]);

  await fireEvent(screen.getByTestId('event-list'), 'refresh');
  await waitForCatalog();

  expect(getListedPlaces()).toEqual(['Chile']);
});

it('leaves the empty state with Reset', async () => {
  await openList();
  await pressButton('Filters');
  await pressControl('radio', 'EMSC');
  await pressButton(/^(Show|No) /);

  await pressButton('Reset');

  expect(getListedPlaces()).toHaveLength(3);
});
