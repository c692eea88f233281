import { selectTiles } from '@/globe/map/tiles/selectTiles';
import { getAtlasTilePath, SLOT_COUNT } from '@/globe/map/tiles/TileAtlas';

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
