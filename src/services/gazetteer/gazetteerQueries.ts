import { TOWN_TABLE_PATH, TownTable } from '@/domain/geography/TownTable';
import { TOWN_INDEX_PATH } from '@/domain/search/TownIndex';

import type { Services } from '../services';

interface AssetQuery<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  gcTime: number;
}

type AssetServices = Pick<Services, 'assetReader'>;

export function getTownTableQuery({ assetReader }: AssetServices): AssetQuery<TownTable> {
  return {
    queryKey: ['townTable'],
    queryFn: async () => new TownTable(await assetReader.readBytes(TOWN_TABLE_PATH)),
    gcTime: Infinity,
  };
}

export function getTownIndexFileQuery({ assetReader }: AssetServices): AssetQuery<ArrayBuffer> {
  return {
    queryKey: ['townIndexFile'],
    queryFn: () => assetReader.readBytes(TOWN_INDEX_PATH),
    gcTime: Infinity,
  };
}
