import { createStore } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationTapListener,
  Notifier,
} from '@/services/notifier';

/** Records the notifications that the OS would show. */
export class FakeNotifier implements Notifier {
  /** The notifications that made a sound, oldest first. */
  readonly notifications: LocalNotification[] = [];
  /** The displayed notifications, silent ones too, newest first. */
  readonly tray = createStore<LocalNotification[]>(() => []);
  /** The user's answer when `requestPermission` prompts. */
  promptAnswer: NotificationPermission = 'granted';
  blockedChannels: NotificationChannel[] = [];
  /** How many of the next `scheduleNotification` calls reject. */
  pendingFailureCount = 0;

  private tapListener: NotificationTapListener | null = null;
  private launchNotification: LocalNotification | null = null;

  constructor(public permission: NotificationPermission = 'granted') {}

  async getPermissionStatus(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getBlockedChannels(): Promise<NotificationChannel[]> {
    return this.blockedChannels;
  }

  async updateChannels(): Promise<void> {}

  async getDisplayedIds(): Promise<string[]> {
    return this.tray.getState().map(({ id }) => id);
  }

  /** Follows Android, which is the stricter of the two platforms. */
  async scheduleNotification(notification: LocalNotification): Promise<void> {
    const { id, channel, isSilent } = notification;
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount -= 1;
      throw new Error(`Simulated failure of notification ${id}`);
    }
    // A notification that is not allowed is dropped without an error.
    if (this.permission !== 'granted' || this.blockedChannels.includes(channel)) {
      return;
    }
    const otherNotifications = this.tray.getState().filter(other => other.id !== id);
    const isReplacement = otherNotifications.length < this.tray.getState().length;
    if (channel !== 'silent' && !(isSilent && isReplacement)) {
      this.notifications.push(notification);
    }
    this.tray.setState([notification, ...otherNotifications], true);
  }

  async cancelNotification(id: string): Promise<void> {
    this.tray.setState(displayed => displayed.filter(other => other.id !== id), true);
  }

  subscribeToTaps(listener: NotificationTapListener): () => void {
    this.tapListener = listener;
    if (this.launchNotification) {
      this.tapNotification(this.launchNotification);
    }
    return () => {
      this.tapListener = null;
    };
  }

  /** While the app is closed, the tap is delivered at its next launch. */
  tapNotification(notification: LocalNotification): void {
    this.cancelNotification(notification.id);
    this.launchNotification = this.tapListener ? null : notification;
    this.tapListener?.(notification.eventId);
  }
}
