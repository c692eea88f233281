import { Linking, Share } from 'react-native';

import type { Clock, Sharing, SystemSettings } from '@/services/device';

export const clock: Clock = { getNowMs: () => Date.now() };

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
