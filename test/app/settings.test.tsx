import { screen } from '@testing-library/react-native';

import { loadLicenses } from '@/data/licenses';

import { pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';

const LOCATION_SWITCH = /^Use my location/;

async function renderSettings(options?) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

it.each([
  ['radio', 'Miles', { units: 'mi' }],
  ['radio', 'Dark', { theme: 'dark' }],
  ['switch', 'Haptics', { haptics: false }],
  ['switch', 'Plates and faults', { platesVisible: false }],
])('keeps a press of the %s "%s" after a relaunch', async (role, name, expectedSettings) => {
  const { services } = await renderSettings();

  await pressControl(role, name);
  const { stores } = await relaunchApp(services);

  expect(stores.settings.getState().settings).toMatchObject(expectedSettings);
});

it('asks for the permission when location is switched on', async () => {
  const { services } = await renderSettings();

  await pressControl('switch', LOCATION_SWITCH);

  expect(services.locationProvider.promptCount).toBe(1);
  expect(screen.getByRole('switch', { name: LOCATION_SWITCH })).toBeChecked();
});

it('erases the position when location is switched off', async () => {
  const { stores } = await renderSettings({ location: { latitude: 35, longitude: 139 } });

  await pressControl('switch', LOCATION_SWITCH);

  expect(stores.location.getState().position).toBeNull();
});

it('offers the system settings when location is blocked', async () => {
  const { services } = await renderSettings({ location: 'denied' });

  await pressControl('switch', LOCATION_SWITCH);
  await pressButton('Open settings');

  expect(services.device.settingsOpenCount).toBe(1);
});

it('says when Restore cannot reach the store', async () => {
  const { services } = await renderSettings();
  services.billing.setConnection('unreachable');

  await pressButton('Restore purchases');

  expect(screen.getByText(/Can’t reach the store/)).toBeOnTheScreen();
});

it.each(['Privacy', 'Terms of use', 'Data credits', 'Open-source licences'])(
  'opens %s',
  async name => {
    await renderSettings();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

it('links a credit to its source', async () => {
  const { services } = await renderSettings();
  await pressButton('Data credits');

  await pressControl('link', /^EMSC/);

  expect(services.device.openedUrls).toEqual(['https://www.seismicportal.eu']);
});

it("shows a package's license text when its row is pressed", async () => {
  const { name, text } = loadLicenses().find(license => license.text !== null);
  await renderSettings();
  await pressButton('Open-source licences');

  await pressButton(new RegExp(`^${name},`));

  expect(screen.getByText(text)).toBeOnTheScreen();
});
