import type { Position } from '@/domain/mapFeatures';
import { getTileCenter, getTileSpanDegrees } from '@/globe/map/tiles/tileGrid';
import {
  COORDINATE_BIT_COUNT,
  INDEX_BIT_COUNT,
  OUTGOING_STROKE_BIT,
  parseVectorTile,
  TILE_EXTENT,
  type VectorBatch,
  type VectorLayer,
} from '@/globe/map/vector/vectorTileFormat';

function getBitField(word: number, fieldIndex: number, bitCount: number) {
  return Math.floor(word / 2 ** (fieldIndex * bitCount)) % 2 ** bitCount;
}

function decodeBatch(
  words: Uint32Array,
  { tile, firstWord, pointCount, triangleCount }: VectorBatch,
) {
  const batchWords = [...words.subarray(firstWord, firstWord + pointCount + triangleCount)];
  const { latitude, longitude } = getTileCenter(tile);
  const points = batchWords.slice(0, pointCount).map((word): Position => {
    const [east, south] = [0, 1]
      .map(axis => getBitField(word, axis, COORDINATE_BIT_COUNT) / TILE_EXTENT - 1)
      .map(offset => offset * getTileSpanDegrees(tile.level));
    return [longitude + east, latitude - south];
  });
  return {
    segments: points.flatMap((point, index) =>
      getBitField(batchWords[index], OUTGOING_STROKE_BIT, 1) ? [[point, points[index + 1]]] : [],
    ),
    triangles: batchWords
      .slice(pointCount)
      .map(word => [0, 1, 2, 0].map(corner => points[getBitField(word, corner, INDEX_BIT_COUNT)])),
  };
}

/** What the shaders draw of `layer`, in longitude and latitude. Triangles are closed rings. */
export function decodeLayer(words: Uint32Array, layer: VectorLayer) {
  const batches = parseVectorTile(words)
    .filter(batch => batch.layer === layer)
    .map(batch => decodeBatch(words, batch));
  return {
    segments: batches.flatMap(batch => batch.segments),
    triangles: batches.flatMap(batch => batch.triangles),
  };
}
