import { DAY_MS, MINUTE_MS } from '@/domain/time';
import {
  ALERT_LOG_RECORD,
  ALERT_RULE_RECORD,
  CHECK_STATUS_RECORD,
  NOTIFIED_EVENT_RECORD,
} from '@/storage/records/alertRecords';
import { createStores } from '@/store/createStores';

import {
  clearTray,
  createAlertServices,
  disableTowns,
  getHistory,
  getNotificationIds,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import { createRuleInput } from '../../support/alertFactories';
import { createReport, NOW_UTC } from '../../support/factories';

const REPORT = createReport({ magnitude: 6 });
const LATER_REPORT = createReport({ magnitude: 6, timeUtc: NOW_UTC + MINUTE_MS });

describe('a notifier that throws', () => {
  it('leaves the alert unsent', async () => {
    const services = await createAlertServices();
    services.notifier.pendingFailureCount = Infinity;

    const { alerts } = await runHeadlessCheck(services, [REPORT]);

    expect(getHistory({ alerts })).toMatchObject([{ status: 'unsent' }]);
  });

  it('gets the alert again at the next check', async () => {
    const services = await createAlertServices();
    services.notifier.pendingFailureCount = Infinity;
    await runHeadlessCheck(services, [REPORT]);

    services.notifier.pendingFailureCount = 0;
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });
});

it('sends once when a foreground and a background check overlap on a slow notifier', async () => {
  const services = await createAlertServices({ reports: [REPORT] });
  const scheduleNotification = jest
    .spyOn(services.notifier, 'scheduleNotification')
    .mockImplementation(() => new Promise(setImmediate));
  const { alerts, catalog } = createStores(services);

  await Promise.all([catalog.getState().refreshInBackground(), runBackgroundCheck(services)]);
  await alerts.getState().checkAlerts();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

it('sends once when the report is withdrawn while its notification is being accepted', async () => {
  const reports = [REPORT, createReport({ source: 'EU', magnitude: 6 })];
  const services = await createAlertServices({ reports });
  const { alerts, catalog } = createStores(services);
  const scheduleNotification = jest
    .spyOn(services.notifier, 'scheduleNotification')
    .mockImplementationOnce(async () => {
      services.agency.withdrawReport(REPORT.id);
      await catalog.getState().refreshInBackground();
    });

  await catalog.getState().refreshInBackground();
  await alerts.getState().checkAlerts();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

describe('a permission that is revoked while the app is closed', () => {
  it('still lists the match in the history', async () => {
    const services = await createAlertServices({ notifications: 'denied' });

    const stores = await runHeadlessCheck(services, [REPORT]);

    expect(getHistory(stores)).toMatchObject([{ status: 'unsent' }]);
  });

  it('keeps a match that is over a day old in the history without sending it', async () => {
    const services = await createAlertServices({ notifications: 'denied' });
    await runHeadlessCheck(services, [REPORT]);

    services.clock.advanceBy(DAY_MS);
    services.notifier.permission = 'granted';
    const stores = await runHeadlessCheck(services);

    expect(getHistory(stores)).toMatchObject([{ status: 'unsent' }]);
  });

  it('delays an alert until notifications are allowed again', async () => {
    const services = await createAlertServices({ notifications: 'denied' });
    await runHeadlessCheck(services, [REPORT]);

    services.notifier.permission = 'granted';
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it('sends only the alerts whose channel is not blocked', async () => {
    const services = await createAlertServices({ location: REPORT });
    services.notifier.blockedChannels = ['distant'];

    const { alerts } = await runHeadlessCheck(services, [
      REPORT,
      { ...LATER_REPORT, latitude: -30 },
    ]);

    expect(getHistory({ alerts })).toMatchObject([
      { status: 'unsent' },
      { status: 'sent', id: REPORT.id },
    ]);
  });

  it('stops a near-me rule and says so once', async () => {
    const services = await createAlertServices({
      rules: [{ areaType: 'nearMe', radiusKm: 300 }],
      location: REPORT,
    });

    services.locationProvider.permission = 'blocked';
    await runHeadlessCheck(services, [REPORT]);
    await runHeadlessCheck(services);

    expect(services.notifier.notifications).toMatchObject([{ title: 'An alert has stopped' }]);
  });
});

describe('full storage', () => {
  it('does not repeat an alert in the same process', async () => {
    const services = await createAlertServices();
    services.userStorage.isFull = true;

    await runHeadlessCheck(services, [REPORT]);
    await runBackgroundCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it('stores the record at the first check after space is freed', async () => {
    const services = await createAlertServices();
    services.userStorage.isFull = true;
    await runHeadlessCheck(services, [REPORT]);

    services.userStorage.isFull = false;
    await runBackgroundCheck(services);
    clearTray(services);
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it.each([
    ['stays in the tray', () => {}],
    ['is dismissed each time', clearTray],
  ])('sounds once in 96 new processes when the notification %s', async (_, respond) => {
    const services = await createAlertServices({ reports: [REPORT] });
    services.userStorage.isFull = true;
    services.cacheStorage.isFull = true;
    disableTowns(services);

    for (let checkCount = 0; checkCount < 96; checkCount += 1) {
      await runHeadlessCheck(services);
      respond(services);
    }

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });
});

it('refuses a new rule while the stored rules have a newer version', async () => {
  const services = await createAlertServices();
  services.userStorage.setString(ALERT_RULE_RECORD.key, '{"version":99,"data":[]}');
  const { alerts } = createStores(services);

  expect(alerts.getState().addRule(createRuleInput())).toBe('newerFormat');
  expect(alerts.getState().rules).toEqual([]);
});

describe('a corrupt key', () => {
  it.each([NOTIFIED_EVENT_RECORD, ALERT_LOG_RECORD, CHECK_STATUS_RECORD])(
    '$key neither repeats an old alert nor loses a new one',
    async ({ key }) => {
      const services = await createAlertServices();
      await runHeadlessCheck(services, [REPORT]);

      clearTray(services);
      services.userStorage.setString(key, '{"version":1,"da');
      await runHeadlessCheck(services, [LATER_REPORT]);

      expect(getNotificationIds(services)).toEqual([REPORT.id, LATER_REPORT.id]);
    },
  );

  it('with one unreadable rule still runs the other', async () => {
    const services = await createAlertServices({ rules: [{ magMin: 7 }, { name: 'Readable' }] });
    const storedText = services.userStorage.getString(ALERT_RULE_RECORD.key)!;

    services.userStorage.setString(
      ALERT_RULE_RECORD.key,
      storedText.replace('"magMin":7', '"magMin":"?"'),
    );
    await runHeadlessCheck(services, [REPORT]);

    expect(services.notifier.notifications[0]).toMatchObject({ ruleName: 'Readable' });
  });
});
