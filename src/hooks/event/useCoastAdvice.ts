import { coastGrid } from '@/data/generated/coastGrid.json';
import { MIN_FELT_LEVEL } from '@/domain/event/feltEvent';
import { isAtLeastLevel } from '@/domain/event/shaking';
import type { Coordinates } from '@/domain/geodesy';
import {
  ADVICE_DURATION_MS,
  getCoastAdvice,
  type CoastAdvice,
  type CoastGrid,
} from '@/domain/impact/coastAdvice';
import { countEventsAfter, type QuakeEvent } from '@/domain/quakeEvent';

import { useAppStore } from '../useAppContext';
import { useNowUtc } from '../useNowUtc';
import { useShakingLookup } from './useShakingLookup';

function findCoastAdvice(event: QuakeEvent, nowUtc: number): CoastAdvice | null {
  // TypeScript widens the string unions of a JSON module.
  return getCoastAdvice(event, coastGrid as CoastGrid, nowUtc);
}

/** Non-null while people on the coast near `event` should be advised to move inland. */
export function useCoastAdvice(event: QuakeEvent): CoastAdvice | null {
  return findCoastAdvice(event, useNowUtc());
}

/** True while the advice applies to any event that was probably felt at `site`. */
export function useHasCoastAdviceAt(site: Coordinates): boolean {
  const events = useAppStore('catalog', state => state.events);
  const nowUtc = useNowUtc();
  const getShaking = useShakingLookup();
  return events
    .slice(0, countEventsAfter(events, nowUtc - ADVICE_DURATION_MS))
    .some(
      event =>
        findCoastAdvice(event, nowUtc) && isAtLeastLevel(getShaking(event, site), MIN_FELT_LEVEL),
    );
}
