import type { Division } from '@/domain/geography/TownTable';

import { createTranslatedName, type ProvinceProperties } from '../regions/areaNames';
import type { SourceTown } from './readTowns';

export interface TownDivisions {
  divisions: Division[];
  /** Parallel to the towns. */
  divisionIndices: Uint16Array;
}

function createDivision(
  { countryCode, adminCode, adminName, timeZone }: SourceTown,
  provinces: readonly ProvinceProperties[],
): Division {
  const geoNamesCode = `${countryCode}.${adminCode}`;
  const matches = provinces.filter(({ gn_a1_code }) => gn_a1_code === geoNamesCode);
  // Matches with different ISO codes are subdivisions of the GeoNames province, and none has its name.
  const isUnique = new Set(matches.map(({ iso_3166_2 }) => iso_3166_2)).size === 1;
  const match = adminName !== '' && isUnique ? matches[0] : undefined;
  return {
    countryCode,
    timeZone,
    provinceCode: match?.iso_3166_2 ?? null,
    province: adminName
      ? createTranslatedName(adminName, language => match?.[`name_${language}`])
      : null,
  };
}

/** GeoNames gives a province's English name, and Natural Earth's `provinces` the rest. */
export function groupDivisions(
  towns: readonly SourceTown[],
  provinces: readonly ProvinceProperties[],
): TownDivisions {
  const divisions: Division[] = [];
  const indicesByKey: Partial<Record<string, number>> = {};
  const divisionIndices = Uint16Array.from(towns, town => {
    const key = [town.countryCode, town.adminCode, town.timeZone].join();
    return (indicesByKey[key] ??= divisions.push(createDivision(town, provinces)) - 1);
  });
  return { divisions, divisionIndices };
}
