import type { AlertReport } from '@/domain/alerts/alertReport';
import type { AlertRule } from '@/domain/alerts/alertRule';
import type {
  NotificationChannel,
  NotificationMessage,
  NotificationPermission,
  NotificationTapListener,
  Notifier,
} from '@/services/notifier';

export interface RecordedNotification extends NotificationMessage {
  id: string;
  /** Null for a summary. */
  eventId: string | null;
  ruleName: string | null;
}

/** Records the notifications that the OS would show. */
export class FakeNotifier implements Notifier {
  /** Oldest first. A notification that repeats an id is recorded again. */
  readonly notifications: RecordedNotification[] = [];
  /** The user's answer when `requestPermission` prompts. */
  promptAnswer: NotificationPermission = 'granted';
  blockedChannels: NotificationChannel[] = [];
  /** How many of the next `schedule` calls reject. */
  pendingFailureCount = 0;

  private tapListener: NotificationTapListener | null = null;
  private launchNotification: RecordedNotification | null = null;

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

  scheduleAlert(event: AlertReport, rule: AlertRule, message: NotificationMessage): Promise<void> {
    return this.acceptNotification({
      ...message,
      id: event.id,
      eventId: event.id,
      ruleName: rule.name,
    });
  }

  scheduleSummary(id: string, message: NotificationMessage): Promise<void> {
    return this.acceptNotification({ ...message, id, eventId: null, ruleName: null });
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
  tapNotification(notification: RecordedNotification): void {
    this.launchNotification = this.tapListener ? null : notification;
    this.tapListener?.(notification.eventId);
  }

  protected displayNotification(notification: RecordedNotification): void {
    this.notifications.push(notification);
  }

  private async acceptNotification(notification: RecordedNotification): Promise<void> {
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount -= 1;
      throw new Error(`Simulated failure of notification ${notification.id}`);
    }
    // Like Android, drop a notification that is not allowed without reporting an error.
    if (this.permission === 'granted' && !this.blockedChannels.includes(notification.channel)) {
      this.displayNotification(notification);
    }
  }
}
