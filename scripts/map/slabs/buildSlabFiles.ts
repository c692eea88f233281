import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import {
  SLAB_FILE_PATH,
  SLAB_IDS,
  type SlabFileMetadata,
  type SlabId,
} from '@/domain/depth/SlabGrid';

import type { SourcePaths } from '../buildOptions';
import { encodeSectionFile, type Sections } from '../gazetteer/encodeSectionFile';
import { createAssetFile, type OutputFile } from '../outputFile';

interface SourceSlab {
  code: SlabId;
  west: number;
  north: number;
  column_count: number;
  row_count: number;
  /** Row by row. Null is outside the slab. */
  depths_km: (number | null)[];
}

interface SourceFile {
  step_degrees: number;
  slabs: SourceSlab[];
}

/** 0 is reserved for a cell outside the slab. */
const MIN_DEPTH_KM = 1;

function countCells(slab: SourceSlab): number {
  return slab.depths_km.filter(depthKm => depthKm !== null).length;
}

/** The sections that `SlabGrid` reads. */
function encodeSlab(slab: SourceSlab): Sections {
  if (!SLAB_IDS.includes(slab.code)) {
    throw new Error(`code must be one of SLAB_IDS, received ${slab.code}`);
  }
  const firstColumns: number[] = [];
  const rowOffsets = [0];
  const depthsKm: number[] = [];
  for (let row = 0; row < slab.row_count; row += 1) {
    const cells = slab.depths_km
      .slice(row * slab.column_count, (row + 1) * slab.column_count)
      .map(depthKm => (depthKm === null ? 0 : Math.max(MIN_DEPTH_KM, depthKm)));
    const firstColumn = Math.max(0, cells.findIndex(Boolean));
    firstColumns.push(firstColumn);
    depthsKm.push(...cells.slice(firstColumn, cells.findLastIndex(Boolean) + 1));
    rowOffsets.push(depthsKm.length);
  }
  return {
    [`${slab.code}.firstColumns`]: Uint16Array.from(firstColumns),
    [`${slab.code}.rowOffsets`]: Uint32Array.from(rowOffsets),
    [`${slab.code}.depthsKm`]: Uint16Array.from(depthsKm),
  };
}

export async function buildSlabFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const source: SourceFile = JSON.parse(gunzipSync(readFileSync(paths.slabs)).toString());
  const slabs = source.slabs.toSorted((first, second) => countCells(second) - countCells(first));
  const metadata: SlabFileMetadata = {
    slabs: slabs.map(({ code, west, north }) => ({
      id: code,
      west,
      north,
      stepDegrees: source.step_degrees,
    })),
  };
  const sections = Object.assign({}, ...slabs.map(encodeSlab));
  return [createAssetFile(SLAB_FILE_PATH, encodeSectionFile(metadata, sections))];
}
