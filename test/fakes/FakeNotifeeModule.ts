export const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };

const IMPORTANCE = { none: 0, default: 3 };

const ANDROID_10_NOTIFICATION_LIMIT = 25;

/** Notifee's native module, with each platform's rules for displaying and sounding. */
export class FakeNotifeeModule {
  readonly ANDROID_API_LEVEL = 34;
  readonly channelsById = new Map();
  readonly notificationsById = new Map();
  authorizationStatus = AUTHORIZATION.authorized;
  initialNotification: object | null = null;
  soundCount = 0;

  constructor(private readonly platform: 'android' | 'ios') {}

  addListener() {}

  removeListeners() {}

  async getNotificationSettings() {
    return { authorizationStatus: this.authorizationStatus };
  }

  requestPermission() {
    return this.getNotificationSettings();
  }

  async getInitialNotification() {
    return this.initialNotification;
  }

  /** An existing channel takes only the new name. */
  async createChannels(channels) {
    for (const channel of channels) {
      this.channelsById.set(channel.id, {
        ...channel,
        ...this.channelsById.get(channel.id),
        name: channel.name,
      });
    }
  }

  blockChannel(id: string) {
    this.channelsById.get(id).importance = IMPORTANCE.none;
  }

  async isChannelBlocked(id: string) {
    return this.channelsById.get(id)?.importance === IMPORTANCE.none;
  }

  async displayNotification(notification) {
    const { id, android, ios } = notification;
    const isAuthorized = this.authorizationStatus >= AUTHORIZATION.authorized;
    if (this.platform === 'ios') {
      if (!isAuthorized) {
        throw new Error('Notifications are not allowed for this application');
      }
      this.soundCount += Number(Boolean(ios.sound));
    } else {
      const importance = this.channelsById.get(android.channelId)?.importance ?? IMPORTANCE.none;
      const isOverLimit =
        this.notificationsById.size >= ANDROID_10_NOTIFICATION_LIMIT &&
        !this.notificationsById.has(id);
      if (!isAuthorized || importance === IMPORTANCE.none || isOverLimit) {
        return;
      }
      const isMuted = android.onlyAlertOnce && this.notificationsById.has(id);
      this.soundCount += Number(importance >= IMPORTANCE.default && !isMuted);
    }
    this.notificationsById.set(id, notification);
  }

  async getDisplayedNotifications() {
    return [...this.notificationsById].map(([id, notification], index) => ({
      id,
      notification,
      date: String(index),
    }));
  }

  /** iOS. */
  async cancelDisplayedNotification(id: string) {
    this.notificationsById.delete(id);
  }

  /** Android. */
  async cancelAllNotificationsWithIds(ids: string[]) {
    ids.forEach(id => this.notificationsById.delete(id));
  }
}
