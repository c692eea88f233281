import {
  ColorManagement,
  LinearSRGBColorSpace,
  WebGPURenderer,
  type Camera,
  type NodeMaterial,
  type Object3D,
  type RenderTarget,
  type Scene,
} from 'three/webgpu';

import { yieldToEventLoop } from '@/scheduling/timeSlicing';

import type { GlobeFrame, GlobeLayer, LayerContext } from '../globeLayer';
import type { DrawingSurface } from '../globePlatform';
import type { OverlayMesh } from '../shaders/overlayMesh';

interface AnimationLoopOwner {
  _animation: { stop(): void };
}

/** A pipeline is specific to the format of its render target, which is null for the screen. */
interface ShaderUse {
  mesh: OverlayMesh;
  scene: Scene;
  renderTarget: RenderTarget | null;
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

function listMeshes(root: Object3D): OverlayMesh[] {
  return root.getObjectsByProperty('isMesh', true) as OverlayMesh[];
}

/**
 * Keeps shader compilation out of the frames: a mesh is drawn once its shader is ready. three
 * generates a shader's code in one call, which takes tens of milliseconds without a JIT, so each
 * shader gets a task of its own. The GPU driver then compiles the code on another thread.
 */
export class FrameRenderer {
  private readonly shaderStates = new Map<NodeMaterial['fragmentNode'], 'compiling' | 'ready'>();
  private preloadQueue: ShaderUse[] = [];
  private isDisposed = false;

  constructor(
    private readonly context: Pick<LayerContext, 'renderer' | 'requestFrame' | 'logError'>,
    private readonly camera: Camera,
  ) {
    const { renderer } = context;
    renderer.setRenderObjectFunction((object, scene, ...rest) => {
      const mesh = object as OverlayMesh;
      const state = this.shaderStates.get(mesh.material.fragmentNode);
      if (state === 'ready') {
        renderer.renderObject(mesh, scene, ...rest);
        mesh.onDrawn?.();
      } else if (state === undefined) {
        this.compileAfterFrame({ mesh, scene, renderTarget: renderer.getRenderTarget() });
      }
    });
  }

  async compileShader({ mesh, scene, renderTarget }: ShaderUse): Promise<void> {
    const { renderer } = this.context;
    const wasVisible = mesh.visible;
    // three skips a hidden mesh. It reads the mesh and the render target before its first await.
    mesh.visible = true;
    renderer.setRenderTarget(renderTarget);
    const compilation = renderer.compileAsync(mesh, this.camera, scene);
    renderer.setRenderTarget(null);
    mesh.visible = wasVisible;
    await compilation;
    this.shaderStates.set(mesh.material.fragmentNode, 'ready');
  }

  /** Queues the shaders of `layer`. One compiles after each frame in which the camera rests. */
  preloadShaders({ object, offscreenPass }: GlobeLayer, scene: Scene): void {
    for (const mesh of listMeshes(object)) {
      this.preloadQueue.push({ mesh, scene, renderTarget: null });
    }
    if (offscreenPass) {
      const { scene: offscreenScene, renderTarget } = offscreenPass;
      for (const mesh of listMeshes(offscreenScene)) {
        this.preloadQueue.push({ mesh, scene: offscreenScene, renderTarget });
      }
    }
  }

  renderFrame(scene: Scene, { isCameraMoving }: Pick<GlobeFrame, 'isCameraMoving'>): void {
    const { renderer } = this.context;
    renderer.render(scene, this.camera);
    // render() starts a permanent requestAnimationFrame loop, which would drain the battery of an
    // idle phone. In three r188 the only public method that stops it is dispose().
    (renderer as unknown as AnimationLoopOwner)._animation.stop();
    // A second compileAsync() of a shader resolves before the first has its pipeline.
    this.preloadQueue = this.preloadQueue.filter(
      ({ mesh }) => !this.shaderStates.has(mesh.material.fragmentNode),
    );
    if (this.preloadQueue.length > 0 && !isCameraMoving) {
      this.compileAfterFrame(this.preloadQueue[0]);
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.context.renderer.dispose();
  }

  private async compileAfterFrame(use: ShaderUse): Promise<void> {
    this.shaderStates.set(use.mesh.material.fragmentNode, 'compiling');
    await yieldToEventLoop();
    if (!this.isDisposed) {
      await this.compileShader(use).then(this.context.requestFrame, error =>
        this.context.logError('A shader of the globe failed to compile', error),
      );
    }
  }
}
