import { createLanguageFiles } from '../native/createLanguageFiles';
import type { SourcePaths } from './buildOptions';
import { buildCoastFiles } from './coast/buildCoastFiles';
import { buildGazetteerFiles } from './gazetteer/buildGazetteerFiles';
import { buildImageryFiles } from './imagery/buildImageryFiles';
import { buildLabelFiles } from './labels/buildLabelFiles';
import { createBorderFiles } from './lines/mapLines';
import type { OutputFile } from './outputFile';
import { buildTectonicFiles } from './plates/buildTectonicFiles';
import { buildRegionFiles } from './regions/buildRegionFiles';
import { buildTerrainFiles } from './terrain/buildTerrainFiles';
import { buildVectorFiles } from './vectors/buildVectorFiles';
import { readCountryBorders } from './vectors/countryBorders';

/** Each part depends on the source files only, so it can be built by itself. */
export const BUILD_PARTS: Record<string, (paths: SourcePaths) => Promise<OutputFile[]>> = {
  languages: async () => Object.values(createLanguageFiles()),
  regions: buildRegionFiles,
  gazetteer: buildGazetteerFiles,
  terrain: buildTerrainFiles,
  borders: async paths => createBorderFiles(readCountryBorders(paths)),
  vectors: buildVectorFiles,
  plates: buildTectonicFiles,
  coast: buildCoastFiles,
  labels: buildLabelFiles,
  imagery: buildImageryFiles,
};
