import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { findCaptionIndex, selectCaptionedEvents } from '@/domain/playback/largeEvents';
import type { Timeline } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { joinDetails } from '@/i18n/textFormat';
import { radii, sizes } from '@/theme/tokens';

import { MagnitudeBadge } from '../events/MagnitudeBadge';
import { PanelCard } from '../globe/PanelCard';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import type { PlaybackProps, Player } from './usePlayer';

const CAPTION_SECONDS = 2.5;

/** The large event that the playhead has just passed. It changes in the frame that passes it. */
function usePassingEvent(
  { largeEvents }: Timeline,
  { playheadUtc, speed }: Player,
): QuakeEvent | null {
  const captionDurationMs = CAPTION_SECONDS * speed.timelineMsPerSecond;
  const events = useMemo(
    () => selectCaptionedEvents(largeEvents, captionDurationMs),
    [largeEvents, captionDurationMs],
  );
  // Only the times are copied to the UI thread.
  const eventTimesUtc = useMemo(() => events.map(event => event.timeUtc), [events]);
  const [passingEvent, setPassingEvent] = useState<QuakeEvent | null>(null);
  const selectEvent = useCallback(
    (index: number) => setPassingEvent(events[index] ?? null),
    [events],
  );

  useAnimatedReaction(
    () => findCaptionIndex(eventTimesUtc, playheadUtc.get(), captionDurationMs),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(selectEvent, index);
      }
    },
  );

  return passingEvent;
}

interface PlaybackCaptionProps extends PlaybackProps {
  steppedEvent: QuakeEvent | null;
}

/** Names the event that was stepped to, the strongest at the end, or a large one as it passes. */
export function PlaybackCaption({
  timeline,
  player,
  steppedEvent,
}: PlaybackCaptionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMagnitudeLabel, formatPlaceParts, formatZonedTime } = useFormatters();
  const openEvent = useOpenEvent();
  const playHaptic = useHaptics();
  const passingEvent = usePassingEvent(timeline, player);

  const handleEventPass = useEffectEvent(() => playHaptic(player.isPlaying ? 'impact' : 'tick'));
  useEffect(() => {
    if (passingEvent) {
      handleEventPass();
    }
  }, [passingEvent]);

  const event = player.hasEnded ? timeline.largeEvents.at(0) : (steppedEvent ?? passingEvent);
  if (!event) {
    return null;
  }
  const time = t('playback.utcTime', { time: formatZonedTime(event.timeUtc, 'dateClock', 'UTC') });
  const title = formatPlaceParts(event).name;
  const detail = joinDetails(player.hasEnded && t('globe.strongest'), time);
  return (
    <GlassPanel borderRadius={radii.card} style={styles.caption}>
      <ScalePressable
        aria-label={joinDetails(formatMagnitudeLabel(event.magnitude), title, detail)}
        onPress={() => openEvent(event.id)}
      >
        <PanelCard
          leading={<MagnitudeBadge magnitude={event.magnitude} />}
          title={title}
          detail={detail}
          trailing={<Icon name="chevron-right" size={18} color="secondaryText" />}
        />
      </ScalePressable>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  caption: { width: '100%', maxWidth: sizes.maxPanelWidth, alignSelf: 'center' },
});
