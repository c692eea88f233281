import type { AlertReport } from '@/domain/alerts/alertReport';
import type { AlertRule } from '@/domain/alerts/alertRule';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** On Android, the user sets the sound of each channel or blocks it. */
export const NOTIFICATION_CHANNELS = ['nearby', 'distant', 'status'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface NotificationMessage {
  title: string;
  body: string;
  channel: NotificationChannel;
}

/** `eventId` is a report id, or null for a notification that is not about one event. */
export type NotificationTapListener = (eventId: string | null) => void;

/**
 * Shows local notifications. Each `schedule` method resolves once the OS has accepted the
 * notification, which replaces any earlier one with the same id.
 */
export interface Notifier {
  /** Never prompts. */
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getBlockedChannels(): Promise<NotificationChannel[]>;
  /** The notification's id is `event.id`. */
  scheduleAlert(event: AlertReport, rule: AlertRule, message: NotificationMessage): Promise<void>;
  /** A notification about several events, or about the alerts themselves. */
  scheduleSummary(id: string, message: NotificationMessage): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: NotificationTapListener): () => void;
}
