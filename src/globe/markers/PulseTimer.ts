import type { GlobeScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';

const PULSE_PERIOD_MS = 1500;
const PULSE_COUNT = 3;

/** Times the few pulses that recent events give after each refresh. */
export class PulseTimer {
  /** Events from this time on pulse. */
  sinceUtc = 0;
  private startMs = -Infinity;

  setScene(scene: GlobeScene, nowMs: number): void {
    const sinceUtc = getSceneTraits(scene).pulseSinceUtc;
    const latestUtc = scene.events[0]?.timeUtc ?? -Infinity;
    if (sinceUtc === null || latestUtc < sinceUtc) {
      this.startMs = -Infinity;
      return;
    }
    // The two agencies answer moments apart; the second must not restart a pulse.
    if (sinceUtc !== this.sinceUtc && this.getProgress(nowMs) === null) {
      this.startMs = nowMs;
    }
    this.sinceUtc = sinceUtc;
  }

  /** 0 to 1 within the current pulse, or null when nothing pulses. */
  getProgress(nowMs: number): number | null {
    const elapsedPulses = (nowMs - this.startMs) / PULSE_PERIOD_MS;
    return elapsedPulses < PULSE_COUNT ? elapsedPulses % 1 : null;
  }
}
