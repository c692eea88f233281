import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationIOS,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import type { LogError } from '@/services/device';
import {
  NOTIFICATION_CHANNELS,
  type LocalNotification,
  type NotificationChannel,
  type NotificationPermission,
  type Notifier,
} from '@/services/notifier';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import { createTapData, registerTapHandlers } from './notificationTaps';
import { createStoredHint } from './storedHint';

const CHANNEL_IMPORTANCES: Record<NotificationChannel, AndroidImportance> = {
  nearby: AndroidImportance.HIGH,
  distant: AndroidImportance.DEFAULT,
  silent: AndroidImportance.LOW,
  status: AndroidImportance.DEFAULT,
};

/** Below Android's limit, which is 25 or 50 depending on the version. */
const MAX_ANDROID_DISPLAYED_COUNT = 20;

/** Adds to Notification Center with no sound, no banner and without lighting the screen. */
const IOS_SILENT_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, sound: false, list: true },
};

/** Notifee parses notification text as HTML on Android, and shows it verbatim on iOS. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** For an existing channel, Android changes only the name. */
function updateChannels(): Promise<void> {
  return notifee.createChannels(
    NOTIFICATION_CHANNELS.map(id => ({
      id,
      name: i18n.t(`notifications.channels.${id}`),
      importance: CHANNEL_IMPORTANCES[id],
      ...(id === 'silent' ? { vibration: false } : { sound: 'default' }),
    })),
  );
}

/** Android drops a new notification, with no error, once an app has too many displayed. */
async function cancelExcessNotifications(): Promise<void> {
  const excessIds = (await notifee.getDisplayedNotifications())
    .sort((first, second) => Number(second.date) - Number(first.date))
    .slice(MAX_ANDROID_DISPLAYED_COUNT)
    .flatMap(({ notification }) => notification.id ?? []);
  await Promise.all(excessIds.map(id => notifee.cancelDisplayedNotification(id)));
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, ruleName, eventId, channel, isSilent } = notification;
  // A headless launch can be the first to use the channel.
  await updateChannels();
  if (Platform.OS === 'android' && !isSilent) {
    await cancelExcessNotifications();
  }
  const body = escapeMarkup(notification.body);
  await notifee.displayNotification({
    id,
    title: escapeMarkup(title),
    subtitle: ruleName === null ? undefined : escapeMarkup(ruleName),
    body,
    data: createTapData(eventId),
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      onlyAlertOnce: isSilent,
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { threadId: channel, ...(isSilent ? IOS_SILENT_OPTIONS : { sound: 'default' }) },
  });
}

/** Call while index.js is evaluated: Notifee requires its background handler by then. */
export function createNotifeeNotifier(storage: KeyValueStorage, logError: LogError): Notifier {
  const promptHint = createStoredHint(storage, 'notifier.prompt', logError);

  function getPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android also reports DENIED before the first prompt.
        return Platform.OS === 'android' && !promptHint.getValue() ? 'undetermined' : 'denied';
      default:
        return 'granted';
    }
  }

  return {
    getPermissionStatus: async () => getPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission({ badge: false, carPlay: false });
      promptHint.setValue('shown');
      return getPermission(settings);
    },
    async getBlockedChannels() {
      const blockedFlags = await Promise.all(
        NOTIFICATION_CHANNELS.map(channel => notifee.isChannelBlocked(channel)),
      );
      return NOTIFICATION_CHANNELS.filter((_channel, index) => blockedFlags[index]);
    },
    updateChannels,
    getDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(
        ({ notification }) => notification.id ?? [],
      ),
    scheduleNotification,
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    subscribeToTaps: registerTapHandlers(
      createStoredHint(storage, 'notifier.launchDeliveryId', logError),
    ),
  };
}
