import type { Notifier } from '@/services/notifier';

import { AUTHORIZATION, FakeNotifeeModule } from '../fakes/FakeNotifeeModule';
import { MemoryStorage } from '../fakes/MemoryStorage';

// Values that Notifee's native modules send.
const EVENT_TYPE = { dismissed: 0, press: 1 };
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const NOTIFICATION = {
  id: 'alert',
  title: 'M4.6',
  body: '120 km NE of you',
  channel: 'nearby',
  ruleName: 'Home',
  eventId: 'us:us7000abcd',
  isSilent: false,
} as const;

/** Starts a new process with Notifee's own JavaScript, validation included, on a fake module. */
function launchNotifier(platform: 'android' | 'ios', storage = new MemoryStorage()) {
  jest.resetModules();
  require('../support/createTestFormatters').createTestFormatters();
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const nativeModule = new FakeNotifeeModule(platform);
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  const { createNotifeeNotifier } = require('@/native/notifications/notifeeNotifier');
  const notifier: Notifier = createNotifeeNotifier(storage, jest.fn());

  return {
    notifier,
    nativeModule,
    i18n: require('@/i18n/i18n').i18n,
    async displayAlert(overrides = {}) {
      await notifier.scheduleNotification({ ...NOTIFICATION, ...overrides });
      return nativeModule.notificationsById.get(NOTIFICATION.id);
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
    nativeModule.authorizationStatus = AUTHORIZATION[status];

    expect(await notifier.getPermissionStatus()).toBe(expected);
  });

  it('on Android is denied in a launch after the prompt was refused', async () => {
    const storage = new MemoryStorage();
    await launchNotifier('android', storage).notifier.requestPermission();
    const { notifier, nativeModule } = launchNotifier('android', storage);
    nativeModule.authorizationStatus = AUTHORIZATION.denied;

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });

  it('lists the blocked channels', async () => {
    const { notifier, nativeModule } = launchNotifier('android');
    await notifier.updateChannels();
    nativeModule.blockChannel('distant');

    expect(await notifier.getBlockedChannels()).toEqual(['distant']);
  });
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  it.each([
    [false, 2],
    [true, 1],
  ])('a replacement with isSilent %s makes %d sounds in all', async (isSilent, expectedCount) => {
    const { displayAlert, nativeModule } = launchNotifier(platform);
    await displayAlert();

    expect(await displayAlert({ title: 'M8.8', isSilent })).toMatchObject({ title: 'M8.8' });
    expect(nativeModule.soundCount).toBe(expectedCount);
  });

  it('a new summary is displayed without a sound', async () => {
    const { displayAlert, nativeModule, notifier } = launchNotifier(platform);

    await displayAlert({ channel: 'silent', isSilent: true, ruleName: null, eventId: null });

    expect(await notifier.getDisplayedIds()).toEqual([NOTIFICATION.id]);
    expect(nativeModule.soundCount).toBe(0);
  });

  it('an alert still sounds after 60 that were never dismissed', async () => {
    const { displayAlert, nativeModule } = launchNotifier(platform);

    for (let index = 0; index <= 60; index += 1) {
      await displayAlert({ id: `alert${index}` });
    }

    expect(nativeModule.soundCount).toBe(61);
  });

  it('a cancelled notification is no longer displayed', async () => {
    const { displayAlert, notifier } = launchNotifier(platform);
    await displayAlert();

    await notifier.cancelNotification(NOTIFICATION.id);

    expect(await notifier.getDisplayedIds()).toEqual([]);
  });
});

describe('display', () => {
  it('on Android sets the icon and the press action', async () => {
    expect((await launchNotifier('android').displayAlert()).android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('renames the channels when the language changes', async () => {
    const { notifier, nativeModule, i18n } = launchNotifier('android');
    await notifier.updateChannels();
    i18n.addResource('es', 'translation', 'notifications.channels.nearby', 'Sismos cercanos');
    await i18n.changeLanguage('es');

    await notifier.updateChannels();

    expect(nativeModule.channelsById.get('nearby').name).toBe('Sismos cercanos');
  });

  it.each([
    ['android', '&lt;b>Mum &amp; Dad'],
    ['ios', '<b>Mum & Dad'],
  ] as const)('on %s shows markup in a rule name as text', async (platform, expected) => {
    const notification = await launchNotifier(platform).displayAlert({ ruleName: '<b>Mum & Dad' });

    expect(notification.subtitle).toBe(expected);
  });

  it('rejects when iOS refuses the notification', async () => {
    const { displayAlert, nativeModule } = launchNotifier('ios');
    nativeModule.authorizationStatus = AUTHORIZATION.denied;

    await expect(displayAlert()).rejects.toThrow('not allowed');
  });
});

describe('taps', () => {
  it.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'delivers a %s from before subscribing',
    async name => {
      const { displayAlert, emitEvent, subscribeToTaps } = launchNotifier('ios');

      emitEvent(name, await displayAlert());

      expect((await subscribeToTaps()).mock.calls).toEqual([[NOTIFICATION.eventId]]);
    },
  );

  it('delivers null for a summary', async () => {
    const { displayAlert, emitEvent, subscribeToTaps } = launchNotifier('android');
    const listener = await subscribeToTaps();

    emitEvent(FOREGROUND_EVENT, await displayAlert({ eventId: null }));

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
    nativeModule.initialNotification = { notification };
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
      nativeModule.initialNotification = { notification };
      return subscribeToTaps();
    }

    expect(await launchFromNotification()).toHaveBeenCalledWith(NOTIFICATION.eventId);
    expect(await launchFromNotification()).not.toHaveBeenCalled();
  });
});
