import { useMemo } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraState } from '../camera/CameraState';
import type { ScreenPoint } from '../camera/viewport';
import { createGestureActions } from './createGestureActions';
import { getTwoFingerMode, type TwoFingerMode } from './twoFingerMode';

const TOUCH_SLOP_POINTS = 8;
const DOUBLE_TAP_SLOP_POINTS = 40;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

/** A pinch always turns a little; north stays up until the turn is deliberate. */
const ROTATION_THRESHOLD_RADIANS = 0.2;

export interface GlobeGestureOptions {
  camera: CameraState;
  isTiltEnabled: boolean;
  onTap: (point: ScreenPoint) => void;
}

/** Worklets interpret touches on the UI thread; the camera moves on the JS thread, which draws. */
export function useGlobeGesture({
  camera,
  isTiltEnabled,
  onTap,
}: GlobeGestureOptions): ComposedGesture {
  const {
    beginGesture,
    endGesture,
    applyDrag,
    applyFling,
    applyPinch,
    applyRotation,
    applyTilt,
    animateZoom,
  } = useMemo(() => createGestureActions(camera), [camera]);
  const lastPointer = useSharedValue({ x: 0, y: 0, pointerCount: 0 });
  const twoFingerStart = useSharedValue<ScreenPoint[]>([]);
  const mode = useSharedValue<TwoFingerMode>('transform');
  const isRotating = useSharedValue(false);

  const pan = usePanGesture({
    minDistance: TOUCH_SLOP_POINTS,
    averageTouches: true,
    onBegin: ({ x, y, numberOfPointers }) => {
      lastPointer.set({ x, y, pointerCount: numberOfPointers });
      scheduleOnRN(beginGesture);
    },
    onTouchesDown: ({ allTouches }) => {
      twoFingerStart.set(allTouches);
      mode.set(isTiltEnabled && allTouches.length === 2 ? 'undecided' : 'transform');
    },
    onTouchesMove: ({ allTouches }) => {
      if (mode.get() === 'undecided' && allTouches.length === 2) {
        mode.set(getTwoFingerMode(twoFingerStart.get(), allTouches));
      }
    },
    onUpdate: ({ x, y, numberOfPointers }) => {
      const from = lastPointer.get();
      lastPointer.set({ x, y, pointerCount: numberOfPointers });
      // The centre of the touches jumps when a finger lands or lifts.
      if (numberOfPointers !== from.pointerCount) {
        return;
      }
      if (numberOfPointers === 1 || mode.get() === 'transform') {
        scheduleOnRN(applyDrag, from, { x, y });
      } else if (mode.get() === 'tilt') {
        scheduleOnRN(applyTilt, y - from.y);
      }
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      if (!canceled && twoFingerStart.get().length < 2) {
        scheduleOnRN(applyFling, lastPointer.get(), { x: velocityX, y: velocityY });
      }
    },
    onFinalize: () => {
      scheduleOnRN(endGesture);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      if (mode.get() === 'transform') {
        scheduleOnRN(applyPinch, { x: focalX, y: focalY }, scaleChange);
      }
    },
  });

  const rotation = useRotationGesture({
    enabled: isTiltEnabled,
    onActivate: () => {
      isRotating.set(false);
    },
    onUpdate: event => {
      if (Math.abs(event.rotation) > ROTATION_THRESHOLD_RADIANS) {
        isRotating.set(true);
      }
      if (isRotating.get() && mode.get() === 'transform') {
        scheduleOnRN(applyRotation, { x: event.anchorX, y: event.anchorY }, event.rotationChange);
      }
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_SLOP_POINTS,
    onActivate: ({ x, y }) => {
      scheduleOnRN(animateZoom, { x, y }, DOUBLE_TAP_ZOOM_FACTOR);
    },
  });

  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP_POINTS,
    onActivate: ({ x, y }) => {
      scheduleOnRN(onTap, { x, y });
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch, rotation),
    useExclusiveGestures(doubleTap, tap),
  );
}
