import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import {
  createAlertServices,
  runHeadlessCheck,
  runWithdrawalCheck,
} from '../../support/alertDriver';
import { SAVED_LIMA } from '../../support/alertFactories';
import { leaveAndReturnToApp } from '../../support/appState';
import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, pressControl, relaunchApp } from '../../support/renderApp';
import { launchIntoAlerts, openAlerts } from './alertActions';

const HOME_RULE = { name: 'Home', areaType: 'nearMe', radiusKm: 300 } as const;
const USER_POSITION = { latitude: 35, longitude: 139 };

function getRuleSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

describe('rules', () => {
  it('start empty, with no diagnostics', async () => {
    await openAlerts({ rules: [] });

    expect(screen.queryByText('Check that alerts work')).toBeNull();
  });

  it('show when they were last checked', async () => {
    await openAlerts();

    expect(screen.getByText('Last check: just now')).toBeVisible();
  });

  it('stay switched off after a relaunch', async () => {
    const { services } = await openAlerts();
    await pressControl('switch', 'Worldwide');

    await relaunchApp(services);
    await pressButton('Alerts');

    expect(getRuleSwitch('Worldwide')).not.toBeChecked();
  });

  it('are paused when location was revoked while the app was closed', async () => {
    const services = await createAlertServices({ rules: [HOME_RULE], location: USER_POSITION });

    services.locationProvider.permission = 'blocked';
    await launchIntoAlerts(services);

    expect(screen.getByText('Paused: needs your location')).toBeVisible();
  });

  it('resume when location is granted from the banner', async () => {
    await openAlerts({ rules: [HOME_RULE], location: 'notRequested' });

    await pressButton('Use my location');

    expect(screen.queryByText(/^Paused/)).toBeNull();
  });

  it('are paused, not lost, when their saved location is deleted', async () => {
    const savedLocation = SAVED_LIMA;
    const { stores } = await openAlerts({
      rules: [{ areaType: 'savedLocation', savedLocationId: savedLocation.id, radiusKm: 300 }],
    });
    await act(() => stores.savedLocations.getState().addLocation(savedLocation));
    expect(screen.getByText(`M5.0+ within 300 km of ${savedLocation.name}`)).toBeVisible();

    await act(() => stores.savedLocations.getState().deleteLocation(savedLocation.id));

    expect(screen.getByText('Paused: choose another area')).toBeVisible();
  });
});

describe('tier limits', () => {
  async function openAfterExpiry() {
    const rules = [{ name: 'Small', magMin: 4 }, { name: 'First' }, { name: 'Second' }];
    const { services } = await openAlerts({ tier: 'pro', rules });
    services.billing.setTier('free');
    await leaveAndReturnToApp();
    return services;
  }

  it('open the Paywall for a second rule on the free tier', async () => {
    await openAlerts();

    await pressButton('New alert, needs Pro');

    expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
  });

  it('allow no eleventh rule on Pro', async () => {
    await openAlerts({ tier: 'pro', rules: Array(10).fill({}) });

    expect(screen.getByRole('button', { name: 'New alert' })).toBeDisabled();
  });

  it('leave on only the oldest M5.0+ rule after expiry', async () => {
    await openAfterExpiry();

    expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('First');
  });

  it('let the user choose which rule runs after expiry', async () => {
    await openAfterExpiry();

    await pressControl('switch', 'Second');

    expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Second');
  });

  it('say on Home that alerts have stopped, and why', async () => {
    await openAfterExpiry();

    await pressButton('Back');

    expect(screen.getByTestId('alerts-stopped')).toHaveTextContent(
      /2 alerts have stopped.*need Pro/,
    );
  });

  it('keep a dismissed notice off Home after a relaunch', async () => {
    const services = await openAfterExpiry();
    await pressButton('Back');

    await pressButton('Hide this notice');
    await relaunchApp(services);

    expect(screen.queryByTestId('alerts-stopped')).toBeNull();
  });

  it('open the Paywall when a rule below M5.0 is switched on', async () => {
    await openAfterExpiry();

    await pressControl('switch', 'Small');

    expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
  });

  it('restore every rule on renewal', async () => {
    const services = await openAfterExpiry();

    services.billing.setTier('pro');
    await leaveAndReturnToApp();

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(3);
  });
});

describe('banners', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('open the system settings when notifications are denied', async () => {
    const { services } = await openAlerts({ notifications: 'denied' });

    await pressButton('Open settings');

    expect(services.device.settingsOpenCount).toBe(1);
  });

  it('follow a permission that was granted in the system settings', async () => {
    const { services } = await openAlerts({ notifications: 'denied' });
    expect(screen.getByText('Notifications are off')).toBeVisible();

    services.notifier.permission = 'granted';
    await leaveAndReturnToApp();

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('name a blocked channel', async () => {
    const services = await createAlertServices();
    services.notifier.blockedChannels = ['nearby'];

    await launchIntoAlerts(services);

    expect(screen.getByText('“Nearby earthquakes” is off')).toBeVisible();
  });

  it.each([
    ['ios', 'Background App Refresh is off'],
    ['android', 'Background battery use is restricted'],
  ] as const)('say when %s forbids background checks', async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const services = await createAlertServices();
    services.backgroundScheduler.isAllowed = false;

    await launchIntoAlerts(services);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it('offer to retry an alert that the notifier refused', async () => {
    const services = await createAlertServices({ reports: [createReport({ magnitude: 6 })] });
    services.notifier.pendingFailureCount = Infinity;
    await launchIntoAlerts(services);

    services.notifier.pendingFailureCount = 0;
    await pressButton('Retry');

    expect(services.notifier.notifications).toHaveLength(1);
  });
});

it('shows the checks as failing, and the last that succeeded, after three days of 500s', async () => {
  const services = await createAlertServices();
  await runHeadlessCheck(services);
  SOURCES.forEach(source => services.agency.setFault(source, 'http500'));
  services.clock.advanceBy(3 * DAY_MS);
  await runHeadlessCheck(services);

  await launchIntoAlerts(services);

  expect(screen.getByText('Alert checks are failing')).toBeVisible();
  expect(screen.getByText('10 Oct, 12:15')).toBeVisible();
});

describe('the test notification', () => {
  it('is sent after a prompt for the permission', async () => {
    const { services } = await openAlerts({ notifications: 'undetermined' });

    await pressButton('Send a test notification');

    expect(services.notifier.notifications).toMatchObject([{ title: 'Test notification' }]);
  });

  it('says why it was not sent', async () => {
    await openAlerts({ notifications: 'denied' });

    await pressButton('Send a test notification');

    expect(await screen.findByText('Notifications are off for Quakeglass.')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  it.each([
    ['Sent', {}],
    ['Deferred', { quietStart: '11:00', quietEnd: '13:00' }],
  ])('labels an alert as %s', async (label, rule) => {
    await openAlerts({ rules: [rule], reports: [createReport({ magnitude: 6 })] });

    expect(screen.getByRole('button', { name: /^Magnitude 6\.0/ })).toHaveTextContent(label, {
      exact: false,
    });
  });

  it('labels an alert as withdrawn', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [createReport({ id: 'us:false', magnitude: 7 })]);

    await runWithdrawalCheck(services, 'us:false');
    await launchIntoAlerts(services);

    expect(screen.getByRole('button', { name: /^Magnitude 7\.0.*Withdrawn$/ })).toBeVisible();
  });

  it('names the magnitude that alerted when only EMSC gives it', async () => {
    const reports = [
      createReport({ magnitude: 3.8 }),
      createReport({ source: 'EU', magnitude: 4.4 }),
    ];

    await openAlerts({ tier: 'pro', rules: [{ magMin: 4 }], reports });

    expect(screen.getByRole('button', { name: /^Magnitude 3\.8.*EMSC gives M4\.4/ })).toBeVisible();
  });

  it('opens the sheet of an event that is older than 30 days', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [createReport({ magnitude: 6, place: 'Marmara Sea' })]);
    services.clock.advanceBy(40 * DAY_MS);
    await launchIntoAlerts(services);

    await pressButton(/^Magnitude 6\.0/);

    expect(await screen.findByTestId('event-sheet')).toHaveTextContent(/Marmara Sea/);
  });

  it('shows all of a swarm on request', async () => {
    const reports = Array.from({ length: 26 }, (_, index) =>
      createReport({ magnitude: 5, timeUtc: NOW_UTC - index * MINUTE_MS }),
    );
    await openAlerts({ reports });

    await pressButton('Show more');

    expect(screen.getAllByRole('button', { name: /^Magnitude 5\.0/ })).toHaveLength(26);
  });
});
