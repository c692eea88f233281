import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { SPACE_COLOR } from '@/theme/themes';

import { getAccessibilityProps } from './accessibilityProps';
import { CameraState } from './camera/CameraState';
import { createGlobeController } from './camera/createGlobeController';
import { revealPoint } from './camera/revealPoint';
import type { ScreenPoint } from './camera/viewport';
import { useGlobeGesture, type GlobeGestureOptions } from './gestures/useGlobeGesture';
import type { GlobePlatform, SurfaceProps } from './globePlatform';
import type { GlobeViewProps } from './globeView.types';
import { useGlobeContent } from './useGlobeContent';
import { useGlobeRenderer } from './useGlobeRenderer';

const FADE_IN_DURATION_MS = 600;

interface GestureSurfaceProps extends GlobeGestureOptions, Pick<GlobePlatform, 'Surface'> {
  surfaceProps: SurfaceProps | null;
}

/** Memoized because each render copies every gesture's worklets to the UI thread. */
const GestureSurface = memo(
  ({ Surface, surfaceProps, ...gestureOptions }: GestureSurfaceProps): ReactElement => {
    const gesture = useGlobeGesture(gestureOptions);
    return (
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.space}>
          {surfaceProps && <Surface {...surfaceProps} />}
        </View>
      </GestureDetector>
    );
  },
);

export function createGlobeView(platform: GlobePlatform): ComponentType<GlobeViewProps> {
  return function GlobeView({
    ref,
    accessibility,
    insets: { top, right, bottom, left },
    isCovered,
    isTiltEnabled,
    onEventsPress,
    onPinPress,
    onBoundaryPress,
    onCameraIdle,
    onStatusChange,
    ...content
  }: GlobeViewProps): ReactElement {
    const [camera] = useState(() => new CameraState());
    const [hasLayout, setHasLayout] = useState(false);
    const controller = useMemo(() => createGlobeController(camera), [camera]);
    const isMotionReduced = useReducedMotion();
    const { renderer, status, surfaceProps } = useGlobeRenderer(camera, platform, isCovered);
    useGlobeContent(renderer, content);
    useImperativeHandle(ref, () => controller, [controller]);

    useEffect(() => {
      camera.isMotionReduced = isMotionReduced;
      camera.onIdle = onCameraIdle;
    }, [camera, isMotionReduced, onCameraIdle]);

    useEffect(() => {
      camera.setInsets({ top, right, bottom, left });
    }, [camera, top, right, bottom, left]);

    // Keeps the selected event clear of the panels, also when they change size.
    const { latitude, longitude } = content.selectedEvent ?? {};
    useEffect(() => {
      if (latitude !== undefined && longitude !== undefined) {
        revealPoint(camera, controller, { latitude, longitude });
      }
    }, [camera, controller, latitude, longitude, hasLayout, top, right, bottom, left]);

    useEffect(() => {
      onStatusChange(status);
    }, [onStatusChange, status]);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      // A screen that is covered by another can be laid out with no size.
      if (layout.width > 0 && layout.height > 0) {
        camera.setSize(layout);
        setHasLayout(true);
      }
    }

    function pressTarget(point: ScreenPoint): void {
      const events = renderer?.pickEvents(point) ?? [];
      if (events.length > 0) {
        onEventsPress(events);
        return;
      }
      const pin = renderer?.pickPin(point);
      if (pin) {
        onPinPress(pin);
        return;
      }
      const boundary = renderer?.pickBoundary(point);
      if (boundary) {
        onBoundaryPress(boundary);
      }
    }

    const pressTargetRef = useRef(pressTarget);
    useEffect(() => {
      pressTargetRef.current = pressTarget;
    });
    const handleTap = useCallback((point: ScreenPoint) => pressTargetRef.current(point), []);

    const coverStyle = useAnimatedStyle(() => ({
      opacity: status === 'ready' ? withTiming(0, { duration: FADE_IN_DURATION_MS }) : 1,
    }));

    return (
      <View
        testID="globe"
        style={styles.space}
        onLayout={handleLayout}
        {...getAccessibilityProps(accessibility, controller)}
      >
        <GestureSurface
          Surface={platform.Surface}
          surfaceProps={hasLayout ? surfaceProps : null}
          camera={camera}
          isTiltEnabled={isTiltEnabled}
          onTap={handleTap}
        />
        <Animated.View style={[styles.space, styles.cover, coverStyle]} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  space: { position: 'absolute', inset: 0, backgroundColor: SPACE_COLOR },
  cover: { pointerEvents: 'none' },
});
