import type { Region } from '@/domain/geography/region';
import { createRegionIndex, type RegionIndex } from '@/domain/search/regionIndex';

// In the JS bundle, so that a background check never judges a region rule before its data is there.
import { regions } from './generated/regions.json';

const indexesByLanguage: Partial<Record<string, RegionIndex>> = {};

export function loadRegions(): readonly Region[] {
  // TypeScript widens a JSON file's tuples and string literals.
  return regions as unknown as Region[];
}

export function findRegion(regionId: string | null): Region | undefined {
  return regionId === null ? undefined : loadRegions().find(region => region.id === regionId);
}

export function findParentCountry({ kind, countryCode }: Region): Region | undefined {
  return kind === 'province'
    ? loadRegions().find(other => other.kind === 'country' && other.countryCode === countryCode)
    : undefined;
}

export function loadRegionIndex(language: string): RegionIndex {
  return (indexesByLanguage[language] ??= createRegionIndex(loadRegions(), language));
}
