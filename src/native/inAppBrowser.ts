import { Linking } from 'react-native';
import NativeBrowser from 'react-native-inappbrowser-reborn';

import type { InAppBrowser } from '@/services/device';

export function createInAppBrowser(): InAppBrowser {
  let isOpen = false;

  return {
    async openUrl(url) {
      // `open` stays pending until the browser closes, and iOS rejects a second call meanwhile.
      if (isOpen) {
        return;
      }
      isOpen = true;
      try {
        // An Android device can lack a browser with Custom Tabs.
        await ((await NativeBrowser.isAvailable())
          ? NativeBrowser.open(url)
          : Linking.openURL(url));
      } finally {
        isOpen = false;
      }
    },
  };
}
