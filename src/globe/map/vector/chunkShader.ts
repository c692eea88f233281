import { attribute, float, uint, vec2, vec3 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import { COORDINATE_BIT_COUNT, TILE_EXTENT } from './vectorTileFormat';

/** The values that `ChunkGeometry` gives the current vertex. */
export interface ChunkNodes {
  /** As in `ChunkTemplate.vertices`. */
  vertex: Node<'vec3'>;
  /** Sines of the longitude and latitude of the tile's center, then their cosines. */
  tileCenter: Node<'vec4'>;
  tileSpanRadians: Node<'float'>;
  layerIndex: Node<'float'>;
  firstPointWord: Node<'float'>;
  /** Vertices past the end of the batch repeat its last item. */
  itemWord: Node<'float'>;
  isPastLastItem: Node<'bool'>;
}

/** A point of the unit sphere, with the distance that it moves per radian east and south. */
interface SurfaceFrame {
  direction: Node<'vec3'>;
  east: Node<'vec3'>;
  south: Node<'vec3'>;
}

export function getChunkNodes(): ChunkNodes {
  const vertex = attribute('position', 'vec3');
  const batch = attribute('batch', 'vec3');
  const itemWords = attribute('itemWords', 'vec2');
  const unclampedWord = itemWords.x.add(vertex.x);
  return {
    vertex,
    tileCenter: attribute('tileCenter', 'vec4'),
    tileSpanRadians: batch.x,
    layerIndex: batch.y,
    firstPointWord: batch.z,
    itemWord: unclampedWord.min(itemWords.y),
    isPastLastItem: unclampedWord.greaterThan(itemWords.y),
  };
}

export function extractBits(word: Node<'uint'>, firstBit: number, bitCount: number): Node<'float'> {
  return float(word.shiftRight(uint(firstBit)).bitAnd(uint(2 ** bitCount - 1)));
}

/** From the center of the tile, in tile widths, with +x east and +y south. */
export function decodePoint(word: Node<'uint'>): Node<'vec2'> {
  const x = extractBits(word, 0, COORDINATE_BIT_COUNT);
  const y = extractBits(word, COORDINATE_BIT_COUNT, COORDINATE_BIT_COUNT);
  return vec2(x, y).div(TILE_EXTENT).sub(1);
}

export function getSurfaceFrame(point: Node<'vec2'>, chunk: ChunkNodes): SurfaceFrame {
  // A GPU's sine may be off by 2^-11, which is 3 km. These angles are small, so a series is exact.
  const offsets = point.mul(vec2(1, -1)).mul(chunk.tileSpanRadians);
  const offsetSines = offsets.sub(offsets.mul(offsets).mul(offsets).div(6));
  const offsetCosines = offsetSines.mul(offsetSines).oneMinus().sqrt();
  const { xy: centerSines, zw: centerCosines } = chunk.tileCenter;
  const sines = centerSines.mul(offsetCosines).add(centerCosines.mul(offsetSines));
  const cosines = centerCosines.mul(offsetCosines).sub(centerSines.mul(offsetSines));

  const direction = vec3(sines.x.mul(cosines.y), sines.y, cosines.x.mul(cosines.y));
  return {
    direction,
    east: vec3(direction.z, 0, direction.x.negate()),
    south: vec3(sines.x.mul(sines.y), cosines.y.negate(), cosines.x.mul(sines.y)),
  };
}
