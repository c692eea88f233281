import type { PlateBoundary } from '@/domain/mapFeatures';

import { plateBoundaries } from './generated/plateBoundaries.json';

export function loadPlateBoundaries(): readonly PlateBoundary[] {
  // TypeScript widens the tuples and string unions of a JSON module.
  return plateBoundaries as unknown as PlateBoundary[];
}
