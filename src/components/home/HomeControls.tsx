import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlatesButton } from '@/components/globe/PlatesButton';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useProAccess } from '@/hooks/useProAccess';
import { useUserPosition } from '@/hooks/useUserPosition';

const ZOOM_FACTOR = 1.8;
const USER_VIEW_SPAN_KM = 2000;

export function HomeControls(): ReactElement {
  const { t } = useTranslation();
  const { isPro, runWithPro } = useProAccess();
  const userPosition = useUserPosition();
  const requestLocation = useLocationRequest();
  const controller = useAppStore('globe', state => state.controller);
  const setMode = useAppStore('globe', state => state.setMode);

  async function flyToUser(): Promise<void> {
    const target = userPosition ?? (await requestLocation());
    if (target && controller) {
      const distanceKm = controller.getDistanceToFitKm(USER_VIEW_SPAN_KM, USER_VIEW_SPAN_KM);
      controller.flyTo({ target, distanceKm });
    }
  }

  return (
    <>
      <GlassCapsule>
        <PlatesButton />
        <IconButton
          icon="box"
          variant="plain"
          label={t('globe.controls.depthView')}
          isLocked={!isPro}
          onPress={() => runWithPro('depthView', () => setMode({ kind: 'depth' }))}
          testID="open-depth"
        />
      </GlassCapsule>
      <GlassCapsule>
        <IconButton
          icon="navigation"
          variant="plain"
          label={t('globe.controls.myLocation')}
          onPress={flyToUser}
        />
        <IconButton
          icon="minus"
          variant="plain"
          label={t('globe.controls.zoomOut')}
          onPress={() => controller?.zoomBy(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="plus"
          variant="plain"
          label={t('globe.controls.zoomIn')}
          onPress={() => controller?.zoomBy(ZOOM_FACTOR)}
        />
      </GlassCapsule>
    </>
  );
}
