import KDBush from 'kdbush';

import type { BoundingBox } from '@/domain/boundingBox';
import type { Coordinates } from '@/domain/geodesy';
import { SectionFile } from '@/domain/geography/SectionFile';

export const AREA_TABLE_PATH = 'area-labels.bin';

export type AreaKind = 'country' | 'sea';

/** A point at which the name of a country or sea can be centred. */
export interface AreaAnchor extends Coordinates {
  areaIndex: number;
  /** The distance to the area's edge. */
  clearanceKm: number;
}

export interface AreaMetadata {
  /** The countries precede the seas. */
  countryCount: number;
  languages: readonly string[];
}

const UNITS_PER_DEGREE = 180;

/** Maps a latitude or longitude to 16 bits. */
export function encodeDegrees(degrees: number): number {
  return Math.round((degrees + 180) * UNITS_PER_DEGREE);
}

/** The names and label anchors of countries and seas. Anchors are in order of clearance. */
export class AreaTable {
  private readonly file: SectionFile;
  private readonly metadata: AreaMetadata;
  private readonly tree: KDBush;
  /** The encoded longitude and latitude, area index and clearance of each anchor. */
  private readonly anchors: Uint16Array;

  constructor(buffer: ArrayBuffer) {
    this.file = new SectionFile(buffer);
    this.metadata = this.file.parseJson('metadata');
    this.tree = KDBush.from(this.file.getUint8Array('tree').slice().buffer);
    this.anchors = this.file.getUint16Array('anchors');
  }

  /** By area index, with countries in capitals. A language without names takes the English ones. */
  getNames(language: string): string[] {
    const nameLanguage = this.metadata.languages.includes(language) ? language : 'en';
    return this.file.parseJson(`${nameLanguage}.names`);
  }

  getKind(areaIndex: number): AreaKind {
    return areaIndex < this.metadata.countryCount ? 'country' : 'sea';
  }

  /** The anchors in `box`, which must not cross 180°, with the largest clearance first. */
  findAnchors(box: BoundingBox, minClearanceKm: number): (AreaAnchor & { index: number })[] {
    const { anchors } = this;
    const [minX, minY, maxX, maxY] = box.map(encodeDegrees);
    return this.tree
      .range(minX, minY, maxX, maxY)
      .filter(index => anchors[4 * index + 3] >= minClearanceKm)
      .sort((first, second) => first - second)
      .map(index => ({
        index,
        longitude: anchors[4 * index] / UNITS_PER_DEGREE - 180,
        latitude: anchors[4 * index + 1] / UNITS_PER_DEGREE - 180,
        areaIndex: anchors[4 * index + 2],
        clearanceKm: anchors[4 * index + 3],
      }));
  }
}
