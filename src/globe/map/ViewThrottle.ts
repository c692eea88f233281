import type { GlobeFrame } from '../globeLayer';

/** On a slow GPU the interval passes within a frame or two, so frames are counted as well. */
const MIN_SKIPPED_FRAME_COUNT = 9;

/** Limits work that depends on the view to once per interval while the camera moves. */
export class ViewThrottle {
  private acceptedFrame: GlobeFrame | null = null;
  private skippedFrameCount = 0;

  constructor(
    private readonly intervalMs: number,
    private readonly requestFrame: () => void,
  ) {}

  /** Makes the next frame due, whether or not the view has changed. */
  resetInterval(): void {
    this.acceptedFrame = null;
  }

  /** True when the work is due in `frame`. The view at which the camera stops is always due. */
  acceptFrame(frame: GlobeFrame): boolean {
    const previous = this.acceptedFrame;
    const hasStopped = previous?.isCameraMoving && !frame.isCameraMoving;
    if (previous?.pose === frame.pose && previous.viewport === frame.viewport && !hasStopped) {
      return false;
    }
    if (previous && frame.isCameraMoving && this.isThrottled(frame.timeMs - previous.timeMs)) {
      this.skippedFrameCount += 1;
      // A finger that rests on the screen causes no further frame by itself.
      this.requestFrame();
      return false;
    }
    this.acceptedFrame = frame;
    this.skippedFrameCount = 0;
    return true;
  }

  private isThrottled(elapsedMs: number): boolean {
    return elapsedMs < this.intervalMs || this.skippedFrameCount < MIN_SKIPPED_FRAME_COUNT;
  }
}
