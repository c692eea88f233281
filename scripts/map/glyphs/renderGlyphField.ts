import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';

import { clamp } from '@/domain/math';
import { DOT_SYMBOL, GLYPH_FIELD_RANGE_EM, PIN_SYMBOL } from '@/globe/text/glyphPage';

/** A signed distance field. `left` and `top` are texels from the pen, with +y up. */
export interface GlyphField {
  values: Uint8Array;
  texelsPerEm: number;
  width: number;
  height: number;
  left: number;
  top: number;
}

const PIXELS_PER_EM = 240;
const TEXELS_PER_EM = 40;
/** Japanese needs over a thousand glyphs, each a full em square. */
const CJK_TEXELS_PER_EM = 30;
const CJK_CHARACTER = /[\u2e80-\ud7ff\uf900-\uffef]/;

/** In order of preference. */
const FONT_FILES = [
  ...['latin', 'latin-ext', 'vietnamese', 'greek', 'greek-ext', 'cyrillic'].map(
    subset => `inter/files/inter-${subset}-600-normal.woff2`,
  ),
  'noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2',
];

/** SVG paths in a square of side 1 around the origin, with +y down. */
const SYMBOL_SHAPES: Partial<Record<string, { path: string; sizeEm: number }>> = {
  [DOT_SYMBOL.character]: {
    path: 'M-.5 0a.5 .5 0 0 0 1 0a.5 .5 0 0 0-1 0Z',
    sizeEm: DOT_SYMBOL.diameterEm,
  },
  [PIN_SYMBOL.character]: {
    path: 'M0 .5C-.15 .33-.375 .1-.375-.125a.375 .375 0 0 1 .75 0C.375 .1 .15 .33 0 .5ZM-.15-.125a.15 .15 0 0 0 .3 0a.15 .15 0 0 0-.3 0Z',
    sizeEm: PIN_SYMBOL.heightEm,
  },
};

const FONT_FAMILIES = FONT_FILES.map((_, index) => `label-${index}`).join(', ');
const SAMPLE_PIXELS = 48;

FONT_FILES.forEach((file, index) => {
  GlobalFonts.registerFromPath(require.resolve(`@fontsource/${file}`), `label-${index}`);
});
const context = createCanvas(3 * PIXELS_PER_EM, 3 * PIXELS_PER_EM).getContext('2d');
context.font = `${PIXELS_PER_EM}px ${FONT_FAMILIES}`;
const sampleContext = createCanvas(SAMPLE_PIXELS, SAMPLE_PIXELS).getContext('2d');

export const CAP_HEIGHT_EM = context.measureText('H').actualBoundingBoxAscent / PIXELS_PER_EM;

function renderSample(character: string, fontFamilies: string): Buffer {
  sampleContext.clearRect(0, 0, SAMPLE_PIXELS, SAMPLE_PIXELS);
  sampleContext.font = `${SAMPLE_PIXELS / 2}px ${fontFamilies}`;
  sampleContext.fillText(character, SAMPLE_PIXELS / 4, SAMPLE_PIXELS / 1.5);
  return Buffer.from(sampleContext.getImageData(0, 0, SAMPLE_PIXELS, SAMPLE_PIXELS).data);
}

/** A character that `FONT_FILES` lack is drawn by a system font, or like the noncharacter U+FDD0. */
export function hasGlyph(character: string): boolean {
  if (character in SYMBOL_SHAPES || character === ' ') {
    return true;
  }
  const sample = renderSample(character, FONT_FAMILIES);
  return (
    !sample.equals(renderSample(character, 'unregistered')) &&
    !sample.equals(renderSample('\ufdd0', FONT_FAMILIES))
  );
}

export function measureAdvanceEm(text: string): number {
  return text in SYMBOL_SHAPES ? 0 : context.measureText(text).width / PIXELS_PER_EM;
}

/** In pixels from the pen. */
function createSymbolPath({ path, sizeEm }: { path: string; sizeEm: number }): Path2D {
  const scale = sizeEm * PIXELS_PER_EM;
  const centerY = (-CAP_HEIGHT_EM * PIXELS_PER_EM) / 2;
  return new Path2D(path).transform({ a: scale, b: 0, c: 0, d: scale, e: 0, f: centerY });
}

/** Left, top, right and bottom, in pixels from the pen with +y down. */
function measureBounds(character: string): number[] {
  const metrics = context.measureText(character);
  return [
    -metrics.actualBoundingBoxLeft,
    -metrics.actualBoundingBoxAscent,
    metrics.actualBoundingBoxRight,
    metrics.actualBoundingBoxDescent,
  ];
}

/** The distance field of the canvas's top left `width` by `height` texels. */
function computeFieldValues(width: number, height: number, pixelsPerTexel: number): Uint8Array {
  const pixelWidth = width * pixelsPerTexel;
  const pixelHeight = height * pixelsPerTexel;
  const pixels = context.getImageData(0, 0, pixelWidth, pixelHeight).data;
  const isFilled = (x: number, y: number): boolean => pixels[(y * pixelWidth + x) * 4 + 3] > 127;
  const range = (GLYPH_FIELD_RANGE_EM * PIXELS_PER_EM) / pixelsPerTexel;
  const squaredDistances = new Float32Array(width * height).fill(range ** 2);

  // The field's margin is wider than `range`, so every texel in range of the outline exists.
  function addOutlinePoint(pixelX: number, pixelY: number): void {
    const x = pixelX / pixelsPerTexel - 0.5;
    const y = pixelY / pixelsPerTexel - 0.5;
    for (let row = Math.ceil(y - range); row <= y + range; row++) {
      for (let column = Math.ceil(x - range); column <= x + range; column++) {
        const index = row * width + column;
        const squaredDistance = (column - x) * (column - x) + (row - y) * (row - y);
        squaredDistances[index] = Math.min(squaredDistances[index], squaredDistance);
      }
    }
  }

  for (let y = 1; y < pixelHeight; y++) {
    for (let x = 1; x < pixelWidth; x++) {
      if (isFilled(x, y) !== isFilled(x - 1, y)) {
        addOutlinePoint(x, y + 0.5);
      }
      if (isFilled(x, y) !== isFilled(x, y - 1)) {
        addOutlinePoint(x + 0.5, y);
      }
    }
  }
  return Uint8Array.from(squaredDistances, (squaredDistance, index) => {
    const x = ((index % width) + 0.5) * pixelsPerTexel;
    const y = (Math.floor(index / width) + 0.5) * pixelsPerTexel;
    const insideRatio = ((isFilled(x, y) ? 1 : -1) * Math.sqrt(squaredDistance)) / range;
    return Math.round(255 * clamp(0.5 + insideRatio / 2, 0, 1));
  });
}

export function renderGlyphField(character: string): GlyphField {
  const shape = SYMBOL_SHAPES[character];
  const symbolPath = shape && createSymbolPath(shape);
  const [minX, minY, maxX, maxY] = symbolPath?.computeTightBounds() ?? measureBounds(character);
  const texelsPerEm = CJK_CHARACTER.test(character) ? CJK_TEXELS_PER_EM : TEXELS_PER_EM;
  const pixelsPerTexel = PIXELS_PER_EM / texelsPerEm;
  const toPaddedTexels = (pixels: number): number =>
    Math.ceil(pixels / pixelsPerTexel + GLYPH_FIELD_RANGE_EM * texelsPerEm + 0.5);
  const left = -toPaddedTexels(-minX);
  const top = toPaddedTexels(-minY);
  const width = toPaddedTexels(maxX) - left;
  const height = toPaddedTexels(maxY) + top;

  context.resetTransform();
  context.clearRect(0, 0, context.canvas.width, context.canvas.height);
  context.translate(-left * pixelsPerTexel, top * pixelsPerTexel);
  if (symbolPath) {
    context.fill(symbolPath, 'evenodd');
  } else {
    context.fillText(character, 0, 0);
  }
  const values = computeFieldValues(width, height, pixelsPerTexel);
  return { values, texelsPerEm, width, height, left, top };
}
