import { GLYPH_PAGE_WIDTH, type GlyphPageMetadata } from '@/globe/text/glyphPage';

import { encodeSectionFile } from '../gazetteer/encodeSectionFile';
import { roundTo } from '../roundTo';
import {
  CAP_HEIGHT_EM,
  measureAdvanceEm,
  renderGlyphField,
  type GlyphField,
} from './renderGlyphField';

interface PackedGlyph extends GlyphField {
  character: string;
  x: number;
  y: number;
}

const EM_DECIMALS = 3;
const MIN_KERNING_EM = 0.015;

/** Packs the glyphs into rows, tallest first. */
function packGlyphs(characters: readonly string[]): PackedGlyph[] {
  const fields = characters
    .map(character => ({ character, ...renderGlyphField(character) }))
    .sort((first, second) => second.height - first.height);
  let x = GLYPH_PAGE_WIDTH;
  let y = 0;
  let rowHeight = 0;
  return fields.map(field => {
    if (x + field.width > GLYPH_PAGE_WIDTH) {
      x = 0;
      y += rowHeight;
      rowHeight = field.height;
    }
    const packedGlyph = { ...field, x, y };
    x += field.width;
    return packedGlyph;
  });
}

function measureKerning(pairs: readonly string[]): GlyphPageMetadata['kerningEm'] {
  const kerningEm: GlyphPageMetadata['kerningEm'] = {};
  for (const pair of pairs) {
    const offsetEm = measureAdvanceEm(pair) - measureAdvanceEm(pair[0]) - measureAdvanceEm(pair[1]);
    if (Math.abs(offsetEm) >= MIN_KERNING_EM) {
      kerningEm[pair] = roundTo(offsetEm, EM_DECIMALS);
    }
  }
  return kerningEm;
}

/** The inverse of `parseGlyphPage`: the glyphs of `characters`, and the kerning of `pairs`. */
export function encodeGlyphPage(characters: readonly string[], pairs: readonly string[]): Buffer {
  const glyphs = packGlyphs(characters);
  const pageHeight = Math.max(0, ...glyphs.map(({ y, height }) => y + height));
  const texels = new Uint8Array(GLYPH_PAGE_WIDTH * pageHeight);
  const glyphRows: GlyphPageMetadata['glyphRows'] = {};
  for (const { character, values, texelsPerEm, left, top, width, height, x, y } of glyphs) {
    const advanceEm = roundTo(measureAdvanceEm(character), EM_DECIMALS);
    glyphRows[character] = [advanceEm, texelsPerEm, left, top, width, height, x, y];
    for (let row = 0; row < height; row++) {
      texels.set(values.subarray(row * width, (row + 1) * width), (y + row) * GLYPH_PAGE_WIDTH + x);
    }
  }
  const metadata: GlyphPageMetadata = {
    capHeightEm: roundTo(CAP_HEIGHT_EM, EM_DECIMALS),
    glyphRows,
    kerningEm: measureKerning(pairs),
  };
  return encodeSectionFile(metadata, { texels });
}
