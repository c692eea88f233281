import type { Glyph, GlyphMetrics } from '@/data/glyphMetrics';

import { encodeGrayImage } from '../raster/encodeGrayImage';
import { roundTo } from '../roundTo';
import {
  measureAdvanceEm,
  measureCapHeightEm,
  renderGlyphField,
  TEXELS_PER_EM,
  type GlyphField,
} from './renderGlyphField';

interface PackedGlyph extends GlyphField {
  character: string;
  x: number;
  y: number;
}

const ATLAS_SIZE = 1024;
const EM_DECIMALS = 3;
const MIN_KERNING_EM = 0.015;
const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
/** For text that is composed at run time, such as distances and the depth ruler. */
const BASE_CHARACTERS = `${PRINTABLE_ASCII}°·•–−’`;

/** Packs the glyphs into rows, tallest first. */
function packGlyphs(characters: readonly string[]): PackedGlyph[] {
  const fields = characters
    .map(character => ({ character, ...renderGlyphField(character) }))
    .sort((first, second) => second.height - first.height);
  let x = 0;
  let y = 0;
  let rowHeight = fields[0].height;
  return fields.map(field => {
    if (x + field.width > ATLAS_SIZE) {
      x = 0;
      y += rowHeight;
      rowHeight = field.height;
    }
    if (y + rowHeight > ATLAS_SIZE) {
      throw new RangeError(`${characters.length} glyphs do not fit an atlas of size ${ATLAS_SIZE}`);
    }
    const packedGlyph = { ...field, x, y };
    x += field.width;
    return packedGlyph;
  });
}

function getGlyphMetrics({ character, left, top, width, height, x, y }: PackedGlyph): Glyph {
  return {
    advanceEm: roundTo(measureAdvanceEm(character), EM_DECIMALS),
    quadEm: {
      left: left / TEXELS_PER_EM,
      top: top / TEXELS_PER_EM,
      right: (left + width) / TEXELS_PER_EM,
      bottom: (top - height) / TEXELS_PER_EM,
    },
    uv: {
      left: x / ATLAS_SIZE,
      top: y / ATLAS_SIZE,
      right: (x + width) / ATLAS_SIZE,
      bottom: (y + height) / ATLAS_SIZE,
    },
  };
}

function measureKerning(texts: readonly string[]): GlyphMetrics['kerningEm'] {
  const pairs = texts.flatMap(text => [...text.slice(1)].map((next, index) => text[index] + next));
  const kerningEm: GlyphMetrics['kerningEm'] = {};
  for (const pair of new Set(pairs.sort())) {
    const offsetEm = measureAdvanceEm(pair) - measureAdvanceEm(pair[0]) - measureAdvanceEm(pair[1]);
    if (Math.abs(offsetEm) >= MIN_KERNING_EM) {
      kerningEm[pair] = roundTo(offsetEm, EM_DECIMALS);
    }
  }
  return kerningEm;
}

/** Builds a distance-field atlas of Inter SemiBold with every character of `texts`. */
export async function buildGlyphAtlas(
  texts: readonly string[],
): Promise<{ image: Buffer; glyphMetrics: GlyphMetrics }> {
  const packedGlyphs = packGlyphs([...new Set(BASE_CHARACTERS + texts.join(''))].sort());
  const atlas = new Uint8Array(ATLAS_SIZE ** 2);
  for (const { values, width, height, x, y } of packedGlyphs) {
    for (let row = 0; row < height; row++) {
      atlas.set(values.subarray(row * width, (row + 1) * width), (y + row) * ATLAS_SIZE + x);
    }
  }
  return {
    image: await encodeGrayImage(atlas, ATLAS_SIZE),
    glyphMetrics: {
      capHeightEm: roundTo(measureCapHeightEm(), EM_DECIMALS),
      glyphs: Object.fromEntries(
        packedGlyphs.map(glyph => [glyph.character, getGlyphMetrics(glyph)]),
      ),
      kerningEm: measureKerning(texts),
    },
  };
}
