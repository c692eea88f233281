import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import { TOWN_KINDS, type TownKind } from '@/domain/geography/TownTable';

import { LANDMARKS } from './landmarks';
import { getTownNames, type NamedRow, type TownNames } from './townNames';

interface TownRow extends NamedRow {
  geonames_id: string;
  latitude: string;
  longitude: string;
  admin1_code: string;
  admin1_name: string;
  feature_code: string;
  time_zone: string;
}

export interface SourceTown extends TownNames, Coordinates {
  /** 0 when the source has none. */
  geoNamesId: number;
  kind: TownKind;
  population: number;
  countryCode: string;
  /** GeoNames' code within the country, and its English name. Both can be empty. */
  adminCode: string;
  adminName: string;
  timeZone: string;
}

const KINDS_BY_FEATURE_CODE: Partial<Record<string, TownKind>> = {
  PPLC: 'capital',
  PPLA: 'provinceSeat',
  PPLG: 'provinceSeat',
  PPLA2: 'districtSeat',
};

/** Ranks a landmark above a town of the same name, unless that is a large city. */
const LANDMARK_POPULATION = 300_000;

function parseTown(row: TownRow): SourceTown {
  return {
    geoNamesId: Number(row.geonames_id),
    kind: KINDS_BY_FEATURE_CODE[row.feature_code] ?? 'town',
    population: Number(row.population),
    countryCode: row.country_code,
    adminCode: row.admin1_code,
    adminName: row.admin1_name,
    timeZone: row.time_zone,
    latitude: Number(row.latitude),
    longitude: Number(row.longitude),
    ...getTownNames(row),
  };
}

function createLandmarks(): SourceTown[] {
  return LANDMARKS.map(([spellings, countryCode, latitude, longitude, translations = {}]) => ({
    geoNamesId: 0,
    kind: 'landmark',
    population: LANDMARK_POPULATION,
    countryCode,
    adminCode: '',
    adminName: '',
    timeZone: '',
    latitude,
    longitude,
    name: spellings[0],
    translations,
    spellings,
    searchNames: translations,
  }));
}

/** Gives each town that lacks a time zone that of the nearest town in its country. */
function fillTimeZones(towns: readonly SourceTown[]): SourceTown[] {
  const zonedTowns = towns.filter(town => town.timeZone !== '');
  const zonedTownsByCountry: Partial<Record<string, SourceTown[]>> = {};
  for (const town of zonedTowns) {
    (zonedTownsByCountry[town.countryCode] ??= []).push(town);
  }

  function findTimeZone(town: SourceTown): string {
    const others = zonedTownsByCountry[town.countryCode] ?? zonedTowns;
    const distancesKm = others.map(other => getDistanceKm(town, other));
    const nearestKm = distancesKm.reduce((first, second) => Math.min(first, second));
    return others[distancesKm.indexOf(nearestKm)].timeZone;
  }

  return towns.map(town => (town.timeZone ? town : { ...town, timeZone: findTimeZone(town) }));
}

/** The towns of the gzipped TSV file at `path`, and the landmarks, most populous first. */
export function readTowns(path: string): SourceTown[] {
  const { data: rows } = Papa.parse<TownRow>(gunzipSync(readFileSync(path)).toString(), {
    delimiter: '\t',
    header: true,
    skipEmptyLines: true,
    // The file has no quoted fields, and some names hold quotation marks.
    fastMode: true,
  });
  return fillTimeZones([...rows.map(parseTown), ...createLandmarks()]).sort(
    (first, second) =>
      second.population - first.population ||
      TOWN_KINDS.indexOf(first.kind) - TOWN_KINDS.indexOf(second.kind),
  );
}
