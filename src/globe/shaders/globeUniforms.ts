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
  /** `pointsPerUnit` in half octaves, so that a pattern stays on its ground while zooming. */
  patternPointsPerUnit: UniformNode<'float', number>;
  /** As in `GlobeFrame`. */
  viewWidthKm: UniformNode<'float', number>;
  /** As in `GlobeFrame`. */
  terrainScale: UniformNode<'float', number>;
  /** Multiplies the satellite picture, which is dimmed under overlays that it would obscure. */
  imageryBrightness: UniformNode<'float', number>;
  /** 1 while the land is gray under a shaking map. The shaking layer writes it. */
  landGrayRatio: UniformNode<'float', number>;
}

export function createGlobeUniforms(): GlobeUniforms {
  return {
    viewportSize: uniform(new Vector2(1, 1)).setGroup(renderGroup),
    pixelRatio: uniform(1).setGroup(renderGroup),
    focalLength: uniform(1).setGroup(renderGroup),
    pointsPerUnit: uniform(1).setGroup(renderGroup),
    patternPointsPerUnit: uniform(1).setGroup(renderGroup),
    viewWidthKm: uniform(1).setGroup(renderGroup),
    terrainScale: uniform(1).setGroup(renderGroup),
    imageryBrightness: uniform(1).setGroup(renderGroup),
    landGrayRatio: uniform(0).setGroup(renderGroup),
  };
}
