import {
  clearTray,
  createAlertServices,
  getHistory,
  getNotificationIds,
  getTray,
  runHeadlessCheck,
  runWithdrawalCheck,
} from '../../support/alertDriver';
import { createReport } from '../../support/factories';

const REPORT = createReport({ magnitude: 6.4 });

async function notifyReport() {
  const services = await createAlertServices();
  await runHeadlessCheck(services, [REPORT]);
  return services;
}

describe('a revision from M6.4 to M8.8', () => {
  const REVISED_REPORT = { ...REPORT, magnitude: 8.8 };

  it('rewrites the displayed notification', async () => {
    const services = await notifyReport();

    await runHeadlessCheck(services, [REVISED_REPORT]);

    expect(getTray(services)).toMatchObject([
      {
        title: expect.stringMatching(/^M8\.8/),
        body: expect.stringContaining('First reported as M6.4'),
      },
    ]);
  });

  it('makes no second sound', async () => {
    const services = await notifyReport();

    await runHeadlessCheck(services, [REVISED_REPORT]);

    expect(getNotificationIds(services)).toHaveLength(1);
  });

  it('does not bring back a dismissed notification', async () => {
    const services = await notifyReport();
    clearTray(services);

    await runHeadlessCheck(services, [REVISED_REPORT]);

    expect(getTray(services)).toEqual([]);
  });

  it('gives the history both magnitudes', async () => {
    const stores = await runHeadlessCheck(await notifyReport(), [REVISED_REPORT]);

    expect(getHistory(stores)).toMatchObject([{ event: { magnitude: 8.8 }, firstMagnitude: 6.4 }]);
  });
});

it('rewrites the notification once small revisions add up to 0.3', async () => {
  const services = await notifyReport();
  const titles = [];

  for (const magnitude of [6.6, 6.7]) {
    await runHeadlessCheck(services, [{ ...REPORT, magnitude }]);
    titles.push(getTray(services)[0].title.slice(0, 'M6.4'.length));
  }

  expect(titles).toEqual(['M6.4', 'M6.7']);
});

it('rewrites an EMSC notification when USGS reports a much higher magnitude', async () => {
  const services = await createAlertServices();
  await runHeadlessCheck(services, [createReport({ source: 'EU', magnitude: 5.5 })]);

  await runHeadlessCheck(services, [REPORT]);

  expect(getTray(services)).toMatchObject([{ title: expect.stringMatching(/^M6\.4/) }]);
});

describe('a withdrawal', () => {
  async function withdrawReport() {
    const services = await notifyReport();
    return { services, stores: await runWithdrawalCheck(services, REPORT.id) };
  }

  it('silently rewrites the notification', async () => {
    const { services } = await withdrawReport();

    expect(getTray(services)).toMatchObject([
      { title: expect.stringMatching(/^Withdrawn: M6\.4/) },
    ]);
    expect(getNotificationIds(services)).toHaveLength(1);
  });

  it('marks the row in the history', async () => {
    expect(getHistory((await withdrawReport()).stores)).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('is silently undone when the report returns', async () => {
    const { services } = await withdrawReport();

    await runHeadlessCheck(services, [REPORT]);

    expect(getTray(services)).toMatchObject([{ title: expect.stringMatching(/^M6\.4/) }]);
    expect(getNotificationIds(services)).toHaveLength(1);
  });
});

it.each(['iceQuake', 'eruption'])(
  'keeps the history when an event is reclassified as %s',
  async kind => {
    const services = await notifyReport();
    await runHeadlessCheck(services, [{ ...REPORT, kind }]);

    const stores = await runHeadlessCheck(services);

    expect(getHistory(stores)).toMatchObject([{ event: { kind } }]);
  },
);
