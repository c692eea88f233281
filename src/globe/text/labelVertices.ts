import { Color, Vector2, type Vector3 } from 'three/webgpu';

import type { Font, Glyph, TextAlignment } from './Font';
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
export const QUAD_CORNERS = [
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'top' },
] as const;

/** The `cornerOffset` and `atlasTexel` attributes of a vertex. */
type CornerValues = [x: number, y: number, texelX: number, texelY: number];

/** Stretches the middle column of `glyph` from the origin to `end`. */
function getLineCorners(
  { quadEm, texels }: Glyph,
  sizePoints: number,
  end: Vector2,
): CornerValues[] {
  const halfWidth = ((quadEm.top - quadEm.bottom) * sizePoints) / 2;
  const normal = new Vector2(-end.y, end.x).setLength(halfWidth);
  return QUAD_CORNERS.map(({ xEdge, yEdge }) => {
    const { x, y } = new Vector2()
      .addScaledVector(end, xEdge === 'left' ? 0 : 1)
      .addScaledVector(normal, yEdge === 'top' ? 1 : -1);
    return [x, y, (texels.left + texels.right) / 2, texels[yEdge]];
  });
}

function getCorners(label: TextLabel, font: Font): CornerValues[] {
  const { text, align = 'center', trackingEm = 0, slant = 0, sizePoints, linePoints } = label;
  return font
    .layoutText(text, align, trackingEm)
    .glyphs.flatMap(({ glyph, penXEm, baselineYEm }) =>
      linePoints
        ? getLineCorners(glyph, sizePoints, linePoints)
        : QUAD_CORNERS.map(({ xEdge, yEdge }): CornerValues => [
            (penXEm + glyph.quadEm[xEdge] + slant * glyph.quadEm[yEdge]) * sizePoints,
            (baselineYEm + glyph.quadEm[yEdge]) * sizePoints,
            glyph.texels[xEdge],
            glyph.texels[yEdge],
          ]),
    );
}

/** The label's vertices, interleaved in the order of `TEXT_ATTRIBUTE_SIZES`. */
export function createLabelVertices(label: TextLabel, font: Font): Float32Array {
  const labelValues = new Float32Array([
    ...label.position.toArray(),
    ...(label.direction?.toArray() ?? [0, 0, 0]),
    ...(label.offsetPoints ?? [0, 0]),
    ...new Color(label.color).toArray(),
    label.sizePoints,
  ]);
  const corners = getCorners(label, font);
  const vertices = new Float32Array(corners.length * VERTEX_STRIDE);
  corners.forEach((cornerValues, index) => {
    vertices.set(labelValues, index * VERTEX_STRIDE);
    vertices.set(cornerValues, index * VERTEX_STRIDE + labelValues.length);
  });
  return vertices;
}
