// The bundled slabs for tests and benchmarks. Run from the project's root.

import { readFileSync } from 'node:fs';

import { parseSlabGrids, SLAB_FILE_PATH, type SlabGrid } from '@/domain/depth/SlabGrid';

export function loadSlabGrids(): SlabGrid[] {
  return parseSlabGrids(new Uint8Array(readFileSync(`assets/map/${SLAB_FILE_PATH}`)).buffer);
}
