import { useTranslation } from 'react-i18next';

import { useAppStore, useServices } from './useAppContext';

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { logError, sharing } = useServices();
  const showToast = useAppStore('toast', state => state.showToast);

  return text => {
    sharing.shareText(text).catch(error => {
      logError('Sharing text failed', error);
      showToast({ message: t('event.shareFailed') });
    });
  };
}
