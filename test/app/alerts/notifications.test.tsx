import { act, screen, within } from '@testing-library/react-native';

import { getDestination } from '@/domain/geodesy';
import { SOURCES } from '@/domain/quakeEvent';
import { MINUTE_MS } from '@/domain/time';
import { i18n } from '@/i18n/i18n';

import {
  createAlertServices,
  getTray,
  runHeadlessCheck,
  runWithdrawalCheck,
} from '../../support/alertDriver';
import type { TestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';
import { launchApp, pressButton } from '../../support/renderApp';
import { adjustRuleMagnitude, enterText, openAlerts, openRuleEditor } from './alertActions';

function tapLastNotification(services: TestServices) {
  return act(async () => services.notifier.tapNotification(getTray(services)[0]));
}

async function findInEventSheet(text: RegExp) {
  return (await within(await screen.findByTestId('event-sheet')).findAllByText(text))[0];
}

it('acceptance check 8: a rule notifies once for an M4.6 that is 120 km away and fed twice', async () => {
  const location = { latitude: 35, longitude: 139 };
  const { services, refreshCatalog } = await openRuleEditor({ tier: 'pro', location });
  await enterText('Name', 'Home');
  await adjustRuleMagnitude(-10);
  await pressButton('Save alert');
  expect(await screen.findByText('M4.0+ within 300 km of me')).toBeVisible();
  const report = createReport({
    magnitude: 4.6,
    timeUtc: NOW_UTC + MINUTE_MS,
    ...getDestination(location, 45, 120),
  });

  for (let feedCount = 0; feedCount < 2; feedCount += 1) {
    services.clock.advanceBy(2 * MINUTE_MS);
    services.agency.publishReports([report]);
    await refreshCatalog();
  }

  expect(services.notifier.notifications).toMatchObject([
    { ruleName: 'Home', body: expect.stringMatching(/120 km NE of you/) },
  ]);
});

it('keeps the marker of a notified event while its agency fails', async () => {
  const services = await createAlertServices({ reports: [createReport({ magnitude: 5 })] });
  const { refreshCatalog } = await launchApp(services);

  services.agency.setFault('US', 'http500');
  await refreshCatalog();

  expect(screen.getAllByTestId('marker')).toHaveLength(1);
});

describe('a tap', () => {
  it('on an EMSC notification opens the event after USGS has become its primary report', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [createReport({ source: 'EU', magnitude: 5.2 })]);
    services.agency.publishReports([createReport({ magnitude: 5.1, place: 'Marmara Sea' })]);
    await launchApp(services);

    await tapLastNotification(services);

    expect(await findInEventSheet(/Marmara Sea/)).toBeOnTheScreen();
  });

  it('opens an event that the filter hides, from a cold start while offline', async () => {
    const services = await createAlertServices();
    const { filter } = await runHeadlessCheck(services, [
      createReport({ magnitude: 5.1, place: 'Marmara Sea' }),
    ]);
    filter.getState().updateFilter({ magMin: 6 });
    SOURCES.forEach(source => services.agency.setFault(source, 'offline'));

    await tapLastNotification(services);
    const { stores } = await launchApp(services);

    expect(await findInEventSheet(/Marmara Sea/)).toBeOnTheScreen();
    expect(stores.filter.getState().criteria.magMin).toBe(6);
  });

  it('on a withdrawn alert says that it was withdrawn', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [createReport({ id: 'us:false', magnitude: 5.9 })]);
    await runWithdrawalCheck(services, 'us:false');

    await tapLastNotification(services);
    await launchApp(services);

    expect(await screen.findByText(i18n.t('event.missing.withdrawn.title'))).toBeOnTheScreen();
  });

  it('closes the in-app browser', async () => {
    const services = await createAlertServices({ reports: [createReport({ magnitude: 6 })] });
    await launchApp(services);
    services.inAppBrowser.openUrl('https://earthquake.usgs.gov');

    await tapLastNotification(services);

    expect(services.device.isBrowserOpen).toBe(false);
  });

  it('on the test notification opens no second Alerts screen', async () => {
    const { services } = await openAlerts();
    await pressButton('Send a test notification');
    await pressButton('How alerts work');

    await tapLastNotification(services);

    expect(screen.getAllByTestId('add-rule', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('on a summary opens Alerts', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(
      services,
      [1, 2, 3, 4].map(minute =>
        createReport({ magnitude: 5, timeUtc: NOW_UTC + minute * MINUTE_MS }),
      ),
    );

    await tapLastNotification(services);
    await launchApp(services);

    expect(await screen.findByRole('heading', { name: 'Recent alerts' })).toBeVisible();
  });
});
