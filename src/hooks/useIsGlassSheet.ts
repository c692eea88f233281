import { useNavigationState, useRoute } from '@react-navigation/native';

import { TIER_LIMITS } from '@/domain/tiers';

import { useAppStore } from './useAppContext';

/** The blur samples the globe, so only a sheet directly above the Globe screen can be glass. */
export function useIsGlassSheet(): boolean {
  const { key } = useRoute();
  const isAboveGlobe = useNavigationState(state => state.routes[1]?.key === key);
  const hasGlassSheets = useAppStore(
    'entitlement',
    state => TIER_LIMITS[state.tier].hasGlassSheets,
  );
  return isAboveGlobe && hasGlassSheets;
}
