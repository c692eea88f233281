import { Mesh, MeshBasicNodeMaterial, SphereGeometry } from 'three/webgpu';

import type { GlobeLayer, LayerContext } from '../globeLayer';
import { disposeMesh } from '../shaders/overlayMesh';
import { loadTerrain, type Terrain } from './terrain';
import { loadGlyphAtlas, type GlyphAtlas } from './text/glyphAtlas';

export interface MapLayers {
  layers: GlobeLayer[];
  terrain: Terrain;
  glyphAtlas: GlyphAtlas;
}

export async function createMapLayers(context: LayerContext): Promise<MapLayers> {
  const [terrain, glyphAtlas] = await Promise.all([loadTerrain(context), loadGlyphAtlas(context)]);
  const mesh = new Mesh(
    new SphereGeometry(1, 96, 48),
    new MeshBasicNodeMaterial({ color: '#0D3059' }),
  );
  return { layers: [{ object: mesh, dispose: () => disposeMesh(mesh) }], terrain, glyphAtlas };
}
