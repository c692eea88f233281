import { createStores } from '@/store/createStores';

import { createTestServices } from '../support/createTestServices';

const STORED_SETTINGS = {
  units: 'mi',
  theme: 'dark',
  haptics: false,
  platesVisible: false,
  language: 'tr',
  plateMotionVisible: true,
  markerColorMode: 'depth',
  locationEnabled: true,
};

function readSettings(storedText: string) {
  const services = createTestServices();
  services.userStorage.setString('settings', storedText);
  return createStores(services).settings.getState().settings;
}

function serializeSettings(changes: object) {
  return JSON.stringify({ version: 1, data: { ...STORED_SETTINGS, ...changes } });
}

it.each([undefined, 'sepia'])('resets only the theme when it is stored as %p', theme => {
  expect(readSettings(serializeSettings({ theme }))).toMatchObject({
    ...STORED_SETTINGS,
    theme: 'system',
  });
});

it.each([
  ['missing', serializeSettings({ locationEnabled: undefined })],
  ['invalid', serializeSettings({ locationEnabled: 'no' })],
  ['in a truncated record', serializeSettings({}).slice(0, -10)],
])('turns location off when its switch is %s', (_description, storedText) => {
  expect(readSettings(storedText).locationEnabled).toBe(false);
});
