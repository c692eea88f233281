import { getTimeScale } from '@/domain/playback/playbackSpeed';
import { countEventsUntil, type Timeline } from '@/domain/playback/timeline';

import type { Formatters } from './formatters';
import { i18n } from './i18n';

const SECONDS_PER_MINUTE = 60;

/** As precise as can be read at the timeline's speeds. */
export function formatPlayheadTime(
  { range }: Timeline,
  playheadUtc: number,
  { formatZonedTime }: Formatters,
): string {
  switch (getTimeScale(range)) {
    case 'years':
      return formatZonedTime(playheadUtc, 'monthYear', 'UTC');
    case 'months':
      return formatZonedTime(playheadUtc, 'date', 'UTC');
    default:
      return i18n.t('playback.utcTime', {
        time: formatZonedTime(playheadUtc, 'dayMonthClock', 'UTC'),
      });
  }
}

export function formatPlayedCount({ events }: Timeline, playheadUtc: number): string {
  return i18n.t('playback.playedCount', {
    played: countEventsUntil(events, playheadUtc),
    count: events.length,
  });
}

/** "28 s in total", or whole minutes from one minute. */
export function formatPlayTime(seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? i18n.t('playback.playTime.seconds', { count: Math.ceil(seconds) })
    : i18n.t('playback.playTime.minutes', { count: Math.round(seconds / SECONDS_PER_MINUTE) });
}
