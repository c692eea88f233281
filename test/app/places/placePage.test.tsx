import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getCircleBox } from '@/domain/boundingBox';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { FakeGlobeController } from '../../../dev/fakes/FakeGlobeController';
import { MemoryStorage } from '../../fakes/MemoryStorage';
import storedFormat1 from '../../fixtures/storedFormat1.json';
import { createTestServices } from '../../support/createTestServices';
import { getEventSheet } from '../../support/eventSheet';
import { launchApp, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { renderWithGlobeProps } from '../../support/renderWithGlobeProps';
import {
  createNearbyReport,
  getPlaceSheet,
  ISTANBUL,
  launchInIstanbulWithFault,
  SAVED_ISTANBUL,
  saveIstanbul,
} from './placeFixtures';

const REPORTS = [
  createNearbyReport(2.8, 44, 2 * HOUR_MS),
  createNearbyReport(5, 46, 2 * DAY_MS),
  createNearbyReport(6.2, 72, 3 * DAY_MS),
  createNearbyReport(3, 80, 3 * DAY_MS + HOUR_MS),
  createNearbyReport(3, 90, 20 * DAY_MS),
  createNearbyReport(4, 250, 5 * DAY_MS),
];

async function openPlaces(options = {}) {
  const app = await renderWithGlobeProps({ reports: REPORTS, ...options });
  await saveIstanbul(app.stores);
  await pressButton('Places');
  return app;
}

async function openIstanbulPage(options = {}) {
  const app = await openPlaces(options);
  await fireEvent.press(screen.getByText('Istanbul'));
  await getPlaceSheet().findByText(/^Last felt/);
  return app;
}

async function openSearchedPage(query: string) {
  const app = await renderWithGlobeProps({ tier: 'pro' });
  await pressButton('Search');
  await fireEvent.changeText(screen.getByLabelText('Search places and regions'), query);
  await fireEvent.press((await screen.findAllByTestId('town-row'))[0]);
  return app;
}

function getSavedNames({ savedLocations }) {
  return savedLocations.getState().locations.map(({ name }) => name);
}

describe('the Places screen', () => {
  it('gives the last felt earthquake of a place', async () => {
    await openPlaces();

    expect(await screen.findByText('Last felt: M5.0, 2 days ago')).toBeVisible();
  });

  it('says that no felt earthquake was reported in a loaded month', async () => {
    await openPlaces({ reports: [] });

    expect(await screen.findByText('No felt earthquake reported')).toBeVisible();
  });

  it('shows Near me once the position is known', async () => {
    await renderApp();
    await pressButton('Places');

    await pressButton('Locate');

    expect(screen.getByTestId('place-card')).toHaveTextContent(/^Near me/);
  });
});

describe('when only the last day has loaded', () => {
  beforeEach(async () => {
    await launchInIstanbulWithFault('olderDays503');
    await pressButton('Places');
  });

  it('Places says that reports are missing', async () => {
    expect(await screen.findByText('Some reports are missing')).toBeVisible();
  });

  it('the page states no absence', async () => {
    await fireEvent.press(screen.getByTestId('place-card'));
    await getPlaceSheet().findAllByText('Some reports are missing');

    expect(getPlaceSheet().queryByText(/^None reported|^No felt/)).toBeNull();
    expect(getPlaceSheet().getByLabelText('Earthquakes · –')).toBeVisible();
  });
});

describe('the page of a saved place', () => {
  it('counts 30 days within 100 km, whatever the filter', async () => {
    const { stores } = await openIstanbulPage();

    await act(() => stores.filter.getState().updateFilter({ magMin: 7 }));

    expect(screen.getByTestId('place-sheet')).toHaveTextContent(
      /Earthquakes5LargestM6.2Likely felt2/,
    );
  });

  it('summarizes its chart in one sentence', async () => {
    await openIstanbulPage();

    expect(
      getPlaceSheet().getByLabelText(/^5 earthquakes in the past 30 days, .* 7 October.$/),
    ).toBeVisible();
  });

  it('counts again for a new radius', async () => {
    await openIstanbulPage();

    await pressControl('radio', '300 km');

    expect(await getPlaceSheet().findByLabelText('Earthquakes · 6')).toBeVisible();
  });

  it('reframes the map for a new radius', async () => {
    const fitBox = jest.spyOn(FakeGlobeController.prototype, 'fitBox');
    await openIstanbulPage();

    await pressControl('radio', '50 km');

    expect(fitBox).toHaveBeenLastCalledWith(getCircleBox({ center: ISTANBUL, radiusKm: 50 }));
  });

  it('offers round radii in miles', async () => {
    const { stores } = await openIstanbulPage();

    await act(() => stores.settings.getState().updateSettings({ units: 'mi' }));

    expect(screen.getByRole('radio', { name: '60 mi' })).toBeChecked();
  });

  it('agrees with the sheet of its last felt earthquake', async () => {
    await openIstanbulPage();

    await pressButton(
      'Last felt 2 days ago · Magnitude 5.0 · Light shaking · Estimated · 46 km away',
    );

    expect(getEventSheet().getByLabelText(/^Light in Istanbul.* 46 km /)).toBeVisible();
  });

  it.each([
    ['free', 1],
    ['pro', 5],
  ])('on the %s tier, draws %d of its events on the globe', async (tier, expectedCount) => {
    const { getGlobeProps } = await openIstanbulPage({ tier });

    expect(getGlobeProps().scene.events).toHaveLength(expectedCount);
  });

  it('lists only the past day on the free tier', async () => {
    await openIstanbulPage();

    expect(getPlaceSheet().getAllByTestId('event-row')).toHaveLength(1);
  });

  it('lists the whole past day from See all on the free tier', async () => {
    const dayReports = [3, 4, 5, 6, 7].map(hours => createNearbyReport(3, 90, hours * HOUR_MS));
    await openIstanbulPage({ reports: [...REPORTS, ...dayReports] });

    await pressButton('See all 6');

    const list = within(screen.getByTestId('place-event-list'));
    expect(await list.findAllByTestId('event-row')).toHaveLength(6);
  });

  it('lists the whole month after a purchase', async () => {
    await openIstanbulPage();
    await pressButton('See 4 older earthquakes, needs Pro');

    await pressButton(/^Subscribe/);
    await pressButton('Done');

    const list = within(await screen.findByTestId('place-event-list'));
    expect(await list.findAllByTestId('event-row')).toHaveLength(5);
  });

  it('opens for a place that format 1 stored', async () => {
    await launchApp({
      ...createTestServices(),
      userStorage: new MemoryStorage(storedFormat1.userStorage),
    });
    await pressButton('Places');

    await fireEvent.press(screen.getByText('Tokyo'));

    expect(screen.getByTestId('place-sheet')).toHaveTextContent(/^TokyoJapan.*Saved/);
  });

  it('opens from its pin', async () => {
    const { stores, getGlobeProps } = await renderWithGlobeProps();
    await saveIstanbul(stores);

    await act(() => getGlobeProps().onPinPress(SAVED_ISTANBUL));

    expect(getPlaceSheet().getByRole('heading', { name: 'Istanbul' })).toBeVisible();
  });
});

describe('the page of a search result', () => {
  it.each(['Santorini', 'Kyoto'])('is that of %s itself', async name => {
    await openSearchedPage(name);

    expect(getPlaceSheet().getByRole('heading', { name })).toBeVisible();
  });

  it('draws a pin', async () => {
    const { getGlobeProps } = await openSearchedPage('Kyoto');

    expect(getGlobeProps().pins).toMatchObject([{ name: 'Kyoto' }]);
  });

  it('saves the town for Alert me', async () => {
    const { stores } = await openSearchedPage('Kyoto');

    await pressButton('Alert me');

    expect(await screen.findByRole('button', { name: 'Alert on' })).toBeVisible();
    expect(getSavedNames(stores)).toEqual(['Kyoto']);
  });

  it('deletes the town on a press of Saved', async () => {
    const { stores } = await openSearchedPage('Kyoto');
    await pressButton('Save');

    await pressButton('Saved');

    expect(getSavedNames(stores)).toEqual([]);
  });

  it('asks for a name to save coordinates', async () => {
    await openSearchedPage('42.63, 13.29');
    await pressButton('Save');

    await fireEvent.changeText(screen.getByLabelText('Name'), 'Farm');
    await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(getPlaceSheet().getByRole('heading', { name: 'Farm' })).toBeVisible();
  });
});
