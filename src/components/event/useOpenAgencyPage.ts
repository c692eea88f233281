import { useTranslation } from 'react-i18next';

import { useAppStore, useServices } from '@/hooks/useAppContext';

/** Returns a function that opens a URL from `getAgencyPageUrl` and reports a failure in a toast. */
export function useOpenAgencyPage(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { inAppBrowser } = useServices();
  const showToast = useAppStore('toast', state => state.showToast);

  return url =>
    inAppBrowser.openUrl(url).catch(() => showToast({ message: t('event.openAgencyPageFailed') }));
}
