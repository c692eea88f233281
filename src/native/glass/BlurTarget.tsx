import { BlurTarget as AndroidBlurTarget } from '@danielsaraldi/react-native-blur-view';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

export const BLUR_TARGET_ID = 'globe-blur-target';

/** Earlier versions blur a software snapshot, in which the globe's TextureView is blank. */
const MIN_ANDROID_BLUR_API_LEVEL = 31;

export function isAndroidBlurSupported(): boolean {
  return Platform.OS === 'android' && Platform.Version >= MIN_ANDROID_BLUR_API_LEVEL;
}

/** `children` must not contain a `GlassBackdrop`, which would draw itself recursively. */
export function BlurTarget({ children }: PropsWithChildren): ReactElement {
  // The Android target is a FrameLayout, which stretches its direct children, so it gets only one.
  const content = (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
  return isAndroidBlurSupported() ? (
    <AndroidBlurTarget id={BLUR_TARGET_ID} style={StyleSheet.absoluteFill}>
      {content}
    </AndroidBlurTarget>
  ) : (
    content
  );
}
