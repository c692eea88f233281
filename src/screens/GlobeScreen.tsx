import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlobeCanvas } from '@/components/globe/GlobeCanvas';
import { HomeOverlay } from '@/components/home/HomeOverlay';
import { useAppStore } from '@/hooks/useAppContext';
import type { ModeKind } from '@/store/globeStore';
import { ThemeContext } from '@/theme/ThemeContext';
import { GLOBE_THEME, SPACE_COLOR } from '@/theme/themes';

import { DepthScreen } from './DepthScreen';
import { PlaybackScreen } from './PlaybackScreen';

/** Each renders a `GlobeOverlay`. With Metro's inline requires, its module loads on first use. */
const MODES: Record<ModeKind, () => ComponentType> = {
  live: () => HomeOverlay,
  playback: () => PlaybackScreen,
  depth: () => DepthScreen,
};

export const GlobeScreen = memo((): ReactElement => {
  const Mode = useAppStore('globe', state => MODES[state.mode.kind]());
  const modeKey = useAppStore('globe', state => state.modeKey);
  return (
    <ThemeContext value={GLOBE_THEME}>
      <View style={styles.screen}>
        <GlobeCanvas>
          <Mode key={modeKey} />
        </GlobeCanvas>
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SPACE_COLOR },
});
