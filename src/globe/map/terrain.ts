import { float, texture } from 'three/tsl';
import { RepeatWrapping, type Node } from 'three/webgpu';

import type { Coordinates } from '@/domain/geodesy';

import type { LayerContext } from '../globeLayer';
import { ASSET_PATHS, MAX_TERRAIN_HEIGHT, TERRAIN_GRID_WIDTH } from './assetFormats';
import { getMapUv } from './equirectangular';
import { loadTexture } from './loadTexture';
import { getTerrainRadius } from './terrainGrid';

/** Exaggerated land heights. The sea is flat, at radius 1. */
export interface Terrain {
  getRadiusNode(direction: Node<'vec3'>): Node<'float'>;
  /** Coarser than `getRadiusNode`. */
  getRadius(coordinates: Coordinates): number;
  dispose(): void;
}

export async function loadTerrain(context: LayerContext): Promise<Terrain> {
  const [heightTexture, gridBytes] = await Promise.all([
    loadTexture(context, ASSET_PATHS.terrainImage, { wrapS: RepeatWrapping }),
    context.assetReader.readBytes(ASSET_PATHS.terrainGrid),
  ]);
  const grid = { samples: new Uint8Array(gridBytes), width: TERRAIN_GRID_WIDTH };

  return {
    getRadiusNode(direction) {
      const heightSample = texture(heightTexture, getMapUv(direction), float(0));
      return heightSample.r.mul(MAX_TERRAIN_HEIGHT).add(1);
    },
    getRadius: coordinates => getTerrainRadius(grid, coordinates),
    dispose: () => heightTexture.dispose(),
  };
}
