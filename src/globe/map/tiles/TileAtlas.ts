import { DataTexture, LinearFilter, Vector2, type WebGPURenderer } from 'three/webgpu';

import type { DecodedImage } from '../../globePlatform';
import { createImageTexture } from '../loadTexture';
import {
  FINEST_LEVEL,
  getColumnCount,
  getReliefTilePath,
  getTilePath,
  PADDED_TILE_SIZE,
  type Tile,
} from './tileGrid';

export interface AtlasTile {
  kind: 'imagery' | 'relief';
  tile: Tile;
}

/** Keeps the atlas within 4096 texels, the least limit among the supported GPUs. */
const SLOTS_PER_SIDE = 7;
export const SLOT_COUNT = SLOTS_PER_SIDE ** 2;
export const ATLAS_SIZE = SLOTS_PER_SIDE * PADDED_TILE_SIZE;

const PAGE_TABLE_WIDTH = getColumnCount(FINEST_LEVEL);
const PAGE_TABLE_HEIGHT = 1.5 * PAGE_TABLE_WIDTH;
const BYTES_PER_ENTRY = 4;

/** An imagery level with n rows of tiles takes rows n to 2n - 1. The relief follows the last. */
export function getPageTableFirstRow(kind: AtlasTile['kind'], level: number): number {
  return kind === 'relief' ? PAGE_TABLE_WIDTH : getColumnCount(level) / 2;
}

export function getAtlasTilePath({ kind, tile }: AtlasTile): string {
  return kind === 'relief' ? getReliefTilePath(tile) : getTilePath(tile);
}

function getSlotPosition(slot: number): Vector2 {
  return new Vector2(slot % SLOTS_PER_SIDE, Math.floor(slot / SLOTS_PER_SIDE));
}

/** One texture with a slot for each loaded tile, so that the surface takes one draw call. */
export class TileAtlas {
  readonly texture = new DataTexture(null, ATLAS_SIZE, ATLAS_SIZE);
  /** A texel for each tile: the column and row of its slot, and its opacity (0 if not loaded). */
  readonly pageTable: DataTexture;
  private readonly pageEntries = new Uint8Array(
    PAGE_TABLE_WIDTH * PAGE_TABLE_HEIGHT * BYTES_PER_ENTRY,
  );

  constructor(private readonly renderer: WebGPURenderer) {
    this.texture.setValues({ magFilter: LinearFilter, minFilter: LinearFilter });
    // Allocates the texture on the GPU without uploading anything.
    this.texture.source.dataReady = false;
    this.texture.needsUpdate = true;
    this.pageTable = new DataTexture(this.pageEntries, PAGE_TABLE_WIDTH, PAGE_TABLE_HEIGHT);
    this.pageTable.needsUpdate = true;
  }

  uploadImage(slot: number, image: DecodedImage): void {
    const stagingTexture = createImageTexture(image);
    const origin = getSlotPosition(slot).multiplyScalar(PADDED_TILE_SIZE);
    this.renderer.copyTextureToTexture(stagingTexture, this.texture, null, origin);
    stagingTexture.dispose();
  }

  setPageEntry({ kind, tile }: AtlasTile, slot: number, opacity: number): void {
    const { x, y } = getSlotPosition(slot);
    const entryIndex =
      (getPageTableFirstRow(kind, tile.level) + tile.row) * PAGE_TABLE_WIDTH + tile.column;
    this.pageEntries.set([x, y, 255 * opacity], entryIndex * BYTES_PER_ENTRY);
    this.pageTable.needsUpdate = true;
  }

  /** Frees the GPU memory. The next upload or draw allocates an empty atlas. */
  dispose(): void {
    this.texture.dispose();
    this.pageTable.dispose();
  }
}
