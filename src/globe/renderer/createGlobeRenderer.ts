import { PerspectiveCamera, Scene } from 'three/webgpu';

import type { QuakeEvent } from '@/domain/quakeEvent';

import type { CameraState } from '../camera/CameraState';
import { getFocalLength, getPointsPerUnit, type ScreenPoint } from '../camera/viewport';
import type { GlobeFrame } from '../globeLayer';
import type { AssetReader, DrawingSurface } from '../globePlatform';
import type { GlobeContent } from '../globeView.types';
import { createGlobeUniforms } from '../shaders/globeUniforms';
import { applyCameraPose } from './applyCameraPose';
import { createLayers } from './createLayers';
import { FrameScheduler } from './FrameScheduler';
import { createThreeRenderer, renderSingleFrame } from './threeRenderer';

export interface GlobeRendererOptions {
  surface: DrawingSurface;
  assetReader: AssetReader;
  cameraState: CameraState;
  pixelRatio: number;
  onDeviceLost: () => void;
}

export interface GlobeRenderer {
  setContent(content: GlobeContent): void;
  requestFrame(): void;
  /** The events drawn within a finger's width of `point`, best match first. */
  pickEvents(point: ScreenPoint): QuakeEvent[];
  /** A new renderer is paused. */
  resume(): void;
  pause(): void;
  dispose(): void;
}

export async function createGlobeRenderer({
  surface,
  assetReader,
  cameraState,
  pixelRatio,
  onDeviceLost,
}: GlobeRendererOptions): Promise<GlobeRenderer> {
  const renderer = await createThreeRenderer(surface, onDeviceLost);
  const scheduler = new FrameScheduler(drawFrame);
  const { requestFrame } = scheduler;
  const uniforms = createGlobeUniforms();
  uniforms.pixelRatio.value = pixelRatio;
  const { layers, pickEvents } = await createLayers({
    renderer,
    uniforms,
    assetReader,
    isMotionReduced: cameraState.isMotionReduced,
    requestFrame,
  });
  const scene = new Scene().add(...layers.map(layer => layer.object));
  const camera = new PerspectiveCamera();
  camera.coordinateSystem = renderer.coordinateSystem;

  function getFrame(): GlobeFrame {
    const { pose, viewport, isMoving } = cameraState;
    applyCameraPose(camera, pose, viewport);
    return {
      camera,
      pose,
      viewport,
      pointsPerUnit: getPointsPerUnit(pose.distanceKm, viewport),
      isCameraMoving: isMoving,
      timeMs: performance.now(),
    };
  }

  function drawFrame(): void {
    cameraState.advanceTo(performance.now());
    if (cameraState.isAnimating) {
      requestFrame();
    }
    const frame = getFrame();
    const { width, height } = frame.viewport;
    const size = uniforms.viewportSize.value;
    if (size.x !== width || size.y !== height) {
      size.set(width, height);
      uniforms.focalLength.value = getFocalLength(frame.viewport);
      renderer.setDrawingBufferSize(width, height, pixelRatio);
    }
    uniforms.pointsPerUnit.value = frame.pointsPerUnit;
    layers.forEach(layer => layer.updateFrame?.(frame));
    renderSingleFrame(renderer, scene, camera);
    surface.presentFrame();
  }

  return {
    requestFrame,
    pause: () => scheduler.pause(),
    resume: () => scheduler.resume(),
    setContent: content => {
      layers.forEach(layer => layer.setContent?.(content));
      requestFrame();
    },
    pickEvents: point => pickEvents(point, getFrame()),
    dispose: () => {
      scheduler.pause();
      layers.forEach(layer => layer.dispose());
      renderer.dispose();
    },
  };
}
