import { float, texture, uniform } from 'three/tsl';
import { DataTexture, LinearFilter, RedFormat, Vector2, type Node } from 'three/webgpu';

import type { LayerContext } from '../globeLayer';
import { Font } from './Font';
import {
  COMMON_PAGE_NAME,
  getGlyphPagePath,
  GLYPH_FIELD_RANGE_EM,
  GLYPH_PAGE_WIDTH,
  parseGlyphPage,
  type GlyphPage,
} from './glyphPage';

/** The common glyph page, with the page of one language below it. */
export interface GlyphAtlas {
  /** Replaced when a language's page has loaded. The common glyphs keep their texels. */
  font: Font;
  fontListeners: Set<() => void>;
  /** Replaces the language page. It never rejects: after a failure, the common glyphs remain. */
  loadLanguage(language: string): Promise<void>;
  /** Distance in ems from `atlasTexel` to the glyph's outline, negative inside it. */
  getDistanceEm(atlasTexel: Node<'vec2'>): Node<'float'>;
}

type AtlasContext = Pick<LayerContext, 'assetReader' | 'logError' | 'requestFrame'>;

function createAtlasTexture(pages: readonly GlyphPage[]): DataTexture {
  const texels = new Uint8Array(pages.reduce((sum, page) => sum + page.texels.length, 0));
  let offset = 0;
  for (const page of pages) {
    texels.set(page.texels, offset);
    offset += page.texels.length;
  }
  const height = texels.length / GLYPH_PAGE_WIDTH;
  const atlasTexture = new DataTexture(texels, GLYPH_PAGE_WIDTH, height, RedFormat);
  atlasTexture.setValues({ magFilter: LinearFilter, minFilter: LinearFilter });
  atlasTexture.needsUpdate = true;
  return atlasTexture;
}

export async function loadGlyphAtlas(context: AtlasContext): Promise<GlyphAtlas> {
  async function readPage(pageName: string): Promise<GlyphPage> {
    return parseGlyphPage(await context.assetReader.readBytes(getGlyphPagePath(pageName)));
  }

  const commonPage = await readPage(COMMON_PAGE_NAME);
  const textureNode = texture(createAtlasTexture([commonPage]));
  const size = uniform(new Vector2(GLYPH_PAGE_WIDTH, textureNode.value.height));
  let requestedLanguage: string | null = null;

  function setPages(pages: readonly GlyphPage[]): void {
    textureNode.value.dispose();
    textureNode.value = createAtlasTexture(pages);
    size.value.y = textureNode.value.height;
    atlas.font = new Font(pages);
    atlas.fontListeners.forEach(listener => listener());
    context.requestFrame();
  }

  const atlas: GlyphAtlas = {
    font: new Font([commonPage]),
    fontListeners: new Set(),

    async loadLanguage(language) {
      if (language === requestedLanguage) {
        return;
      }
      requestedLanguage = language;
      try {
        const page = await readPage(language);
        if (language === requestedLanguage) {
          setPages([commonPage, page]);
        }
      } catch (error) {
        context.logError(`The glyph page of language ${language} failed to load`, error);
      }
    },

    getDistanceEm(atlasTexel) {
      const fieldValue = textureNode.sample(atlasTexel.div(size)).level(float(0)).r;
      return fieldValue.sub(0.5).mul(-2 * GLYPH_FIELD_RANGE_EM);
    },
  };
  return atlas;
}
