import { useEffect, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import type { Coordinates } from '@/domain/geodesy';
import { clamp } from '@/domain/math';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useAppStore } from '@/hooks/useAppContext';

/** Keeps the first view near the equator, where the continents are easy to recognise. */
const MAX_LAUNCH_LATITUDE = 30;

/** Once per launch, shows the filter's region, or turns to `target` unless the user moved first. */
export function useLaunchCamera(target: Coordinates | null): void {
  const box = useActiveRegion()?.bbox ?? null;
  const controller = useAppStore('globe', state => state.controller);
  const initialTarget = useRef<Coordinates | null>(null);
  const isDone = useRef(false);

  useEffect(() => {
    if (!controller || isDone.current) {
      return;
    }
    initialTarget.current ??= controller.getCameraPose().target;
    isDone.current = box !== null || target !== null;
    if (box) {
      controller.fitBox(box);
    } else if (target && shallow(controller.getCameraPose().target, initialTarget.current)) {
      const latitude = clamp(target.latitude, -MAX_LAUNCH_LATITUDE, MAX_LAUNCH_LATITUDE);
      controller.fitEarth({ latitude, longitude: target.longitude });
    }
  }, [controller, target, box]);
}
