import {
  GLYPH_PAGE_WIDTH,
  normalizeLabelText,
  type GlyphPage,
  type GlyphPageMetadata,
  type GlyphRow,
} from './glyphPage';

export type TextAlignment = keyof typeof ALIGNMENT_FRACTIONS;
export type TextMeasurer = Pick<Font, 'measureText'>;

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
  /** The same quad in the atlas, in texels from its top left corner. */
  texels: Rectangle;
}

export interface PositionedGlyph {
  glyph: Glyph;
  penXEm: number;
  baselineYEm: number;
}

interface TextSize {
  widthEm: number;
  heightEm: number;
}

interface TextLayout extends TextSize {
  glyphs: PositionedGlyph[];
}

/** The fraction of a line's width that lies to the left of its origin. */
export const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const LINE_HEIGHT_EM = 1.25;

function createGlyph(row: GlyphRow, pageTop: number): Glyph {
  const [advanceEm, texelsPerEm, left, top, width, height, x, y] = row;
  return {
    advanceEm,
    quadEm: {
      left: left / texelsPerEm,
      top: top / texelsPerEm,
      right: (left + width) / texelsPerEm,
      bottom: (top - height) / texelsPerEm,
    },
    texels: { left: x, top: pageTop + y, right: x + width, bottom: pageTop + y + height },
  };
}

/** The metrics of an atlas that holds `pages` from top to bottom. */
export class Font {
  readonly capHeightEm: number;
  private readonly glyphs = new Map<string, Glyph>();
  private readonly kerningEm: GlyphPageMetadata['kerningEm'] = {};
  private readonly sizesByText = new Map<string, TextSize>();

  constructor(pages: readonly GlyphPage[]) {
    this.capHeightEm = pages[0].capHeightEm;
    let pageTop = 0;
    for (const { glyphRows, kerningEm, texels } of pages) {
      for (const character of Object.keys(glyphRows)) {
        this.glyphs.set(character, createGlyph(glyphRows[character], pageTop));
      }
      Object.assign(this.kerningEm, kerningEm);
      pageTop += texels.length / GLYPH_PAGE_WIDTH;
    }
  }

  /** False when a character of `text` has no glyph. */
  canDrawText(text: string): boolean {
    return this.measureText(text).heightEm > 0;
  }

  measureText(text: string, trackingEm = 0): TextSize {
    const cacheKey = `${trackingEm} ${text}`;
    let size = this.sizesByText.get(cacheKey);
    if (!size) {
      const { widthEm, heightEm } = this.layoutText(text, 'left', trackingEm);
      size = { widthEm, heightEm };
      this.sizesByText.set(cacheKey, size);
    }
    return size;
  }

  /**
   * Lays out the lines of `text` with +y up, centred vertically on the origin. The layout is empty
   * when a character has no glyph, so a name is never drawn in part.
   */
  layoutText(text: string, alignment: TextAlignment, trackingEm: number): TextLayout {
    const lines = normalizeLabelText(text).split('\n');
    const layout: TextLayout = { glyphs: [], widthEm: 0, heightEm: lines.length * LINE_HEIGHT_EM };
    let baselineYEm = (layout.heightEm - LINE_HEIGHT_EM - this.capHeightEm) / 2;

    for (const line of lines) {
      const lineGlyphs: PositionedGlyph[] = [];
      let lineWidthEm = 0;
      for (let index = 0; index < line.length; index++) {
        const glyph = this.glyphs.get(line[index]);
        if (!glyph) {
          return { glyphs: [], widthEm: 0, heightEm: 0 };
        }
        if (index > 0) {
          lineWidthEm += trackingEm + (this.kerningEm[line[index - 1] + line[index]] ?? 0);
        }
        lineGlyphs.push({ glyph, penXEm: lineWidthEm, baselineYEm });
        lineWidthEm += glyph.advanceEm;
      }
      for (const positionedGlyph of lineGlyphs) {
        positionedGlyph.penXEm -= lineWidthEm * ALIGNMENT_FRACTIONS[alignment];
        layout.glyphs.push(positionedGlyph);
      }
      layout.widthEm = Math.max(layout.widthEm, lineWidthEm);
      baselineYEm -= LINE_HEIGHT_EM;
    }
    return layout;
  }
}
