import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import type { PlaybackWindow } from '@/domain/playback/playbackWindow';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMagnitude, joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { EmptyTimeline } from './EmptyTimeline';
import { PlaybackNotes } from './PlaybackNotes';
import type { PlaybackProps } from './playbackProps';
import { Scrubber } from './Scrubber';
import { SettingButton } from './SettingButton';
import { TransportControls } from './TransportControls';
import { WindowPicker } from './WindowPicker';

/** The player's height, which the picker and the empty state keep so that the globe stays still. */
const MIN_PANEL_HEIGHT = 199;

interface PlaybackPanelProps extends PlaybackProps {
  windows: readonly PlaybackWindow[];
  window: PlaybackWindow;
  isFiltered: boolean;
  onWindowSelect: (window: PlaybackWindow) => void;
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
  const { formatPlace } = useFormatters();
  const controller = useAppStore('globe', state => state.controller);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const { unit, count } = player.speed;
  const windowName = t(`playback.windowNames.${window}`);

  function openPicker(): void {
    player.pausePlayback();
    setIsPickerOpen(true);
  }

  function handleWindowSelect(selectedWindow: PlaybackWindow): void {
    closePicker();
    onWindowSelect(selectedWindow);
  }

  function goToEvent({ timeUtc, latitude, longitude, magnitude, place }: QuakeEvent): void {
    player.seekToTime(timeUtc);
    controller?.flyTo({ target: { latitude, longitude } });
    const magnitudeLabel = t('common.magnitudeLabel', { magnitude: formatMagnitude(magnitude) });
    AccessibilityInfo.announceForAccessibility(joinDetails(magnitudeLabel, formatPlace(place)));
  }

  if (isPickerOpen) {
    return (
      <GlassPanel style={styles.panel}>
        <WindowPicker
          windows={windows}
          selectedWindow={window}
          onSelect={handleWindowSelect}
          onClose={closePicker}
        />
      </GlassPanel>
    );
  }
  return (
    <GlassPanel style={styles.panel}>
      {timeline.events.length > 0 ? (
        <Scrubber timeline={timeline} player={player} onPinPress={goToEvent} />
      ) : (
        <EmptyTimeline window={window} isFiltered={isFiltered} />
      )}
      <View style={styles.controls}>
        <SettingButton
          text={t(`playback.speeds.${unit}`, { count })}
          label={t(`playback.speedLabels.${unit}`, { count })}
          onPress={player.cycleSpeed}
        />
        <TransportControls timeline={timeline} player={player} onStep={goToEvent} />
        <SettingButton
          text={window === 'since1900' ? t('playback.since1900Short') : windowName}
          label={t('playback.windowLabel', { name: windowName })}
          onPress={openPicker}
        />
      </View>
      <PlaybackNotes timeline={timeline} window={window} isFiltered={isFiltered} />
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
