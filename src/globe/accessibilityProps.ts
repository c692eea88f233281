import type { ViewProps } from 'react-native';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { offsetTarget } from './camera/cameraPose';
import type { GlobeAccessibility, GlobeActionName, GlobeController } from './globeView.types';

const ZOOM_FACTOR = 2;

/** Moves by about half the width of a phone's view at any zoom. */
const PAN_DEGREES_PER_EARTH_RADIUS = 7;

function panCamera(controller: GlobeController, northSteps: number, eastSteps: number): void {
  const pose = controller.getCameraPose();
  const stepDegrees = (PAN_DEGREES_PER_EARTH_RADIUS * pose.distanceKm) / EARTH_RADIUS_KM;
  const { target } = offsetTarget(pose, northSteps * stepDegrees, eastSteps * stepDegrees);
  controller.flyTo({ target });
}

const ACTIONS: Record<GlobeActionName, (controller: GlobeController) => void> = {
  zoomIn: controller => controller.zoomBy(ZOOM_FACTOR),
  zoomOut: controller => controller.zoomBy(1 / ZOOM_FACTOR),
  panNorth: controller => panCamera(controller, 1, 0),
  panSouth: controller => panCamera(controller, -1, 0),
  panEast: controller => panCamera(controller, 0, 1),
  panWest: controller => panCamera(controller, 0, -1),
};

/** Gives a screen reader an action in place of each gesture. */
export function getAccessibilityProps(
  { label, hint, actionLabels }: GlobeAccessibility,
  controller: GlobeController,
): ViewProps {
  return {
    accessible: true,
    role: 'img',
    'aria-label': label,
    accessibilityHint: hint,
    accessibilityActions: Object.entries(actionLabels).map(([name, actionLabel]) => ({
      name,
      label: actionLabel,
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      ACTIONS[nativeEvent.actionName as GlobeActionName](controller),
  };
}
