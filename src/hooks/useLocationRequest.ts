import { useTranslation } from 'react-i18next';

import type { UserLocation } from '@/domain/userLocation';

import { useAppStore, useStores } from './useAppContext';
import { useSystemSettingsAction } from './useSystemSettingsAction';

/** Returns a function that switches location on. When it yields null, a toast has said why. */
export function useLocationRequest(): () => Promise<UserLocation | null> {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const { location } = useStores();
  const showToast = useAppStore('toast', state => state.showToast);

  return async () => {
    const status = await location.getState().enableLocation();
    if (status === 'blocked') {
      showToast({ message: t('app.locationIssue.blocked'), action: settingsAction });
    } else if (status === 'denied' || status === 'unavailable') {
      showToast({ message: t(`app.locationIssue.${status}`) });
    }
    return location.getState().position;
  };
}
