import { Linking } from 'react-native';

import type { Clock, LogError, SystemSettings } from '@/services/device';

export const clock: Clock = { getNowMs: () => Date.now() };

// A release build forwards the console to logcat and os_log.
export const logError: LogError = (message, error) => console.error(message, error);

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
