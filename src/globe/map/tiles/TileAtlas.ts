import { DataTexture, LinearFilter, Vector2, type WebGPURenderer } from 'three/webgpu';

import type { DecodedImage } from '../../globePlatform';
import { createImageTexture } from '../loadTexture';
import { FINEST_LEVEL, getColumnCount, PADDED_TILE_SIZE, type Tile } from './tileGrid';

const SLOTS_PER_SIDE = 8;
export const SLOT_COUNT = SLOTS_PER_SIDE ** 2;
export const ATLAS_SIZE = SLOTS_PER_SIDE * PADDED_TILE_SIZE;

const PAGE_TABLE_SIZE = getColumnCount(FINEST_LEVEL);
const BYTES_PER_ENTRY = 4;

/** A level with n rows of tiles takes rows n to 2n - 1 of the page table. */
export function getPageTableFirstRow(level: number): number {
  return getColumnCount(level) / 2;
}

function getSlotPosition(slot: number): Vector2 {
  return new Vector2(slot % SLOTS_PER_SIDE, Math.floor(slot / SLOTS_PER_SIDE));
}

/** One texture with a slot for each loaded tile, so that the surface takes one draw call. */
export class TileAtlas {
  readonly texture = new DataTexture(null, ATLAS_SIZE, ATLAS_SIZE);
  /** A texel for each tile: the column and row of its slot, and its opacity (0 if not loaded). */
  readonly pageTable: DataTexture;
  private readonly pageEntries = new Uint8Array(PAGE_TABLE_SIZE ** 2 * BYTES_PER_ENTRY);

  constructor(private readonly renderer: WebGPURenderer) {
    this.texture.setValues({ magFilter: LinearFilter, minFilter: LinearFilter });
    // Allocates the texture on the GPU without uploading anything.
    this.texture.source.dataReady = false;
    this.texture.needsUpdate = true;
    this.pageTable = new DataTexture(this.pageEntries, PAGE_TABLE_SIZE, PAGE_TABLE_SIZE);
    this.pageTable.needsUpdate = true;
  }

  uploadImage(slot: number, image: DecodedImage): void {
    const stagingTexture = createImageTexture(image);
    const origin = getSlotPosition(slot).multiplyScalar(PADDED_TILE_SIZE);
    this.renderer.copyTextureToTexture(stagingTexture, this.texture, null, origin);
    stagingTexture.dispose();
  }

  setPageEntry({ level, column, row }: Tile, slot: number, opacity: number): void {
    const { x, y } = getSlotPosition(slot);
    const entryIndex = (getPageTableFirstRow(level) + row) * PAGE_TABLE_SIZE + column;
    this.pageEntries.set([x, y, 255 * opacity], entryIndex * BYTES_PER_ENTRY);
    this.pageTable.needsUpdate = true;
  }

  dispose(): void {
    this.texture.dispose();
    this.pageTable.dispose();
  }
}
