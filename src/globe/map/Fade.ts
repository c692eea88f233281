import { clamp } from '@/domain/math';

import type { LayerContext } from '../globeLayer';

const DURATION_MS = 220;

/** A value from 0 to 1 that moves towards `target` frame by frame. */
export class Fade {
  value = 0;
  target: 0 | 1 = 0;
  private previousTimeMs: number | null = null;

  constructor(private readonly context: Pick<LayerContext, 'isMotionReduced' | 'requestFrame'>) {}

  get isSettled(): boolean {
    return this.value === this.target;
  }

  /** Returns the value at `timeMs`, and requests another frame until it has settled. */
  advanceTo(timeMs: number): number {
    const elapsedMs = timeMs - (this.previousTimeMs ?? timeMs);
    const maxStep = this.context.isMotionReduced ? 1 : elapsedMs / DURATION_MS;
    this.value = clamp(this.target, this.value - maxStep, this.value + maxStep);
    if (this.isSettled) {
      this.previousTimeMs = null;
    } else {
      this.previousTimeMs = timeMs;
      this.context.requestFrame();
    }
    return this.value;
  }
}
