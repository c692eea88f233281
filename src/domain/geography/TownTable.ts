import KDBush from 'kdbush';

import type { BoundingBox } from '../boundingBox';
import type { Coordinates } from '../geodesy';
import { findPartitionIndex } from '../math';
import { getLocalName, type TranslatedName } from './region';
import { SectionFile } from './SectionFile';

export const TOWN_TABLE_PATH = 'gazetteer/towns.bin';

/** A `landmark` is an island, peninsula or volcano. Only a search returns one. */
export const TOWN_KINDS = ['capital', 'provinceSeat', 'districtSeat', 'town', 'landmark'] as const;
export type TownKind = (typeof TOWN_KINDS)[number];

export interface Town extends Coordinates {
  /** The GeoNames id, or else the stored position. */
  id: string;
  kind: TownKind;
  name: string;
  /** 0 when unknown. */
  population: number;
  /** ISO 3166-2. */
  provinceCode: string | null;
  provinceName: string | null;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  countryName: string;
  timeZone: string;
}

/** What the towns of one province and time zone share. */
export interface Division extends Pick<Town, 'countryCode' | 'provinceCode' | 'timeZone'> {
  province: TranslatedName | null;
}

/** Consecutive towns with their own k-d tree, so that a query can leave out the smaller ones. */
export interface Tier {
  startIndex: number;
  maxPopulation: number;
  tree: KDBush;
}

export interface TownMetadata {
  tiers: Omit<Tier, 'tree'>[];
  /** The languages, other than English, that have town names. */
  languages: readonly string[];
  countriesByCode: Record<string, TranslatedName>;
  /** Indexed by the 1° sea grid. The first is null, for cells without a sea. */
  seas: (TranslatedName | null)[];
}

/** Coordinates are 16-bit: a stored position is at most 350 m from the source's. */
const X_UNITS_PER_DEGREE = 0xffff / 360;
const Y_UNITS_PER_DEGREE = 0xffff / 180;

const LANDMARK_KIND_INDEX = TOWN_KINDS.indexOf('landmark');

export function encodeLongitude(longitude: number): number {
  return Math.round((longitude + 180) * X_UNITS_PER_DEGREE);
}

export function encodeLatitude(latitude: number): number {
  return Math.round((latitude + 90) * Y_UNITS_PER_DEGREE);
}

type TranslationReader = (townIndex: number) => string | undefined;

function createTranslationReader(file: SectionFile, language: string): TranslationReader {
  const townIndices = file.getUint32Array(`${language}.townIndices`);
  const getName = file.createStringReader(`${language}.names`);
  return townIndex => {
    const index = findPartitionIndex(townIndices.length, other => townIndices[other] < townIndex);
    return townIndices[index] === townIndex ? getName(index) : undefined;
  };
}

/** The columns of `TOWN_TABLE_PATH`, most populous town first. Rows are decoded on request. */
export class TownTable {
  readonly tiers: readonly Tier[];
  /** A landmark has a nominal population here, which ranks it in a search. */
  readonly populations: Uint32Array;
  readonly divisionIndices: Uint16Array;
  readonly getEnglishName: (townIndex: number) => string;
  private readonly metadata: TownMetadata;
  private readonly geoNamesIds: Uint32Array;
  private readonly kindIndices: Uint8Array;
  private readonly xs: Uint16Array;
  private readonly ys: Uint16Array;
  private readonly seaGrid: Uint16Array;
  private readonly getDivisionJson: (divisionIndex: number) => string;
  private readonly translationReaders: ReadonlyMap<string, TranslationReader>;
  private readonly divisionsByIndex: Partial<Record<number, Division>> = {};

  constructor(buffer: ArrayBuffer) {
    const file = new SectionFile(buffer);
    this.metadata = file.parseJson('metadata');
    this.tiers = this.metadata.tiers.map((tier, tierIndex) => ({
      ...tier,
      // KDBush takes a whole buffer, not a view.
      tree: KDBush.from(file.getUint8Array(`tree${tierIndex}`).slice().buffer),
    }));
    this.populations = file.getUint32Array('populations');
    this.divisionIndices = file.getUint16Array('divisionIndices');
    this.getEnglishName = file.createStringReader('names');
    this.geoNamesIds = file.getUint32Array('geoNamesIds');
    this.kindIndices = file.getUint8Array('kindIndices');
    this.xs = file.getUint16Array('xs');
    this.ys = file.getUint16Array('ys');
    this.seaGrid = file.getUint16Array('seaGrid');
    this.getDivisionJson = file.createStringReader('divisions');
    this.translationReaders = new Map(
      this.metadata.languages.map(language => [language, createTranslationReader(file, language)]),
    );
  }

  /** The towns of a tier that lie in `box`, in no particular order. */
  findTownIndices({ tree, startIndex }: Tier, box: BoundingBox): number[] {
    const minX = encodeLongitude(box[0]);
    const minY = encodeLatitude(box[1]);
    const maxX = encodeLongitude(box[2]);
    const maxY = encodeLatitude(box[3]);
    const offsets =
      box[0] <= box[2]
        ? tree.range(minX, minY, maxX, maxY)
        : tree.range(minX, minY, Infinity, maxY).concat(tree.range(0, minY, maxX, maxY));
    return offsets
      .map(offset => startIndex + offset)
      .filter(townIndex => this.kindIndices[townIndex] !== LANDMARK_KIND_INDEX);
  }

  getCoordinates(townIndex: number): Coordinates {
    return {
      latitude: this.ys[townIndex] / Y_UNITS_PER_DEGREE - 90,
      longitude: this.xs[townIndex] / X_UNITS_PER_DEGREE - 180,
    };
  }

  getDivision(townIndex: number): Division {
    const index = this.divisionIndices[townIndex];
    return (this.divisionsByIndex[index] ??= JSON.parse(this.getDivisionJson(index)));
  }

  getTown(townIndex: number, language: string): Town {
    const { countryCode, province, provinceCode, timeZone } = this.getDivision(townIndex);
    const { latitude, longitude } = this.getCoordinates(townIndex);
    return {
      id: String(this.geoNamesIds[townIndex] || `${this.xs[townIndex]}-${this.ys[townIndex]}`),
      kind: TOWN_KINDS[this.kindIndices[townIndex]],
      name: this.translationReaders.get(language)?.(townIndex) ?? this.getEnglishName(townIndex),
      population:
        this.kindIndices[townIndex] === LANDMARK_KIND_INDEX ? 0 : this.populations[townIndex],
      provinceCode,
      provinceName: province && getLocalName(province, language),
      countryCode,
      countryName: getLocalName(this.metadata.countriesByCode[countryCode], language),
      timeZone,
      latitude,
      longitude,
    };
  }

  findSea({ latitude, longitude }: Coordinates): TranslatedName | null {
    const row = Math.min(Math.floor(latitude + 90), 179);
    const column = Math.floor(longitude + 540) % 360;
    return this.metadata.seas[this.seaGrid[row * 360 + column]];
  }
}
