import { shallow } from 'zustand/shallow';

import { getBoxCenter } from '@/domain/boundingBox';

import type { CameraPose, GlobeController } from '../globeView.types';
import { easeInOut, easeOut, getFlightDurationMs, getFlightPose } from './cameraAnimations';
import { constrainPose, zoomPose } from './cameraPose';
import type { CameraState, DistanceFit } from './CameraState';
import { getBoxFitDistanceKm, getEarthFitDistanceKm, getExtentFitDistanceKm } from './fitDistance';

export const ZOOM_DURATION_MS = 320;

const TOP_DOWN_VIEW = { targetDepthKm: 0, headingDegrees: 0, tiltDegrees: 0 };

export function createGlobeController(camera: CameraState): GlobeController {
  function startFlight(changes: Partial<CameraPose>, distanceFit: DistanceFit | null): void {
    const from = camera.pose;
    const to = constrainPose({ ...camera.finalPose, ...changes });
    camera.distanceFit = distanceFit;
    camera.startAnimation({
      durationMs: getFlightDurationMs(from, camera.applyDistanceFit(to)),
      // The fit is applied in each frame because the insets can change during the flight.
      getPose: progress => getFlightPose(from, camera.applyDistanceFit(to), easeInOut(progress)),
    });
  }

  return {
    getCameraPose: () => camera.pose,

    subscribeToDistance: listener => {
      listener(camera.pose.distanceKm);
      camera.distanceListeners.add(listener);
      return () => camera.distanceListeners.delete(listener);
    },

    getDistanceToFitKm: (widthKm, heightKm) =>
      getExtentFitDistanceKm(widthKm, heightKm, camera.finalViewport),

    flyTo: changes =>
      startFlight(changes, changes.distanceKm === undefined ? camera.distanceFit : null),

    fitBox: box =>
      startFlight({ ...TOP_DOWN_VIEW, target: getBoxCenter(box) }, viewport =>
        getBoxFitDistanceKm(box, viewport),
      ),

    fitExtent: (widthKm, heightKm, pose) =>
      startFlight(pose, viewport => getExtentFitDistanceKm(widthKm, heightKm, viewport)),
    fitEarth: (target = camera.finalPose.target) =>
      startFlight({ ...TOP_DOWN_VIEW, target }, getEarthFitDistanceKm),

    saveView: () => {
      const { finalPose, distanceFit } = camera;
      // A fitted distance changes with the insets, which is not a move.
      const flattenPose = ({ target, ...pose }: CameraPose): Record<string, number> => ({
        ...target,
        ...pose,
        distanceKm: distanceFit ? 0 : pose.distanceKm,
      });
      return {
        isCurrent: () =>
          camera.distanceFit === distanceFit &&
          shallow(flattenPose(camera.finalPose), flattenPose(finalPose)),
        restoreView: () => startFlight(finalPose, distanceFit),
      };
    },

    zoomBy: factor => {
      const from = camera.pose;
      const to = zoomPose(camera.finalPose, factor);
      camera.distanceFit = null;
      camera.startAnimation({
        durationMs: ZOOM_DURATION_MS,
        getPose: progress => getFlightPose(from, to, easeOut(progress)),
      });
    },
  };
}
