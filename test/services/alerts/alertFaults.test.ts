import { MINUTE_MS } from '@/domain/time';
import {
  ALERT_RULE_RECORD,
  BACKGROUND_CHECK_RECORD,
  HISTORY_ENTRY_RECORD,
  NOTIFIED_EVENT_RECORD,
} from '@/storage/records/alertRecords';
import { createStores } from '@/store/createStores';

import {
  createAlertServices,
  getNotificationIds,
  runBackgroundCheck,
  runHeadlessCheck,
} from '../../support/alertDriver';
import { createReport, NOW_UTC } from '../../support/factories';

const REPORT = createReport({ magnitude: 6 });
const LATER_REPORT = createReport({ magnitude: 6, timeUtc: NOW_UTC + MINUTE_MS });

describe('a notifier that throws', () => {
  it('records nothing', async () => {
    const services = await createAlertServices();
    services.notifier.pendingFailureCount = Infinity;

    const { alerts } = await runHeadlessCheck(services, [REPORT]);

    expect(alerts.getState().log).toEqual({ notifiedEvents: [], history: [] });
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
  const scheduleAlert = jest
    .spyOn(services.notifier, 'scheduleAlert')
    .mockImplementation(() => new Promise(setImmediate));
  const { alerts, catalog } = createStores(services);

  await Promise.all([catalog.getState().refreshRecent(), runBackgroundCheck(services)]);
  await alerts.getState().checkAlerts();

  expect(scheduleAlert).toHaveBeenCalledTimes(1);
});

it('sends once when the report is withdrawn while its notification is being accepted', async () => {
  const reports = [REPORT, createReport({ source: 'EU', magnitude: 6 })];
  const services = await createAlertServices({ reports });
  const { alerts, catalog } = createStores(services);
  const scheduleAlert = jest
    .spyOn(services.notifier, 'scheduleAlert')
    .mockImplementationOnce(async () => {
      services.agency.withdrawReport(REPORT.id);
      await catalog.getState().refreshRecent();
    });

  await catalog.getState().refreshRecent();
  await alerts.getState().checkAlerts();

  expect(scheduleAlert).toHaveBeenCalledTimes(1);
});

describe('a permission that is revoked while the app is closed', () => {
  it('delays an alert until notifications are allowed again', async () => {
    const services = await createAlertServices({ notifications: 'denied' });
    await runHeadlessCheck(services, [REPORT]);

    services.notifier.permission = 'granted';
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it('records only the alerts whose channel is not blocked', async () => {
    const services = await createAlertServices({ location: REPORT });
    services.notifier.blockedChannels = ['distant'];

    const { alerts } = await runHeadlessCheck(services, [
      REPORT,
      { ...LATER_REPORT, latitude: -30 },
    ]);

    expect(alerts.getState().log.notifiedEvents).toMatchObject([{ eventId: REPORT.id }]);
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
    await runHeadlessCheck(services);

    expect(getNotificationIds(services)).toEqual([REPORT.id]);
  });

  it('makes a new process replace the notification instead of adding one', async () => {
    const services = await createAlertServices();
    services.userStorage.isFull = true;

    await runHeadlessCheck(services, [REPORT]);
    await runHeadlessCheck(services);

    expect(new Set(getNotificationIds(services))).toEqual(new Set([REPORT.id]));
  });
});

describe('a corrupt key', () => {
  it.each([NOTIFIED_EVENT_RECORD, HISTORY_ENTRY_RECORD, BACKGROUND_CHECK_RECORD])(
    '$key neither repeats an old alert nor loses a new one',
    async ({ key }) => {
      const services = await createAlertServices();
      await runHeadlessCheck(services, [REPORT]);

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

    expect(services.notifier.notifications).toMatchObject([{ ruleName: 'Readable' }]);
  });
});
