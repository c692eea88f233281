import type { Region, TranslatedName } from '@/domain/geography/region';
import { normalizeSearchText } from '@/domain/search/searchText';

import type { SourcePaths } from '../buildOptions';
import { createDataFile, type OutputFile } from '../outputFile';
import { readPolygonFeatures, type PolygonFeature } from '../readPolygonFeatures';
import {
  createTranslatedName,
  getCountryAliases,
  getCountryName,
  type ProvinceProperties,
} from './areaNames';
import { createMaskBuilder, type MaskBuilder, type RegionMasks } from './createMaskBuilder';
import { getLandBox } from './landBox';
import { BOX_OVERRIDES, EXCLUDED_COUNTRY_CODES, NAME_OVERRIDES, PROVINCE_CODES } from './overrides';
import { readCountries, type CountryProperties } from './readCountries';
import { getSilhouettePath } from './silhouettePath';
import { ZONE_TRANSLATIONS, ZONES } from './zones';

function getNameFields(
  { name, translations }: TranslatedName,
  aliases: readonly string[],
): Pick<Region, 'name' | 'translations' | 'searchTerms'> {
  const translatedTerms = Object.entries(translations).map(([language, text = '']) => [
    language,
    [normalizeSearchText(text)],
  ]);
  const en = [...new Set([name, ...aliases].map(normalizeSearchText))];
  return { name, translations, searchTerms: { en, ...Object.fromEntries(translatedTerms) } };
}

function getShapeFields(
  code: string,
  { polygons }: PolygonFeature,
): Pick<Region, 'bbox' | 'silhouettePath'> {
  const outerRings = polygons.map(rings => rings[0]);
  const bbox = BOX_OVERRIDES[code] ?? getLandBox(outerRings);
  return { bbox, silhouettePath: getSilhouettePath(outerRings, bbox) };
}

function buildCountry(feature: PolygonFeature<CountryProperties>, masks: RegionMasks): Region {
  const { ADM0_A3: code, ISO_A2_EH: countryCode } = feature.properties;
  return {
    id: `country:${code}`,
    kind: 'country',
    countryCode,
    ...getNameFields(getCountryName(countryCode), getCountryAliases(feature.properties)),
    ...getShapeFields(code, feature),
    ...masks,
  };
}

function isIncludedProvince({ iso_a2, iso_3166_2, type_en }: ProvinceProperties): boolean {
  return (iso_a2 === 'US' && type_en === 'State') || PROVINCE_CODES.has(iso_3166_2);
}

function buildProvince(feature: PolygonFeature<ProvinceProperties>, masks: RegionMasks): Region {
  const { iso_3166_2: code, iso_a2: countryCode, name, name_en, postal } = feature.properties;
  // USGS abbreviates some states: "10 km NE of Ridgecrest, CA".
  const sourceNames = countryCode === 'US' ? [name, postal] : [name_en, name];
  const translatedName = createTranslatedName(
    NAME_OVERRIDES[code] ?? sourceNames[0],
    language => feature.properties[`name_${language}`],
  );
  return {
    id: `province:${code}`,
    kind: 'province',
    countryCode,
    ...getNameFields(translatedName, sourceNames),
    ...getShapeFields(code, feature),
    ...masks,
  };
}

function buildZones({ buildZoneMasks }: MaskBuilder): Region[] {
  return ZONES.map(([code, name, bbox, aliases = []]) => ({
    id: `zone:${code}`,
    kind: 'zone',
    countryCode: null,
    ...getNameFields(
      createTranslatedName(name, language => ZONE_TRANSLATIONS[code][language]),
      aliases,
    ),
    bbox,
    silhouettePath: null,
    ...buildZoneMasks(bbox),
  }));
}

/** Ids come from standard codes and never change, because stored rules and presets hold them. */
export async function buildRegionFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const countryFeatures = readCountries(paths.countries);
  const maskBuilder = createMaskBuilder(countryFeatures);
  const countries = countryFeatures
    .filter(({ properties }) => !EXCLUDED_COUNTRY_CODES.has(properties.ADM0_A3))
    .map(feature => buildCountry(feature, maskBuilder.buildAreaMasks(feature)));
  const provinces = readPolygonFeatures<ProvinceProperties>(paths.provinces)
    .filter(({ properties }) => isIncludedProvince(properties))
    .map(feature => buildProvince(feature, maskBuilder.buildAreaMasks(feature)));
  const regions = [...countries, ...provinces, ...buildZones(maskBuilder)];
  return [createDataFile('regions', { regions })];
}
