import type { BoundingBox } from './boundingBox';
import type { Coordinates } from './geodesy';

export type Position = readonly [longitude: number, latitude: number];

export type BoundaryType = 'convergent' | 'divergent' | 'transform';

/** A polyline of one boundary type. It never crosses the 180° meridian. */
export interface PlateBoundary {
  id: string;
  /** A proper name ("Tonga Trench"), or the plate pair ("Nazca–Pacific boundary"). */
  name: string;
  type: BoundaryType;
  /** Plates on either side, facing along `coordinates`. */
  leftPlateName: string;
  rightPlateName: string;
  /** The side whose plate sinks, at a named subduction zone; otherwise null. */
  subductingSide: 'left' | 'right' | null;
  coordinates: readonly Position[];
}

export const SILHOUETTE_SIZE = 64;

export interface Region {
  id: string;
  name: string;
  /** Other names and spellings that search matches. */
  aliases: readonly string[];
  kind: 'country' | 'province' | 'zone';
  /** The country of a province; otherwise null. */
  countryName: string | null;
  /** Its major cities, largest first; a search for one finds the region. */
  cityNames: readonly string[];
  bbox: BoundingBox;
  /** SVG path data of its land in a square of `SILHOUETTE_SIZE`; null for a zone. */
  silhouettePath: string | null;
}

export interface City extends Coordinates {
  /** GeoNames id. */
  id: number;
  name: string;
  /** State or province, where known. */
  provinceName: string | null;
  countryName: string;
  population: number;
}
