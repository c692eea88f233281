import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventCard } from '@/components/globe/EventCard';
import { GlassPanel } from '@/components/ui/GlassPanel';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { usePassingEvent } from '@/hooks/playback/usePassingEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { joinDetails } from '@/i18n/textFormat';
import { radii, sizes } from '@/theme/tokens';

import type { PlaybackProps } from './playbackProps';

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
  const { formatPlaceParts, formatZonedTime } = useFormatters();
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
  return (
    <GlassPanel borderRadius={radii.card} style={styles.caption}>
      <EventCard
        event={event}
        title={formatPlaceParts(event).name}
        detail={joinDetails(player.hasEnded && t('globe.strongest'), time)}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  caption: { width: '100%', maxWidth: sizes.maxPanelWidth, alignSelf: 'center' },
});
