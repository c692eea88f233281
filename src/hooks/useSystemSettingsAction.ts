import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';

import { useServices } from './useAppContext';

/** Opens the app's page in the system settings, from a button, banner or toast. */
export function useSystemSettingsAction(): ButtonAction {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  return { label: t('common.openSettings'), onPress: () => systemSettings.openAppSettings() };
}
