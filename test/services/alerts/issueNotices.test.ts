import { SOURCES } from '@/domain/quakeEvent';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  createAlertServices,
  getNotificationIds,
  getTray,
  runHeadlessCheck,
} from '../../support/alertDriver';
import { NEAR_ME, QUIET_UNTIL_ONE, TOKYO } from '../../support/alertFactories';
import { createReport } from '../../support/factories';

function getTitles({ notifier }) {
  return notifier.notifications.map(({ title }) => title);
}

describe('agencies that both give 500', () => {
  async function failChecks(services, hourCount) {
    SOURCES.forEach(source => services.agency.setFault(source, 'http500'));
    for (let hour = 0; hour < hourCount; hour += 6) {
      services.clock.advanceBy(6 * HOUR_MS - 15 * MINUTE_MS);
      await runHeadlessCheck(services);
    }
    SOURCES.forEach(source => services.agency.setFault(source, null));
  }

  async function failAfterSuccess(hourCount) {
    const services = await createAlertServices();
    await runHeadlessCheck(services);
    await failChecks(services, hourCount);
    return services;
  }

  it('cause no notification within a day', async () => {
    expect(getTitles(await failAfterSuccess(18))).toEqual([]);
  });

  it('cause one notification in three days', async () => {
    expect(getTitles(await failAfterSuccess(72))).toEqual(['Alert checks are failing']);
  });

  it('have their notification removed by a successful check', async () => {
    const services = await failAfterSuccess(30);

    await runHeadlessCheck(services);

    expect(getTray(services)).toEqual([]);
  });

  it('cause another notification in a later outage', async () => {
    const services = await failAfterSuccess(30);
    await runHeadlessCheck(services);

    await failChecks(services, 30);

    expect(getTitles(services)).toHaveLength(2);
  });
});

it.each([
  ['a near-me rule', NEAR_ME, ['Have you travelled?']],
  ['an anywhere rule', {}, []],
])('after a change of time zone, with %s %j, notifies %j', async (_, rule, expectedTitles) => {
  const services = await createAlertServices({ rules: [rule], location: TOKYO });

  services.clock.timeZone = 'America/Lima';
  await runHeadlessCheck(services);
  await runHeadlessCheck(services);

  expect(getTitles(services)).toEqual(expectedTitles);
});

it('says once that alerts have stopped when the stored rules are truncated', async () => {
  const services = await createAlertServices();
  services.userStorage.setString('alertRules', '{"version":1,"da');

  await runHeadlessCheck(services);
  await runHeadlessCheck(services);

  expect(getTitles(services)).toEqual(['Alerts have stopped']);
});

it('reports a stopped rule without a sound during quiet hours', async () => {
  const services = await createAlertServices({ rules: [{ ...NEAR_ME, ...QUIET_UNTIL_ONE }] });

  await runHeadlessCheck(services);

  expect(getTray(services)).toMatchObject([{ title: 'An alert has stopped', channel: 'silent' }]);
});

it('sends an M8.1 on the free tier although the oldest rule is paused', async () => {
  const services = await createAlertServices({ rules: [NEAR_ME, {}], location: 'denied' });
  const report = createReport({ magnitude: 8.1 });

  await runHeadlessCheck(services, [report]);

  expect(getNotificationIds(services)).toContain(report.id);
});
