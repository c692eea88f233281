import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStore } from '@/hooks/useAppContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useUserPosition } from '@/hooks/useUserPosition';

const ZOOM_FACTOR = 1.8;
const USER_VIEW_SPAN_KM = 2000;

export const ZoomButtons = memo(
  ({ isVertical = false }: { isVertical?: boolean }): ReactElement => {
    const { t } = useTranslation();
    const controller = useAppStore('globe', state => state.controller);
    return (
      <GlassCapsule style={isVertical && styles.vertical}>
        <IconButton
          icon="plus"
          variant="plain"
          label={t('globe.controls.zoomIn')}
          onPress={() => controller?.zoomBy(ZOOM_FACTOR)}
        />
        <IconButton
          icon="minus"
          variant="plain"
          label={t('globe.controls.zoomOut')}
          onPress={() => controller?.zoomBy(1 / ZOOM_FACTOR)}
        />
      </GlassCapsule>
    );
  },
);

/** Centres the globe on the user. It zooms in, but never out. */
export const LocationButton = memo((): ReactElement => {
  const { t } = useTranslation();
  const userPosition = useUserPosition();
  const requestLocation = useLocationRequest();
  const controller = useAppStore('globe', state => state.controller);

  async function flyToUser(): Promise<void> {
    const target = userPosition ?? (await requestLocation());
    if (target && controller) {
      const distanceKm = Math.min(
        controller.getCameraPose().distanceKm,
        controller.getDistanceToFitKm(USER_VIEW_SPAN_KM, USER_VIEW_SPAN_KM),
      );
      controller.flyTo({ target, distanceKm });
    }
  }

  return (
    <GlassCapsule>
      <IconButton
        icon="navigation"
        variant="plain"
        label={t('globe.controls.myLocation')}
        onPress={flyToUser}
      />
    </GlassCapsule>
  );
});

const styles = StyleSheet.create({
  vertical: { flexDirection: 'column' },
});
