import { glyphMetrics } from './generated/glyphMetrics.json';

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Glyph {
  advanceEm: number;
  /** The glyph's quad, margin included, from the pen on the baseline with +y up. */
  quadEm: Rectangle;
  /** The same quad in the atlas, with v = 0 at the top. */
  uv: Rectangle;
}

export interface GlyphMetrics {
  capHeightEm: number;
  glyphs: Record<string, Glyph>;
  /** Keyed by character pair; pairs without kerning are absent. */
  kerningEm: Partial<Record<string, number>>;
}

export function loadGlyphMetrics(): GlyphMetrics {
  return glyphMetrics;
}
