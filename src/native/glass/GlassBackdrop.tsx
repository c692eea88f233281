import { isLiquidGlassSupported, LiquidGlassView } from '@callstack/liquid-glass';
import { BlurView } from '@danielsaraldi/react-native-blur-view';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { GlassBackdropProps } from '@/services/services';

import { BLUR_TARGET_ID, isAndroidBlurSupported } from './BlurTarget';
import VisualEffectView from './VisualEffectViewNativeComponent';

/** The library multiplies it by about 4 to get pixels: 24 points at 3× density. */
const ANDROID_BLUR_RADIUS = 18;

function PlatformBlur({ borderRadius, colorScheme }: GlassBackdropProps): ReactElement | null {
  if (isLiquidGlassSupported) {
    return (
      <LiquidGlassView
        colorScheme={colorScheme}
        effect="regular"
        style={[StyleSheet.absoluteFill, { borderRadius }]}
      />
    );
  }
  if (Platform.OS === 'ios') {
    return <VisualEffectView isDark={colorScheme === 'dark'} style={StyleSheet.absoluteFill} />;
  }
  if (isAndroidBlurSupported()) {
    return (
      <BlurView
        radius={ANDROID_BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
        targetId={BLUR_TARGET_ID}
        type={colorScheme}
      />
    );
  }
  return null;
}

export function GlassBackdrop(props: GlassBackdropProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: props.borderRadius }]}>
      <PlatformBlur {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
