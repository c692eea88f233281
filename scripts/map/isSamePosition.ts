import type { Position } from '@/domain/mapFeatures';

export function isSamePosition(position: Position, other: Position | undefined): boolean {
  return position[0] === other?.[0] && position[1] === other[1];
}
