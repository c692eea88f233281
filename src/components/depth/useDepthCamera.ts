import { useCallback, useEffect } from 'react';

import {
  getDepthFraming,
  LANDSCAPE_HEIGHT_RATIO,
  type DepthAngle,
} from '@/domain/depth/depthFraming';
import type { DepthScene } from '@/globe/globeView.types';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { useAppStore } from '@/hooks/useAppContext';

/**
 * Frames the slice from `angle`, and restores the earlier pose on unmount. Returns the function that
 * frames it again after a gesture.
 */
export function useDepthCamera({ slice, diagram }: DepthScene, angle: DepthAngle): () => void {
  const { maxDepthKm, depthScale } = diagram;
  const heightRatio = usePanelLayout().isLandscape ? LANDSCAPE_HEIGHT_RATIO : 1;
  const controller = useAppStore('globe', state => state.controller);

  useEffect(() => {
    if (!controller) {
      return undefined;
    }
    const entryPose = controller.getCameraPose();
    // The pose is below the surface when the view is reopened during the flight out of it.
    return () => controller.flyTo({ ...entryPose, targetDepthKm: 0 });
  }, [controller]);

  const frameSlice = useCallback(() => {
    const { widthKm, heightKm, ...pose } = getDepthFraming(
      slice,
      { maxDepthKm, depthScale },
      angle,
    );
    controller?.fitExtent(widthKm, heightKm / heightRatio, pose);
  }, [controller, slice, maxDepthKm, depthScale, angle, heightRatio]);

  useEffect(frameSlice, [frameSlice]);

  return frameSlice;
}
