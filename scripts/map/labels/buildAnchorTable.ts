import type { Vector3 } from 'three/webgpu';

import type { AnchorTable } from '@/data/mapLabels';
import { getTerrainRadius, type TerrainGrid } from '@/globe/map/terrainGrid';
import { toWorldPosition } from '@/globe/worldSpace';

import { roundTo } from '../roundTo';
import type { LabelAnchor } from './labelAnchor';

const POSITION_DECIMALS = 4;
const DIRECTION_DECIMALS = 2;

function roundVector(vector: Vector3 | undefined, decimalCount: number): number[] {
  return vector?.toArray().map(value => roundTo(value, decimalCount)) ?? [];
}

export function buildAnchorTable(
  anchors: readonly LabelAnchor[],
  terrain: TerrainGrid,
): AnchorTable {
  const sorted = [...anchors].sort((first, second) => first.minScale - second.minScale);
  return {
    texts: sorted.map(anchor => anchor.text),
    minScales: sorted.map(anchor => Math.round(anchor.minScale)),
    positions: sorted.flatMap(anchor =>
      roundVector(toWorldPosition(anchor, getTerrainRadius(terrain, anchor)), POSITION_DECIMALS),
    ),
    directions: sorted.flatMap(anchor => roundVector(anchor.direction, DIRECTION_DECIMALS)),
  };
}
