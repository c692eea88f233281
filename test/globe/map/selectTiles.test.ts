import { getEarthFitDistanceKm } from '@/globe/camera/fitDistance';
import { getViewWidthKm, NO_INSETS } from '@/globe/camera/viewport';
import { selectTiles } from '@/globe/map/tiles/selectTiles';
import { getAtlasTilePath, SLOT_COUNT } from '@/globe/map/tiles/TileAtlas';
import { isTiledView } from '@/globe/map/tiles/tileGrid';

import { createFrame, JAPAN_POSE } from './mapFixtures';

describe('selectTiles', () => {
  it('needs no tile for the whole Earth', () => {
    expect(selectTiles(createFrame({ distanceKm: 42_000 }), 3)).toEqual([]);
  });

  it('puts the finest tile of Japan among the first', () => {
    const paths = selectTiles(createFrame(JAPAN_POSE), 3).map(getAtlasTilePath);

    expect(paths.slice(0, 4)).toContain('tiles/2/28-4.webp');
  });

  it.each([0, 70])('fits a view of Japan tilted by %d° in the atlas', tiltDegrees => {
    expect(selectTiles(createFrame({ ...JAPAN_POSE, tiltDegrees }), 3).length).toBeLessThanOrEqual(
      SLOT_COUNT,
    );
  });

  it('puts the relief first once the vector map shows', () => {
    const [firstTile] = selectTiles(createFrame({ ...JAPAN_POSE, distanceKm: 1000 }), 3);

    expect(getAtlasTilePath(firstTile)).toBe('relief/28-4.webp');
  });

  it('takes no imagery where the vector map hides it', () => {
    const tiles = selectTiles(createFrame({ ...JAPAN_POSE, distanceKm: 1000 }), 3);

    expect(tiles.filter(({ kind }) => kind === 'imagery')).toEqual([]);
  });

  it('takes tiles from both sides of the 180° meridian', () => {
    const frame = createFrame({ target: { latitude: -17, longitude: 179 }, distanceKm: 3000 });

    expect(selectTiles(frame, 2).map(getAtlasTilePath)).toEqual(
      expect.arrayContaining(['tiles/2/31-9.webp', 'tiles/2/0-9.webp']),
    );
  });

  it('takes no tile from the far side of the Earth', () => {
    const frame = createFrame({ target: { latitude: 0, longitude: 0 }, distanceKm: 3000 });

    expect(selectTiles(frame, 2).filter(({ tile }) => tile.column === 0)).toEqual([]);
  });
});

describe('isTiledView', () => {
  it.each([true, false])('stays %s between 9,000 and 10,000 km', wasTiled => {
    expect(isTiledView(9500, wasTiled)).toBe(wasTiled);
  });

  it.each([
    [390, 844],
    [1180, 820],
    [800, 800],
  ])('turns false for the whole Earth at %d × %d points', (width, height) => {
    const viewport = { width, height, insets: NO_INSETS };
    const viewWidthKm = getViewWidthKm(getEarthFitDistanceKm(viewport));

    expect(isTiledView(viewWidthKm, true)).toBe(false);
  });
});
