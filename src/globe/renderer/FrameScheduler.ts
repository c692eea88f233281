import { recordDrawnFrame } from '@/scheduling/timeSlicing';

/** Draws on request, at most once a display frame, and holds no callback while idle or paused. */
export class FrameScheduler {
  private requestId: number | null = null;
  private isFrameNeeded = false;
  private isPaused = true;

  constructor(private readonly drawFrame: () => void) {}

  readonly requestFrame = (): void => {
    this.isFrameNeeded = true;
    this.scheduleCallback();
  };

  resume(): void {
    this.isPaused = false;
    this.requestFrame();
  }

  pause(): void {
    this.isPaused = true;
    if (this.requestId !== null) {
      cancelAnimationFrame(this.requestId);
      this.requestId = null;
    }
  }

  private scheduleCallback(): void {
    if (this.requestId === null && !this.isPaused) {
      this.requestId = requestAnimationFrame(this.handleAnimationFrame);
    }
  }

  private readonly handleAnimationFrame = (): void => {
    this.requestId = null;
    if (this.isFrameNeeded) {
      this.isFrameNeeded = false;
      // Input from the UI thread can arrive just after a display frame begins. One spare callback
      // after each drawn frame lets it be drawn in that frame rather than the next.
      this.scheduleCallback();
      this.drawFrame();
      recordDrawnFrame();
    }
  };
}
