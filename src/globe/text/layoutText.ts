import { loadGlyphMetrics, type Glyph } from '@/data/glyphMetrics';

export type TextAlignment = 'left' | 'center' | 'right';

interface PositionedGlyph {
  glyph: Glyph;
  penXEm: number;
  baselineYEm: number;
}

export interface TextLayout {
  glyphs: PositionedGlyph[];
  widthEm: number;
  heightEm: number;
}

/** The fraction of a line's width that lies to the left of its origin. */
const ALIGNMENT_FRACTIONS: Record<TextAlignment, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

const LINE_HEIGHT_EM = 1.35;
const REPLACEMENT_CHARACTER = '?';

export function getGlyph(character: string): Glyph {
  const { glyphs } = loadGlyphMetrics();
  return glyphs[character] ?? glyphs[/\s/.test(character) ? ' ' : REPLACEMENT_CHARACTER];
}

/** Lays out the lines of `text` with +y up, centered vertically on the origin. */
export function layoutText(text: string, alignment: TextAlignment, trackingEm: number): TextLayout {
  const { capHeightEm, kerningEm } = loadGlyphMetrics();
  const lines = text.split('\n');
  const layout: TextLayout = { glyphs: [], widthEm: 0, heightEm: lines.length * LINE_HEIGHT_EM };

  lines.forEach((line, lineIndex) => {
    const baselineYEm = ((lines.length - 1) / 2 - lineIndex) * LINE_HEIGHT_EM - capHeightEm / 2;
    const lineGlyphs: PositionedGlyph[] = [];
    let lineWidthEm = 0;
    for (let index = 0; index < line.length; index++) {
      if (index > 0) {
        lineWidthEm += trackingEm + (kerningEm[line[index - 1] + line[index]] ?? 0);
      }
      const glyph = getGlyph(line[index]);
      lineGlyphs.push({ glyph, penXEm: lineWidthEm, baselineYEm });
      lineWidthEm += glyph.advanceEm;
    }
    for (const positionedGlyph of lineGlyphs) {
      positionedGlyph.penXEm -= lineWidthEm * ALIGNMENT_FRACTIONS[alignment];
      layout.glyphs.push(positionedGlyph);
    }
    layout.widthEm = Math.max(layout.widthEm, lineWidthEm);
  });
  return layout;
}
