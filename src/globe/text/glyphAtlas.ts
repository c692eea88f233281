import { float, texture } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { LayerContext } from '../globeLayer';
import { ASSET_PATHS, GLYPH_FIELD_RANGE_EM } from '../map/assetFormats';
import { loadTexture } from '../map/loadTexture';

export interface GlyphAtlas {
  /** Distance in ems from `atlasUv` to the glyph's outline, negative inside it. */
  getDistanceEm(atlasUv: Node<'vec2'>): Node<'float'>;
}

export async function loadGlyphAtlas(context: LayerContext): Promise<GlyphAtlas> {
  const atlasTexture = await loadTexture(context, ASSET_PATHS.glyphAtlas);
  return {
    getDistanceEm(atlasUv) {
      const fieldValue = texture(atlasTexture, atlasUv, float(0)).r;
      return fieldValue.sub(0.5).mul(-2 * GLYPH_FIELD_RANGE_EM);
    },
  };
}
