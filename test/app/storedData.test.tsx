import { screen } from '@testing-library/react-native';

import { createStores, type Stores } from '@/store/createStores';

// Written by release 1.0. Never regenerate it: every later release must open it whole.
import storedFormat1 from '../fixtures/storedFormat1.json';
import { createTestServices } from '../support/createTestServices';
import { launchOffline } from '../support/launchOffline';
import { launchApp, pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';

const USER_ENTRIES: Record<string, string> = storedFormat1.userStorage;

/** What the user made, by stored key. */
const EXPECTED_CONTENT = {
  alertHistory: ['24 km SE of Marmara Ereğlisi, Turkey'],
  alertRules: ['Home', 'Japan', 'Family'],
  filters: ['Tōhoku'],
  savedLocations: ['Tokyo'],
  settings: {
    units: 'mi',
    theme: 'dark',
    haptics: false,
    platesVisible: false,
    language: null,
    plateMotionVisible: false,
    markerColorMode: 'magnitude',
    locationEnabled: true,
  },
};

function getContent({ alerts, filter, savedLocations, settings }: Stores) {
  return {
    alertHistory: alerts.getState().log.history.map(({ event }) => event.place),
    alertRules: alerts.getState().rules.map(({ name }) => name),
    filters: filter.getState().presets.map(({ name }) => name),
    savedLocations: savedLocations.getState().locations.map(({ name }) => name),
    settings: settings.getState().settings,
  };
}

function launchFormat1(userStorage: Record<string, string>) {
  return launchOffline({ ...storedFormat1, userStorage }, { latitude: 41.01, longitude: 28.98 });
}

describe('stored format 1', () => {
  it('opens with everything that the user made', async () => {
    const { stores } = await launchFormat1(USER_ENTRIES);

    expect(getContent(stores)).toMatchObject(EXPECTED_CONTENT);
  });

  it('has no record that fails validation', async () => {
    const { stores } = await launchFormat1(USER_ENTRIES);

    expect(stores.storage.getState().issues).toEqual([]);
  });

  it('shows the cached events under the stored Pro filter', async () => {
    await launchFormat1(USER_ENTRIES);

    expect(screen.getAllByTestId('marker')).toHaveLength(2);
  });
});

describe.each(Object.keys(USER_ENTRIES))('with %s truncated', key => {
  const truncatedText = USER_ENTRIES[key].slice(0, -10);
  const entries = { ...USER_ENTRIES, [key]: truncatedText };

  it('loads every other record', async () => {
    const otherContent = Object.entries(EXPECTED_CONTENT).filter(([name]) => name !== key);

    const { stores } = await launchFormat1(entries);

    expect(getContent(stores)).toMatchObject(Object.fromEntries(otherContent));
  });

  it('keeps a backup and says so', async () => {
    const { services } = await launchFormat1(entries);

    expect(services.userStorage.getString(`backup:${key}:0`)).toBe(truncatedText);
    expect(screen.getByText(/Some saved items couldn’t be read/)).toBeVisible();
  });
});

describe('a record that a background launch found unreadable', () => {
  async function launchAfterBackgroundLaunch() {
    const services = createTestServices();
    services.userStorage.setString('alertRules', USER_ENTRIES.alertRules.slice(0, -10));
    createStores(services);
    return launchApp(services);
  }

  it('is reported at the next launch', async () => {
    await launchAfterBackgroundLaunch();

    expect(screen.getByText(/Some saved items couldn’t be read/)).toBeVisible();
  });

  it('is not reported again once dismissed', async () => {
    const { services } = await launchAfterBackgroundLaunch();

    await pressButton('Dismiss');
    await relaunchApp(services);

    expect(screen.queryByText(/Some saved items couldn’t be read/)).toBeNull();
  });
});

describe('with records of a newer format', () => {
  const newerEntries = Object.fromEntries(
    Object.entries(USER_ENTRIES).map(([key, text]) => [
      key,
      text.replace('"version":1', '"version":99'),
    ]),
  );

  it('asks for an update', async () => {
    await launchFormat1(newerEntries);

    expect(screen.getByText(/saved by a newer Quakeglass/)).toBeVisible();
  });

  it('changes none of them', async () => {
    const { services } = await launchFormat1(newerEntries);

    await pressControl('switch', 'Plate boundaries');

    const storedTexts = Object.keys(newerEntries).map(key => services.userStorage.getString(key));
    expect(storedTexts).toEqual(Object.values(newerEntries));
  });
});

it('saves a change with Retry once storage has free space', async () => {
  const { services } = await renderApp();
  services.userStorage.isFull = true;
  await pressControl('switch', 'Plate boundaries');
  services.userStorage.isFull = false;

  await pressButton('Retry');
  await relaunchApp(services);

  expect(screen.getByRole('switch', { name: 'Plate boundaries' })).not.toBeChecked();
});
