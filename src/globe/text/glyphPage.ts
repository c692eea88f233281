// The contract between the glyph build (scripts/map/glyphs) and the atlas that reads its output.

import { SectionFile } from '@/domain/geography/SectionFile';

/** A texel value of 0 is this far outside the outline, and 255 is this far inside. */
export const GLYPH_FIELD_RANGE_EM = 0.2;
export const GLYPH_PAGE_WIDTH = 1024;

/** Holds the Latin script and the symbols. Each language's page adds what else it needs. */
export const COMMON_PAGE_NAME = 'common';

/** Shapes at private-use code points. Each is centred on its label's origin. */
export const DOT_SYMBOL = { character: '\uE000', diameterEm: 0.5 };
export const PIN_SYMBOL = { character: '\uE001', widthEm: 1.5, heightEm: 2 };

/** All but the advance are in texels. `left` and `top` are from the pen, with +y up. */
export type GlyphRow = [
  advanceEm: number,
  texelsPerEm: number,
  left: number,
  top: number,
  width: number,
  height: number,
  pageX: number,
  pageY: number,
];

export interface GlyphPageMetadata {
  capHeightEm: number;
  glyphRows: Record<string, GlyphRow>;
  /** Keyed by character pair; pairs without kerning are absent. */
  kerningEm: Partial<Record<string, number>>;
}

export interface GlyphPage extends GlyphPageMetadata {
  /** One byte for each texel, top row first. */
  texels: Uint8Array;
}

/** `pageName` is `COMMON_PAGE_NAME` or a language code. */
export function getGlyphPagePath(pageName: string): string {
  return `glyphs/${pageName}.bin`;
}

export function parseGlyphPage(buffer: ArrayBuffer): GlyphPage {
  const file = new SectionFile(buffer);
  return { ...file.parseJson<GlyphPageMetadata>('metadata'), texels: file.getUint8Array('texels') };
}

/** Drops direction marks and accents without a precomposed form, and unifies the kinds of space. */
export function normalizeLabelText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u0300-\u036f]|[\u061c\u200e\u200f]/g, '')
    .replace(/[^\S\n]/g, ' ');
}
