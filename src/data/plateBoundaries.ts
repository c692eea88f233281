import type { Coordinates } from '@/domain/geodesy';
import type { BoundaryLine, Fault, PlateBoundary } from '@/domain/tectonics/boundaryLines';
import { findNearestPoint, type NearestBoundary } from '@/domain/tectonics/boundaryPoint';

import { faults, plateBoundaries } from './generated/plateBoundaries.json';

// TypeScript widens the tuples and string unions of a JSON module, hence the casts.

export function loadPlateBoundaries(): readonly PlateBoundary[] {
  return plateBoundaries as unknown as PlateBoundary[];
}

/** The plate boundaries, then the faults. */
export function loadBoundaryLines(): BoundaryLine[] {
  return [...loadPlateBoundaries(), ...(faults as unknown as Fault[])];
}

/** The nearest point of any plate boundary. Faults are not searched. */
export function findNearestBoundary(coordinates: Coordinates): NearestBoundary {
  return findNearestPoint(loadPlateBoundaries(), coordinates);
}
