import { useNavigation } from '@react-navigation/native';

import { hasProFeatures, type ProFeature, type Tier } from '@/domain/tiers';

import { useAppStore, useStores } from './useAppContext';

interface ProAccess {
  tier: Tier;
  isPro: boolean;
  openPaywall: (feature?: ProFeature) => void;
  /**
   * Calls `action` on Pro. Otherwise opens the Paywall for `feature`, and calls `action` when it
   * closes after a purchase.
   */
  runWithPro: (feature: ProFeature, action: () => void) => void;
}

export function useProAccess(): ProAccess {
  const navigation = useNavigation();
  const { entitlement } = useStores();
  const tier = useAppStore('entitlement', state => state.tier);
  const isPro = hasProFeatures(tier);

  function openPaywall(feature?: ProFeature): void {
    navigation.navigate('Paywall', { feature });
  }

  function runWithPro(feature: ProFeature, action: () => void): void {
    if (isPro) {
      action();
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (hasProFeatures(entitlement.getState().tier)) {
        action();
      }
    });
    openPaywall(feature);
  }

  return { tier, isPro, openPaywall, runWithPro };
}
