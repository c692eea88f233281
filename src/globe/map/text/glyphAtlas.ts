import { float, texture } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { LayerContext } from '../../globeLayer';
import { ASSET_PATHS, GLYPH_FIELD_RANGE_EM } from '../assetFormats';
import { loadTexture } from '../loadTexture';

export interface GlyphAtlas {
  /** Distance in ems from `atlasUv` to the glyph's outline, negative inside it. */
  getDistanceEm(atlasUv: Node<'vec2'>): Node<'float'>;
  dispose(): void;
}

export async function loadGlyphAtlas(context: LayerContext): Promise<GlyphAtlas> {
  const atlasTexture = await loadTexture(context, ASSET_PATHS.glyphAtlas);
  return {
    getDistanceEm(atlasUv) {
      const fieldValue = texture(atlasTexture, atlasUv, float(0)).r;
      return fieldValue.sub(0.5).mul(-2 * GLYPH_FIELD_RANGE_EM);
    },
    dispose: () => atlasTexture.dispose(),
  };
}
