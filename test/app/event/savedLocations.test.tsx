import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_SAVED_LOCATION_COUNT } from '@/domain/savedLocation';
import { createStores } from '@/store/createStores';

import { createRuleInput } from '../../support/alertFactories';
import { createTestServices } from '../../support/createTestServices';
import { getEventSheet, renderEventSheet } from '../../support/eventSheet';
import { createReport } from '../../support/factories';
import { pressButton, relaunchApp, renderApp } from '../../support/renderApp';

const TOKYO = {
  id: 'tokyo',
  name: 'Tokyo',
  provinceName: null,
  countryName: 'Japan',
  latitude: 35.68,
  longitude: 139.69,
};
const TOHOKU = { magnitude: 9.1, latitude: 38.297, longitude: 142.373, depthKm: 29 };

function saveLocations({ savedLocations }, locations) {
  return act(() => locations.forEach(savedLocations.getState().addLocation));
}

function getSavedNames({ savedLocations }) {
  return savedLocations.getState().locations.map(location => location.name);
}

async function openPlaces(locations = []) {
  const app = await renderApp();
  await saveLocations(app.stores, locations);
  await pressButton('Places');
  return app;
}

async function editSavedLocations(locations) {
  const app = await openPlaces(locations);
  await pressButton('Edit');
  return app;
}

async function addBySearch(query: string) {
  await pressButton('Add a place');
  await fireEvent.changeText(screen.getByLabelText('Search for a city'), query);
  await fireEvent.press((await screen.findAllByTestId('town-row'))[0]);
}

async function saveName(name: string) {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

describe('adding', () => {
  it('keeps a city across a relaunch', async () => {
    const { services } = await openPlaces();
    await addBySearch('tokyo');

    const { stores } = await relaunchApp(services);

    expect(getSavedNames(stores)).toEqual(['Tokyo']);
  });

  it('refuses a duplicate', async () => {
    const { stores } = await openPlaces();
    await addBySearch('tokyo');

    await addBySearch('tokyo');

    expect(screen.getByText('Tokyo is already saved.')).toBeOnTheScreen();
    expect(getSavedNames(stores)).toEqual(['Tokyo']);
  });

  it('tells namesakes apart', async () => {
    const { stores } = await openPlaces();

    await addBySearch('Portland, ME');
    await addBySearch('Portland, OR');

    expect(getSavedNames(stores)).toEqual(['Portland, Maine', 'Portland, Oregon']);
  });

  it('keeps named coordinates across a relaunch', async () => {
    const { services } = await openPlaces();
    await addBySearch('42.63 N 13.29 E');
    await saveName(' Farm ');

    const { stores } = await relaunchApp(services);

    expect(stores.savedLocations.getState().locations).toMatchObject([
      { name: 'Farm', latitude: 42.63, longitude: 13.29 },
    ]);
  });

  it('is refused when a newer release stored the places', () => {
    const services = createTestServices();
    services.userStorage.setString('savedLocations', JSON.stringify({ version: 99, data: [] }));

    expect(createStores(services).savedLocations.getState().addLocation(TOKYO)).toBe('readOnly');
  });

  it('states the limit and stops at it', async () => {
    const locations = Array.from({ length: MAX_SAVED_LOCATION_COUNT + 1 }, (_, index) => ({
      ...TOKYO,
      id: `city:${index}`,
    }));

    await editSavedLocations(locations);

    expect(screen.getByText('20 of 20 places')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add a place' })).toBeNull();
  });
});

describe('renaming', () => {
  it('shows the new name above the town', async () => {
    await openPlaces();
    await addBySearch('Amatrice');
    await pressButton('Edit');

    await pressButton('Rename Amatrice');
    await saveName('Nonna');

    expect(screen.getByText('Nonna')).toBeVisible();
    expect(screen.getByText('Amatrice, Lazio, Italy')).toBeVisible();
  });

  it.each([
    ['  ', 'Enter a name.'],
    ['home', 'Another place already has this name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses %j', async (name, expectedMessage) => {
    await editSavedLocations([TOKYO, { ...TOKYO, id: 'home', name: 'Home' }]);

    await pressButton('Rename Tokyo');
    await saveName(name);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('deleting', () => {
  it('can be undone', async () => {
    const { stores } = await editSavedLocations([TOKYO]);
    await pressButton('Delete Tokyo');
    expect(getSavedNames(stores)).toEqual([]);

    await pressButton('Undo');

    expect(getSavedNames(stores)).toEqual(['Tokyo']);
  });

  it.each([
    ['Cancel', ['Tokyo']],
    ['Delete', []],
  ])('names the rule that uses the location and follows %s', async (answer, expectedNames) => {
    const { stores } = await editSavedLocations([TOKYO]);
    const rule = createRuleInput({
      name: 'Parents',
      areaType: 'savedLocation',
      savedLocationId: TOKYO.id,
      radiusKm: 300,
    });
    await act(() => stores.alerts.getState().addRule(rule));

    await pressButton('Delete Tokyo');
    expect(screen.getByText(/^The alert “Parents” watches this place/)).toBeVisible();
    await pressButton(answer);

    expect(getSavedNames(stores)).toEqual(expectedNames);
  });
});

describe('events', () => {
  it('reads "376 km NE of Tokyo" for the 2011 Tohoku epicenter', async () => {
    const { stores } = await renderEventSheet(TOHOKU, { location: 'denied' });

    await saveLocations(stores, [TOKYO]);

    expect(getEventSheet().getByText(/^376 km NE of Tokyo/)).toBeVisible();
  });

  it('leaves a distant location out of the sheet', async () => {
    const { stores } = await renderEventSheet({ latitude: -33, longitude: -72 });

    await saveLocations(stores, [TOKYO]);

    expect(getEventSheet().queryByText(/Tokyo/)).toBeNull();
  });

  it('leads the Globe with shaking at a saved location', async () => {
    const { stores } = await renderApp({ reports: [createReport(TOHOKU)], location: 'denied' });

    await saveLocations(stores, [TOKYO]);

    expect(screen.getByTestId('felt-event')).toHaveAccessibleName(
      /shaking in Tokyo .* Roughly est/,
    );
  });
});
