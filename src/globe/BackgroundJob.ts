import type { Steps } from '@/scheduling/steps';
import { runInTimeSlices, yieldToEventLoop } from '@/scheduling/timeSlicing';

import type { LayerContext } from './globeLayer';

/** A layer's work that is too long for a frame. It runs between frames, then requests one. */
export class BackgroundJob {
  isRunning = false;

  constructor(
    /** For error messages. */
    private readonly name: string,
    private readonly context: Pick<LayerContext, 'requestFrame' | 'logError'>,
  ) {}

  async runSteps(steps: Steps): Promise<void> {
    this.isRunning = true;
    try {
      await yieldToEventLoop();
      await runInTimeSlices(steps);
      this.context.requestFrame();
    } catch (error) {
      this.context.logError(`The globe's ${this.name} failed`, error);
    }
    this.isRunning = false;
  }
}
