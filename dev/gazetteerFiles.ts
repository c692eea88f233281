// The bundled towns for Node: the sample catalog, tests and benchmarks. Run from the project's root.

import { readFileSync } from 'node:fs';

import { Gazetteer } from '@/domain/geography/Gazetteer';
import { TOWN_TABLE_PATH, TownTable } from '@/domain/geography/TownTable';
import { TOWN_INDEX_PATH, TownIndex } from '@/domain/search/TownIndex';

let townTable: TownTable | undefined;

function readAsset(assetPath: string): ArrayBuffer {
  return new Uint8Array(readFileSync(`assets/map/${assetPath}`)).buffer;
}

export function loadTownTable(): TownTable {
  return (townTable ??= new TownTable(readAsset(TOWN_TABLE_PATH)));
}

export function loadGazetteer(language = 'en'): Gazetteer {
  return new Gazetteer(loadTownTable(), language);
}

export function loadTownIndex(language = 'en'): TownIndex {
  return new TownIndex(readAsset(TOWN_INDEX_PATH), loadTownTable(), language);
}
