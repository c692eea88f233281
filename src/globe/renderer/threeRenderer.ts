import {
  ColorManagement,
  LinearSRGBColorSpace,
  WebGPURenderer,
  type Camera,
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

export function renderSingleFrame(renderer: WebGPURenderer, scene: Scene, camera: Camera): void {
  renderer.render(scene, camera);
  // render() starts a permanent requestAnimationFrame loop, which would drain the battery of an
  // idle phone. In three r188 the only public method that stops it is dispose().
  (renderer as unknown as AnimationLoopOwner)._animation.stop();
}
