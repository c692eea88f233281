import type { LayerContext } from '../../globeLayer';
import { getTileIndex, type Tile } from '../tiles/tileGrid';
import { TileLoader } from '../tiles/TileLoader';
import type { GeometryTexture } from './GeometryTexture';
import type { VisibleCoarseTile } from './selectVectorTiles';
import {
  CELL_LEVEL_OFFSET,
  getVectorTilePath,
  parseVectorTile,
  type VectorBatch,
} from './vectorTileFormat';

/** The batches of one cell, with `firstWord` as an index into the `GeometryTexture`. */
export type VectorCell = readonly VectorBatch[];

interface LoadedTile {
  tile: Tile;
  /** Kept so that the tile can be uploaded again when the texture is compacted. */
  words: Uint32Array;
  /** By tile index. */
  cells: Map<number, VectorCell>;
}

interface DrawableContent {
  coarseTiles: Tile[];
  cells: VectorCell[];
}

/** Streams vector tiles into the geometry texture. When that is full, only the needed ones stay. */
export class VectorTileCache {
  private readonly loadedTiles = new Map<string, LoadedTile>();
  private readonly neededTiles = new Map<string, Tile>();
  private readonly loader: TileLoader;

  constructor(
    private readonly geometry: GeometryTexture,
    private readonly context: Pick<LayerContext, 'assetReader' | 'logError'>,
    private readonly onTileLoaded: () => void,
  ) {
    this.loader = new TileLoader(path => this.loadTile(path), context.logError);
  }

  /**
   * Starts loading what `visibleTiles` lack, and returns what can be drawn now. A coarse cell
   * stands in for a fine tile that is loading or has failed.
   */
  requestTiles(visibleTiles: readonly VisibleCoarseTile[]): DrawableContent {
    this.neededTiles.clear();
    const coarseTiles: Tile[] = [];
    const cells: (VectorCell | undefined)[] = [];
    for (const { tile, fineTiles } of visibleTiles) {
      const coarseCells = this.requestCells(tile);
      if (!coarseCells) {
        continue;
      }
      coarseTiles.push(tile);
      for (const fineTile of fineTiles) {
        const coarseCell = coarseCells.get(getTileIndex(fineTile.tile));
        const fineCells = coarseCell && fineTile.cells && this.requestCells(fineTile.tile);
        if (fineCells) {
          fineTile.cells?.forEach(cell => cells.push(fineCells.get(getTileIndex(cell))));
        } else {
          cells.push(coarseCell);
        }
      }
    }
    this.loader.setQueue([...this.neededTiles.keys()].filter(path => !this.loadedTiles.has(path)));
    return { coarseTiles, cells: cells.filter(cell => cell !== undefined) };
  }

  /** Frees the geometry texture, and discards the loads in progress. */
  evictAllTiles(): void {
    this.requestTiles([]);
    this.loadedTiles.clear();
    this.geometry.dispose();
  }

  private requestCells(tile: Tile): LoadedTile['cells'] | undefined {
    const path = getVectorTilePath(tile);
    this.neededTiles.set(path, tile);
    return this.loadedTiles.get(path)?.cells;
  }

  private async loadTile(path: string): Promise<void> {
    const words = new Uint32Array(await this.context.assetReader.readBytes(path));
    const tile = this.neededTiles.get(path);
    if (!tile) {
      return;
    }
    if (words.length > this.geometry.freeWordCount) {
      this.evictUnneededTiles();
    }
    this.uploadTile(tile, words);
  }

  private evictUnneededTiles(): void {
    const keptTiles = [...this.neededTiles.keys()].flatMap(
      path => this.loadedTiles.get(path) ?? [],
    );
    if (keptTiles.length < this.loadedTiles.size) {
      this.loadedTiles.clear();
      this.geometry.clearWords();
      keptTiles.forEach(({ tile, words }) => this.uploadTile(tile, words));
    }
  }

  private uploadTile(tile: Tile, words: Uint32Array): void {
    const batches = parseVectorTile(words);
    const wordOffset = this.geometry.appendWords(words);
    const cells = new Map<number, VectorCell>();
    for (const batch of batches) {
      batch.firstWord += wordOffset;
      const cellIndex = getTileIndex(batch.tile, tile.level + CELL_LEVEL_OFFSET);
      cells.set(cellIndex, [...(cells.get(cellIndex) ?? []), batch]);
    }
    this.loadedTiles.set(getVectorTilePath(tile), { tile, words, cells });
    this.onTileLoaded();
  }
}
