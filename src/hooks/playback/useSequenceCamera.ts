import { useEffect } from 'react';

import { getSequenceRadiusKm } from '@/domain/sequences/sequence';
import { useAppStore } from '@/hooks/useAppContext';
import type { ReplaySequence } from '@/store/globeStore';

const REPLAY_TILT_DEGREES = 44;
/** Keeps some coastline around a small sequence, and the imagery sharp. */
const MIN_SPAN_KM = 500;
const SPAN_PER_RADIUS = 2.4;

/** Frames `sequence` with a tilted camera, and levels the camera when its replay closes. */
export function useSequenceCamera(sequence: ReplaySequence | undefined): void {
  const controller = useAppStore('globe', state => state.controller);

  useEffect(() => {
    if (!sequence || !controller) {
      return undefined;
    }
    const { latitude, longitude, magnitude } = sequence.mainshock;
    const spanKm = Math.max(MIN_SPAN_KM, SPAN_PER_RADIUS * getSequenceRadiusKm(magnitude));
    controller.fitExtent(spanKm, spanKm, {
      target: { latitude, longitude },
      targetDepthKm: 0,
      headingDegrees: 0,
      tiltDegrees: REPLAY_TILT_DEGREES,
    });
    return () => controller.flyTo({ tiltDegrees: 0 });
  }, [controller, sequence]);
}
