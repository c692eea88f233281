import { useTranslation } from 'react-i18next';

import { useAppStore, useServices } from './useAppContext';

/** Returns a function that opens `url` in the in-app browser and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { inAppBrowser, logError } = useServices();
  const showToast = useAppStore('toast', state => state.showToast);

  return url =>
    inAppBrowser.openUrl(url).catch(error => {
      logError('Opening a web page failed', error);
      showToast({ message: t('app.openUrlFailed') });
    });
}
