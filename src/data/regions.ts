import type { Region } from '@/domain/mapFeatures';
import { createRegionIndex, type RegionIndex } from '@/domain/search/regionIndex';

import { regions } from './generated/regions.json';

let cachedIndex: RegionIndex | undefined;

/** Every bundled region, sorted by name. */
export function loadRegions(): readonly Region[] {
  // TypeScript widens a JSON file's tuples and string literals.
  return regions as unknown as Region[];
}

export function findRegion(regionId: string | null): Region | undefined {
  return regionId === null ? undefined : loadRegions().find(region => region.id === regionId);
}

export function loadRegionIndex(): RegionIndex {
  cachedIndex ??= createRegionIndex(loadRegions());
  return cachedIndex;
}
