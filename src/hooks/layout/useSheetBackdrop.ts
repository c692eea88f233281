import { useNavigationState, useRoute } from '@react-navigation/native';

import { TIER_LIMITS } from '@/domain/tiers';

import { useAppStore } from '../useAppContext';

interface SheetBackdrop {
  /** The route directly beneath the sheet is the Globe screen. */
  isAboveGlobe: boolean;
  /** Requires `isAboveGlobe`, because the blur samples the globe. */
  isGlass: boolean;
}

export function useSheetBackdrop(): SheetBackdrop {
  const { key } = useRoute();
  const isAboveGlobe = useNavigationState(state => state.routes[1]?.key === key);
  const hasGlassSheets = useAppStore(
    'entitlement',
    state => TIER_LIMITS[state.tier].hasGlassSheets,
  );
  return { isAboveGlobe, isGlass: isAboveGlobe && hasGlassSheets };
}
