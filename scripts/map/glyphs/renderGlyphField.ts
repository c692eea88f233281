import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import { clamp } from '@/domain/math';
import { GLYPH_FIELD_RANGE_EM } from '@/globe/map/assetFormats';

/** A signed distance field. `left` and `top` are texels from the pen, with +y up. */
export interface GlyphField {
  values: Uint8Array;
  width: number;
  height: number;
  left: number;
  top: number;
}

export const TEXELS_PER_EM = 40;

const SUPERSAMPLING = 6;
const PIXELS_PER_EM = TEXELS_PER_EM * SUPERSAMPLING;
const MARGIN_TEXELS = GLYPH_FIELD_RANGE_EM * TEXELS_PER_EM + 1;
const FONT_SUBSETS = ['latin', 'latin-ext', 'vietnamese'];

for (const subset of FONT_SUBSETS) {
  const fontPath = require.resolve(`@fontsource/inter/files/inter-${subset}-600-normal.woff2`);
  GlobalFonts.registerFromPath(fontPath, `inter-${subset}`);
}
const context = createCanvas(2 * PIXELS_PER_EM, 2 * PIXELS_PER_EM).getContext('2d');
context.font = `${PIXELS_PER_EM}px ${FONT_SUBSETS.map(subset => `inter-${subset}`).join(', ')}`;

export function measureAdvanceEm(text: string): number {
  return context.measureText(text).width / PIXELS_PER_EM;
}

export function measureCapHeightEm(): number {
  return context.measureText('H').actualBoundingBoxAscent / PIXELS_PER_EM;
}

/** Midpoints of the pixel edges that separate a filled pixel from an empty one. */
function findOutlinePoints(
  isFilled: (x: number, y: number) => boolean,
  width: number,
  height: number,
): { x: number; y: number }[] {
  const points = [];
  for (let y = 1; y < height; y++) {
    for (let x = 1; x < width; x++) {
      if (isFilled(x, y) !== isFilled(x - 1, y)) {
        points.push({ x, y: y + 0.5 });
      }
      if (isFilled(x, y) !== isFilled(x, y - 1)) {
        points.push({ x: x + 0.5, y });
      }
    }
  }
  return points;
}

export function renderGlyphField(character: string): GlyphField {
  const bounds = context.measureText(character);
  const toPaddedTexels = (pixels: number): number =>
    Math.ceil(pixels / SUPERSAMPLING) + MARGIN_TEXELS;
  const left = -toPaddedTexels(bounds.actualBoundingBoxLeft);
  const top = toPaddedTexels(bounds.actualBoundingBoxAscent);
  const width = toPaddedTexels(bounds.actualBoundingBoxRight) - left;
  const height = toPaddedTexels(bounds.actualBoundingBoxDescent) + top;
  const pixelWidth = width * SUPERSAMPLING;
  const pixelHeight = height * SUPERSAMPLING;

  context.clearRect(0, 0, context.canvas.width, context.canvas.height);
  context.fillText(character, -left * SUPERSAMPLING, top * SUPERSAMPLING);
  const pixels = context.getImageData(0, 0, pixelWidth, pixelHeight).data;
  const isFilled = (x: number, y: number): boolean => pixels[(y * pixelWidth + x) * 4 + 3] > 127;
  const outlinePoints = findOutlinePoints(isFilled, pixelWidth, pixelHeight);

  const values = new Uint8Array(width * height).map((_, index) => {
    const x = ((index % width) + 0.5) * SUPERSAMPLING;
    const y = (Math.floor(index / width) + 0.5) * SUPERSAMPLING;
    let squaredDistance = Infinity;
    for (const point of outlinePoints) {
      squaredDistance = Math.min(squaredDistance, (point.x - x) ** 2 + (point.y - y) ** 2);
    }
    const insideEm = ((isFilled(x, y) ? 1 : -1) * Math.sqrt(squaredDistance)) / PIXELS_PER_EM;
    return Math.round(255 * clamp(0.5 + insideEm / (2 * GLYPH_FIELD_RANGE_EM), 0, 1));
  });
  return { values, width, height, left, top };
}
