import type { QuakeEvent } from '@/domain/quakeEvent';

import type { ScreenPoint } from '../camera/viewport';
import { createDepthLayer } from '../depth/createDepthLayer';
import type { GlobeFrame, GlobeLayer, LayerContext } from '../globeLayer';
import { createMapLayers } from '../map/createMapLayers';
import { createMarkerLayer } from '../markers/createMarkerLayer';
import { createSolidMarkerLayer } from '../markers/createSolidMarkerLayer';
import { pickEvents } from '../markers/pickEvents';
import { createUserLayer } from '../user/createUserLayer';

interface GlobeLayers {
  layers: GlobeLayer[];
  pickEvents(point: ScreenPoint, frame: GlobeFrame): QuakeEvent[];
}

export async function createLayers(context: LayerContext): Promise<GlobeLayers> {
  const { layers: mapLayers, terrain, glyphAtlas } = await createMapLayers(context);
  const markerLayer = createMarkerLayer(context, terrain);
  const solidMarkerLayer = createSolidMarkerLayer(context, terrain, glyphAtlas);
  return {
    layers: [
      ...mapLayers,
      createDepthLayer(context, glyphAtlas),
      markerLayer,
      createUserLayer(context, terrain, glyphAtlas),
      solidMarkerLayer,
    ],
    pickEvents: (point, { camera, viewport }) => {
      const displayed = markerLayer.getDisplayedScene();
      if (!displayed) {
        return [];
      }
      const request = { point, scene: displayed.scene, camera, viewport };
      return pickEvents(displayed.markers, request, solidMarkerLayer.getMarkers());
    },
  };
}
