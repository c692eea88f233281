import type { Path2D } from '@napi-rs/canvas';
import KDBush from 'kdbush';

import { getLocalName, type TranslatedName } from '@/domain/geography/region';
import {
  AREA_TABLE_PATH,
  encodeDegrees,
  type AreaAnchor,
  type AreaMetadata,
} from '@/globe/map/labels/AreaTable';

import type { SourcePaths } from '../buildOptions';
import { encodeSectionFile, type Sections } from '../gazetteer/encodeSectionFile';
import { createAssetFile, type OutputFile } from '../outputFile';
import { readPolygonFeatures } from '../readPolygonFeatures';
import {
  createTranslatedName,
  getCountryName,
  NAME_LANGUAGES,
  type NameColumns,
} from '../regions/areaNames';
import { readCountries } from '../regions/readCountries';
import { createAreaAnchors, createPolygonPath } from './areaAnchors';

interface Area extends TranslatedName {
  paths: Path2D[];
}

/** Natural Earth's marine areas include these, whose names are not those of a sea. */
const EXCLUDED_MARINE_CLASSES = ['reef', 'river'];

function readCountryAreas(path: string): Area[] {
  return readCountries(path)
    .filter(({ properties }) => properties.ISO_A2_EH !== '-99')
    .map(({ properties, polygons }) => ({
      ...getCountryName(properties.ISO_A2_EH),
      paths: polygons.map(createPolygonPath),
    }));
}

function readSeaAreas(path: string): Area[] {
  return readPolygonFeatures<NameColumns & { featurecla: string }>(path).flatMap(
    ({ properties, polygons }) =>
      properties.name_en && !EXCLUDED_MARINE_CLASSES.includes(properties.featurecla)
        ? {
            ...createTranslatedName(properties.name_en, language => properties[`name_${language}`]),
            paths: polygons.map(createPolygonPath),
          }
        : [],
  );
}

function encodeAnchors(anchors: readonly AreaAnchor[]): Sections {
  const rows = [...anchors]
    .sort((first, second) => second.clearanceKm - first.clearanceKm)
    .map(({ longitude, latitude, areaIndex, clearanceKm }) => [
      encodeDegrees(longitude),
      encodeDegrees(latitude),
      areaIndex,
      Math.round(clearanceKm),
    ]);
  const tree = new KDBush(rows.length, undefined, Uint16Array);
  rows.forEach(([x, y]) => tree.add(x, y));
  return { anchors: new Uint16Array(rows.flat()), tree: new Uint8Array(tree.finish().data) };
}

/** The names and label anchors of countries and seas. */
export async function buildAreaFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const countries = readCountryAreas(paths.countries);
  const seas = readSeaAreas(paths.marineAreas);
  // A marine polygon includes its smaller islands.
  const landPaths = countries.flatMap(country => country.paths);
  const anchors = [...countries, ...seas].flatMap((area, areaIndex) =>
    area.paths.flatMap(path =>
      createAreaAnchors(areaIndex, path, areaIndex < countries.length ? [] : landPaths),
    ),
  );

  const metadata: AreaMetadata = {
    countryCount: countries.length,
    languages: ['en', ...NAME_LANGUAGES],
  };
  const sections = encodeAnchors(anchors);
  for (const language of metadata.languages) {
    const names = [
      ...countries.map(country => getLocalName(country, language).toLocaleUpperCase(language)),
      ...seas.map(sea => getLocalName(sea, language)),
    ];
    sections[`${language}.names`] = Buffer.from(JSON.stringify(names));
  }
  return [createAssetFile(AREA_TABLE_PATH, encodeSectionFile(metadata, sections))];
}
