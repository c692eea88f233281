import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import globeArtwork from '@/assets/globeArtwork.jpg';
import { ThemeContext } from '@/theme/ThemeContext';
import { GLOBE_THEME, SPACE_COLOR } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import { GradientScrim } from './GradientScrim';

const ARTWORK_ASPECT_RATIO = 6 / 5;
/** How far the scrim extends above `children`. */
const SCRIM_OVERHANG = 56;

/** A picture of the globe that fades to black behind `children`, which sit at its foot. */
export function GlobeArtwork({ children, style }: ViewProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.picture}>
        <Image aria-hidden source={globeArtwork} style={styles.image} />
      </View>
      <View style={styles.caption}>
        <GradientScrim color={SPACE_COLOR} style={styles.scrim} />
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
  scrim: { top: 0 },
  caption: { paddingTop: SCRIM_OVERHANG },
});
