export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface Notifier {
  getPermissionStatus(): Promise<NotificationPermission>;
}
