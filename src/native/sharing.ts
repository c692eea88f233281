import { Share } from 'react-native';
import FileShare from 'react-native-share';

import type { Sharing } from '@/services/device';

import NativeAppFiles from './files/NativeAppFiles';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // React Native's own `Share` cannot attach a file on Android.
  async shareFile({ fileName, mimeType, text }) {
    const url = await NativeAppFiles.writeTemporaryFile(fileName, text);
    await FileShare.open({ url, type: mimeType, failOnCancel: false });
  },
};
