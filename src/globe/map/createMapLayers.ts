import type { GlobeLayer, LayerContext } from '../globeLayer';
import { loadGlyphAtlas, type GlyphAtlas } from '../text/glyphAtlas';
import { Cutaway } from './Cutaway';
import { createLabelLayer } from './labels/createLabelLayer';
import { createLineLayer } from './lines/createLineLayer';
import { createSurfaceLayer } from './surface/createSurfaceLayer';
import { loadTerrain, type Terrain } from './terrain';

/** Other layers share `terrain` and `glyphAtlas`. Disposing the renderer frees their textures. */
interface MapLayers {
  layers: GlobeLayer[];
  terrain: Terrain;
  glyphAtlas: GlyphAtlas;
}

export async function createMapLayers(context: LayerContext): Promise<MapLayers> {
  const [terrain, glyphAtlas] = await Promise.all([loadTerrain(context), loadGlyphAtlas(context)]);
  const cutaway = new Cutaway(context);
  const layers = await Promise.all([
    createSurfaceLayer(context, terrain, cutaway),
    createLineLayer(context, terrain, cutaway),
    createLabelLayer(context, terrain, glyphAtlas),
  ]);
  return { layers, terrain, glyphAtlas };
}
