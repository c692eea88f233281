import { Color, Vector2, type Vector3 } from 'three/webgpu';

import type { Font, Glyph, PositionedGlyph, TextAlignment } from './Font';
import { TEXT_ATTRIBUTE_SIZES } from './textShader';

export interface TextLabel {
  /** Lines are separated by `\n`, and the block is centered vertically. */
  text: string;
  position: Vector3;
  sizePoints: number;
  color: string;
  /** Defaults to `center`. */
  align?: TextAlignment;
  trackingEm?: number;
  /** The horizontal shear that imitates italics. */
  slant?: number;
  /** Stretches the one glyph of `text` along this vector, into a line as wide as it is tall. */
  linePoints?: Vector2;
  /** Along and above the baseline. */
  offsetPoints?: readonly [x: number, y: number];
  /** A world-space unit vector that the baseline follows. Without it, the text is horizontal. */
  direction?: Vector3;
}

export type TextStyle = Omit<TextLabel, 'text' | 'position' | 'direction'>;

export const VERTEX_STRIDE = Object.values<number>(TEXT_ATTRIBUTE_SIZES).reduce(
  (sum, size) => sum + size,
);
/** Counterclockwise from the bottom left corner. */
export const VERTICES_PER_GLYPH = 4;

/** `cornerOffset` and `atlasTexel` follow the attributes that all of a label's vertices share. */
const CORNER_VALUE_COUNT = 4;

/** Stretches the middle column of `glyph` from the origin to `end`. */
function getLineCornerValues(
  { quadEm, texels }: Glyph,
  sizePoints: number,
  end: Vector2,
): number[] {
  const halfWidth = ((quadEm.top - quadEm.bottom) * sizePoints) / 2;
  const { x, y } = new Vector2(-end.y, end.x).setLength(halfWidth);
  const column = (texels.left + texels.right) / 2;
  // prettier-ignore
  return [
    -x, -y, column, texels.bottom,
    end.x - x, end.y - y, column, texels.bottom,
    end.x + x, end.y + y, column, texels.top,
    x, y, column, texels.top,
  ];
}

function getGlyphCornerValues(
  { glyph: { quadEm, texels }, penXEm, baselineYEm }: PositionedGlyph,
  { sizePoints, slant = 0 }: TextLabel,
): number[] {
  const left = (penXEm + quadEm.left) * sizePoints;
  const right = (penXEm + quadEm.right) * sizePoints;
  const bottom = (baselineYEm + quadEm.bottom) * sizePoints;
  const top = (baselineYEm + quadEm.top) * sizePoints;
  const bottomShift = slant * quadEm.bottom * sizePoints;
  const topShift = slant * quadEm.top * sizePoints;
  // prettier-ignore
  return [
    left + bottomShift, bottom, texels.left, texels.bottom,
    right + bottomShift, bottom, texels.right, texels.bottom,
    right + topShift, top, texels.right, texels.top,
    left + topShift, top, texels.left, texels.top,
  ];
}

/** The label's vertices, interleaved in the order of `TEXT_ATTRIBUTE_SIZES`. */
export function createLabelVertices(label: TextLabel, font: Font): Float32Array {
  const { text, align = 'center', trackingEm = 0, sizePoints, linePoints } = label;
  const labelValues = new Float32Array(
    label.position
      .toArray()
      .concat(
        label.direction?.toArray() ?? [0, 0, 0],
        label.offsetPoints ?? [0, 0],
        new Color(label.color).toArray(),
        sizePoints,
      ),
  );
  const { glyphs } = font.layoutText(text, align, trackingEm);
  const vertices = new Float32Array(glyphs.length * VERTICES_PER_GLYPH * VERTEX_STRIDE);
  let offset = 0;
  for (const positionedGlyph of glyphs) {
    const cornerValues = linePoints
      ? getLineCornerValues(positionedGlyph.glyph, sizePoints, linePoints)
      : getGlyphCornerValues(positionedGlyph, label);
    for (let index = 0; index < cornerValues.length; index++) {
      if (index % CORNER_VALUE_COUNT === 0) {
        vertices.set(labelValues, offset);
        offset += labelValues.length;
      }
      vertices[offset++] = cornerValues[index];
    }
  }
  return vertices;
}
