import { useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findCaptionIndex, selectCaptionedEvents } from '@/domain/playback/largeEvents';
import type { Timeline } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';

import type { Player } from './usePlayer';

const CAPTION_SECONDS = 2.5;

/** The large event that the playhead has just passed. It changes in the frame that passes it. */
export function usePassingEvent(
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
