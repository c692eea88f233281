import { readFileSync } from 'node:fs';

import { AREA_TABLE_PATH, AreaTable } from '@/globe/map/labels/AreaTable';
import { LANGUAGES, type Language } from '@/i18n/languages';

import { loadTownTable } from '../../../dev/gazetteerFiles';

function listStrings(value: string | object): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

/** The app's strings that the globe can draw, as written and in capitals. */
export function listGlobeStrings(language: Language): string[] {
  const { tectonics, depth, formats } = LANGUAGES[language].getStrings();
  return listStrings([tectonics, depth, formats.unit, formats.distance, formats.compass]).flatMap(
    text => [text, text.toLocaleUpperCase(language)],
  );
}

function loadAreaTable(): AreaTable {
  return new AreaTable(new Uint8Array(readFileSync(`assets/map/${AREA_TABLE_PATH}`)).buffer);
}

/** The names of the bundled countries and seas. */
export function listAreaNames(language: Language): string[] {
  return loadAreaTable().getNames(language);
}

/** The names of the bundled towns, most populous first. */
export function listTownNames(language: Language, maxCount = Infinity): string[] {
  const table = loadTownTable();
  return Array.from(
    table.populations.subarray(0, maxCount),
    (_, townIndex) => table.getTown(townIndex, language).name,
  );
}
