import type { LayerContext } from '../../globeLayer';
import type { DecodedImage } from '../../globePlatform';
import { Fade } from '../Fade';
import { SLOT_COUNT, type TileAtlas } from './TileAtlas';
import { getTilePath, type Tile } from './tileGrid';

const MAX_CONCURRENT_LOADS = 3;

interface CacheEntry {
  slot: number;
  fade: Fade;
}

/** Streams the tiles that the view needs into the atlas, evicting the least recently needed. */
export class TileCache {
  /** In order of last use, oldest first. */
  private readonly entries = new Map<Tile, CacheEntry>();
  private readonly loadingTiles = new Set<Tile>();
  private readonly fadingEntries = new Map<Tile, CacheEntry>();
  private readonly freeSlots = Array.from({ length: SLOT_COUNT }, (_, slot) => slot);
  private neededTiles: readonly Tile[] = [];
  private queuedTiles: Tile[] = [];

  constructor(
    private readonly atlas: Pick<TileAtlas, 'uploadImage' | 'setPageEntry'>,
    private readonly context: LayerContext,
  ) {}

  /** Loads `tiles` in order, as far as the atlas has slots. Loads of other tiles are discarded. */
  setNeededTiles(tiles: readonly Tile[]): void {
    this.neededTiles = tiles.slice(0, SLOT_COUNT);
    this.queuedTiles = [];
    for (const tile of this.neededTiles) {
      const entry = this.entries.get(tile);
      if (entry) {
        this.entries.delete(tile);
        this.entries.set(tile, entry);
      } else if (!this.loadingTiles.has(tile)) {
        this.queuedTiles.push(tile);
      }
    }
    this.startQueuedLoads();
  }

  advanceFades(timeMs: number): void {
    this.fadingEntries.forEach(({ slot, fade }, tile) => {
      this.atlas.setPageEntry(tile, slot, fade.advanceTo(timeMs));
      if (fade.isSettled) {
        this.fadingEntries.delete(tile);
      }
    });
  }

  private startQueuedLoads(): void {
    const tiles = this.queuedTiles.splice(0, MAX_CONCURRENT_LOADS - this.loadingTiles.size);
    tiles.forEach(tile => this.loadTile(tile));
  }

  private async loadTile(tile: Tile): Promise<void> {
    this.loadingTiles.add(tile);
    let image: DecodedImage | undefined;
    try {
      image = await this.context.assetReader.readImage(getTilePath(tile));
      if (this.neededTiles.includes(tile)) {
        this.storeTile(tile, image);
      }
    } catch (error) {
      // The coarser level stays visible, and the next change of view tries again.
      console.warn(`Map tile ${getTilePath(tile)} failed to load`, error);
    }
    image?.close();
    this.loadingTiles.delete(tile);
    this.startQueuedLoads();
  }

  private storeTile(tile: Tile, image: DecodedImage): void {
    if (this.freeSlots.length === 0) {
      this.evictOldestTile();
    }
    // The slot stays free if the upload throws.
    const [slot] = this.freeSlots;
    this.atlas.uploadImage(slot, image);
    this.freeSlots.shift();
    const entry = { slot, fade: new Fade(this.context) };
    entry.fade.target = 1;
    this.entries.set(tile, entry);
    this.fadingEntries.set(tile, entry);
    this.context.requestFrame();
  }

  private evictOldestTile(): void {
    const [[tile, { slot }]] = this.entries;
    this.entries.delete(tile);
    this.fadingEntries.delete(tile);
    this.atlas.setPageEntry(tile, slot, 0);
    this.freeSlots.push(slot);
  }
}
