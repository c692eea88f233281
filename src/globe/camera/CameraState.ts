import type { CameraPose, GlobeInsets } from '../globeView.types';
import { easeOut, type CameraAnimation } from './cameraAnimations';
import { constrainPose, INITIAL_POSE } from './cameraPose';
import { getEarthFitDistanceKm } from './fitDistance';
import { interpolateInsets, type Viewport, type ViewSize } from './viewport';

const INSETS_DURATION_MS = 380;
const NO_INSETS: GlobeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Gives the camera distance, in kilometres, that frames something in `viewport`. */
export type DistanceFit = (viewport: Viewport) => number;

function getProgress(startMs: number, durationMs: number, nowMs: number): number {
  return Math.min(1, (nowMs - startMs) / durationMs);
}

/** The camera's pose and viewport over time. It outlives the renderer, which advances it. */
export class CameraState {
  pose = INITIAL_POSE;
  viewport: Viewport = { width: 1, height: 1, insets: NO_INSETS };
  /** The insets that `viewport` has or is animating to. */
  finalInsets = NO_INSETS;
  /** While set, the distance follows the viewport. */
  distanceFit: DistanceFit | null = getEarthFitDistanceKm;
  isMotionReduced = false;
  /** Set while a renderer draws. Without one, every animation completes at once. */
  requestFrame: (() => void) | null = null;
  onIdle: ((pose: CameraPose) => void) | null = null;

  private animation: (CameraAnimation & { startMs: number }) | null = null;
  private insetsAnimation: { from: GlobeInsets; startMs: number } | null = null;
  private isGestureActive = false;
  private lastIdlePose: CameraPose | null = null;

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

  setSize({ width, height }: ViewSize): void {
    this.viewport = { ...this.viewport, width, height };
    this.pose = this.applyDistanceFit(this.pose);
    this.handleChange();
  }

  setInsets(insets: GlobeInsets): void {
    this.finalInsets = insets;
    this.insetsAnimation = { from: this.viewport.insets, startMs: performance.now() };
    this.handleChange();
  }

  setPose(pose: CameraPose): void {
    this.animation = null;
    this.pose = pose;
    this.handleChange();
  }

  startAnimation(animation: CameraAnimation): void {
    this.animation = { ...animation, startMs: performance.now() };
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
  applyDistanceFit(pose: CameraPose): CameraPose {
    if (!this.distanceFit) {
      return pose;
    }
    const fittedPose = constrainPose({ ...pose, distanceKm: this.distanceFit(this.viewport) });
    return fittedPose.distanceKm === pose.distanceKm ? pose : fittedPose;
  }

  advanceTo(nowMs: number): void {
    this.advanceInsets(nowMs);
    this.advancePose(nowMs);
    if (!this.isMoving && this.pose !== this.lastIdlePose) {
      this.lastIdlePose = this.pose;
      this.onIdle?.(this.pose);
    }
  }

  private advanceInsets(nowMs: number): void {
    if (!this.insetsAnimation) {
      return;
    }
    const { from, startMs } = this.insetsAnimation;
    const progress = getProgress(startMs, INSETS_DURATION_MS, nowMs);
    const insets = interpolateInsets(from, this.finalInsets, easeOut(progress));
    this.viewport = { ...this.viewport, insets };
    if (progress === 1) {
      this.insetsAnimation = null;
    }
  }

  private advancePose(nowMs: number): void {
    if (!this.animation) {
      this.pose = this.applyDistanceFit(this.pose);
      return;
    }
    const progress = getProgress(this.animation.startMs, this.animation.durationMs, nowMs);
    this.pose = this.animation.getPose(progress);
    if (progress === 1) {
      this.animation = null;
    }
  }

  private handleChange(): void {
    if (this.isMotionReduced || !this.requestFrame) {
      this.advanceTo(Infinity);
    }
    this.requestFrame?.();
  }
}
