import KDBush from 'kdbush';

import {
  encodeLatitude,
  encodeLongitude,
  TOWN_KINDS,
  TOWN_TABLE_PATH,
  type TownMetadata,
} from '@/domain/geography/TownTable';
import { TOWN_INDEX_PATH } from '@/domain/search/TownIndex';

import type { SourcePaths } from '../buildOptions';
import { createAssetFile, type OutputFile } from '../outputFile';
import { readPolygonFeatures } from '../readPolygonFeatures';
import { getCountryName, NAME_LANGUAGES, type ProvinceProperties } from '../regions/areaNames';
import { readCountries } from '../regions/readCountries';
import { buildSeaGrid, type SeaGrid } from './buildSeaGrid';
import { encodeSectionFile, encodeStrings, type Sections } from './encodeSectionFile';
import { encodeTownIndex } from './encodeTownIndex';
import { groupDivisions, type TownDivisions } from './groupDivisions';
import { readTowns, type SourceTown } from './readTowns';

/** A tier of fewer than 65,536 towns has 16-bit ids in its tree. */
const TIER_START_INDICES = [0, 2000, 12_000, 66_000, 131_000];
const TREE_NODE_SIZE = 16;

function encodeTree(towns: readonly SourceTown[]): Uint8Array {
  const tree = new KDBush(towns.length, TREE_NODE_SIZE, Uint16Array);
  for (const { latitude, longitude } of towns) {
    tree.add(encodeLongitude(longitude), encodeLatitude(latitude));
  }
  return new Uint8Array(tree.finish().data);
}

function encodeTranslations(towns: readonly SourceTown[], language: string): Sections {
  const names = towns.flatMap(town => town.translations[language] ?? []);
  const townIndices = towns.flatMap((town, index) => (town.translations[language] ? index : []));
  return {
    [`${language}.townIndices`]: Uint32Array.from(townIndices),
    ...encodeStrings(`${language}.names`, names),
  };
}

function encodeTownTable(
  towns: readonly SourceTown[],
  { divisions, divisionIndices }: TownDivisions,
  { seas, seaGrid }: SeaGrid,
): Buffer {
  const countryCodes = [...new Set(divisions.map(division => division.countryCode))];
  const metadata: TownMetadata = {
    tiers: TIER_START_INDICES.map(startIndex => ({
      startIndex,
      maxPopulation: towns[startIndex].population,
    })),
    languages: NAME_LANGUAGES,
    countriesByCode: Object.fromEntries(countryCodes.map(code => [code, getCountryName(code)])),
    seas,
  };
  const treeSections = TIER_START_INDICES.map((startIndex, tierIndex) => ({
    [`tree${tierIndex}`]: encodeTree(towns.slice(startIndex, TIER_START_INDICES[tierIndex + 1])),
  }));
  const translationSections = NAME_LANGUAGES.map(language => encodeTranslations(towns, language));
  const names = towns.map(town => town.name);
  const divisionTexts = divisions.map(division => JSON.stringify(division));

  return encodeSectionFile(metadata, {
    geoNamesIds: Uint32Array.from(towns, town => town.geoNamesId),
    kindIndices: Uint8Array.from(towns, town => TOWN_KINDS.indexOf(town.kind)),
    populations: Uint32Array.from(towns, town => town.population),
    xs: Uint16Array.from(towns, town => encodeLongitude(town.longitude)),
    ys: Uint16Array.from(towns, town => encodeLatitude(town.latitude)),
    divisionIndices,
    seaGrid,
    ...encodeStrings('names', names),
    ...encodeStrings('divisions', divisionTexts),
    ...Object.assign({}, ...treeSections, ...translationSections),
  });
}

export async function buildGazetteerFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const towns = readTowns(paths.towns);
  const countries = readCountries(paths.countries).map(({ properties }) => properties);
  const provinces = readPolygonFeatures<ProvinceProperties>(paths.provinces).map(
    ({ properties }) => properties,
  );
  const townDivisions = groupDivisions(towns, provinces);
  const seaGrid = buildSeaGrid(paths.marineAreas);
  return [
    createAssetFile(TOWN_TABLE_PATH, encodeTownTable(towns, townDivisions, seaGrid)),
    createAssetFile(TOWN_INDEX_PATH, encodeTownIndex(towns, townDivisions.divisions, countries)),
  ];
}
