import { float } from 'three/tsl';
import { Mesh, MeshBasicNodeMaterial, SphereGeometry, type Node } from 'three/webgpu';

import type { Coordinates } from '@/domain/geodesy';

import type { GlobeLayer, LayerContext } from '../globeLayer';
import { disposeMesh } from '../shaders/overlayMesh';

export interface Terrain {
  getRadiusNode(direction: Node<'vec3'>): Node<'float'>;
  getRadius(coordinates: Coordinates): number;
}

export interface MapLayers {
  layers: GlobeLayer[];
  terrain: Terrain;
}

export async function createMapLayers(_context: LayerContext): Promise<MapLayers> {
  const mesh = new Mesh(
    new SphereGeometry(1, 96, 48),
    new MeshBasicNodeMaterial({ color: '#0D3059' }),
  );
  return {
    layers: [{ object: mesh, dispose: () => disposeMesh(mesh) }],
    terrain: { getRadiusNode: () => float(1), getRadius: () => 1 },
  };
}
