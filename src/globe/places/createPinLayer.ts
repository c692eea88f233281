import { MAX_SAVED_LOCATION_COUNT } from '@/domain/savedLocation';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { MapPin } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { getSceneTraits } from '../sceneTraits';
import { disposeMesh } from '../shaders/overlayMesh';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { createPinSymbol, pickPin } from './pins';

/** The saved places, and the unsaved one whose page is open. */
const MAX_PIN_COUNT = MAX_SAVED_LOCATION_COUNT + 1;

/** The pins of places. The label layer draws their names. */
export function createPinLayer(
  { uniforms }: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
): GlobeLayer {
  const batch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder: RENDER_ORDER.pins,
    maxGlyphCount: MAX_PIN_COUNT,
  });
  let pins: readonly MapPin[] = [];

  return {
    object: batch.mesh,

    setContent(content) {
      pins = getSceneTraits(content.scene).hasAnnotations ? content.pins.slice(-MAX_PIN_COUNT) : [];
      batch.setLabels(pins.map(pin => createPinSymbol(pin, terrain)));
    },

    pickPin: (point, frame) => pickPin(pins, point, frame, terrain),

    dispose: () => disposeMesh(batch.mesh),
  };
}
