import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { IconButton } from '@/components/ui/IconButton';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useOpenPanel } from '@/hooks/useOpenEvent';

import { StatusPill } from './StatusPill';

export const HomeTopBar = memo((): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPanel = useOpenPanel();
  const hasGlobe = useHasGlobe();
  return (
    <>
      <StatusPill />
      <GlassCapsule>
        {hasGlobe && (
          <IconButton
            icon="layers"
            variant="plain"
            label={t('layers.title')}
            onPress={() => openPanel('Layers', undefined)}
            testID="open-layers"
          />
        )}
        <IconButton
          icon="bell"
          variant="plain"
          label={t('globe.controls.alerts')}
          onPress={() => navigation.navigate('Alerts')}
          testID="open-alerts"
        />
        <IconButton
          icon="settings"
          variant="plain"
          label={t('globe.controls.settings')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      </GlassCapsule>
    </>
  );
});
