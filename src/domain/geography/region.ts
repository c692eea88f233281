import { isInsideBox, type BoundingBox } from '../boundingBox';
import type { Coordinates } from '../geodesy';
import {
  getBlockIndex,
  getBoxBlocks,
  getDistanceToMaskKm,
  isInsideMask,
  type CellMask,
} from './cellMask';

export const SILHOUETTE_SIZE = 64;

export interface TranslatedName {
  /** In English. */
  name: string;
  /** By language code, where the name differs from the English one. */
  translations: Partial<Record<string, string>>;
}

export interface Region extends TranslatedName {
  id: string;
  kind: 'country' | 'province' | 'zone';
  /** ISO 3166-1 alpha-2, of a country or a province's country. Null for a zone. */
  countryCode: string | null;
  /** By language code: the normalized name, then any aliases. */
  searchTerms: Record<string, readonly string[]>;
  /** Frames the camera. It also decides membership of a zone. */
  bbox: BoundingBox;
  /** SVG path data of its land in a square of `SILHOUETTE_SIZE`. Null for a zone. */
  silhouettePath: string | null;
  /** Its land, its waters and a margin past its borders (docs/geography.md). Null for a zone. */
  memberCells: CellMask | null;
  landCells: CellMask;
}

export function getLocalName({ name, translations }: TranslatedName, language: string): string {
  return translations[language] ?? name;
}

/** The one membership rule, for Search, filters and alerts. */
export function isReportInRegion(report: Coordinates, region: Region): boolean {
  const { memberCells } = region;
  return memberCells ? isInsideMask(report, memberCells) : isInsideBox(report, region.bbox);
}

/** The grid blocks that can hold its events. */
export function getRegionBlocks({ memberCells, bbox }: Region): readonly number[] {
  return memberCells?.blocks ?? getBoxBlocks(bbox);
}

/** 0 on the land of `region`. Accurate to a grid cell, about 10 km. */
export function getDistanceToLandKm(point: Coordinates, region: Region): number {
  return getDistanceToMaskKm(point, region.landCells);
}

/** The country whose land holds `point`. */
export function findCountryAt(point: Coordinates, regions: readonly Region[]): Region | undefined {
  const blockIndex = getBlockIndex(point);
  return regions.find(
    ({ kind, landCells }) =>
      kind === 'country' && landCells.blocks.includes(blockIndex) && isInsideMask(point, landCells),
  );
}
