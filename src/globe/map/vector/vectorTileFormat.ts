// The contract between scripts/map/vectors and the vector map. A file is 32-bit words: the batch
// count, a header for each batch, then each batch's points and triangles. The GPU reads the words
// as they are, so loading a tile parses its headers only.

import type { Tile } from '../tiles/tileGrid';

/** In drawing order. Files store indices into this list, so a change needs a new asset build. */
export const VECTOR_LAYERS = [
  'urban',
  'river',
  'lake',
  'province',
  'road',
  'highway',
  'country',
  'land',
] as const;

export type VectorLayer = (typeof VECTOR_LAYERS)[number];

/** A file holds the 4 × 4 tiles this many levels below its own. They are its cells. */
export const CELL_LEVEL_OFFSET = 2;
export const COARSE_VECTOR_LEVEL = 1;
/** A fine tile covers one cell of a coarse tile, and has a file if that cell has a batch. */
export const FINE_VECTOR_LEVEL = COARSE_VECTOR_LEVEL + CELL_LEVEL_OFFSET;

/** Six 16-bit values: layer index, level, column, row, point count and triangle count. */
const BATCH_HEADER_WORD_COUNT = 3;

// A point is x and y, eastward and southward, then one bit each for whether the segments that end
// and start at it are stroked. The tile spans the middle half of the coordinates' range.
export const COORDINATE_BIT_COUNT = 15;
export const TILE_EXTENT = 2 ** (COORDINATE_BIT_COUNT - 1);
export const INCOMING_STROKE_BIT = 30;
export const OUTGOING_STROKE_BIT = 31;

/** A triangle is three indices into the points of its batch. */
export const INDEX_BIT_COUNT = 10;

/** The geometry of one layer in one cell, or in part of a cell that has too many points to index. */
export interface VectorBatch {
  layer: VectorLayer;
  /** The tile to which the coordinates are relative. */
  tile: Tile;
  /** The index of the first point's word. The triangles follow the points. */
  firstWord: number;
  pointCount: number;
  triangleCount: number;
}

export function getVectorTilePath({ level, column, row }: Tile): string {
  return `vectors/${level}/${column}-${row}.bin`;
}

/** Throws a `RangeError` if `words` is not a whole vector tile. */
export function parseVectorTile(words: Uint32Array): VectorBatch[] {
  const batchCount = words[0];
  const headerWordCount = batchCount * BATCH_HEADER_WORD_COUNT;
  const values = new Uint16Array(words.buffer, words.byteOffset + 4, 2 * headerWordCount);
  const batches: VectorBatch[] = [];
  let wordCount = 1 + headerWordCount;
  for (let offset = 0; offset < values.length; offset += 2 * BATCH_HEADER_WORD_COUNT) {
    const batch = {
      layer: VECTOR_LAYERS[values[offset]],
      tile: { level: values[offset + 1], column: values[offset + 2], row: values[offset + 3] },
      firstWord: wordCount,
      pointCount: values[offset + 4],
      triangleCount: values[offset + 5],
    };
    batches.push(batch);
    wordCount += batch.pointCount + batch.triangleCount;
  }
  if (wordCount !== words.length) {
    throw new RangeError(`The vector tile must have ${wordCount} words, received ${words.length}`);
  }
  return batches;
}
