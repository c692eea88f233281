import { fireEvent, screen } from '@testing-library/react-native';

import { findRegion } from '@/data/regions';
import { getBoxCenter } from '@/domain/boundingBox';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { fileAssetReader } from '../../fakes/fileAssetReader';
import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';
import { launchApp, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { getMarkerIds, renderFilters } from './filterActions';

const fiji = { place: 'Fiji region', latitude: -18 };
const reports = [
  createReport({ id: 'us:fijiEast', ...fiji, longitude: -179.5, timeUtc: NOW_UTC - HOUR_MS }),
  createReport({ id: 'us:fijiWest', ...fiji, longitude: 178, timeUtc: NOW_UTC - 2 * HOUR_MS }),
  createReport({ id: 'us:japan', timeUtc: NOW_UTC - 3 * HOUR_MS }),
  createReport({
    place: '5 km SSW of Pāhala, Hawaii',
    latitude: 19.2,
    longitude: -155.5,
    timeUtc: NOW_UTC - 10 * DAY_MS,
  }),
];

async function renderSearch(query: string, publishedReports = reports) {
  const app = await renderApp({ reports: publishedReports, tier: 'pro' });
  await fireEvent.press(screen.getByTestId('open-search'));
  await fireEvent.changeText(screen.getByLabelText('Search places and regions'), query);
  return app;
}

it('opens the Paywall on the free tier', async () => {
  await renderApp();

  await fireEvent.press(screen.getByTestId('open-search'));

  expect(screen.getByTestId('paywall')).toBeVisible();
});

it('lists the most active regions before typing', async () => {
  await renderSearch('');

  const [first, second] = await screen.findAllByTestId('region-row');

  expect(first).toHaveAccessibleName(/^Fiji · 2 earthquakes/);
  expect(second).toHaveAccessibleName(/^Japan · 1 earthquake/);
});

it('says what to search for when no events are loaded', async () => {
  await renderSearch('', []);

  expect(await screen.findByRole('heading', { name: 'Find a place' })).toBeOnTheScreen();
});

it('finds and opens an event that the filter hides', async () => {
  await renderSearch('pahala');

  await fireEvent.press(await screen.findByTestId('event-row'));

  expect(screen.getByTestId('event-sheet')).toHaveTextContent(/Pāhala/);
});

it('returns to the most active regions when a search without results is cleared', async () => {
  await renderSearch('xqzzyx');
  await screen.findByRole('heading', { name: 'Nothing found for “xqzzyx”' });

  await pressButton('Clear search');

  expect(await screen.findByRole('heading', { name: 'Most active' })).toBeOnTheScreen();
});

it.each([
  ['Kyoto', 35.02, 135.75],
  ['42.63, 13.29', 42.63, 13.29],
])('centers the globe on %s', async (query, latitude, longitude) => {
  const { stores } = await renderSearch(query);

  await fireEvent.press((await screen.findAllByTestId('town-row'))[0]);

  expect(stores.globe.getState().idlePose?.target).toEqual({
    latitude: expect.closeTo(latitude, 1),
    longitude: expect.closeTo(longitude, 1),
  });
});

it('says that the counts lack an agency that failed', async () => {
  const services = createTestServices({ reports, tier: 'pro' });
  services.agency.setFault('EU', 'offline');
  await launchApp(services);

  await fireEvent.press(screen.getByTestId('open-search'));

  expect(await screen.findByText('EMSC didn’t answer')).toBeOnTheScreen();
});

it('announces a correction', async () => {
  await renderSearch('Japn');

  expect(await screen.findByText('Showing results for “japan”')).toBeOnTheScreen();
});

it('finds towns after Retry when they failed to load', async () => {
  const readBytes = jest.spyOn(fileAssetReader, 'readBytes').mockRejectedValue(new Error('EIO'));
  await renderSearch('Kyoto');
  await screen.findByText('Couldn’t load the list of towns');
  readBytes.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Kyoto, Japan' })).toBeOnTheScreen();
});

describe('choosing a region', () => {
  it('returns to the globe, fitted to its box', async () => {
    const { stores } = await renderSearch('Japn');

    await pressButton(/^Japan · 1 earthquake/);

    expect(screen.getByTestId('globe')).toBeVisible();
    expect(stores.globe.getState().idlePose?.target).toEqual(
      getBoxCenter(findRegion('country:JPN')!.bbox),
    );
  });

  it('filters on both sides of the 180° meridian', async () => {
    await renderSearch('fiji');

    await pressButton(/^Fiji · 2 earthquakes/);

    expect(getMarkerIds()).toEqual(['us:fijiEast', 'us:fijiWest']);
  });

  it('adds a chip that removes it', async () => {
    await renderSearch('fiji');
    await pressButton(/^Fiji · 2 earthquakes/);

    await pressButton('Remove Fiji from the filter');

    expect(getMarkerIds()).toContain('us:japan');
  });

  it('works from the picker in Filters too', async () => {
    await renderFilters({ reports, tier: 'pro' });
    await pressButton('Region, Worldwide');

    await fireEvent.changeText(screen.getByLabelText('Search regions'), 'tokyo');
    await pressControl('radio', 'Japan, Includes Tokyo');

    expect(getMarkerIds()).toEqual(['us:japan']);
  });
});
