import { useCallback, useEffect } from 'react';

import { getDepthFraming, type DepthAngle } from '@/domain/depth/depthFraming';
import type { DepthSlice } from '@/domain/depth/depthSlice';
import { useAppStore } from '@/hooks/useAppContext';

/**
 * Frames `slice` from `angle`, and restores the earlier pose on unmount. Returns the function that
 * frames it again after a gesture.
 */
export function useDepthCamera(slice: DepthSlice, angle: DepthAngle): () => void {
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
    const { widthKm, heightKm, ...pose } = getDepthFraming(slice, angle);
    controller?.fitExtent(widthKm, heightKm, pose);
  }, [controller, slice, angle]);

  useEffect(frameSlice, [frameSlice]);

  return frameSlice;
}
