import { renderGroup, uniform } from 'three/tsl';
import { Vector2, type UniformNode } from 'three/webgpu';

/** Shared by every layer, and written by the renderer. */
export interface GlobeUniforms {
  /** In points. */
  viewportSize: UniformNode<'vec2', Vector2>;
  /** Pixels per point. */
  pixelRatio: UniformNode<'float', number>;
  /** In points. */
  focalLength: UniformNode<'float', number>;
  /** Screen points that one Earth radius spans at the camera's target. */
  pointsPerUnit: UniformNode<'float', number>;
}

export function createGlobeUniforms(): GlobeUniforms {
  return {
    viewportSize: uniform(new Vector2(1, 1)).setGroup(renderGroup),
    pixelRatio: uniform(1).setGroup(renderGroup),
    focalLength: uniform(1).setGroup(renderGroup),
    pointsPerUnit: uniform(1).setGroup(renderGroup),
  };
}
