import { float, smoothstep, texture } from 'three/tsl';
import { DataTexture, LinearFilter, RedFormat, RepeatWrapping, type Node } from 'three/webgpu';

import type { Coordinates } from '@/domain/geodesy';

import type { LayerContext } from '../globeLayer';
import { getFacingCosine } from '../shaders/screenSpace';
import { ASSET_PATHS, MAX_TERRAIN_HEIGHT, TERRAIN_GRID_WIDTH } from './assetFormats';
import { getMapUv } from './equirectangular';
import { getTerrainRadius } from './terrainGrid';

/** Exaggerated land heights. The sea is flat, at radius 1. */
export interface Terrain {
  /** As drawn: it flattens towards the horizon and under the vector map. */
  getRadiusNode(direction: Node<'vec3'>): Node<'float'>;
  /** At full height, whatever the view. */
  getRadius(coordinates: Coordinates): number;
}

const FULL_HEIGHT_FACING_COSINE = 0.24;

/** Terrain flattens towards the horizon, where one cell of the surface spans a mountain range. */
function getDisplayedRadius(direction: Node<'vec3'>, height: Node<'float'>): Node<'float'> {
  return height.mul(smoothstep(0, FULL_HEIGHT_FACING_COSINE, getFacingCosine(direction))).add(1);
}

export async function loadTerrain({ assetReader, uniforms }: LayerContext): Promise<Terrain> {
  const samples = new Uint8Array(await assetReader.readBytes(ASSET_PATHS.terrainGrid));
  const grid = { samples, width: TERRAIN_GRID_WIDTH };
  const heightTexture = new DataTexture(samples, grid.width, grid.width / 2, RedFormat);
  heightTexture.setValues({
    wrapS: RepeatWrapping,
    magFilter: LinearFilter,
    minFilter: LinearFilter,
  });
  heightTexture.needsUpdate = true;

  return {
    getRadiusNode(direction) {
      const heightSample = texture(heightTexture, getMapUv(direction), float(0));
      const height = heightSample.r.mul(MAX_TERRAIN_HEIGHT).mul(uniforms.terrainScale);
      return getDisplayedRadius(direction, height);
    },
    getRadius: coordinates => getTerrainRadius(grid, coordinates),
  };
}
