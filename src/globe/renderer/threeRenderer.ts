import {
  ColorManagement,
  LinearSRGBColorSpace,
  WebGPURenderer,
  type Camera,
  type NodeMaterial,
  type Scene,
} from 'three/webgpu';

import type { DrawingSurface } from '../globePlatform';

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
  renderer.onDeviceLost = onDeviceLost;
  await renderer.init();
  return renderer;
}

/**
 * Returns a function that renders one frame. three builds a shader when it first draws with it,
 * which takes tens of milliseconds without a JIT, so a second new shader waits for the next frame.
 */
export function createFrameRenderer(
  renderer: WebGPURenderer,
  requestFrame: () => void,
): (scene: Scene, camera: Camera) => void {
  const builtShaders = new Set<NodeMaterial['fragmentNode']>();
  let maxShaderCount = 0;

  renderer.setRenderObjectFunction((object, scene, camera, geometry, material, ...rest) => {
    const shader = (material as NodeMaterial).fragmentNode;
    if (builtShaders.size < maxShaderCount || builtShaders.has(shader)) {
      builtShaders.add(shader);
      renderer.renderObject(object, scene, camera, geometry, material, ...rest);
    } else {
      requestFrame();
    }
  });

  return (scene, camera) => {
    maxShaderCount = builtShaders.size + 1;
    renderer.render(scene, camera);
    // render() starts a permanent requestAnimationFrame loop, which would drain the battery of an
    // idle phone. In three r188 the only public method that stops it is dispose().
    (renderer as unknown as AnimationLoopOwner)._animation.stop();
  };
}
