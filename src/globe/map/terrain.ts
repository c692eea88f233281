import { float, smoothstep, texture } from 'three/tsl';
import { RepeatWrapping, type Node } from 'three/webgpu';

import type { Coordinates } from '@/domain/geodesy';

import type { LayerContext } from '../globeLayer';
import { getFacingCosine } from '../shaders/screenSpace';
import { ASSET_PATHS, MAX_TERRAIN_HEIGHT, TERRAIN_GRID_WIDTH } from './assetFormats';
import { getMapUv } from './equirectangular';
import { loadTexture } from './loadTexture';
import { getTerrainRadius } from './terrainGrid';

/** Exaggerated land heights. The sea is flat, at radius 1. */
export interface Terrain {
  getRadiusNode(direction: Node<'vec3'>): Node<'float'>;
  /** Coarser than `getRadiusNode`. */
  getRadius(coordinates: Coordinates): number;
}

const FULL_HEIGHT_FACING_COSINE = 0.24;

/** Terrain flattens towards the horizon, where one cell of the surface spans a mountain range. */
export function getDisplayedRadius(direction: Node<'vec3'>, height: Node<'float'>): Node<'float'> {
  return height.mul(smoothstep(0, FULL_HEIGHT_FACING_COSINE, getFacingCosine(direction))).add(1);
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
      return getDisplayedRadius(direction, heightSample.r.mul(MAX_TERRAIN_HEIGHT));
    },
    getRadius: coordinates => getTerrainRadius(grid, coordinates),
  };
}
