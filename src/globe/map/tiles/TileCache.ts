import type { LayerContext } from '../../globeLayer';
import type { DecodedImage } from '../../globePlatform';
import { Fade } from '../Fade';
import { getAtlasTilePath, SLOT_COUNT, type AtlasTile, type TileAtlas } from './TileAtlas';
import { TileLoader } from './TileLoader';

interface CacheEntry {
  tile: AtlasTile;
  slot: number;
  fade: Fade;
}

/** Streams the tiles that the view needs into the atlas, evicting the least recently needed. */
export class TileCache {
  /** By path, in order of last use, oldest first. */
  private readonly entries = new Map<string, CacheEntry>();
  private readonly fadingEntries = new Set<CacheEntry>();
  private readonly freeSlots = Array.from({ length: SLOT_COUNT }, (_, slot) => slot);
  private readonly loader: TileLoader;
  private neededTiles = new Map<string, AtlasTile>();

  constructor(
    private readonly atlas: Pick<TileAtlas, 'uploadImage' | 'setPageEntry'>,
    private readonly context: LayerContext,
  ) {
    this.loader = new TileLoader(path => this.loadTile(path), context.logError);
  }

  /** Loads `tiles` in order, as far as the atlas has slots. Loads of other tiles are discarded. */
  setNeededTiles(tiles: readonly AtlasTile[]): void {
    this.neededTiles = new Map(
      tiles.slice(0, SLOT_COUNT).map(tile => [getAtlasTilePath(tile), tile]),
    );
    const missingPaths: string[] = [];
    for (const path of this.neededTiles.keys()) {
      const entry = this.entries.get(path);
      if (entry) {
        this.entries.delete(path);
        this.entries.set(path, entry);
      } else {
        missingPaths.push(path);
      }
    }
    this.loader.setQueue(missingPaths);
  }

  /** Empties the atlas's slots, and discards the loads in progress. */
  evictAllTiles(): void {
    this.setNeededTiles([]);
    while (this.entries.size > 0) {
      this.evictOldestTile();
    }
  }

  advanceFades(timeMs: number): void {
    this.fadingEntries.forEach(entry => {
      this.atlas.setPageEntry(entry.tile, entry.slot, entry.fade.advanceTo(timeMs));
      if (entry.fade.isSettled) {
        this.fadingEntries.delete(entry);
      }
    });
  }

  private async loadTile(path: string): Promise<void> {
    const image = await this.context.assetReader.readImage(path);
    try {
      const tile = this.neededTiles.get(path);
      if (tile) {
        this.entries.set(path, this.uploadTile(tile, image));
        this.context.requestFrame();
      }
    } finally {
      image.close();
    }
  }

  private uploadTile(tile: AtlasTile, image: DecodedImage): CacheEntry {
    if (this.freeSlots.length === 0) {
      this.evictOldestTile();
    }
    // The slot stays free if the upload throws.
    const [slot] = this.freeSlots;
    this.atlas.uploadImage(slot, image);
    this.freeSlots.shift();
    const entry = { tile, slot, fade: new Fade(this.context) };
    entry.fade.target = 1;
    this.fadingEntries.add(entry);
    return entry;
  }

  private evictOldestTile(): void {
    const [[path, entry]] = this.entries;
    this.entries.delete(path);
    this.fadingEntries.delete(entry);
    this.atlas.setPageEntry(entry.tile, entry.slot, 0);
    this.freeSlots.push(entry.slot);
  }
}
