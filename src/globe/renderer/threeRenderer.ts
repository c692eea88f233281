import {
  ColorManagement,
  LinearSRGBColorSpace,
  WebGPURenderer,
  type Camera,
  type NodeMaterial,
  type Scene,
} from 'three/webgpu';

import { yieldToEventLoop } from '@/scheduling/timeSlicing';

import type { LayerContext } from '../globeLayer';
import type { DrawingSurface } from '../globePlatform';
import type { OverlayMesh } from '../shaders/overlayMesh';

interface AnimationLoopOwner {
  _animation: { stop(): void };
}

export async function createThreeRenderer(
  surface: DrawingSurface,
  onDeviceLost: () => void,
): Promise<WebGPURenderer> {
  // Shaders work on sRGB values throughout. Converting the output would add a full-screen pass.
  ColorManagement.enabled = false;
  const renderer = new WebGPURenderer({
    ...surface.rendererParameters,
    alpha: false,
    depth: false,
  });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.lighting.enabled = false;
  renderer.onDeviceLost = onDeviceLost;
  await renderer.init();
  return renderer;
}

/**
 * Keeps shader compilation out of the frames: a mesh is drawn once its shader is ready. three
 * generates a shader's code in one call, which takes tens of milliseconds without a JIT, so each
 * shader gets a task of its own. The GPU driver then compiles the code on another thread.
 */
export class FrameRenderer {
  private readonly shaderStates = new Map<NodeMaterial['fragmentNode'], 'compiling' | 'ready'>();
  private isDisposed = false;

  constructor(
    private readonly context: Pick<LayerContext, 'renderer' | 'requestFrame' | 'logError'>,
    private readonly camera: Camera,
  ) {
    const { renderer, requestFrame, logError } = context;
    renderer.setRenderObjectFunction((object, scene, ...rest) => {
      const mesh = object as OverlayMesh;
      const state = this.shaderStates.get(mesh.material.fragmentNode);
      if (state === 'ready') {
        renderer.renderObject(mesh, scene, ...rest);
        mesh.onDrawn?.();
      } else if (state === undefined) {
        this.compileAfterFrame(mesh, scene).then(requestFrame, error =>
          logError('A shader of the globe failed to compile', error),
        );
      }
    });
  }

  async compileShader(mesh: OverlayMesh, scene: Scene): Promise<void> {
    await this.context.renderer.compileAsync(mesh, this.camera, scene);
    this.shaderStates.set(mesh.material.fragmentNode, 'ready');
  }

  renderFrame(scene: Scene): void {
    const { renderer } = this.context;
    renderer.render(scene, this.camera);
    // render() starts a permanent requestAnimationFrame loop, which would drain the battery of an
    // idle phone. In three r188 the only public method that stops it is dispose().
    (renderer as unknown as AnimationLoopOwner)._animation.stop();
  }

  dispose(): void {
    this.isDisposed = true;
    this.context.renderer.dispose();
  }

  private async compileAfterFrame(mesh: OverlayMesh, scene: Scene): Promise<void> {
    const { renderer } = this.context;
    // A pipeline is specific to the format of its render target.
    const renderTarget = renderer.getRenderTarget();
    this.shaderStates.set(mesh.material.fragmentNode, 'compiling');
    await yieldToEventLoop();
    if (!this.isDisposed) {
      renderer.setRenderTarget(renderTarget);
      const compilation = this.compileShader(mesh, scene);
      renderer.setRenderTarget(null);
      await compilation;
    }
  }
}
