import { waitFor } from '@testing-library/react-native';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getHistory,
  getNotificationIds,
  getTray,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import {
  CHILE,
  createReportNearTokyo,
  createSequence,
  NEAR_ME,
  QUIET_UNTIL_ONE,
  TOKYO,
} from '../../support/alertFactories';
import { createReport, NOW_UTC } from '../../support/factories';

const REPORT = createReport({ magnitude: 6 });

async function deferReports(reports = [REPORT]) {
  const services = await createAlertServices({ rules: [QUIET_UNTIL_ONE] });
  const { alerts } = await runHeadlessCheck(services, reports);
  return { services, alerts };
}

it('lists an alert as deferred instead of sending it during quiet hours', async () => {
  const { services, alerts } = await deferReports();

  expect(services.notifier.notifications).toEqual([]);
  expect(getHistory({ alerts })).toMatchObject([{ status: 'deferred' }]);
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

  await createStores(services).catalog.getState().refreshCatalog();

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
  const services = await createAlertServices({ tier: 'pro', rules: [QUIET_UNTIL_ONE, {}] });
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

it('never sends a deferred EMSC M4 that only a full reload shows to be withdrawn', async () => {
  const services = await createAlertServices({
    tier: 'pro',
    rules: [{ ...QUIET_UNTIL_ONE, magMin: 4 }],
  });
  await runHeadlessCheck(services, [createReport({ id: 'eu:false', source: 'EU' })]);

  services.agency.withdrawReport('eu:false');
  services.clock.advanceBy(HOUR_MS);
  await runHeadlessCheck(services, [createReport({ magnitude: 3, ...CHILE })]);

  expect(getTray(services)).toEqual([]);
});

it('reloads the day again when the process was killed during the reload for a deferred alert', async () => {
  const report = createReport({ magnitude: 4.6 });
  const services = await createAlertServices({
    tier: 'pro',
    rules: [{ ...QUIET_UNTIL_ONE, magMin: 4 }],
  });
  await runHeadlessCheck(services, [report]);
  services.agency.withdrawReport(report.id);
  services.clock.advanceBy(HOUR_MS);
  const fetchText = (url, options) =>
    url.includes('/usgs/') ? new Promise(() => {}) : services.httpClient.fetchText(url, options);
  runHeadlessCheck({ ...services, httpClient: { fetchText } });
  await new Promise(setImmediate);

  await runHeadlessCheck(services);

  expect(getTray(services)).toEqual([]);
});

it('sends a nearby deferred alert apart from the summary of distant ones', async () => {
  const services = await createAlertServices({ rules: [QUIET_UNTIL_ONE], location: TOKYO });
  const nearbyReport = createReportNearTokyo(5.4, 15);
  await runHeadlessCheck(services, [nearbyReport, ...createSequence([6, 6.2], CHILE)]);

  services.clock.advanceBy(HOUR_MS);
  await runHeadlessCheck(services);

  expect(services.notifier.notifications).toMatchObject([
    { title: '2 earthquakes during quiet hours' },
    { id: nearbyReport.id },
  ]);
});

it.each([
  { hasQuietException: true, distanceKm: 30, expectedStatus: 'sent' },
  { hasQuietException: true, distanceKm: 60, expectedStatus: 'deferred' },
  { hasQuietException: false, distanceKm: 30, expectedStatus: 'deferred' },
])(
  'with hasQuietException $hasQuietException, an M6 that is $distanceKm km away is $expectedStatus',
  async ({ hasQuietException, distanceKm, expectedStatus }) => {
    const rules = [{ ...NEAR_ME, ...QUIET_UNTIL_ONE, hasQuietException }];
    const services = await createAlertServices({ rules, location: TOKYO });

    const stores = await runHeadlessCheck(services, [createReportNearTokyo(6, distanceKm)]);

    expect(getHistory(stores)).toMatchObject([{ status: expectedStatus }]);
  },
);

it('sends an alert that format 1 stored as deferred', async () => {
  const services = await createAlertServices();
  const { id, aliasIds, source, magnitude, place, latitude, longitude } = REPORT;
  const report = {
    id,
    aliasIds,
    source,
    magnitude,
    place,
    latitude,
    longitude,
    timeUtc: NOW_UTC - 2 * DAY_MS,
  };
  const data = [{ report, status: 'deferred', ruleIds: ['rule0'], ruleName: 'Worldwide' }];
  services.userStorage.setString('alertHistory', JSON.stringify({ version: 1, data }));

  await runHeadlessCheck(services);

  expect(getNotificationIds(services)).toEqual([id]);
});
