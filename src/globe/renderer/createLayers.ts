import { createDepthLayer } from '../depth/createDepthLayer';
import type { GlobeLayer, LayerContext } from '../globeLayer';
import { createMapLayers } from '../map/createMapLayers';
import { createMarkerLayer, type MarkerLayer } from '../markers/createMarkerLayer';
import { createSolidMarkerLayer } from '../markers/createSolidMarkerLayer';
import { createUserLayer } from '../user/createUserLayer';

interface GlobeLayers extends Pick<MarkerLayer, 'pickEvents'> {
  layers: GlobeLayer[];
}

export async function createLayers(context: LayerContext): Promise<GlobeLayers> {
  const { layers: mapLayers, terrain, glyphAtlas } = await createMapLayers(context);
  const markerLayer = createMarkerLayer(context, terrain);
  return {
    layers: [
      ...mapLayers,
      createDepthLayer(context, glyphAtlas),
      markerLayer,
      createUserLayer(context, terrain, glyphAtlas),
      createSolidMarkerLayer(context, terrain, glyphAtlas),
    ],
    pickEvents: markerLayer.pickEvents,
  };
}
