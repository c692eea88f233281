import type { CameraPose, GlobeInsets } from '../globeView.types';
import { easeOut, type CameraAnimation } from './cameraAnimations';
import { constrainPose, INITIAL_POSE } from './cameraPose';
import { getEarthFitDistanceKm } from './fitDistance';
import { interpolateInsets, NO_INSETS, type Viewport, type ViewSize } from './viewport';

const FRAME_DURATION_MS = 16;
const INSETS_DURATION_MS = 380;

/** Gives the camera distance, in kilometres, that frames something in `viewport`. */
export type DistanceFit = (viewport: Viewport) => number;

interface Timing {
  durationMs: number;
  /** Set by the first frame, so that a slow render or a covered view skips none of the motion. */
  startMs?: number;
}

function advanceTiming(timing: Timing, timeMs: number): number {
  timing.startMs ??= timeMs - FRAME_DURATION_MS;
  return Math.min(1, (timeMs - timing.startMs) / timing.durationMs);
}

/** The camera's pose and viewport over time. It outlives the renderer, which advances it. */
export class CameraState {
  pose = INITIAL_POSE;
  viewport: Viewport = { width: 1, height: 1, insets: NO_INSETS };
  /** While set, the distance follows the viewport. */
  distanceFit: DistanceFit | null = getEarthFitDistanceKm;
  isMotionReduced = false;
  /** Set while there is a renderer. Without one, every animation completes at once. */
  requestFrame: (() => void) | null = null;
  onIdle: ((pose: CameraPose) => void) | null = null;
  readonly distanceListeners = new Set<(distanceKm: number) => void>();

  private animation: (CameraAnimation & Timing) | null = null;
  private insetsAnimation: ({ from: GlobeInsets } & Timing) | null = null;
  private finalInsets = NO_INSETS;
  private isGestureActive = false;
  private lastIdlePose: CameraPose | null = null;
  private lastDistanceKm = this.pose.distanceKm;

  get isMoving(): boolean {
    return this.isGestureActive || this.isAnimating;
  }

  get isAnimating(): boolean {
    return this.animation !== null || this.insetsAnimation !== null;
  }

  /** The pose that the camera has or is animating to. */
  get finalPose(): CameraPose {
    return this.animation?.getPose(1) ?? this.pose;
  }

  /** The viewport that the camera has or is animating to. */
  get finalViewport(): Viewport {
    return { ...this.viewport, insets: this.finalInsets };
  }

  setSize({ width, height }: ViewSize): void {
    this.viewport = { ...this.viewport, width, height };
    this.pose = this.applyDistanceFit(this.pose);
    this.handleChange();
  }

  setInsets(insets: GlobeInsets): void {
    this.finalInsets = insets;
    this.insetsAnimation = { from: this.viewport.insets, durationMs: INSETS_DURATION_MS };
    this.handleChange();
  }

  setPose(pose: CameraPose): void {
    this.animation = null;
    this.pose = pose;
    this.handleChange();
  }

  startAnimation(animation: CameraAnimation): void {
    this.animation = { ...animation };
    this.handleChange();
  }

  /** Stops any animation where it is. */
  beginGesture(): void {
    if (this.applyDistanceFit(this.pose) !== this.pose) {
      this.distanceFit = null;
    }
    this.animation = null;
    this.isGestureActive = true;
  }

  endGesture(): void {
    this.isGestureActive = false;
    this.handleChange();
  }

  /** Returns `pose` itself when its distance needs no change. */
  applyDistanceFit(pose: CameraPose, viewport = this.viewport): CameraPose {
    if (!this.distanceFit) {
      return pose;
    }
    const fittedPose = constrainPose({ ...pose, distanceKm: this.distanceFit(viewport) });
    return fittedPose.distanceKm === pose.distanceKm ? pose : fittedPose;
  }

  advanceTo(timeMs: number): void {
    this.advanceAnimations(timing => advanceTiming(timing, timeMs));
  }

  private advanceAnimations(getProgress: (timing: Timing) => number): void {
    const { insetsAnimation, animation } = this;
    if (insetsAnimation) {
      const progress = getProgress(insetsAnimation);
      const insets = interpolateInsets(insetsAnimation.from, this.finalInsets, easeOut(progress));
      this.viewport = { ...this.viewport, insets };
      this.insetsAnimation = progress < 1 ? insetsAnimation : null;
    }
    if (animation) {
      const progress = getProgress(animation);
      this.pose = animation.getPose(progress);
      this.animation = progress < 1 ? animation : null;
    } else {
      this.pose = this.applyDistanceFit(this.pose);
    }
    if (this.pose.distanceKm !== this.lastDistanceKm) {
      this.lastDistanceKm = this.pose.distanceKm;
      this.distanceListeners.forEach(listener => listener(this.lastDistanceKm));
    }
    if (!this.isMoving && this.pose !== this.lastIdlePose) {
      this.lastIdlePose = this.pose;
      this.onIdle?.(this.pose);
    }
  }

  private handleChange(): void {
    if (this.isMotionReduced || !this.requestFrame) {
      this.advanceAnimations(() => 1);
    }
    this.requestFrame?.();
  }
}
