import type { Position } from '@/domain/mapFeatures';
import { getTileSpanDegrees, listDescendants, type Tile } from '@/globe/map/tiles/tileGrid';
import {
  CELL_LEVEL_OFFSET,
  COORDINATE_BIT_COUNT,
  INCOMING_STROKE_BIT,
  INDEX_BIT_COUNT,
  OUTGOING_STROKE_BIT,
  TILE_EXTENT,
  VECTOR_LAYERS,
} from '@/globe/map/vector/vectorTileFormat';

import { interpolatePosition } from '../polylines';
import { createTileClipper, type TileClipper } from './createTileClipper';
import type { VectorSources } from './readVectorSources';
import { repairPolygon, triangulatePolygon } from './triangulatePolygon';

/** With `listedCells`, exactly those cells get a batch, even the ones without geometry. */
type TileEncoder = (tile: Tile, listedCells?: readonly Tile[]) => Uint32Array;

interface EncodedBatch {
  tile: Tile;
  pointWords: number[];
  triangleWords: number[];
}

/** A longer segment would sag visibly below the curved surface. */
const MAX_SEGMENT_DEGREES = 1.05;
const MAX_INDEXED_POINT_COUNT = 2 ** INDEX_BIT_COUNT;
const MIN_CUT_LONGITUDE = 179.99;

function getMaxSegmentLength(tile: Tile): number {
  return (MAX_SEGMENT_DEGREES / getTileSpanDegrees(tile.level)) * TILE_EXTENT;
}

/** Splits long segments, and drops those of no length. */
function densifyLine(line: readonly Position[], tile: Tile): Position[] {
  const laterPoints = line.slice(1).flatMap((end, index) => {
    const start = line[index];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    const stepCount = Math.ceil(length / getMaxSegmentLength(tile));
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePosition(start, end, (step + 1) / stepCount),
    );
  });
  return [line[0], ...laterPoints];
}

/** False for the edges that clipping adds around a tile, and for the source's cut along 180°. */
function isShoreEdge(start: Position, end: Position, tile: Tile): boolean {
  const isOutside = [0, 1].some(
    axis =>
      Math.max(start[axis], end[axis]) <= 0 || Math.min(start[axis], end[axis]) >= TILE_EXTENT,
  );
  const longitude = (tile.column + start[0] / TILE_EXTENT) * getTileSpanDegrees(tile.level) - 180;
  const isCut = Math.abs(start[0] - end[0]) <= 1 && Math.abs(longitude) > MIN_CUT_LONGITUDE;
  return !isOutside && !isCut;
}

function encodePosition(position: Position): number {
  const [x, y] = position.map(value => Math.round(value) + TILE_EXTENT / 2);
  return x + y * 2 ** COORDINATE_BIT_COUNT;
}

function encodeLine(
  line: readonly Position[],
  isStroked: (start: Position, end: Position) => boolean,
): number[] {
  const strokeFlags = line.slice(1).map((end, index) => isStroked(line[index], end));
  return line.map(
    (position, index) =>
      encodePosition(position) +
      (strokeFlags[index - 1] ? 2 ** INCOMING_STROKE_BIT : 0) +
      (strokeFlags[index] ? 2 ** OUTGOING_STROKE_BIT : 0),
  );
}

function encodeTriangle(indices: readonly number[], firstIndex: number): number {
  return indices.reduce((word, index) => word * MAX_INDEXED_POINT_COUNT + firstIndex + index, 0);
}

function encodeLineBatches(clipToTile: TileClipper, tile: Tile): EncodedBatch[] {
  const pointWords = clipToTile(tile)
    .flat()
    .flatMap(line => encodeLine(densifyLine(line, tile), () => true));
  return pointWords.length > 0 ? [{ tile, pointWords, triangleWords: [] }] : [];
}

function encodePolygonBatches(clipToTile: TileClipper, tile: Tile): EncodedBatch[] {
  const pointWords: number[] = [];
  const triangleWords: number[] = [];
  const polygons = clipToTile(tile).map(rings => rings.map(ring => densifyLine(ring, tile)));
  for (const rings of polygons.flatMap(repairPolygon)) {
    const { points, triangles } = triangulatePolygon(rings, getMaxSegmentLength(tile));
    const ringWords = rings.flatMap(ring =>
      encodeLine(ring, (start, end) => isShoreEdge(start, end, tile)),
    );
    triangleWords.push(...triangles.map(indices => encodeTriangle(indices, pointWords.length)));
    pointWords.push(...ringWords, ...points.slice(ringWords.length).map(encodePosition));
  }
  if (pointWords.length > MAX_INDEXED_POINT_COUNT) {
    const children = listDescendants(tile, tile.level + 1);
    return children.flatMap(child => encodePolygonBatches(clipToTile, child));
  }
  return triangleWords.length > 0 ? [{ tile, pointWords, triangleWords }] : [];
}

export function createTileEncoder(sources: VectorSources): TileEncoder {
  const layerEncoders = VECTOR_LAYERS.map((layer, layerIndex) => {
    const geometry = sources[layer] ?? { lines: [] };
    const clipToTile = createTileClipper(geometry);
    const encodeBatches = 'lines' in geometry ? encodeLineBatches : encodePolygonBatches;
    return (cell: Tile) => encodeBatches(clipToTile, cell).map(batch => ({ ...batch, layerIndex }));
  });

  return (fileTile, listedCells) => {
    const cells = listedCells ?? listDescendants(fileTile, fileTile.level + CELL_LEVEL_OFFSET);
    const batches = [
      ...cells.flatMap(cell => layerEncoders.flatMap(encodeLayer => encodeLayer(cell))),
      ...(listedCells ?? []).map(tile => ({
        tile,
        layerIndex: 0,
        pointWords: [],
        triangleWords: [],
      })),
    ];
    const headers = Uint16Array.from(
      batches.flatMap(({ layerIndex, tile, pointWords, triangleWords }) => [
        layerIndex,
        tile.level,
        tile.column,
        tile.row,
        pointWords.length,
        triangleWords.length,
      ]),
    );
    return Uint32Array.from([
      batches.length,
      ...new Uint32Array(headers.buffer),
      ...batches.flatMap(({ pointWords, triangleWords }) => [...pointWords, ...triangleWords]),
    ]);
  };
}
