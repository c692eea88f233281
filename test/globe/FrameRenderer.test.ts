import { vec4 } from 'three/tsl';
import { BufferGeometry, Group, PerspectiveCamera, RenderTarget, Scene } from 'three/webgpu';

import type { LayerContext, OffscreenPass } from '@/globe/globeLayer';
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
    compileAsync: jest.fn(async ({ visible }) => visible && compiledTargets.push(renderTarget)),
    getRenderTarget: () => renderTarget,
    setRenderTarget: (target: RenderTarget | null) => (renderTarget = target),
    dispose: () => {},
    _animation: { stop: () => {} },
  };
  const context = { renderer, requestFrame: jest.fn(), logError: jest.fn() };
  const frameRenderer = new FrameRenderer(context as unknown as LayerContext, camera);
  const renderFrame = ({ isCameraMoving = false } = {}) =>
    frameRenderer.renderFrame(scene, { isCameraMoving });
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

describe('preloadShaders', () => {
  function preloadMeshes(meshes: OverlayMesh[], offscreenPass?: OffscreenPass) {
    const setup = createFrameRenderer([]);
    const layer = { object: new Group().add(...meshes), offscreenPass, dispose: () => {} };
    setup.frameRenderer.preloadShaders(layer, new Scene());
    return setup;
  }

  it('compiles one shader after each frame', async () => {
    const { renderFrame, renderer } = preloadMeshes([createMesh(), createMesh()]);

    renderFrame();
    await jest.runAllTimersAsync();

    expect(renderer.compileAsync).toHaveBeenCalledTimes(1);
  });

  it('skips a shader that a frame has started to compile', async () => {
    const mesh = createMesh();
    const { frameRenderer, renderFrame, renderer } = createFrameRenderer([mesh]);
    frameRenderer.preloadShaders({ object: mesh, dispose: () => {} }, new Scene());

    renderFrame();
    await jest.runAllTimersAsync();

    expect(renderer.compileAsync).toHaveBeenCalledTimes(1);
  });

  it('compiles nothing while the camera moves', async () => {
    const { renderFrame, renderer } = preloadMeshes([createMesh()]);

    renderFrame({ isCameraMoving: true });
    await jest.runAllTimersAsync();

    expect(renderer.compileAsync).not.toHaveBeenCalled();
  });

  it('compiles a hidden mesh and leaves it hidden', async () => {
    const mesh = Object.assign(createMesh(), { visible: false });
    const { renderFrame, compiledTargets } = preloadMeshes([mesh]);

    renderFrame();
    await jest.runAllTimersAsync();

    expect([compiledTargets, mesh.visible]).toEqual([[null], false]);
  });

  it('compiles an offscreen pass for its own render target', async () => {
    const pass = { scene: new Scene().add(createMesh()), renderTarget: new RenderTarget() };
    const { renderFrame, requestFrame, compiledTargets } = preloadMeshes([createMesh()], pass);
    requestFrame.mockImplementation(renderFrame);

    renderFrame();
    await jest.runAllTimersAsync();

    expect(compiledTargets).toEqual([null, pass.renderTarget]);
  });
});
