import { readFileSync } from 'node:fs';

import type { CameraPose } from '@/globe/globeView.types';
import { ChunkGeometry, MAX_CHUNK_COUNT } from '@/globe/map/vector/ChunkGeometry';
import { GeometryTexture } from '@/globe/map/vector/GeometryTexture';
import { isViewCovered } from '@/globe/map/vector/paddedView';
import { selectVectorTiles } from '@/globe/map/vector/selectVectorTiles';
import { createStrokeTemplate } from '@/globe/map/vector/strokeShader';
import { getStrokeOpacity } from '@/globe/map/vector/vectorStyles';
import { VectorTileCache } from '@/globe/map/vector/VectorTileCache';
import { VECTOR_LAYERS } from '@/globe/map/vector/vectorTileFormat';

import { createFrame } from './mapFixtures';

const HONSHU_POSE = { target: { latitude: 36.5, longitude: 138 }, distanceKm: 208 };
const DENSE_POSES = [
  [61, 6],
  [60, 21],
  [48, 8],
  [68, -95],
  [-52, -74],
  [40, -77],
  [33, 127],
  [-90, 0],
].map(([latitude, longitude]) => ({
  target: { latitude, longitude },
  distanceKm: 2000,
  tiltDegrees: 70,
}));

function createCache() {
  const readBytes = jest.fn(
    async (path: string) => new Uint8Array(readFileSync(`assets/map/${path}`)).buffer,
  );
  const logError = jest.fn();
  const geometry = new GeometryTexture({ copyTextureToTexture: () => {} });
  const assetReader = { readBytes, readImage: jest.fn() };
  const cache = new VectorTileCache(geometry, { assetReader, logError }, () => {});

  /** Coarse tiles load in the first round, and fine tiles in the second. */
  async function loadView(pose: Partial<CameraPose>) {
    const { tiles } = selectVectorTiles(createFrame(pose));
    for (let round = 0; round < 2; round++) {
      cache.requestTiles(tiles);
      await new Promise(resolve => setTimeout(resolve));
    }
    return cache.requestTiles(tiles);
  }

  return { cache, geometry, readBytes, logError, loadView };
}

describe('VectorTileCache', () => {
  it('reads only the tiles in view, once', async () => {
    const { loadView, readBytes } = createCache();

    await loadView(HONSHU_POSE);
    await loadView(HONSHU_POSE);

    expect(readBytes.mock.calls.flat()).toEqual(['vectors/1/14-2.bin', 'vectors/3/56-9.bin']);
  });

  it('loads the same cells again after evictAllTiles', async () => {
    const { cache, loadView, readBytes } = createCache();
    const { cells } = await loadView(HONSHU_POSE);

    cache.evictAllTiles();

    expect((await loadView(HONSHU_POSE)).cells).toEqual(cells);
    expect(readBytes).toHaveBeenCalledTimes(4);
  });

  it('reads no fine tile in the open ocean', async () => {
    const { loadView, readBytes } = createCache();

    await loadView({ ...HONSHU_POSE, target: { latitude: -53, longitude: -126 } });

    expect(readBytes.mock.calls.flat()).toEqual(['vectors/1/2-6.bin']);
  });

  it('draws the coarse cell in place of a truncated fine tile', async () => {
    const { loadView, readBytes } = createCache();
    const readFile = readBytes.getMockImplementation()!;
    readBytes.mockImplementation(async path =>
      (await readFile(path)).slice(0, path.startsWith('vectors/3') ? -400 : undefined),
    );

    const { cells } = await loadView(HONSHU_POSE);

    expect(cells.map(cell => cell.at(-1)!.tile)).toEqual([{ level: 3, column: 56, row: 9 }]);
  });

  it('uploads no tile that arrives after its request was withdrawn', async () => {
    const { cache, geometry } = createCache();
    const appendWords = jest.spyOn(geometry, 'appendWords');
    cache.requestTiles(selectVectorTiles(createFrame(HONSHU_POSE)).tiles);

    cache.requestTiles([]);
    await new Promise(resolve => setTimeout(resolve));

    expect(appendWords).not.toHaveBeenCalled();
  });

  it('evicts other tiles to fit each of the densest views', async () => {
    const { loadView, geometry, logError } = createCache();
    const clearWords = jest.spyOn(geometry, 'clearWords');

    for (const pose of DENSE_POSES) {
      await loadView(pose);
    }

    expect(clearWords).toHaveBeenCalled();
    expect(logError).not.toHaveBeenCalled();
  });
});

describe('ChunkGeometry', () => {
  it.each(DENSE_POSES)('is under half full at $target', async pose => {
    const geometry = new ChunkGeometry(createStrokeTemplate(2));

    geometry.setCells((await createCache().loadView(pose)).cells, VECTOR_LAYERS);

    expect(geometry.instanceCount).toBeLessThan(MAX_CHUNK_COUNT / 2);
  });

  it('drops the chunks of layers that are no longer listed', async () => {
    const geometry = new ChunkGeometry(createStrokeTemplate(2));
    const { cells } = await createCache().loadView(HONSHU_POSE);
    geometry.setCells(cells, VECTOR_LAYERS);

    geometry.setCells(cells, []);

    expect(geometry.instanceCount).toBe(0);
  });
});

describe('isViewCovered', () => {
  it.each([
    [true, 'a pan of 5 km', { target: { latitude: 36.545, longitude: 138 } }],
    [false, 'a pan of 20 km', { target: { latitude: 36.68, longitude: 138 } }],
    [false, 'a turn of 5°', { headingDegrees: 5 }],
    [false, 'a zoom of 10%', { distanceKm: 229 }],
  ])('is %s after %s', (expected, _change, changes) => {
    const selection = selectVectorTiles(createFrame(HONSHU_POSE));
    const frame = { ...createFrame({ ...HONSHU_POSE, ...changes }), viewport: selection.viewport };

    expect(isViewCovered(selection, frame)).toBe(expected);
  });
});

describe('getStrokeOpacity', () => {
  it.each([
    ['province', 600, 0],
    ['province', 250, 0.16],
    ['province', 60, 0],
    ['road', 600, 0],
    ['road', 250, 1],
    ['urban', 250, 0],
  ] as const)('gives the %s layer at %d km %d', (layer, viewWidthKm, expected) => {
    expect(getStrokeOpacity(layer, viewWidthKm)).toBe(expected);
  });
});
