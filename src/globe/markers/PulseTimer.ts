import { countEventsAfter, getEventReports, type QuakeEvent } from '@/domain/quakeEvent';

import type { GlobeScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';

const PULSE_PERIOD_MS = 1500;
const PULSE_COUNT = 3;

/** Times the few pulses that a recent event gives when it first appears. */
export class PulseTimer {
  private pulsingEvents: QuakeEvent[] = [];
  /** Both reports of each event that has pulsed, since either may become its primary. */
  private readonly pulsedReportIds = new Set<string>();
  private startMs = -Infinity;

  /** Returns the events that pulse. */
  setScene(scene: GlobeScene, timeMs: number): QuakeEvent[] {
    const isRunning = this.getProgress(timeMs) !== null;
    if (!isRunning) {
      this.pulsingEvents.flatMap(getEventReports).forEach(({ id }) => this.pulsedReportIds.add(id));
      // The two agencies answer moments apart; the second must not restart a running pulse.
      this.startMs = timeMs;
    }
    const sinceUtc = getSceneTraits(scene).pulseSinceUtc ?? Infinity;
    this.pulsingEvents = scene.events
      .slice(0, countEventsAfter(scene.events, sinceUtc))
      .filter(event => !getEventReports(event).some(({ id }) => this.pulsedReportIds.has(id)));
    return this.pulsingEvents;
  }

  /** 0 to 1 within the current pulse, or null when nothing pulses. */
  getProgress(timeMs: number): number | null {
    const elapsedPulses = (timeMs - this.startMs) / PULSE_PERIOD_MS;
    return this.pulsingEvents.length > 0 && elapsedPulses < PULSE_COUNT ? elapsedPulses % 1 : null;
  }
}
