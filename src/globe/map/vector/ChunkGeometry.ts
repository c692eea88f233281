import {
  BufferAttribute,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three/webgpu';
import { shallow } from 'zustand/vanilla/shallow';

import { toRadians } from '@/domain/math';

import { getTileCenter, getTileSpanDegrees } from '../tiles/tileGrid';
import type { VectorCell } from './VectorTileCache';
import { VECTOR_LAYERS, type VectorBatch, type VectorLayer } from './vectorTileFormat';

/** The vertices of one instance, which draws up to `itemCount` points or triangles of a batch. */
export interface ChunkTemplate {
  itemKind: 'point' | 'triangle';
  itemCount: number;
  /** Three values a vertex, the first of which is its item's index within the chunk. */
  vertices: number[];
  indices?: number[];
}

/** `getChunkNodes` reads these values back. */
const FLOATS_PER_CHUNK = 9;
/** Over twice the count of the densest view, which a test checks. */
export const MAX_CHUNK_COUNT = 16_384;

/** The `tileCenter` and `batch` attributes, which all chunks of a batch share. */
function getBatchValues({ layer, tile, firstWord }: VectorBatch): number[] {
  const center = getTileCenter(tile);
  const latitude = toRadians(center.latitude);
  const longitude = toRadians(center.longitude);
  return [
    Math.sin(longitude),
    Math.sin(latitude),
    Math.cos(longitude),
    Math.cos(latitude),
    toRadians(getTileSpanDegrees(tile.level)),
    VECTOR_LAYERS.indexOf(layer),
    firstWord,
  ];
}

/** Draws any set of cells in one call, as instances that read the `GeometryTexture`. */
export class ChunkGeometry extends InstancedBufferGeometry {
  private readonly chunkBuffer = new InstancedInterleavedBuffer(
    new Float32Array(MAX_CHUNK_COUNT * FLOATS_PER_CHUNK),
    FLOATS_PER_CHUNK,
  );
  private layers: readonly VectorLayer[] = [];
  /** The chunks of each cell's batches of `layers`. */
  private chunksByCell = new WeakMap<VectorCell, Float32Array>();

  constructor(private readonly template: ChunkTemplate) {
    super();
    this.setIndex(template.indices ?? null);
    this.setAttribute('position', new BufferAttribute(new Float32Array(template.vertices), 3));
    this.setAttribute('tileCenter', new InterleavedBufferAttribute(this.chunkBuffer, 4, 0));
    this.setAttribute('batch', new InterleavedBufferAttribute(this.chunkBuffer, 3, 4));
    this.setAttribute('itemWords', new InterleavedBufferAttribute(this.chunkBuffer, 2, 7));
    this.instanceCount = 0;
  }

  setCells(cells: readonly VectorCell[], layers: readonly VectorLayer[]): void {
    if (!shallow(layers, this.layers)) {
      this.layers = layers;
      this.chunksByCell = new WeakMap();
    }
    const { array } = this.chunkBuffer;
    let floatCount = 0;
    for (const cell of cells) {
      const chunks = this.getChunks(cell);
      if (floatCount + chunks.length <= array.length) {
        array.set(chunks, floatCount);
        floatCount += chunks.length;
      }
    }
    this.instanceCount = floatCount / FLOATS_PER_CHUNK;
    this.chunkBuffer.clearUpdateRanges();
    this.chunkBuffer.addUpdateRange(0, floatCount);
    this.chunkBuffer.needsUpdate = true;
  }

  private getChunks(cell: VectorCell): Float32Array {
    let chunks = this.chunksByCell.get(cell);
    if (!chunks) {
      chunks = this.createChunks(cell.filter(batch => this.layers.includes(batch.layer)));
      this.chunksByCell.set(cell, chunks);
    }
    return chunks;
  }

  private getItemCount({ pointCount, triangleCount }: VectorBatch): number {
    return this.template.itemKind === 'point' ? pointCount : triangleCount;
  }

  private createChunks(batches: readonly VectorBatch[]): Float32Array {
    const { itemKind, itemCount } = this.template;
    const chunkCount = batches.reduce(
      (sum, batch) => sum + Math.ceil(this.getItemCount(batch) / itemCount),
      0,
    );
    const chunks = new Float32Array(chunkCount * FLOATS_PER_CHUNK);
    let offset = 0;
    for (const batch of batches) {
      const firstItemWord = batch.firstWord + (itemKind === 'point' ? 0 : batch.pointCount);
      const lastItemWord = firstItemWord + this.getItemCount(batch) - 1;
      const batchValues = getBatchValues(batch);
      for (let word = firstItemWord; word <= lastItemWord; word += itemCount) {
        chunks.set(batchValues, offset);
        offset += batchValues.length;
        chunks[offset++] = word;
        chunks[offset++] = lastItemWord;
      }
    }
    return chunks;
  }
}
