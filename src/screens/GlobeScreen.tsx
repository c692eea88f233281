import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlobeCanvas } from '@/components/globe/GlobeCanvas';
import { GlobeStatusView } from '@/components/globe/GlobeStatusView';
import { StatusBarScrim } from '@/components/globe/StatusBarScrim';
import { HomeOverlay } from '@/components/home/HomeOverlay';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { ThemeContext } from '@/theme/ThemeContext';
import { GLOBE_THEME, SPACE_COLOR } from '@/theme/themes';

import { DepthScreen } from './DepthScreen';
import { PlaybackScreen } from './PlaybackScreen';

/** Playback and the depth view are modes here: a route above the globe would block its touches. */
export function GlobeScreen(): ReactElement {
  const { BlurTarget } = useServices();
  const modeKind = useAppStore('globe', state => state.mode.kind);
  const setMode = useAppStore('globe', state => state.setMode);
  const hasSelection = useAppStore('globe', state => state.selectedEvent !== null);

  const exitMode = useCallback(() => setMode({ kind: 'live' }), [setMode]);
  useAndroidBackButton(modeKind === 'live' ? null : exitMode);

  return (
    <ThemeContext value={GLOBE_THEME}>
      <View style={styles.screen}>
        <BlurTarget>
          <GlobeCanvas />
        </BlurTarget>
        <StatusBarScrim />
        <GlobeStatusView />
        <View style={[styles.overlay, hasSelection && styles.hidden]}>
          {modeKind === 'live' && <HomeOverlay />}
          {modeKind === 'playback' && <PlaybackScreen />}
          {modeKind === 'depth' && <DepthScreen />}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SPACE_COLOR },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
