import { float, ivec2, renderGroup, texture, textureLoad, uniform, vec2 } from 'three/tsl';
import {
  DataTexture,
  RedFormat,
  RenderTarget,
  type Node,
  type Scene,
  type WebGPURenderer,
} from 'three/webgpu';

import type { GlobeFrame } from '../../globeLayer';
import { MAX_MAP_UV } from '../equirectangular';
import { getColumnCount, getTileIndex, type Tile } from '../tiles/tileGrid';
import { COARSE_VECTOR_LEVEL } from './vectorTileFormat';

/** The layers that the mask's red, green and blue hold. */
export const FILL_LAYERS = ['land', 'urban', 'lake'] as const;

/** Each from 0 to 1. Land includes its lakes. */
export type FillCoverages = Record<(typeof FILL_LAYERS)[number], Node<'float'>>;

/** 6 MB: two pixels a point on a phone. Strokes cover the edges at the screen's own resolution. */
const MAX_PIXEL_COUNT = 1_500_000;
const COLUMN_COUNT = getColumnCount(COARSE_VECTOR_LEVEL);
const ROW_COUNT = COLUMN_COUNT / 2;

/**
 * The vector map's polygons, as the camera sees them at sea level. The surface colors the ground
 * from this image, which also clips Natural Earth's layers to OpenStreetMap's land.
 */
export class FillMask {
  /** 0 where only the satellite picture shows, and 1 where only the vector map does. */
  readonly opacity = uniform(0).setGroup(renderGroup);
  private readonly target = new RenderTarget(1, 1, { depthBuffer: false });
  private readonly loadedTileFlags = new Uint8Array(COLUMN_COUNT * ROW_COUNT);
  private readonly loadedTileTexture = new DataTexture(
    this.loadedTileFlags,
    COLUMN_COUNT,
    ROW_COUNT,
    RedFormat,
  );

  constructor() {
    this.setLoadedTiles([]);
  }

  /** The satellite picture stays visible outside `coarseTiles`. */
  setLoadedTiles(coarseTiles: readonly Tile[]): void {
    this.loadedTileFlags.fill(0);
    for (const tile of coarseTiles) {
      this.loadedTileFlags[getTileIndex(tile)] = 255;
    }
    this.loadedTileTexture.needsUpdate = true;
  }

  renderFills(renderer: WebGPURenderer, scene: Scene, { camera, viewport }: GlobeFrame): void {
    const { width, height } = viewport;
    const scale = Math.min(renderer.getPixelRatio(), Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
    this.target.setSize(Math.floor(width * scale), Math.floor(height * scale));
    renderer.setRenderTarget(this.target);
    renderer.render(scene, camera);
    renderer.setRenderTarget(null);
  }

  /** Frees the image's GPU memory until the next `renderFills`. */
  releaseImage(): void {
    this.setLoadedTiles([]);
    this.target.setSize(1, 1);
  }

  /** The vector map's share of the ground color at `mapUv`. */
  getVectorRatio(mapUv: Node<'vec2'>): Node<'float'> {
    const tilePosition = ivec2(mapUv.min(MAX_MAP_UV).mul(vec2(COLUMN_COUNT, ROW_COUNT)));
    return textureLoad(this.loadedTileTexture, tilePosition).r.mul(this.opacity);
  }

  /** `ndcPosition` is where a point at sea level appears, in normalized device coordinates. */
  sampleFills(ndcPosition: Node<'vec2'>): FillCoverages {
    const uv = ndcPosition.mul(vec2(0.5, -0.5)).add(0.5);
    const sample = texture(this.target.texture, uv, float(0));
    return { land: sample.r, urban: sample.g, lake: sample.b };
  }

  dispose(): void {
    this.target.dispose();
    this.loadedTileTexture.dispose();
  }
}
