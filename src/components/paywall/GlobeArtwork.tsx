import { type ReactElement, useId } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import globeArtwork from '@/assets/globeArtwork.jpg';
import { ThemeContext } from '@/theme/ThemeContext';
import { GLOBE_THEME, SPACE_COLOR } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

const ARTWORK_ASPECT_RATIO = 6 / 5;
/** How far the scrim extends above `children`. */
const SCRIM_OVERHANG = 56;

/** A picture of the globe that fades to black behind `children`, which sit at its foot. */
export function GlobeArtwork({ children, style }: ViewProps): ReactElement {
  const gradientId = useId();

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.picture}>
        <Image aria-hidden source={globeArtwork} style={styles.image} />
      </View>
      <View style={styles.caption}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={SPACE_COLOR} stopOpacity="0" />
                <Stop offset="0.45" stopColor={SPACE_COLOR} stopOpacity="0.72" />
                <Stop offset="1" stopColor={SPACE_COLOR} />
              </LinearGradient>
            </Defs>
            <Rect width="1" height="1" fill={`url(#${gradientId})`} />
          </Svg>
        </View>
        <ThemeContext value={GLOBE_THEME}>{children}</ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: SPACE_COLOR },
  // The offset crops the empty space above the atmosphere.
  picture: {
    position: 'absolute',
    top: -spacing.sm,
    width: '100%',
    aspectRatio: ARTWORK_ASPECT_RATIO,
  },
  image: { width: '100%', height: '100%' },
  caption: { paddingTop: SCRIM_OVERHANG },
});
