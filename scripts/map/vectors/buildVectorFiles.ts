import { listDescendants, listTiles } from '@/globe/map/tiles/tileGrid';
import {
  COARSE_VECTOR_LEVEL,
  FINE_VECTOR_LEVEL,
  getVectorTilePath,
  parseVectorTile,
} from '@/globe/map/vector/vectorTileFormat';

import type { SourcePaths } from '../buildOptions';
import { createAssetFile, type OutputFile } from '../outputFile';
import { createTileEncoder } from './createTileEncoder';
import { readVectorSources } from './readVectorSources';

/** Every coarse tile, and each fine tile that has geometry. */
export async function buildVectorFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const { coarse, fine } = readVectorSources(paths);
  const encodeCoarseTile = createTileEncoder(coarse);
  const encodeFineTile = createTileEncoder(fine);

  return listTiles(COARSE_VECTOR_LEVEL)
    .flatMap(coarseTile => {
      const fineFiles = listDescendants(coarseTile, FINE_VECTOR_LEVEL)
        .map(tile => ({ tile, words: encodeFineTile(tile) }))
        .filter(({ words }) => parseVectorTile(words).length > 0);
      const fineTiles = fineFiles.map(({ tile }) => tile);
      return [{ tile: coarseTile, words: encodeCoarseTile(coarseTile, fineTiles) }, ...fineFiles];
    })
    .map(({ tile, words }) => createAssetFile(getVectorTilePath(tile), words));
}
