import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

import { createRuleInput } from '../support/alertFactories';
import { createReport } from '../support/factories';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

const WAIT_OPTIONS = { timeout: 10_000 };

const TOKYO = { name: 'Tokyo', latitude: 35.68, longitude: 139.69, ruleMagnitude: 4 };
const LIMA = { name: 'Lima', latitude: -12.05, longitude: -77.04, ruleMagnitude: 6.5 };

const ALLOWED_PARAMETERS = [
  'format',
  'starttime',
  'endtime',
  'updatedafter',
  'minmagnitude',
  'maxmagnitude',
  'orderby',
  'limit',
  'eventid',
];

const report = createReport({ magnitude: 6.5, productTypes: ['shakemap'] });

async function searchFor(text) {
  await pressButton('Search');
  await fireEvent.changeText(screen.getByLabelText('Search places and regions'), text);
}

const FEATURES = {
  'a refresh and an alert check': async ({ services, refreshCatalog }) => {
    await refreshCatalog();
    services.clock.advanceBy(HOUR_MS);
    await act(() => services.backgroundScheduler.runScheduledCheck());
  },
  'the List and an Event sheet': async () => {
    await pressButton('List');
    await pressControl('radio', 'Nearest');
    await pressButton(/Honshu/);
    await pressButton('Show more');
    await screen.findByText('The largest on record here', {}, WAIT_OPTIONS);
  },
  'Trends and its export': async ({ services }) => {
    await pressButton('List');
    await pressButton('Trends');
    await screen.findByText('Is this unusual?', {}, WAIT_OPTIONS);
    await pressButton('Export CSV');
    await waitFor(() => expect(services.device.sharedFiles).toHaveLength(1), WAIT_OPTIONS);
  },
  'a saved place’s page': async (_app, user) => {
    await pressButton('Places');
    await fireEvent.press(screen.getByText(`${user.name} office`));
    await screen.findByText('Since 1900');
  },
  'a searched town’s page': async (_app, user) => {
    await searchFor(user.name);
    await fireEvent.press((await screen.findAllByTestId('town-row', {}, WAIT_OPTIONS))[0]);
    await screen.findByText('Since 1900');
  },
  'a search for past earthquakes': async (_app, user) => {
    await searchFor(`${user.name} 1923`);
    await screen.findByText(/^Past earthquakes are listed/, {}, WAIT_OPTIONS);
  },
  'a year of Playback': async () => {
    await pressButton('Playback');
    await pressButton(/^Time window/);
    await pressControl('radio', /^Year/);
  },
  'the depth view': async () => {
    await pressButton('Layers');
    await pressButton('Look beneath');
  },
};

async function recordRequests(user, runFeature) {
  const { latitude, longitude } = user;
  const app = await renderApp({
    tier: 'pro',
    location: { latitude, longitude },
    reports: [report],
  });
  const { alerts, queryClient, savedLocations } = app.stores;
  const name = `${user.name} office`;
  await act(async () => {
    savedLocations
      .getState()
      .addLocation({ latitude, longitude, id: name, name, provinceName: null, countryName: '' });
    alerts
      .getState()
      .addRule(
        createRuleInput({ name, areaType: 'nearMe', radiusKm: 300, magMin: user.ruleMagnitude }),
      );
  });
  await pressButton('My location');
  await runFeature(app, user);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), WAIT_OPTIONS);
  await screen.unmount();
  return app.services.agency.requestUrls.toSorted();
}

it.each(Object.entries(FEATURES))('%s sends nothing about the user', async (_name, runFeature) => {
  const tokyoUrls = await recordRequests(TOKYO, runFeature);
  const limaUrls = await recordRequests(LIMA, runFeature);

  const parameters = new Set(tokyoUrls.flatMap(url => [...new URL(url).searchParams.keys()]));
  expect(parameters).toContain('starttime');
  expect(ALLOWED_PARAMETERS).toEqual(expect.arrayContaining([...parameters]));
  expect(limaUrls).toEqual(tokyoUrls);
});
