import type { Timeline } from '@/domain/playback/timeline';
import type { Player } from '@/hooks/playback/usePlayer';

export interface PlaybackProps {
  timeline: Timeline;
  player: Player;
}
