import {
  BufferAttribute,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three/webgpu';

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

/** Draws any set of cells in one call, as instances that read the `GeometryTexture`. */
export class ChunkGeometry extends InstancedBufferGeometry {
  private readonly chunkBuffer = new InstancedInterleavedBuffer(
    new Float32Array(MAX_CHUNK_COUNT * FLOATS_PER_CHUNK),
    FLOATS_PER_CHUNK,
  );
  private readonly chunksByBatch = new WeakMap<VectorBatch, Float32Array>();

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
    const { array } = this.chunkBuffer;
    let floatCount = 0;
    for (const cell of cells) {
      for (const batch of cell) {
        const chunks = layers.includes(batch.layer) ? this.getChunks(batch) : null;
        if (chunks && floatCount + chunks.length <= array.length) {
          array.set(chunks, floatCount);
          floatCount += chunks.length;
        }
      }
    }
    this.instanceCount = floatCount / FLOATS_PER_CHUNK;
    this.chunkBuffer.clearUpdateRanges();
    this.chunkBuffer.addUpdateRange(0, floatCount);
    this.chunkBuffer.needsUpdate = true;
  }

  private getChunks(batch: VectorBatch): Float32Array {
    let chunks = this.chunksByBatch.get(batch);
    if (!chunks) {
      chunks = this.createChunks(batch);
      this.chunksByBatch.set(batch, chunks);
    }
    return chunks;
  }

  private createChunks(batch: VectorBatch): Float32Array {
    const { layer, tile, firstWord, pointCount, triangleCount } = batch;
    const { latitude, longitude } = getTileCenter(tile);
    const batchValues = [
      Math.sin(toRadians(longitude)),
      Math.sin(toRadians(latitude)),
      Math.cos(toRadians(longitude)),
      Math.cos(toRadians(latitude)),
      toRadians(getTileSpanDegrees(tile.level)),
      VECTOR_LAYERS.indexOf(layer),
      firstWord,
    ];
    const isPoints = this.template.itemKind === 'point';
    const firstItemWord = isPoints ? firstWord : firstWord + pointCount;
    const lastItemWord = firstItemWord + (isPoints ? pointCount : triangleCount) - 1;
    const values: number[] = [];
    for (let word = firstItemWord; word <= lastItemWord; word += this.template.itemCount) {
      values.push(...batchValues, word, lastItemWord);
    }
    return new Float32Array(values);
  }
}
