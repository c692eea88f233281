import type { GlobeFrame } from '../globeLayer';

/** Limits work that depends on the view to once per interval while the camera moves. */
export class ViewThrottle {
  private acceptedFrame: GlobeFrame | null = null;

  constructor(
    private readonly intervalMs: number,
    private readonly requestFrame: () => void,
  ) {}

  /** Makes the next frame due, whether or not the view has changed. */
  invalidate(): void {
    this.acceptedFrame = null;
  }

  /** True when the work is due in `frame`. The view at which the camera stops is always due. */
  acceptFrame(frame: GlobeFrame): boolean {
    const previous = this.acceptedFrame;
    if (previous?.pose === frame.pose && previous.viewport === frame.viewport) {
      return false;
    }
    if (previous && frame.isCameraMoving && frame.timeMs - previous.timeMs < this.intervalMs) {
      // A finger that rests on the screen causes no further frame by itself.
      this.requestFrame();
      return false;
    }
    this.acceptedFrame = frame;
    return true;
  }
}
