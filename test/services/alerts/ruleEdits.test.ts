import { HOUR_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getHistory,
  getNotificationIds,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import {
  CHILE,
  createReportNearTokyo,
  createRuleInput,
  NEAR_ME,
  QUIET_UNTIL_ONE,
  TOKYO,
} from '../../support/alertFactories';

const REPORT = createReportNearTokyo(6.1, 200);

async function editRule(services, changes) {
  const { alerts } = createStores(services);
  const [rule] = alerts.getState().rules;
  alerts.getState().updateRule(rule.id, createRuleInput({ ...NEAR_ME, ...changes }));
  await alerts.getState().checkAlerts();
}

function createServices(rule = {}) {
  return createAlertServices({ tier: 'pro', location: TOKYO, rules: [{ ...NEAR_ME, ...rule }] });
}

describe.each([{ radiusKm: 500 }, { magMin: 4 }])('after the edit %j', changes => {
  it('sends an alert that was deferred', async () => {
    const services = await createServices(QUIET_UNTIL_ONE);
    await runHeadlessCheck(services, [REPORT]);

    await editRule(services, { ...QUIET_UNTIL_ONE, ...changes });
    services.clock.advanceBy(HOUR_MS);
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it('sends an earlier event that was not yet published', async () => {
    const services = await createServices();

    await editRule(services, changes);
    await runHeadlessCheck(services, [REPORT]);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it('does not send an earlier event that matches only the edited rule', async () => {
    const services = await createServices();

    await editRule(services, changes);
    await runHeadlessCheck(services, [
      createReportNearTokyo(6.1, 400),
      createReportNearTokyo(4.5, 200),
    ]);

    expect(getNotificationIds(services)).toEqual([]);
  });
});

it('drops a deferred alert that the edited rule no longer matches', async () => {
  const services = await createServices(QUIET_UNTIL_ONE);
  await runHeadlessCheck(services, [REPORT]);

  await editRule(services, { magMin: 7 });

  expect(getHistory(await runHeadlessCheck(services))).toEqual([]);
});

it('judges a loaded event again once the user has moved', async () => {
  const services = await createAlertServices({ location: CHILE, rules: [NEAR_ME] });
  const { location } = await runHeadlessCheck(services, [REPORT]);

  services.locationProvider.position = TOKYO;
  await location.getState().refreshPosition();
  await runBackgroundCheck(services);

  expect(getNotificationIds(services)).toEqual([REPORT.id]);
});
