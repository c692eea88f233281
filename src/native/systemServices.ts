import { Linking, Share } from 'react-native';

import type { Clock, LogError, Sharing, SystemSettings } from '@/services/device';

export const clock: Clock = { getNowMs: () => Date.now() };

// A release build forwards the console to logcat and os_log.
export const logError: LogError = (message, error) => console.error(message, error);

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
