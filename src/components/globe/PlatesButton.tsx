import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppContext';
import { useSetting } from '@/hooks/useSetting';

export const PlatesButton = memo((): ReactElement => {
  const { t } = useTranslation();
  const platesVisible = useSetting('platesVisible');
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  return (
    <IconButton
      icon="map"
      variant="plain"
      label={t('globe.controls.plates')}
      isOn={platesVisible}
      onPress={() => updateSettings({ platesVisible: !platesVisible })}
    />
  );
});
