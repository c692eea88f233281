import { ASSET_PATHS } from '@/globe/map/assetFormats';
import { encodeLineVertices } from '@/globe/map/lines/lineVertices';

import type { SourcePaths } from '../buildOptions';
import { buildFaults } from '../faults/faultTraces';
import { buildAnchorTable } from '../labels/buildAnchorTable';
import { createLineAnchors, joinNamedBoundaries } from '../labels/lineAnchors';
import { createPlateAnchors } from '../labels/plateAnchors';
import { createCoarseLines, createFineLines, encodeCoarseLines } from '../lines/mapLines';
import { createAssetFile, createDataFile, type OutputFile } from '../outputFile';
import { buildPlateBoundaries } from './buildPlateBoundaries';
import { readBoundarySteps } from './readBoundarySteps';
import { readPlates } from './readPlates';

/** Plate boundaries and faults: their data, their lines and the anchors of their labels. */
export async function buildTectonicFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const plateBoundaries = buildPlateBoundaries(readBoundarySteps(paths.steps));
  const faults = buildFaults();
  const { plate, majorPlate } = createPlateAnchors(readPlates(paths.plates), plateBoundaries);
  const tectonicAnchors = {
    boundary: buildAnchorTable(joinNamedBoundaries(plateBoundaries).flatMap(createLineAnchors)),
    fault: buildAnchorTable(faults.flatMap(createLineAnchors)),
    plate: buildAnchorTable(plate),
    majorPlate: buildAnchorTable(majorPlate),
  };
  const fineLines = createFineLines([...plateBoundaries, ...faults]);
  return [
    createDataFile('plateBoundaries', { plateBoundaries, faults }),
    createDataFile('tectonicLabels', { tectonicAnchors }),
    createAssetFile(
      ASSET_PATHS.coarseTectonicLines,
      encodeCoarseLines(createCoarseLines(plateBoundaries)),
    ),
    createAssetFile(ASSET_PATHS.fineTectonicLines, encodeLineVertices(fineLines)),
  ];
}
