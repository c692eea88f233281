import { PerspectiveCamera } from 'three/webgpu';

import { lerp } from '@/domain/math';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';

import type { CameraState } from '../camera/CameraState';
import { getFocalLength, type ScreenPoint } from '../camera/viewport';
import type { GlobeFrame } from '../globeLayer';
import type { DrawingSurface, GlobePlatform } from '../globePlatform';
import type { GlobeContent, MapPin } from '../globeView.types';
import { createBaseMap } from '../map/createBaseMap';
import { Cutaway } from '../map/Cutaway';
import { Fade } from '../map/Fade';
import { loadTerrain } from '../map/terrain';
import { GlobeUniforms } from '../shaders/globeUniforms';
import { createFrame } from './createFrame';
import { FrameScheduler } from './FrameScheduler';
import { createLayerDefinitions } from './layerDefinitions';
import { LayerStack } from './LayerStack';
import { createThreeRenderer, FrameRenderer } from './threeRenderer';

/** Under the depth and age palettes and a selected boundary, which are paler than the land. */
const DIMMED_IMAGERY_BRIGHTNESS = 0.7;

export interface GlobeRendererOptions extends Pick<GlobePlatform, 'assetReader' | 'logError'> {
  surface: DrawingSurface;
  cameraState: CameraState;
  pixelRatio: number;
  onDeviceLost: () => void;
}

export interface GlobeRenderer {
  setContent(content: GlobeContent): void;
  requestFrame(): void;
  /** The events drawn within a finger's width of `point`, best match first. */
  pickEvents(point: ScreenPoint): QuakeEvent[];
  pickPin(point: ScreenPoint): MapPin | null;
  pickBoundary(point: ScreenPoint): BoundaryPoint | null;
  /** A new renderer is paused. */
  resume(): void;
  pause(): void;
  dispose(): void;
}

export async function createGlobeRenderer({
  surface,
  assetReader,
  logError,
  cameraState,
  pixelRatio,
  onDeviceLost,
}: GlobeRendererOptions): Promise<GlobeRenderer> {
  const renderer = await createThreeRenderer(surface, onDeviceLost);
  const scheduler = new FrameScheduler(drawFrame);
  const { requestFrame } = scheduler;
  const uniforms = new GlobeUniforms();
  uniforms.pixelRatio.value = pixelRatio;
  const { isMotionReduced } = cameraState;
  const context = { renderer, uniforms, assetReader, logError, isMotionReduced, requestFrame };
  const terrain = await loadTerrain(context);
  const cutaway = new Cutaway(context);
  const baseMap = await createBaseMap(context, terrain, cutaway);
  const layerStack = new LayerStack(context, baseMap.surfaceLayer, [
    ...baseMap.closeRangeDefinitions,
    ...createLayerDefinitions(context, terrain, cutaway, baseMap),
  ]);
  const imageryDimming = new Fade(context);
  const camera = new PerspectiveCamera();
  camera.coordinateSystem = renderer.coordinateSystem;
  const frameRenderer = new FrameRenderer(context, camera);
  await frameRenderer.compileShader(baseMap.surfaceLayer.object, layerStack.scene);
  const getFrame = (): GlobeFrame => createFrame(camera, cameraState, performance.now());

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
    uniforms.viewWidthKm.value = frame.viewWidthKm;
    uniforms.terrainScale.value = frame.terrainScale;
    uniforms.patternPointsPerUnit.value = 2 ** (Math.round(2 * Math.log2(frame.pointsPerUnit)) / 2);
    uniforms.imageryBrightness.value = lerp(
      1,
      DIMMED_IMAGERY_BRIGHTNESS,
      imageryDimming.advanceTo(frame.timeMs),
    );
    layerStack.updateFrame(frame);
    frameRenderer.renderFrame(layerStack.scene);
    surface.presentFrame();
  }

  return {
    requestFrame,
    pause: () => {
      scheduler.pause();
      layerStack.layers.forEach(layer => layer.pause?.());
    },
    resume: () => scheduler.resume(),
    setContent: content => {
      const { selectedBoundary, markerColoring } = content;
      imageryDimming.target = selectedBoundary || markerColoring.mode !== 'magnitude' ? 1 : 0;
      layerStack.setContent(content);
      requestFrame();
    },
    pickEvents: point => {
      const frame = getFrame();
      const layers = [...layerStack.layers].reverse();
      return [...new Set(layers.flatMap(layer => layer.pickEvents?.(point, frame) ?? []))];
    },
    pickPin: point =>
      layerStack.layers.map(layer => layer.pickPin?.(point, getFrame())).find(Boolean) ?? null,
    pickBoundary: point =>
      layerStack.layers.map(layer => layer.pickBoundary?.(point, getFrame())).find(Boolean) ?? null,
    dispose: () => {
      scheduler.pause();
      layerStack.dispose();
      frameRenderer.dispose();
    },
  };
}
