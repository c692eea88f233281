import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getNotificationIds,
  runBackgroundCheck,
} from '../../support/alertDriver';
import { createRuleInput } from '../../support/alertFactories';
import { refreshUntilIdle } from '../../support/catalogDriver';
import { createReport, NOW_UTC } from '../../support/factories';

const REPORT = createReport({ magnitude: 6 });
const LATER_REPORT = createReport({ magnitude: 6, timeUtc: NOW_UTC + MINUTE_MS });

describe.each([-30, -5, 5, 30])('a device clock that is wrong by %d hours', errorHours => {
  async function launchWithWrongClock() {
    const services = await createAlertServices({ rules: [], reports: [REPORT] });
    const clock = { getNowUtc: () => services.clock.nowUtc + errorHours * HOUR_MS };
    return { services, clock, ...createStores({ ...services, clock }) };
  }

  it('alerts for the events after a new rule and for no earlier one', async () => {
    const { services, alerts, catalog } = await launchWithWrongClock();
    await catalog.getState().refreshInBackground();

    alerts.getState().addRule(createRuleInput());
    await runBackgroundCheck(services, [LATER_REPORT]);

    expect(getNotificationIds(services)).toEqual([LATER_REPORT.id]);
  });

  it('alerts only for the events after a rule that was saved before the first response', async () => {
    const { services, alerts, catalog } = await launchWithWrongClock();

    alerts.getState().addRule(createRuleInput());
    await catalog.getState().refreshInBackground();
    await runBackgroundCheck(services, [LATER_REPORT]);

    expect(getNotificationIds(services)).toEqual([LATER_REPORT.id]);
  });

  it('alerts only for the events after a rule when the first response follows a relaunch', async () => {
    const { services, clock, alerts } = await launchWithWrongClock();
    alerts.getState().addRule(createRuleInput());

    createStores({ ...services, clock });
    await runBackgroundCheck(services, [LATER_REPORT]);

    expect(getNotificationIds(services)).toEqual([LATER_REPORT.id]);
  });
});

it('alerts for an M4.6 although the reload after a clock correction fails', async () => {
  const report = createReport({ magnitude: 4.6 });
  const services = await createAlertServices({ tier: 'pro', rules: [{ magMin: 4 }] });
  const clock = { getNowUtc: () => services.clock.nowUtc + 30 * HOUR_MS };
  createStores({ ...services, clock });
  let requestCount = 0;
  services.agency.setFault('US', 'offline', () => ++requestCount > 1);
  await runBackgroundCheck(services, [report]);

  services.agency.setFault('US', null);
  await runBackgroundCheck(services);

  expect(getNotificationIds(services)).toEqual([report.id]);
});

describe('a device clock that is set back while offline', () => {
  async function checkOfflineInThePast(options) {
    const services = await createAlertServices(options);
    const { alerts, catalog } = createStores(services);
    await refreshUntilIdle(catalog);
    SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
    services.clock.advanceBy(-10 * DAY_MS);
    await runBackgroundCheck(services);
    return { services, alerts };
  }

  it('does not alert for an old event', async () => {
    const reports = [{ ...REPORT, timeUtc: NOW_UTC - 5 * DAY_MS }];

    const { services } = await checkOfflineInThePast({ reports });

    expect(getNotificationIds(services)).toEqual([]);
  });

  it('does not move the start of a rule', async () => {
    const { alerts } = await checkOfflineInThePast({ rules: [{ activeSinceUtc: NOW_UTC }] });

    expect(alerts.getState().rules).toMatchObject([{ activeSinceUtc: NOW_UTC }]);
  });
});
