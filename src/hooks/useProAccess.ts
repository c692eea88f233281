import { useNavigation } from '@react-navigation/native';

import { hasProFeatures, type ProFeature, type Tier } from '@/domain/tiers';

import { useAppStore } from './useAppContext';

interface ProAccess {
  tier: Tier;
  isPro: boolean;
  openPaywall: (feature?: ProFeature) => void;
  /** Calls `action` on Pro; otherwise opens the Paywall for `feature`. */
  runWithPro: (feature: ProFeature, action: () => void) => void;
}

export function useProAccess(): ProAccess {
  const navigation = useNavigation();
  const tier = useAppStore('entitlement', state => state.tier);
  const isPro = hasProFeatures(tier);

  function openPaywall(feature?: ProFeature): void {
    navigation.navigate('Paywall', { feature });
  }

  return {
    tier,
    isPro,
    openPaywall,
    runWithPro: (feature, action) => (isPro ? action() : openPaywall(feature)),
  };
}
