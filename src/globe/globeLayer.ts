import type { Object3D, PerspectiveCamera, WebGPURenderer } from 'three/webgpu';

import type { QuakeEvent } from '@/domain/quakeEvent';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';

import type { ScreenPoint, Viewport } from './camera/viewport';
import type { GlobePlatform } from './globePlatform';
import type { CameraPose, GlobeContent, MapPin } from './globeView.types';
import type { GlobeUniforms } from './shaders/globeUniforms';

/** `renderOrder` of each mesh, back to front. */
export const RENDER_ORDER = {
  surface: 10,
  /** Above the ground, and below the vector map's strokes. */
  shaking: 11.5,
  lines: 20,
  rupture: 25,
  radiusCircle: 28,
  arrows: 30,
  depthSection: 40,
  rings: 50,
  markers: 60,
  labels: 64,
  intensityNumerals: 65,
  pins: 66,
  solidMarkers: 70,
  user: 80,
} as const;

/** Between these view widths, the terrain fades into the flat vector map. */
export const TERRAIN_FADE_WIDTHS_KM = [500, 900] as const;

/** Between these view widths, lines become bands and collapsed markers grow. */
export const CLOSE_RANGE_WIDTHS_KM = [280, 320] as const;

export interface LayerContext extends Pick<GlobePlatform, 'assetReader' | 'logError'> {
  renderer: WebGPURenderer;
  uniforms: GlobeUniforms;
  isMotionReduced: boolean;
  /** Schedules one frame. A layer that animates calls it again from `updateFrame`. */
  requestFrame(): void;
}

export interface GlobeFrame {
  /** Its position and matrices are those of this frame. Its `quaternion` is not set. */
  camera: PerspectiveCamera;
  /** The same object until the camera moves. */
  pose: CameraPose;
  /** The same object until the size or the insets change. */
  viewport: Viewport;
  /** Screen points that one Earth radius spans at the camera's target. */
  pointsPerUnit: number;
  /** The ground that the view's shorter side spans at the camera's target. */
  viewWidthKm: number;
  /** Multiplies terrain heights: 1 on the satellite picture, and 0 on the flat vector map. */
  terrainScale: number;
  /** False in the last frame of every gesture and animation. */
  isCameraMoving: boolean;
  /** Monotonic, from `performance.now()`. */
  timeMs: number;
}

export function isCloseRange({ viewWidthKm }: GlobeFrame): boolean {
  return viewWidthKm < (CLOSE_RANGE_WIDTHS_KM[0] + CLOSE_RANGE_WIDTHS_KM[1]) / 2;
}

/** One part of the scene. Layers are created again, with a new renderer, after a device loss. */
export interface GlobeLayer {
  object: Object3D;
  /** Called before the first frame and whenever a field changes; a frame follows. */
  setContent?(content: GlobeContent): void;
  /** Called before each frame is drawn. */
  updateFrame?(frame: GlobeFrame): void;
  /** The events that the layer draws near `point`, best match first. A later layer's come first. */
  pickEvents?(point: ScreenPoint, frame: GlobeFrame): QuakeEvent[];
  pickPin?(point: ScreenPoint, frame: GlobeFrame): MapPin | null;
  pickBoundary?(point: ScreenPoint, frame: GlobeFrame): BoundaryPoint | null;
  /** Called when the view is covered or the app is in the background. Stops any loading. */
  pause?(): void;
  dispose(): void;
}

export interface LayerDefinition {
  /** For error messages. */
  name: string;
  /** Called in each frame until it first returns true. The layer is then created, and kept. */
  isNeeded(content: GlobeContent, frame: GlobeFrame): boolean;
  createLayer(): GlobeLayer | Promise<GlobeLayer>;
}
