import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getNotificationIds,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import { createRuleInput } from '../../support/alertFactories';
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

function createSequence(length: number, magnitude: number) {
  return Array.from({ length }, (_, index) =>
    createReport({ magnitude, timeUtc: ORIGIN_UTC + (index + 1) * MINUTE_MS }),
  );
}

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
    await runHeadlessCheck(services);
    await runHeadlessCheck(services);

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

it('marks an alert withdrawn when its event is gone from a complete response', async () => {
  const services = await createAlertServices();
  await runHeadlessCheck(services, [{ ...EMSC_REPORT, magnitude: 7 }]);

  services.agency.withdrawReport(EMSC_REPORT.id);
  const { alerts } = await runHeadlessCheck(services);

  expect(alerts.getState().log.history).toMatchObject([{ status: 'withdrawn' }]);
});

it('marks an alert sent again when its event returns after a wrongly empty response', async () => {
  const services = await createAlertServices();
  await runHeadlessCheck(services, [EMSC_REPORT]);
  services.agency.setFault('EU', 'http204');
  await runHeadlessCheck(services);

  services.agency.setFault('EU', null);
  const { alerts } = await runHeadlessCheck(services);

  expect(alerts.getState().log.history).toMatchObject([{ status: 'sent' }]);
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
  const services = await createAlertServices({ rules: [], reports: createSequence(40, 5.5) });
  const { alerts, catalog } = createStores(services);
  await catalog.getState().refreshRecent();

  alerts.getState().addRule(createRuleInput());
  await runBackgroundCheck(services);

  expect(catalog.getState().events).toHaveLength(40);
  expect(services.notifier.notifications).toEqual([]);
});

describe('an M6.2 and 25 aftershocks that match two rules', () => {
  async function checkSwarm() {
    const services = await createAlertServices({ tier: 'pro', rules: [{}, { magMin: 4 }] });
    const mainshock = createReport({ magnitude: 6.2, timeUtc: ORIGIN_UTC });
    const { alerts } = await runHeadlessCheck(services, [mainshock, ...createSequence(25, 5.1)]);
    return { notifications: services.notifier.notifications, log: alerts.getState().log };
  }

  it('give one notification for the M6.2 and one summary', async () => {
    const { notifications } = await checkSwarm();

    expect(notifications.map(({ title }) => title)).toEqual([
      'M6.2 · 45 km SE of Honshu, Japan',
      '25 more earthquakes',
    ]);
  });

  it('are all in the history', async () => {
    expect((await checkSwarm()).log.history).toHaveLength(26);
  });
});
