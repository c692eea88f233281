import { HOUR_MS } from '@/domain/time';
import { ALERT_LOG_RECORD } from '@/storage/records/alertRecords';

import {
  clearTray,
  createAlertServices,
  getHistory,
  getNotificationIds,
  getTray,
  runHeadlessCheck,
  runWithdrawalCheck,
} from '../../support/alertDriver';
import {
  CHILE,
  createReportNearTokyo,
  createSequence,
  NEAR_ME,
  TOKYO,
} from '../../support/alertFactories';
import { createReport, NOW_UTC } from '../../support/factories';

function getSummaries(services) {
  return getTray(services).filter(({ eventId }) => eventId === null);
}

/** Uses up the three notifications of the area that is `distanceKm` from Tokyo. */
async function startSwarm(magnitudes, { distanceKm = 290, ...options } = {}) {
  const services = await createAlertServices({ tier: 'pro', ...options });
  const { latitude, longitude } = createReportNearTokyo(0, distanceKm);
  await runHeadlessCheck(services, createSequence(magnitudes, { latitude, longitude }));
  return services;
}

it('gives three notifications and one summary for an M8.8 and 40 aftershocks, three a check', async () => {
  const services = await createAlertServices();
  const [mainshock, ...aftershocks] = createSequence([8.8, ...Array(40).fill(5.5)]);

  await runHeadlessCheck(services, [mainshock]);
  while (aftershocks.length > 0) {
    await runHeadlessCheck(services, aftershocks.splice(0, 3));
  }

  expect(getNotificationIds(services)).toHaveLength(3);
  expect(getSummaries(services)).toMatchObject([{ title: '38 more earthquakes' }]);
});

describe('an M6.2 and 25 aftershocks that match two rules', () => {
  async function checkSwarm() {
    const services = await createAlertServices({ tier: 'pro', rules: [{}, { magMin: 4 }] });
    const reports = createSequence([6.2, ...Array(23).fill(5.1), 5.3, 5.5]);
    return { services, stores: await runHeadlessCheck(services, reports) };
  }

  it('sound for the three strongest', async () => {
    const { notifications } = (await checkSwarm()).services.notifier;

    expect(notifications.map(({ title }) => title.split(' ')[0])).toEqual(['M6.2', 'M5.5', 'M5.3']);
  });

  it('are all in the history', async () => {
    expect(getHistory((await checkSwarm()).stores)).toHaveLength(26);
  });
});

it('gives an M5.4 that is 15 km away its own notification beside three stronger ones in Chile', async () => {
  const services = await createAlertServices({ location: TOKYO });
  const report = createReportNearTokyo(5.4, 15);

  await runHeadlessCheck(services, [report, ...createSequence([6, 6.1, 6.2], CHILE)]);

  expect(getNotificationIds(services)).toContain(report.id);
});

describe('a fourth event in an area gets its own notification', () => {
  it.each([
    ['is stronger than the three', [5.5, 5.5, 5.5], {}, createReportNearTokyo(5.6, 290)],
    ['is M6.5', [8, 7, 7], {}, createReportNearTokyo(6.5, 290)],
    [
      'is estimated at V for the user',
      [8.5, 8, 8],
      { location: TOKYO },
      createReportNearTokyo(5, 20),
    ],
    [
      'shakes the user more than the three',
      [6, 6, 6],
      { location: TOKYO },
      createReportNearTokyo(5, 45),
    ],
    [
      'is the first inside a radius',
      [6, 6, 6],
      { location: TOKYO, distanceKm: 400, rules: [{}, NEAR_ME] },
      createReportNearTokyo(5, 290),
    ],
  ])('when it %s', async (_, magnitudes, options, report) => {
    const services = await startSwarm(magnitudes, options);

    await runHeadlessCheck(services, [report]);

    expect(getNotificationIds(services)).toContain(report.id);
  });

  it('six hours after the three', async () => {
    const services = await startSwarm([6, 6, 6]);
    services.clock.advanceBy(6 * HOUR_MS);

    await runHeadlessCheck(services, [createReportNearTokyo(5, 290)]);

    expect(getNotificationIds(services)).toHaveLength(4);
  });
});

it('keeps one summary for each area', async () => {
  const services = await startSwarm([6, 6, 6, 5]);

  await runHeadlessCheck(services, createSequence([6, 6, 6, 5, 5], CHILE));

  expect(getSummaries(services)).toMatchObject([
    { title: '2 more earthquakes' },
    { title: '1 more earthquake' },
  ]);
});

describe('an event in a summary', () => {
  const REPORT = createReportNearTokyo(5.2, 290);

  async function summarizeReport() {
    const services = await startSwarm([6, 6, 6]);
    await runHeadlessCheck(services, [REPORT]);
    return services;
  }

  it('moves to its own notification when a revision makes it the strongest', async () => {
    const services = await summarizeReport();

    await runHeadlessCheck(services, [{ ...REPORT, magnitude: 6.2 }]);

    expect(getNotificationIds(services)).toContain(REPORT.id);
    expect(getSummaries(services)).toEqual([]);
  });

  it('stays there after a smaller revision, also seven hours later', async () => {
    const services = await summarizeReport();
    services.clock.advanceBy(7 * HOUR_MS);

    await runHeadlessCheck(services, [{ ...REPORT, magnitude: 5.6 }]);

    expect(getSummaries(services)).toMatchObject([
      { body: expect.stringMatching(/^Strongest: M5\.6/) },
    ]);
  });

  it('does not bring back a dismissed summary by a revision', async () => {
    const services = await summarizeReport();
    clearTray(services);

    await runHeadlessCheck(services, [{ ...REPORT, magnitude: 5.6 }]);

    expect(getTray(services)).toEqual([]);
  });

  it('leaves it when withdrawn', async () => {
    const services = await summarizeReport();

    await runWithdrawalCheck(services, REPORT.id);

    expect(getSummaries(services)).toEqual([]);
  });
});

describe('a swarm of 400 events', () => {
  const REPORTS = createSequence(Array(400).fill(5));
  const NEW_REPORT = createReport({ magnitude: 5, timeUtc: NOW_UTC });

  it('is counted in full after a relaunch', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, REPORTS);

    await runHeadlessCheck(services, [NEW_REPORT]);

    expect(getSummaries(services)).toMatchObject([{ title: '398 more earthquakes' }]);
  });

  it('does not write its oldest event again for a new one', async () => {
    const services = await createAlertServices();
    await runHeadlessCheck(services, REPORTS);
    const setString = jest.spyOn(services.userStorage, 'setString');

    await runHeadlessCheck(services, [NEW_REPORT]);

    const writtenText = setString.mock.calls.join();
    expect(writtenText).toContain(`"${NEW_REPORT.url}"`);
    expect(writtenText).not.toContain(`"${REPORTS[0].url}"`);
  });

  it('is counted once when a kill leaves its events in both the queue and the overflow', async () => {
    const services = await createAlertServices({ notifications: 'denied' });
    await runHeadlessCheck(services, REPORTS);
    const queuedText = services.userStorage.getString(ALERT_LOG_RECORD.key);
    services.notifier.permission = 'granted';
    await runHeadlessCheck(services);

    services.userStorage.setString(ALERT_LOG_RECORD.key, queuedText);
    await runHeadlessCheck(services);

    expect(getSummaries(services)).toMatchObject([{ title: '397 more earthquakes' }]);
  });
});
