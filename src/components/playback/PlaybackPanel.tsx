import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { isCachedWindow, type PlaybackWindow } from '@/domain/playback/playbackWindow';
import { getStepTimeUtc } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { TimeRange } from '@/domain/time';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFilterCoverage } from '@/hooks/filters/useFilterCoverage';
import { useAppStore } from '@/hooks/useAppContext';
import { useCoverage, type CoverageState } from '@/hooks/useCoverage';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { EmptyTimeline } from './EmptyTimeline';
import { PlaybackNotes } from './PlaybackNotes';
import { SpeedPicker, WindowPicker } from './PlaybackPickers';
import { Scrubber } from './Scrubber';
import { SettingButton } from './SettingButton';
import { TransportControls } from './TransportControls';
import type { PlaybackProps } from './usePlayer';

/** The player's height, which the pickers and the empty state keep so that the globe stays still. */
const MIN_PANEL_HEIGHT = 199;

interface PlaybackPanelProps extends PlaybackProps {
  windows: readonly PlaybackWindow[];
  window: PlaybackWindow;
  isFiltered: boolean;
  onWindowSelect: (window: PlaybackWindow) => void;
}

/** Null for a window that holds its own events. */
function useWindowCoverage(window: PlaybackWindow, range: TimeRange): CoverageState | null {
  const { sources, magMin } = useActiveFilter();
  const catalogCoverage = useCoverage({ ...range, sources, minMagnitude: magMin });
  const filterCoverage = useFilterCoverage();
  if (window === 'custom') {
    return filterCoverage;
  }
  return isCachedWindow(window) ? catalogCoverage : null;
}

export function PlaybackPanel({
  timeline,
  player,
  windows,
  window,
  isFiltered,
  onWindowSelect,
}: PlaybackPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitudeLabel, formatSpokenPlace } = useFormatters();
  const controller = useAppStore('globe', state => state.controller);
  const coverage = useWindowCoverage(window, timeline.range);
  const [visiblePicker, setVisiblePicker] = useState<'speed' | 'window' | null>(null);
  const closePicker = useCallback(() => setVisiblePicker(null), []);
  const { unit, count } = player.speed;
  const windowName = t(`playback.windowNames.${window}`);

  function handleWindowPress(): void {
    player.pausePlayback();
    setVisiblePicker('window');
  }

  function goToEvent(event: QuakeEvent): void {
    const { latitude, longitude, magnitude } = event;
    player.seekToTime(getStepTimeUtc(timeline, event));
    controller?.flyTo({ target: { latitude, longitude } });
    AccessibilityInfo.announceForAccessibility(
      joinDetails(formatMagnitudeLabel(magnitude), formatSpokenPlace(event)),
    );
  }

  if (visiblePicker) {
    return (
      <GlassPanel style={styles.panel}>
        {visiblePicker === 'speed' ? (
          <SpeedPicker
            range={timeline.range}
            selectedValue={player.speed}
            onSelect={player.setSpeed}
            onClose={closePicker}
          />
        ) : (
          <WindowPicker
            windows={windows}
            selectedValue={window}
            onSelect={onWindowSelect}
            onClose={closePicker}
          />
        )}
      </GlassPanel>
    );
  }
  return (
    <GlassPanel style={styles.panel}>
      {timeline.events.length > 0 ? (
        <Scrubber
          timeline={timeline}
          player={player}
          gaps={coverage?.gaps ?? []}
          onPinPress={goToEvent}
        />
      ) : (
        <EmptyTimeline
          coverage={coverage}
          isFiltered={isFiltered}
          hiddenEventCount={timeline.hiddenEventCount}
          window={window}
          onWindowSelect={onWindowSelect}
        />
      )}
      <View style={styles.controls}>
        <SettingButton
          text={t(`playback.speeds.${unit}`, { count })}
          label={t(`playback.speedLabels.${unit}`, { count })}
          onPress={() => setVisiblePicker('speed')}
        />
        <TransportControls timeline={timeline} player={player} onStep={goToEvent} />
        <SettingButton
          text={window === 'since1900' ? t('playback.since1900Short') : windowName}
          label={t('playback.windowLabel', { name: windowName })}
          onPress={handleWindowPress}
        />
      </View>
      <PlaybackNotes
        timeline={timeline}
        window={window}
        coverage={coverage}
        isFiltered={isFiltered}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: MIN_PANEL_HEIGHT, paddingBottom: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
