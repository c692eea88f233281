import { useMemo } from 'react';

import type { RuleCriteria } from '@/domain/alerts/alertRule';
import { resolveArea } from '@/domain/alerts/ruleArea';
import { findMatchingEvents, type RuleMatches } from '@/domain/alerts/ruleMatching';
import { uniteRanges } from '@/domain/catalog/timeRanges';
import { DAY_MS, getDurationMs } from '@/domain/time';

import { useAppStore } from '../useAppContext';
import { useNowUtc } from '../useNowUtc';
import { useAreaContext } from './useAreaContext';

/** The period is named in whole days that end now, so it can be off by at most this much. */
const PERIOD_TOLERANCE_MS = DAY_MS / 2;

/** The matches in the latest loaded period. Null without an area, or without recent data. */
export function useRuleMatches(criteria: RuleCriteria): RuleMatches | null {
  const nowUtc = useNowUtc();
  const areaContext = useAreaContext();
  const events = useAppStore('catalog', state => state.events);
  const loadedRanges = useAppStore('catalog', state => state.getLoadedRanges());
  const { magMin, areaType, radiusKm, intensityMin, regionId, savedLocationId } = criteria;

  const matchingEvents = useMemo(() => {
    const area = resolveArea(
      { areaType, radiusKm, intensityMin, regionId, savedLocationId },
      areaContext,
    );
    return area && findMatchingEvents(events, magMin, area);
  }, [events, areaContext, magMin, areaType, radiusKm, intensityMin, regionId, savedLocationId]);

  const range = uniteRanges(loadedRanges.filter(({ minMagnitude }) => minMagnitude <= magMin)).find(
    candidate =>
      nowUtc - candidate.toUtc <= PERIOD_TOLERANCE_MS &&
      getDurationMs(candidate) >= PERIOD_TOLERANCE_MS,
  );
  return matchingEvents && range
    ? { range, events: matchingEvents.filter(({ timeUtc }) => timeUtc >= range.fromUtc) }
    : null;
}
