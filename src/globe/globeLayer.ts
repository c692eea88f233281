import type { Object3D, PerspectiveCamera, WebGPURenderer } from 'three/webgpu';

import type { Viewport } from './camera/viewport';
import type { AssetReader } from './globePlatform';
import type { CameraPose, GlobeContent } from './globeView.types';
import type { GlobeUniforms } from './shaders/globeUniforms';

/** `renderOrder` of each mesh, back to front. */
export const RENDER_ORDER = {
  surface: 10,
  lines: 20,
  labels: 30,
  depthSection: 40,
  rings: 50,
  markers: 60,
  user: 70,
  solidMarkers: 80,
} as const;

export interface LayerContext {
  renderer: WebGPURenderer;
  uniforms: GlobeUniforms;
  assetReader: AssetReader;
  isMotionReduced: boolean;
  /** Schedules one frame. A layer that animates calls it again from `updateFrame`. */
  requestFrame(): void;
}

export interface GlobeFrame {
  /** Its matrices are already updated for this frame. */
  camera: PerspectiveCamera;
  /** The same object until the camera moves. */
  pose: CameraPose;
  /** The same object until the size or the insets change. */
  viewport: Viewport;
  /** Screen points that one Earth radius spans at the camera's target. */
  pointsPerUnit: number;
  /** False in the last frame of every gesture and animation. */
  isCameraMoving: boolean;
  /** Monotonic, from `performance.now()`. */
  timeMs: number;
}

/** One part of the scene. Layers are created again, with a new renderer, after a device loss. */
export interface GlobeLayer {
  object: Object3D;
  /** Called before the first frame and whenever a field changes; a frame follows. */
  setContent?(content: GlobeContent): void;
  /** Called before each frame is drawn. */
  updateFrame?(frame: GlobeFrame): void;
  dispose(): void;
}
