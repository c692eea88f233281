export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** On Android, the user sets the sound of each channel or blocks it. `silent` starts with none. */
export const NOTIFICATION_CHANNELS = ['nearby', 'distant', 'silent', 'status'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface NotificationMessage {
  title: string;
  body: string;
  channel: NotificationChannel;
  ruleName: string | null;
  /** The report that a tap opens. Null for a notification that is not about one event. */
  eventId: string | null;
}

export interface LocalNotification extends NotificationMessage {
  /** Replaces a displayed notification with the same id. */
  id: string;
  /** Android honors this only for a replacement. A new notification also needs channel `silent`. */
  isSilent: boolean;
}

export type NotificationTapListener = (eventId: NotificationMessage['eventId']) => void;

/** Shows local notifications. */
export interface Notifier {
  /** Never prompts. */
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getBlockedChannels(): Promise<NotificationChannel[]>;
  /** Names the channels in the active language. */
  updateChannels(): Promise<void>;
  /** The notifications that the user has neither tapped nor dismissed. */
  getDisplayedIds(): Promise<string[]>;
  /** Resolves once the OS has accepted `notification`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: NotificationTapListener): () => void;
}
