import { useMemo } from 'react';

import { findRegion } from '@/data/regions';
import type { NamedCriteria } from '@/domain/alerts/alertRule';
import type { AreaContext } from '@/domain/alerts/ruleArea';
import { formatRuleName } from '@/i18n/alertFormat';

import { useAppStore } from '../useAppContext';
import { useFormatters } from '../useFormatters';
import { useUserPosition } from '../useUserPosition';

export function useAreaContext(): AreaContext {
  const userPosition = useUserPosition();
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  return useMemo(
    () => ({ userPosition, savedLocations, findRegion }),
    [userPosition, savedLocations],
  );
}

export function useRuleNameFormatter(): (rule: NamedCriteria) => string {
  const areaContext = useAreaContext();
  const formatters = useFormatters();
  return rule => formatRuleName(rule, areaContext, formatters);
}
