import { useCallback, useEffect } from 'react';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { springs } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 120;
/** A release is evaluated where its velocity would take the sheet in this time. */
const PROJECTION_SECONDS = 0.15;

interface SheetDragOptions {
  /** Offset at which the sheet is below the window. */
  hiddenOffset: number;
  /** Offset at half height; 0 for a sheet with one height. */
  collapsedOffset: number;
  isCollapsed: boolean;
  onCollapsedChange: (isCollapsed: boolean) => void;
  onRestChange?: (isAtRest: boolean) => void;
  onDismiss: () => void;
}

interface SheetDrag {
  /** Downward translation from the fully open position. */
  offset: SharedValue<number>;
  headerGesture: PanGesture;
  /** Enabled only at half height; at full height the body scrolls. */
  bodyGesture: PanGesture;
}

/** The worklets Babel plugin rejects a spread in an object that it can trace to a gesture hook. */
function addEnabledFlag(config: PanGestureConfig, enabled: boolean): PanGestureConfig {
  return { ...config, enabled };
}

export function useSheetDrag({
  hiddenOffset,
  collapsedOffset,
  isCollapsed,
  onCollapsedChange,
  onRestChange,
  onDismiss,
}: SheetDragOptions): SheetDrag {
  const offset = useSharedValue(hiddenOffset);
  const restOffset = isCollapsed ? collapsedOffset : 0;

  const settleAt = useCallback(
    (targetOffset: number) => {
      'worklet';
      offset.set(
        withSpring(targetOffset, springs.panel, isFinished => {
          if (isFinished && onRestChange) {
            scheduleOnRN(onRestChange, true);
          }
        }),
      );
    },
    [offset, onRestChange],
  );

  useEffect(() => settleAt(restOffset), [settleAt, restOffset]);

  const panConfig: PanGestureConfig = {
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      if (onRestChange) {
        scheduleOnRN(onRestChange, false);
      }
    },
    onUpdate: ({ changeY }) => {
      'worklet';
      offset.set(Math.max(0, offset.get() + changeY));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const projectedOffset = offset.get() + velocityY * PROJECTION_SECONDS;
      const canDismiss = isCollapsed || offset.get() > collapsedOffset;
      if (canDismiss && projectedOffset > collapsedOffset + DISMISS_DISTANCE) {
        offset.set(withSpring(hiddenOffset, springs.large));
        scheduleOnRN(onDismiss);
        return;
      }
      const shouldCollapse = collapsedOffset > 0 && projectedOffset > collapsedOffset / 2;
      settleAt(shouldCollapse ? collapsedOffset : 0);
      scheduleOnRN(onCollapsedChange, shouldCollapse);
    },
  };
  const bodyPanConfig = addEnabledFlag(panConfig, isCollapsed);

  return {
    offset,
    headerGesture: usePanGesture(panConfig),
    bodyGesture: usePanGesture(bodyPanConfig),
  };
}
