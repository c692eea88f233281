import { useNavigation } from '@react-navigation/native';

import { findEventById, type QuakeEvent } from '@/domain/quakeEvent';
import { useSheetBackdrop } from '@/hooks/layout/useSheetBackdrop';
import { useStores } from '@/hooks/useAppContext';

/** A camera that is already nearer keeps its distance. */
const MAX_CAMERA_DISTANCE_KM = 4500;

/** Returns a function that centers the globe on an event and removes the screens that hide it. */
export function useFlyToEvent(): (event: QuakeEvent) => void {
  const navigation = useNavigation();
  const { globe } = useStores();
  const { isAboveGlobe } = useSheetBackdrop();

  return ({ id, latitude, longitude, depthKm }) => {
    if (!isAboveGlobe) {
      // A new Event route, because iOS cannot remove a modal from beneath another.
      navigation.navigate('Globe', undefined, { pop: true });
      navigation.navigate('Event', { eventId: id });
    }
    const { controller, modeScene } = globe.getState();
    const target = { latitude, longitude };
    // A notification can open an event that is outside the depth view's slice.
    if (modeScene?.kind === 'depth' && findEventById(modeScene.events, id)) {
      controller?.flyTo({ target, targetDepthKm: depthKm ?? 0 });
    } else {
      controller?.flyTo({
        target,
        targetDepthKm: 0,
        distanceKm: Math.min(controller.getCameraPose().distanceKm, MAX_CAMERA_DISTANCE_KM),
      });
    }
  };
}
