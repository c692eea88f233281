import { float, ivec2, texture, textureLoad, uniform, vec2, vec4 } from 'three/tsl';
import {
  DataTexture,
  Matrix4,
  RedFormat,
  RenderTarget,
  type Node,
  type Scene,
  type WebGPURenderer,
} from 'three/webgpu';
import { shallow } from 'zustand/vanilla/shallow';

import { getFocalLength } from '../../camera/viewport';
import type { GlobeFrame } from '../../globeLayer';
import { MAX_MAP_UV } from '../equirectangular';
import { getColumnCount, getTileIndex, type Tile } from '../tiles/tileGrid';
import {
  createPaddedView,
  isViewCovered,
  MAX_TRAVEL_RATIO,
  MAX_TURN_RADIANS,
  type PaddedView,
} from './paddedView';
import { COARSE_VECTOR_LEVEL } from './vectorTileFormat';

/** The layers that the mask's red, green and blue hold. */
export const FILL_LAYERS = ['land', 'urban', 'lake'] as const;

/** Each from 0 to 1. Land includes its lakes. */
export type FillCoverages = Record<(typeof FILL_LAYERS)[number], Node<'float'>>;

/** 11 MB: two pixels a point on a phone. Strokes cover the edges at the screen's own resolution. */
const MAX_PIXEL_COUNT = 2_800_000;
const COLUMN_COUNT = getColumnCount(COARSE_VECTOR_LEVEL);
const ROW_COUNT = COLUMN_COUNT / 2;

/**
 * The vector map's polygons at sea level, as the camera recently saw them. The surface colors the
 * ground from this image, which also clips Natural Earth's layers to OpenStreetMap's land. It
 * extends beyond the view, so most frames of a drag need no second render pass.
 */
export class FillMask {
  /** 0 where only the satellite picture shows, and 1 where only the vector map does. */
  readonly opacity = uniform(0);
  readonly renderTarget = new RenderTarget(1, 1, { depthBuffer: false });
  private readonly worldToClip = uniform(new Matrix4());
  private renderedView: PaddedView | null = null;
  private loadedTiles: readonly Tile[] | null = null;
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
    if (shallow(coarseTiles, this.loadedTiles)) {
      return;
    }
    this.loadedTiles = coarseTiles;
    this.loadedTileFlags.fill(0);
    for (const tile of coarseTiles) {
      this.loadedTileFlags[getTileIndex(tile)] = 255;
    }
    this.loadedTileTexture.needsUpdate = true;
  }

  coversView(frame: GlobeFrame): boolean {
    return this.renderedView !== null && isViewCovered(this.renderedView, frame);
  }

  renderFills(renderer: WebGPURenderer, scene: Scene, frame: GlobeFrame): void {
    const { camera, viewport } = frame;
    const marginPoints = getFocalLength(viewport) * (MAX_TRAVEL_RATIO + MAX_TURN_RADIANS);
    const width = viewport.width + 2 * marginPoints;
    const height = viewport.height + 2 * marginPoints;
    const scale = Math.min(renderer.getPixelRatio(), Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
    // The nearest ground moves fastest on screen, and none is nearer than the camera's altitude.
    this.renderedView = createPaddedView(frame, camera.position.length() - 1);
    this.worldToClip.value
      .makeScale(viewport.width / width, viewport.height / height, 1)
      .multiply(camera.projectionMatrix)
      .multiply(camera.matrixWorldInverse);
    this.renderTarget.setSize(Math.floor(width * scale), Math.floor(height * scale));
    renderer.setRenderTarget(this.renderTarget);
    renderer.render(scene, camera);
    renderer.setRenderTarget(null);
  }

  /** Frees the image's GPU memory until the next `renderFills`. */
  releaseImage(): void {
    this.setLoadedTiles([]);
    this.renderedView = null;
    this.renderTarget.setSize(1, 1);
  }

  /** The vector map's share of the ground color at `mapUv`. */
  getVectorRatio(mapUv: Node<'vec2'>): Node<'float'> {
    const tilePosition = ivec2(mapUv.min(MAX_MAP_UV).mul(vec2(COLUMN_COUNT, ROW_COUNT)));
    return textureLoad(this.loadedTileTexture, tilePosition).r.mul(this.opacity);
  }

  /** The unit vector `direction` in the clip space of the image. */
  projectToImage(direction: Node<'vec3'>): Node<'vec4'> {
    return this.worldToClip.mul(vec4(direction, 1));
  }

  sampleFills(direction: Node<'vec3'>): FillCoverages {
    const clipPosition = this.projectToImage(direction);
    const uv = clipPosition.xy.div(clipPosition.w).mul(vec2(0.5, -0.5)).add(0.5);
    const sample = texture(this.renderTarget.texture, uv, float(0));
    return { land: sample.r, urban: sample.g, lake: sample.b };
  }

  dispose(): void {
    this.renderTarget.dispose();
    this.loadedTileTexture.dispose();
  }
}
