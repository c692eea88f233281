import { createLanguageFiles } from '../native/createLanguageFiles';
import type { SourcePaths } from './buildOptions';
import { buildCoastFiles } from './coast/buildCoastFiles';
import { buildGazetteerFiles } from './gazetteer/buildGazetteerFiles';
import { buildGlyphFiles } from './glyphs/buildGlyphFiles';
import { buildImageryFiles } from './imagery/buildImageryFiles';
import { buildAreaFiles } from './labels/buildAreaFiles';
import { createBorderFiles } from './lines/mapLines';
import type { OutputFile } from './outputFile';
import { buildTectonicFiles } from './plates/buildTectonicFiles';
import { buildRegionFiles } from './regions/buildRegionFiles';
import { buildSlabFiles } from './slabs/buildSlabFiles';
import { buildTerrainFiles } from './terrain/buildTerrainFiles';
import { buildVectorFiles } from './vectors/buildVectorFiles';
import { readCountryBorders } from './vectors/countryBorders';

/** Each part can be built by itself. Only `glyphs` reads other parts: `gazetteer` and `areas`. */
export const BUILD_PARTS: Record<string, (paths: SourcePaths) => Promise<OutputFile[]>> = {
  languages: async () => Object.values(createLanguageFiles()),
  regions: buildRegionFiles,
  gazetteer: buildGazetteerFiles,
  terrain: buildTerrainFiles,
  borders: async paths => createBorderFiles(readCountryBorders(paths)),
  vectors: buildVectorFiles,
  slabs: buildSlabFiles,
  plates: buildTectonicFiles,
  coast: buildCoastFiles,
  areas: buildAreaFiles,
  glyphs: buildGlyphFiles,
  imagery: buildImageryFiles,
};
