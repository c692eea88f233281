import { Linking } from 'react-native';
import NativeBrowser from 'react-native-inappbrowser-reborn';

import type { InAppBrowser } from '@/services/device';

export function createInAppBrowser(): InAppBrowser {
  /** The result of `open`, which stays pending until the browser closes. */
  let session: Promise<unknown> | null = null;

  return {
    async openUrl(url) {
      // An Android device can lack a browser with Custom Tabs.
      if (!(await NativeBrowser.isAvailable())) {
        await Linking.openURL(url);
        return;
      }
      // iOS rejects a second `open` during a session.
      session ??= NativeBrowser.open(url).finally(() => {
        session = null;
      });
      await session;
    },

    async closeBrowser() {
      // On iOS `close` dismisses whichever view controller is on top, the app's own included.
      if (session) {
        NativeBrowser.close();
        // `openUrl` reports a failure.
        await Promise.allSettled([session]);
      }
    },
  };
}
