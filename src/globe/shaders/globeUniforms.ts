import { uniform } from 'three/tsl';
import { Vector2 } from 'three/webgpu';

/**
 * Shared by every layer, and written by the renderer. None is in three's `renderGroup`: shaders share
 * that buffer only if they read the same uniforms from it, so it holds just the camera's.
 */
export class GlobeUniforms {
  /** In points. */
  readonly viewportSize = uniform(new Vector2(1, 1));
  /** Pixels per point. */
  readonly pixelRatio = uniform(1);
  /** In points. */
  readonly focalLength = uniform(1);
  /** Screen points that one Earth radius spans at the camera's target. */
  readonly pointsPerUnit = uniform(1);
  /** `pointsPerUnit` in half octaves, so that a pattern stays on its ground while zooming. */
  readonly patternPointsPerUnit = uniform(1);
  /** As in `GlobeFrame`. */
  readonly viewWidthKm = uniform(1);
  /** As in `GlobeFrame`. */
  readonly terrainScale = uniform(1);
  /** Multiplies the satellite picture, which is dimmed under overlays that it would obscure. */
  readonly imageryBrightness = uniform(1);
  /** 1 while the land is gray under a shaking map. The shaking layer writes it. */
  readonly landGrayRatio = uniform(0);
}
