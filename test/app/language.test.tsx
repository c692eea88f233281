import { screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';
import { LANGUAGES } from '@/i18n/languages';
import { createStores } from '@/store/createStores';

import { createAlertServices, runHeadlessCheck } from '../support/alertDriver';
import { createReport } from '../support/factories';
import { pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { renderWithGlobeProps } from '../support/renderWithGlobeProps';

const TURKISH = LANGUAGES.tr.getStrings();

async function chooseTurkish() {
  await pressButton('Settings');
  await pressButton('Language, English');
  await pressControl('radio', 'Türkçe');
}

it('starts in the language of a regional variant', async () => {
  const { stores } = await renderApp({ languageTag: 'es-MX' });

  expect(stores.locale.getState().formatters.locale.language).toBe('es');
});

it("gives the globe's markers the phone's decimal separator", async () => {
  const { getGlobeProps } = await renderWithGlobeProps({ languageTag: 'el-GR' });

  expect(getGlobeProps().decimalSeparator).toBe(',');
});

it('shows a chosen language at once', async () => {
  await renderApp();

  await chooseTurkish();

  const name = `${TURKISH.settings.language.title}, Türkçe`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('keeps the chosen language after a relaunch', async () => {
  const { services } = await renderApp();
  await chooseTurkish();

  const { stores } = await relaunchApp(services);

  expect(stores.locale.getState().formatters.locale.language).toBe('tr');
});

it('returns to the language of the phone', async () => {
  await renderApp();
  await chooseTurkish();

  await pressButton(/Türkçe$/);
  await pressControl('radio', `${TURKISH.settings.language.system}, English`);

  expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
});

it('renames the notification channels in a chosen language', async () => {
  const { services } = await renderApp();
  const channelLanguages: string[] = [];
  services.notifier.updateChannels = async () => {
    channelLanguages.push(i18n.language);
  };

  await chooseTurkish();

  await waitFor(() => expect(channelLanguages.at(-1)).toBe('tr'));
});

it('names the place of an alert from a headless launch in the chosen language', async () => {
  const services = await createAlertServices({ rules: [{ areaType: 'anywhere', radiusKm: null }] });
  createStores(services).settings.getState().updateSettings({ language: 'tr' });

  await runHeadlessCheck(services, [
    createReport({ magnitude: 7, latitude: 38.3, longitude: 141 }),
  ]);

  expect(services.notifier.notifications[0].title).toContain('Japonya');
});
