import { useNavigation } from '@react-navigation/native';

import type { Region } from '@/domain/geography/region';

import { useFilterChange } from '../filters/useFilterChange';

/** Returns a function that makes a region the filter's region and goes back to the globe. */
export function useShowRegion(): (region: Region) => void {
  const navigation = useNavigation();
  const changeFilter = useFilterChange();
  return region => {
    navigation.navigate('Globe', undefined, { pop: true });
    changeFilter({ regionId: region.id });
  };
}
