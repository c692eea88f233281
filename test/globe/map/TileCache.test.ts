import type { LayerContext } from '@/globe/globeLayer';
import { SLOT_COUNT, type AtlasTile } from '@/globe/map/tiles/TileAtlas';
import { TileCache } from '@/globe/map/tiles/TileCache';
import { FINEST_LEVEL, listTiles } from '@/globe/map/tiles/tileGrid';

const TILES = listTiles(FINEST_LEVEL).map((tile): AtlasTile => ({ kind: 'imagery', tile }));

function createCache() {
  const slotsByVisibleTile = new Map<AtlasTile, number>();
  const image = { width: 1, height: 1, close: jest.fn() };
  const readImage = jest.fn(async () => image);
  const atlas = {
    uploadImage: jest.fn(),
    setPageEntry: (tile: AtlasTile, slot: number, opacity: number) =>
      opacity > 0 ? slotsByVisibleTile.set(tile, slot) : slotsByVisibleTile.delete(tile),
  };
  const context = {
    assetReader: { readImage },
    isMotionReduced: true,
    requestFrame: jest.fn(),
    logError: jest.fn(),
  };
  const cache = new TileCache(atlas, context as unknown as LayerContext);

  async function loadTiles(tiles: AtlasTile[]) {
    cache.setNeededTiles(tiles);
    await new Promise(resolve => setTimeout(resolve));
    cache.advanceFades(0);
  }

  return { cache, atlas, image, readImage, slotsByVisibleTile, loadTiles };
}

function failNextUpload(atlas: { uploadImage: jest.Mock }) {
  atlas.uploadImage.mockImplementationOnce(() => {
    throw new Error('Upload failed');
  });
}

describe('TileCache', () => {
  it('reads a tile once while it stays in the atlas', async () => {
    const { loadTiles, readImage } = createCache();

    await loadTiles([TILES[0]]);
    await loadTiles([]);
    await loadTiles([TILES[0]]);

    expect(readImage).toHaveBeenCalledTimes(1);
  });

  it('shows no tile after evictAllTiles, not even one that was loading', async () => {
    const { cache, loadTiles, slotsByVisibleTile } = createCache();
    await loadTiles([TILES[0]]);

    const load = loadTiles(TILES.slice(0, 2));
    cache.evictAllTiles();
    await load;

    expect(slotsByVisibleTile.size).toBe(0);
  });

  it('frees each decoded image', async () => {
    const { loadTiles, image } = createCache();

    await loadTiles(TILES.slice(0, 5));

    expect(image.close).toHaveBeenCalledTimes(5);
  });

  it('gives the slots to the first tiles when the view needs more', async () => {
    const { loadTiles, slotsByVisibleTile } = createCache();

    await loadTiles(TILES);

    expect([...slotsByVisibleTile]).toEqual(
      TILES.slice(0, SLOT_COUNT).map((tile, slot) => [tile, slot]),
    );
  });

  it('reuses the slot of the least recently needed tile', async () => {
    const { loadTiles, slotsByVisibleTile } = createCache();
    await loadTiles(TILES.slice(0, SLOT_COUNT));

    await loadTiles([TILES[SLOT_COUNT], TILES[0]]);

    const slots = [TILES[0], TILES[1], TILES[SLOT_COUNT]].map(tile => slotsByVisibleTile.get(tile));
    expect(slots).toEqual([0, undefined, 1]);
  });

  it('discards a tile that arrives after the view has left it', async () => {
    const { cache, loadTiles, atlas } = createCache();
    cache.setNeededTiles([TILES[0]]);

    await loadTiles([]);

    expect(atlas.uploadImage).not.toHaveBeenCalled();
  });

  it('loads a failed tile at the next selection', async () => {
    const { loadTiles, readImage, slotsByVisibleTile } = createCache();
    readImage.mockRejectedValueOnce(new Error('Read failed'));
    await loadTiles([TILES[0]]);

    await loadTiles([TILES[0]]);

    expect(slotsByVisibleTile.has(TILES[0])).toBe(true);
  });

  it('loads the remaining tiles after a failed read', async () => {
    const { loadTiles, readImage, slotsByVisibleTile } = createCache();
    readImage.mockRejectedValueOnce(new Error('Read failed'));

    await loadTiles(TILES.slice(0, 6));

    expect([...slotsByVisibleTile.keys()]).toEqual(TILES.slice(1, 6));
  });

  it('frees the decoded image of a failed upload', async () => {
    const { loadTiles, atlas, image } = createCache();
    failNextUpload(atlas);

    await loadTiles([TILES[0]]);

    expect(image.close).toHaveBeenCalledTimes(1);
  });

  it('gives no two tiles the same slot after a failed upload', async () => {
    const { loadTiles, atlas, slotsByVisibleTile } = createCache();
    await loadTiles(TILES.slice(0, SLOT_COUNT));
    failNextUpload(atlas);

    await loadTiles(TILES.slice(SLOT_COUNT, SLOT_COUNT + 2));

    expect(new Set(slotsByVisibleTile.values()).size).toBe(SLOT_COUNT);
  });
});
