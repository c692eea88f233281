import type { City } from '@/domain/mapFeatures';

// A named import, so that Metro's inline requires evaluate the table at first use, not at launch.
import { cityTable } from './generated/cities.json';

/** Parallel columns with one entry a city, except `divisions`, which `divisionIndices` indexes. */
export interface CityTable {
  ids: number[];
  names: string[];
  latitudes: number[];
  longitudes: number[];
  populations: number[];
  divisionIndices: number[];
  divisions: Pick<City, 'provinceName' | 'countryName'>[];
}

let cachedCities: readonly City[] | undefined;

function decodeCityTable(table: CityTable): City[] {
  return table.ids.map((id, index) => {
    const division = table.divisions[table.divisionIndices[index]];
    return {
      id,
      name: table.names[index],
      provinceName: division.provinceName,
      countryName: division.countryName,
      latitude: table.latitudes[index],
      longitude: table.longitudes[index],
      population: table.populations[index],
    };
  });
}

/** Bundled cities, largest first. */
export function loadCities(): readonly City[] {
  cachedCities ??= decodeCityTable(cityTable);
  return cachedCities;
}
