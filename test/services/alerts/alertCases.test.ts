import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getHistory,
  getNotificationIds,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import { createRuleInput, createSequence, QUIET_UNTIL_ONE } from '../../support/alertFactories';
import { refreshUntilIdle } from '../../support/catalogDriver';
import { createReport, NOW_UTC } from '../../support/factories';

const ORIGIN_UTC = NOW_UTC - HOUR_MS;
const EMSC_REPORT = createReport({
  source: 'EU',
  magnitude: 5.2,
  latitude: 40.85,
  longitude: 28.2,
  timeUtc: ORIGIN_UTC,
});
const USGS_REPORT = createReport({
  magnitude: 5.1,
  latitude: 40.9,
  longitude: 28.15,
  timeUtc: ORIGIN_UTC + 2 * SECOND_MS,
});

describe('an event alerts once', () => {
  it('across a failed request, its return and a relaunch', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [USGS_REPORT]);

    services.agency.setFault('US', 'http500');
    await runBackgroundCheck(services);
    services.agency.setFault('US', null);
    await runBackgroundCheck(services, [USGS_REPORT]);
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([USGS_REPORT.id]);
  });

  it('when USGS reports it after EMSC', async () => {
    const services = await createAlertServices();

    await runHeadlessCheck(services, [EMSC_REPORT]);
    await runHeadlessCheck(services, [USGS_REPORT]);

    expect(getNotificationIds(services)).toEqual([EMSC_REPORT.id]);
  });

  it('when USGS gives it a new id', async () => {
    const services = await createAlertServices();

    await runHeadlessCheck(services, [{ ...USGS_REPORT, id: 'us:us2000k9lf' }]);
    await runHeadlessCheck(services, [
      { ...USGS_REPORT, id: 'us:ci37603458', aliasIds: ['us:us2000k9lf'] },
    ]);

    expect(getNotificationIds(services)).toEqual(['us:us2000k9lf']);
  });

  it('when its magnitude is 4.9, 5.1, 4.9 and then 5.1', async () => {
    const services = await createAlertServices();
    const notificationCounts = [];

    for (const magnitude of [4.9, 5.1, 4.9, 5.1]) {
      await runHeadlessCheck(services, [{ ...USGS_REPORT, magnitude }]);
      notificationCounts.push(services.notifier.notifications.length);
    }

    expect(notificationCounts).toEqual([0, 1, 1, 1]);
  });

  it('when the notified report is withdrawn and its partner remains', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [EMSC_REPORT]);
    await runHeadlessCheck(services, [USGS_REPORT]);

    services.agency.withdrawReport(EMSC_REPORT.id);
    services.clock.advanceBy(HOUR_MS);
    await runHeadlessCheck(services);
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([EMSC_REPORT.id]);
  });

  it.each([
    ['one check', [[5.8, 6.1]]],
    ['two checks', [[5.8], [6.1]]],
  ])('when USGS lists it as M5.8 and M6.1, 2 s and 11 km apart, in %s', async (_, checks) => {
    const services = await createAlertServices();
    const reportsByMagnitude = {
      5.8: createReport({ magnitude: 5.8 }),
      6.1: createReport({ magnitude: 6.1, latitude: 36.1, timeUtc: ORIGIN_UTC + 2 * SECOND_MS }),
    };

    for (const magnitudes of checks) {
      await runHeadlessCheck(
        services,
        magnitudes.map(magnitude => reportsByMagnitude[magnitude]),
      );
    }
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toHaveLength(1);
  });

  it('when EMSC reissues it under a new id', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [EMSC_REPORT]);

    services.agency.withdrawReport(EMSC_REPORT.id);
    await runHeadlessCheck(services, [{ ...EMSC_REPORT, id: 'eu:reissued' }]);
    services.clock.advanceBy(HOUR_MS);
    const stores = await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([EMSC_REPORT.id]);
    expect(getHistory(stores)).toMatchObject([{ status: 'sent', reportId: 'eu:reissued' }]);
  });

  it('when the cache is dropped and only the other agency responds', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, [EMSC_REPORT]);

    services.cacheStorage.getAllKeys().forEach(key => services.cacheStorage.removeKey(key));
    services.agency.setFault('EU', 'http500');
    await runHeadlessCheck(services, [USGS_REPORT]);

    expect(getNotificationIds(services)).toEqual([EMSC_REPORT.id]);
  });

  it('when it is published while the device is offline', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services);

    services.agency.setFault('US', 'offline');
    await runHeadlessCheck(services, [USGS_REPORT]);
    services.agency.setFault('US', null);
    await runHeadlessCheck(services);
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([USGS_REPORT.id]);
  });
});

it('does not alert when an eight-day-old M4.9 becomes M5.0', async () => {
  const report = createReport({ magnitude: 4.9, timeUtc: NOW_UTC - 8 * DAY_MS });
  const services = await createAlertServices({ reports: [report] });
  const { alerts, catalog } = createStores(services);
  await refreshUntilIdle(catalog);

  services.clock.advanceBy(MINUTE_MS);
  services.agency.publishReports([{ ...report, magnitude: 5 }]);
  await refreshUntilIdle(catalog);
  await alerts.getState().checkAlerts();

  expect(catalog.getState().events).toMatchObject([{ magnitude: 5 }]);
  expect(services.notifier.notifications).toEqual([]);
});

it('does not alert for 40 cached matches when a rule is created', async () => {
  const services = await createAlertServices({
    rules: [],
    reports: createSequence(Array(40).fill(5.5)),
  });
  const { alerts, catalog } = createStores(services);
  await catalog.getState().refreshInBackground();

  alerts.getState().addRule(createRuleInput());
  await runBackgroundCheck(services);

  expect(catalog.getState().events).toHaveLength(40);
  expect(services.notifier.notifications).toEqual([]);
});

describe('a revision that newly satisfies a second rule', () => {
  async function notifyFirstRule(secondRule) {
    const services = await createAlertServices({
      tier: 'pro',
      rules: [{}, { magMin: 6, ...secondRule }],
    });
    await runHeadlessCheck(services, [{ ...USGS_REPORT, magnitude: 5.9 }]);
    return services;
  }

  it('alerts for that rule, in place of the first notification', async () => {
    const services = await notifyFirstRule({ name: 'Large' });

    await runHeadlessCheck(services, [{ ...USGS_REPORT, magnitude: 6 }]);

    expect(services.notifier.notifications).toMatchObject([
      { id: USGS_REPORT.id, ruleName: 'Worldwide' },
      { id: USGS_REPORT.id, ruleName: 'Large' },
    ]);
  });

  it('leaves one sent row when it is deferred and then reverted', async () => {
    const services = await notifyFirstRule(QUIET_UNTIL_ONE);

    await runHeadlessCheck(services, [{ ...USGS_REPORT, magnitude: 6 }]);
    const stores = await runHeadlessCheck(services, [{ ...USGS_REPORT, magnitude: 5.9 }]);

    expect(getHistory(stores)).toMatchObject([{ status: 'sent' }]);
  });

  it('leaves one sent row when it is deferred and comes from EMSC', async () => {
    const services = await notifyFirstRule(QUIET_UNTIL_ONE);

    const stores = await runHeadlessCheck(services, [{ ...EMSC_REPORT, magnitude: 6 }]);

    expect(getHistory(stores)).toMatchObject([{ status: 'sent' }]);
  });
});
