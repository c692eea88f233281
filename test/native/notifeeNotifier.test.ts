import type { Notifier } from '@/services/notifier';

import { MemoryStorage } from '../fakes/MemoryStorage';
import { createAlertRule } from '../support/alertFactories';
import { createReport } from '../support/factories';

// Values that Notifee's native modules send.
const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
const EVENT_TYPE = { dismissed: 0, press: 1 };
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const REPORT = createReport({ id: 'us:us7000abcd' });
const RULE = createAlertRule({ name: 'Home' });
const MESSAGE = { title: 'M4.6', body: '120 km NE of you', channel: 'nearby' } as const;

/** Starts a new process with Notifee's own JavaScript, validation included, on a mocked module. */
function launchNotifier(platform: 'android' | 'ios', storage = new MemoryStorage()) {
  jest.resetModules();
  require('../support/createTestFormatters').createTestFormatters();
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn().mockResolvedValue({ authorizationStatus: AUTHORIZATION.denied }),
    isChannelBlocked: jest.fn(),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const { createNotifeeNotifier } = require('@/native/notifications/notifeeNotifier');
  const notifier: Notifier = createNotifeeNotifier(storage);

  return {
    notifier,
    nativeModule,
    async displayAlert(rule = RULE) {
      await notifier.scheduleAlert(REPORT, rule, MESSAGE);
      return nativeModule.displayNotification.mock.lastCall[0];
    },
    emitEvent(eventName: string, notification: object, type = EVENT_TYPE.press) {
      DeviceEventEmitter.emit(eventName, { type, detail: { notification } });
    },
    async subscribeToTaps() {
      const listener = jest.fn();
      notifier.subscribeToTaps(listener);
      await new Promise(setImmediate);
      return listener;
    },
  };
}

describe('permission', () => {
  it.each([
    ['ios', 'notDetermined', 'undetermined'],
    ['ios', 'denied', 'denied'],
    ['ios', 'provisional', 'granted'],
    ['android', 'authorized', 'granted'],
    ['android', 'denied', 'undetermined'],
  ] as const)('on %s reads %s before any prompt as %s', async (platform, status, expected) => {
    const { notifier, nativeModule } = launchNotifier(platform);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AUTHORIZATION[status],
    });

    expect(await notifier.getPermissionStatus()).toBe(expected);
  });

  it('on Android is denied in a launch after the prompt was refused', async () => {
    const storage = new MemoryStorage();
    await launchNotifier('android', storage).notifier.requestPermission();
    const { notifier, nativeModule } = launchNotifier('android', storage);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AUTHORIZATION.denied,
    });

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });

  it('lists the blocked channels', async () => {
    const { notifier, nativeModule } = launchNotifier('android');
    nativeModule.isChannelBlocked.mockImplementation(async channel => channel === 'distant');

    expect(await notifier.getBlockedChannels()).toEqual(['distant']);
  });
});

describe('display', () => {
  it('uses the report id as the notification id', async () => {
    expect(await launchNotifier('ios').displayAlert()).toMatchObject({ id: REPORT.id });
  });

  it('on Android sets the channel, the icon and the press action', async () => {
    expect((await launchNotifier('android').displayAlert()).android).toMatchObject({
      channelId: 'nearby',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('creates the channel before the notification', async () => {
    const { displayAlert, nativeModule } = launchNotifier('android');

    await displayAlert();

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'nearby', name: 'Nearby earthquakes', sound: 'default' }),
    );
    expect(nativeModule.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      nativeModule.displayNotification.mock.invocationCallOrder[0],
    );
  });

  it.each([
    ['android', '&lt;b>Mum &amp; Dad'],
    ['ios', '<b>Mum & Dad'],
  ] as const)('on %s shows markup in a rule name as text', async (platform, expected) => {
    const rule = createAlertRule({ name: '<b>Mum & Dad' });

    expect((await launchNotifier(platform).displayAlert(rule)).subtitle).toBe(expected);
  });

  it('rejects when the OS refuses the notification', async () => {
    const { displayAlert, nativeModule } = launchNotifier('ios');
    nativeModule.displayNotification.mockRejectedValue(new Error('Refused'));

    await expect(displayAlert()).rejects.toThrow('Refused');
  });
});

describe('taps', () => {
  it.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'delivers a %s from before subscribing',
    async name => {
      const { displayAlert, emitEvent, subscribeToTaps } = launchNotifier('ios');

      emitEvent(name, await displayAlert());

      expect((await subscribeToTaps()).mock.calls).toEqual([[REPORT.id]]);
    },
  );

  it('delivers null for a summary', async () => {
    const { notifier, nativeModule, emitEvent, subscribeToTaps } = launchNotifier('android');
    await notifier.scheduleSummary('summary', MESSAGE);
    const listener = await subscribeToTaps();

    emitEvent(FOREGROUND_EVENT, nativeModule.displayNotification.mock.lastCall[0]);

    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('ignores a dismissal', async () => {
    const { displayAlert, emitEvent, subscribeToTaps } = launchNotifier('android');

    emitEvent(FOREGROUND_EVENT, await displayAlert(), EVENT_TYPE.dismissed);

    expect(await subscribeToTaps()).not.toHaveBeenCalled();
  });

  it('delivers once a tap that is both an event and the initial notification', async () => {
    const { displayAlert, emitEvent, subscribeToTaps, nativeModule } = launchNotifier('ios');
    const notification = await displayAlert();
    nativeModule.getInitialNotification.mockResolvedValue({ notification });
    const listener = await subscribeToTaps();

    emitEvent(FOREGROUND_EVENT, notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a tap on a later alert for the same report', async () => {
    const { displayAlert, emitEvent, subscribeToTaps } = launchNotifier('android');
    const listener = await subscribeToTaps();

    emitEvent(FOREGROUND_EVENT, await displayAlert());
    emitEvent(FOREGROUND_EVENT, await displayAlert());

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('delivers the initial notification in the first process only', async () => {
    const storage = new MemoryStorage();
    const notification = await launchNotifier('android', storage).displayAlert();
    function launchFromNotification() {
      const { nativeModule, subscribeToTaps } = launchNotifier('android', storage);
      nativeModule.getInitialNotification.mockResolvedValue({ notification });
      return subscribeToTaps();
    }

    expect(await launchFromNotification()).toHaveBeenCalledWith(REPORT.id);
    expect(await launchFromNotification()).not.toHaveBeenCalled();
  });
});
