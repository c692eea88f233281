import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import {
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
  type NotificationMessage,
  type NotificationPermission,
  type Notifier,
} from '@/services/notifier';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import { createTapData, registerTapHandlers } from './notificationTaps';
import { createStoredHint } from './storedHint';

const CHANNEL_IMPORTANCES: Record<NotificationChannel, AndroidImportance> = {
  nearby: AndroidImportance.HIGH,
  distant: AndroidImportance.DEFAULT,
  status: AndroidImportance.DEFAULT,
};

interface NotificationRequest extends NotificationMessage {
  id: string;
  subtitle?: string;
  eventId?: string;
}

/** Notifee parses notification text as HTML on Android, and shows it verbatim on iOS. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification(request: NotificationRequest): Promise<void> {
  // Idempotent. A headless launch can be the first to use the channel.
  await notifee.createChannel({
    id: request.channel,
    name: i18n.t(`notifications.channels.${request.channel}`),
    importance: CHANNEL_IMPORTANCES[request.channel],
    sound: 'default',
  });
  const body = escapeMarkup(request.body);
  await notifee.displayNotification({
    id: request.id,
    title: escapeMarkup(request.title),
    subtitle: request.subtitle && escapeMarkup(request.subtitle),
    body,
    data: createTapData(request.eventId),
    android: {
      channelId: request.channel,
      smallIcon: 'ic_notification',
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default', threadId: request.channel },
  });
}

/** Call while index.js is evaluated: Notifee requires its background handler by then. */
export function createNotifeeNotifier(storage: KeyValueStorage): Notifier {
  const promptHint = createStoredHint(storage, 'notifier.prompt');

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
    scheduleAlert: (event, rule, message) =>
      displayNotification({ ...message, id: event.id, eventId: event.id, subtitle: rule.name }),
    scheduleSummary: (id, message) => displayNotification({ ...message, id }),
    subscribeToTaps: registerTapHandlers(createStoredHint(storage, 'notifier.launchDeliveryId')),
  };
}
