import { ivec2, texture, vec2 } from 'three/tsl';
import { Color, DataTexture, FloatType, RGBAFormat, type Node } from 'three/webgpu';

export type TableCell = readonly [number, number, number, number];

type ReadCell = (row: Node<'float'>, column: Node<'float'> | number) => Node<'vec4'>;

/** `data` holds four floats for each texel, in rows of `width` texels. */
export function createFloatTexture(data: Float32Array, width: number): DataTexture {
  const floatTexture = new DataTexture(data, width, data.length / 4 / width, RGBAFormat, FloatType);
  floatTexture.needsUpdate = true;
  return floatTexture;
}

export function toColorCell(color: string, alpha = 1): TableCell {
  const { r, g, b } = new Color(color);
  return [r, g, b, alpha];
}

/**
 * A table of constants with `rows` of equal length. A chain of `select` nodes would be slow to
 * build, and three would upload a `uniformArray` in every frame.
 */
export function createLookupTable(rows: readonly (readonly TableCell[])[]): ReadCell {
  const table = texture(createFloatTexture(new Float32Array(rows.flat(2)), rows[0].length));
  return (row, column) => table.load(ivec2(vec2(column, row)));
}
