import { useCallback, useEffect } from 'react';
import {
  useNativeGesture,
  usePanGesture,
  type NativeGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { springs } from '@/theme/tokens';

/** Below the touch slop of a scroll view on both platforms, so that scrolling starts on time. */
const ACTIVATION_DISTANCE = 6;
const DISMISS_DISTANCE = 120;
/** A release is evaluated where its velocity would take the sheet in this time. */
const PROJECTION_SECONDS = 0.15;

interface SheetDragOptions {
  /** Offset at which the sheet is below the window. */
  hiddenOffset: number;
  /** Offset at half height; 0 for a sheet with one height. */
  collapsedOffset: number;
  isCollapsed: boolean;
  isHidden: boolean;
  isScrolledToTop: boolean;
  onCollapsedChange: (isCollapsed: boolean) => void;
  /** Called with false when a drag starts, and with true when it ends or the sheet stops moving. */
  onIdleChange: (isIdle: boolean) => void;
  onDismiss: () => void;
}

interface SheetDrag {
  /** Downward translation from the fully open position. */
  offset: SharedValue<number>;
  headerGesture: PanGesture;
  /** At full height it takes only a downward drag from the top of the content. */
  bodyGesture: PanGesture;
  /** For the scroll view, which takes the drags that `bodyGesture` does not. */
  scrollGesture: NativeGesture;
}

export function useSheetDrag({
  hiddenOffset,
  collapsedOffset,
  isCollapsed,
  isHidden,
  isScrolledToTop,
  onCollapsedChange,
  onIdleChange,
  onDismiss,
}: SheetDragOptions): SheetDrag {
  const offset = useSharedValue(hiddenOffset);
  const openOffset = isCollapsed ? collapsedOffset : 0;
  const restOffset = isHidden ? hiddenOffset : openOffset;

  const animateOffset = useCallback(
    (targetOffset: number, velocity: number) => {
      'worklet';
      offset.set(
        withSpring(targetOffset, { ...springs.panel, velocity }, isFinished => {
          if (isFinished) {
            scheduleOnRN(onIdleChange, true);
          }
        }),
      );
    },
    [offset, onIdleChange],
  );

  useEffect(() => animateOffset(restOffset, 0), [animateOffset, restOffset]);

  function handleDragStart(): void {
    'worklet';
    scheduleOnRN(onIdleChange, false);
  }

  function handleDragUpdate({ changeY }: { changeY: number }): void {
    'worklet';
    offset.set(Math.max(0, offset.get() + changeY));
  }

  function handleDragEnd({ velocityY }: { velocityY: number }): void {
    'worklet';
    const projectedOffset = offset.get() + velocityY * PROJECTION_SECONDS;
    const canDismiss = isCollapsed || offset.get() > collapsedOffset;
    if (canDismiss && projectedOffset > collapsedOffset + DISMISS_DISTANCE) {
      offset.set(withSpring(hiddenOffset, { ...springs.large, velocity: velocityY }));
      scheduleOnRN(onDismiss);
      return;
    }
    const shouldCollapse = collapsedOffset > 0 && projectedOffset > collapsedOffset / 2;
    // At offset 0 the sheet has stopped, whatever the velocity of the finger.
    animateOffset(shouldCollapse ? collapsedOffset : 0, offset.get() > 0 ? velocityY : 0);
    scheduleOnRN(onCollapsedChange, shouldCollapse);
    scheduleOnRN(onIdleChange, true);
  }

  const headerGesture = usePanGesture({
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: handleDragStart,
    onUpdate: handleDragUpdate,
    onDeactivate: handleDragEnd,
  });
  const bodyGesture = usePanGesture({
    testID: 'sheet-body',
    enabled: isCollapsed || isScrolledToTop,
    activeOffsetY: isCollapsed ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : ACTIVATION_DISTANCE,
    failOffsetY: isCollapsed ? -hiddenOffset : -ACTIVATION_DISTANCE,
    onActivate: handleDragStart,
    onUpdate: handleDragUpdate,
    onDeactivate: handleDragEnd,
  });
  const scrollGesture = useNativeGesture({
    requireToFail: bodyGesture,
    // On Android a slider under the finger could otherwise take over a scroll.
    disallowInterruption: true,
    shouldCancelWhenOutside: false,
  });

  return { offset, headerGesture, bodyGesture, scrollGesture };
}
