import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { i18n } from '@/i18n/i18n';

import { runHeadlessCheck } from '../../support/alertDriver';
import { createReportNearTokyo, createSequence } from '../../support/alertFactories';
import { NOW_UTC } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';
import { enterText, openAlerts, subscribeOnPaywall } from './alertActions';

it('reaches a working alert in two taps from Home on a fresh install', async () => {
  const { services } = await renderApp({ notifications: 'undetermined' });

  await pressButton('Alerts');
  await pressButton(/^Strong shaking/);
  await screen.findByRole('switch', { name: 'Strong shaking' });
  await screen.unmount();
  await runHeadlessCheck(services, [
    createReportNearTokyo(6.5, 20, { timeUtc: NOW_UTC + MINUTE_MS }),
  ]);

  expect(services.notifier.notifications).toMatchObject([{ ruleName: 'Strong shaking' }]);
});

it('adds "Anything I could feel" once a free user has subscribed', async () => {
  await openAlerts({ rules: [] });

  await pressButton(/^Anything I could feel, needs Pro/);
  await subscribeOnPaywall();

  expect(await screen.findByRole('switch', { name: 'Anything I could feel' })).toBeChecked();
});

it('no longer offers a preset that was added', async () => {
  await openAlerts({ rules: [] });

  await pressButton(/^M7\+ anywhere/);

  expect(screen.queryByTestId('preset-major')).toBeNull();
});

it('counts the matches in the loaded period, and names that period', async () => {
  await openAlerts({ rules: [], reports: createSequence([6.9, 7, 7.5]) });

  expect(screen.getByTestId('preset-major')).toHaveTextContent(/2 in the past 30 days/);
});

describe('with location denied', () => {
  beforeEach(() => openAlerts({ rules: [], tier: 'pro', location: 'denied' }));

  it('disables the near-me preset with an explanation', () => {
    expect(screen.getByTestId('preset-felt')).toBeDisabled();
    expect(screen.getByText(/^Needs your location/)).toBeVisible();
  });

  it('asks for the place that "Strong shaking" watches', async () => {
    await pressButton(/^Strong shaking/);
    await enterText(i18n.t('savedLocations.searchLabel'), 'Tokyo');
    await fireEvent.press((await screen.findAllByRole('button', { name: /^Tokyo/ }))[0]);

    expect(await screen.findByText('Intensity VI+ in Tokyo, from M5.0')).toBeVisible();
  });
});
