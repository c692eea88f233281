import { waitFor } from '@testing-library/react-native';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getNotificationIds,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import { createReport, NOW_UTC } from '../../support/factories';

// The first check runs at 12:15 UTC.
const QUIET_RULE = { quietStart: '22:00', quietEnd: '13:00' };
const REPORT = createReport({ magnitude: 6 });

async function deferReports(reports = [REPORT]) {
  const services = await createAlertServices({ rules: [QUIET_RULE] });
  const { alerts } = await runHeadlessCheck(services, reports);
  return { services, alerts };
}

it('lists an alert as deferred instead of sending it during quiet hours', async () => {
  const { services, alerts } = await deferReports();

  expect(services.notifier.notifications).toEqual([]);
  expect(alerts.getState().log.history).toMatchObject([{ status: 'deferred' }]);
});

it.each([
  ['an hour', HOUR_MS],
  ['three days', 3 * DAY_MS + HOUR_MS],
])('sends a deferred alert at the first check after quiet hours, %s later', async (_, delayMs) => {
  const { services } = await deferReports();

  services.clock.advanceBy(delayMs);
  await runHeadlessCheck(services);

  expect(getNotificationIds(services)).toEqual([REPORT.id]);
});

it('sends a deferred alert while the device is offline', async () => {
  const { services } = await deferReports();

  SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
  services.clock.advanceBy(HOUR_MS);
  await runHeadlessCheck(services);

  expect(getNotificationIds(services)).toEqual([REPORT.id]);
});

it('sends a deferred alert after a foreground refresh that fails', async () => {
  const { services } = await deferReports();
  SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
  services.clock.advanceBy(HOUR_MS);

  await createStores(services).catalog.getState().refresh();

  await waitFor(() => expect(getNotificationIds(services)).toEqual([REPORT.id]));
});

it('sends several deferred alerts as one summary', async () => {
  const { services } = await deferReports([
    REPORT,
    createReport({ magnitude: 5, timeUtc: NOW_UTC }),
  ]);

  services.clock.advanceBy(HOUR_MS);
  await runHeadlessCheck(services);

  expect(services.notifier.notifications).toMatchObject([
    { title: '2 earthquakes during quiet hours', body: expect.stringMatching(/^Strongest: M6\.0/) },
  ]);
});

it('never sends a deferred alert whose event was withdrawn', async () => {
  const { services } = await deferReports();

  services.agency.withdrawReport(REPORT.id);
  await runHeadlessCheck(services);
  services.clock.advanceBy(HOUR_MS);
  await runHeadlessCheck(services);

  expect(services.notifier.notifications).toEqual([]);
});

it('does not repeat after quiet hours an event that another rule has notified', async () => {
  const services = await createAlertServices({ tier: 'pro', rules: [QUIET_RULE, {}] });
  await runHeadlessCheck(services, [REPORT]);

  services.clock.advanceBy(HOUR_MS);
  await runHeadlessCheck(services);

  expect(getNotificationIds(services)).toEqual([REPORT.id]);
});

it('ends quiet hours when the device moves to a time zone where they are over', async () => {
  const { services } = await deferReports();

  services.clock.timeZone = 'Europe/Rome';
  await runBackgroundCheck(services);

  expect(services.notifier.notifications).toMatchObject([{ body: '10 Oct, 13:00 · USGS' }]);
});
