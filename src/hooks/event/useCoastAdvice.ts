import { coastGrid } from '@/data/generated/coastGrid.json';
import { getCoastAdvice, type CoastAdvice, type CoastGrid } from '@/domain/impact/coastAdvice';
import type { QuakeEvent } from '@/domain/quakeEvent';

import { useNowMs } from '../useNowMs';

/** Non-null while people on the coast near `event` should be advised to move inland. */
export function useCoastAdvice(event: QuakeEvent): CoastAdvice | null {
  // TypeScript widens the string unions of a JSON module.
  return getCoastAdvice(event, coastGrid as CoastGrid, useNowMs());
}
