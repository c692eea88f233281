import { vec4 } from 'three/tsl';
import { BufferGeometry, PerspectiveCamera, RenderTarget, Scene } from 'three/webgpu';

import type { LayerContext } from '@/globe/globeLayer';
import { FrameRenderer } from '@/globe/renderer/threeRenderer';
import { createOverlayMesh, type OverlayMesh } from '@/globe/shaders/overlayMesh';

function createMesh(fragmentNode = vec4(1)) {
  return createOverlayMesh(new BufferGeometry(), { vertexNode: vec4(0), fragmentNode }, 0);
}

function createFrameRenderer(meshes: OverlayMesh[]) {
  const camera = new PerspectiveCamera();
  const scene = new Scene();
  const compiledTargets: (RenderTarget | null)[] = [];
  let renderTarget: RenderTarget | null = null;
  let visitMesh: (...parameters: unknown[]) => void;
  const renderer = {
    setRenderObjectFunction: (callback: typeof visitMesh) => (visitMesh = callback),
    render: () => meshes.forEach(mesh => visitMesh(mesh, scene, camera)),
    renderObject: jest.fn(),
    compileAsync: jest.fn(async () => compiledTargets.push(renderTarget)),
    getRenderTarget: () => renderTarget,
    setRenderTarget: (target: RenderTarget | null) => (renderTarget = target),
    dispose: () => {},
    _animation: { stop: () => {} },
  };
  const context = { renderer, requestFrame: jest.fn(), logError: jest.fn() };
  const frameRenderer = new FrameRenderer(context as unknown as LayerContext, camera);
  const renderFrame = () => frameRenderer.renderFrame(scene);
  return { ...context, frameRenderer, renderFrame, compiledTargets };
}

beforeEach(() => jest.useFakeTimers());

it('neither compiles nor draws a new shader within a frame', () => {
  const { renderFrame, renderer } = createFrameRenderer([createMesh()]);

  renderFrame();

  expect(renderer.compileAsync).not.toHaveBeenCalled();
  expect(renderer.renderObject).not.toHaveBeenCalled();
});

it('requests a frame that draws the mesh once its shader has compiled', async () => {
  const { renderFrame, renderer, requestFrame } = createFrameRenderer([createMesh()]);
  requestFrame.mockImplementation(renderFrame);

  renderFrame();
  await jest.runAllTimersAsync();

  expect(renderer.renderObject).toHaveBeenCalledTimes(1);
});

it('compiles a shader that two meshes share once', async () => {
  const fragmentNode = vec4(1);
  const { renderFrame, renderer } = createFrameRenderer([
    createMesh(fragmentNode),
    createMesh(fragmentNode),
  ]);

  renderFrame();
  await jest.runAllTimersAsync();

  expect(renderer.compileAsync).toHaveBeenCalledTimes(1);
});

it('compiles for the render target of the frame that needed the shader', async () => {
  const { renderFrame, renderer, compiledTargets } = createFrameRenderer([createMesh()]);
  const renderTarget = new RenderTarget();

  renderer.setRenderTarget(renderTarget);
  renderFrame();
  renderer.setRenderTarget(null);
  await jest.runAllTimersAsync();

  expect(compiledTargets).toEqual([renderTarget]);
  expect(renderer.getRenderTarget()).toBeNull();
});

it('logs a shader that fails to compile', async () => {
  const { renderFrame, renderer, logError } = createFrameRenderer([createMesh()]);
  const error = new Error('Compilation failed');
  renderer.compileAsync.mockRejectedValue(error);

  renderFrame();
  await jest.runAllTimersAsync();

  expect(logError).toHaveBeenCalledWith(expect.any(String), error);
});

it('compiles nothing after it was disposed', async () => {
  const { frameRenderer, renderFrame, renderer } = createFrameRenderer([createMesh()]);

  renderFrame();
  frameRenderer.dispose();
  await jest.runAllTimersAsync();

  expect(renderer.compileAsync).not.toHaveBeenCalled();
});

it('reports a mesh as drawn only in a frame that follows its compilation', async () => {
  const mesh = Object.assign(createMesh(), { onDrawn: jest.fn() });
  const { renderFrame } = createFrameRenderer([mesh]);
  renderFrame();
  await jest.runAllTimersAsync();

  renderFrame();

  expect(mesh.onDrawn).toHaveBeenCalledTimes(1);
});
