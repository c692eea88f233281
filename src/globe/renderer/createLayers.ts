import type { QuakeEvent } from '@/domain/quakeEvent';

import type { ScreenPoint } from '../camera/viewport';
import type { GlobeFrame, GlobeLayer, LayerContext } from '../globeLayer';
import { createMapLayers } from '../map/createMapLayers';

interface GlobeLayers {
  layers: GlobeLayer[];
  pickEvents(point: ScreenPoint, frame: GlobeFrame): QuakeEvent[];
}

export async function createLayers(
  context: LayerContext,
  _isMotionReduced: boolean,
): Promise<GlobeLayers> {
  const map = await createMapLayers(context);
  return {
    layers: [...map.layers],
    pickEvents: () => [],
  };
}
