import type { Region } from '@/domain/mapFeatures';

import { regions } from './regions.json';

/** Every bundled region, sorted by name. */
export function loadRegions(): readonly Region[] {
  // TypeScript widens a JSON file's tuples and string literals.
  return regions as unknown as Region[];
}

export function findRegion(regionId: string | null): Region | undefined {
  return regionId === null ? undefined : loadRegions().find(region => region.id === regionId);
}
