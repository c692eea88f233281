import { select } from 'three/tsl';
import type { Node } from 'three/webgpu';

/** `values[index]` for a table of constants. three would upload a `uniformArray` in every frame. */
export function selectByIndex(index: Node<'float'>, values: Node<'vec4'>[]): Node<'vec4'> {
  return values.reduce((earlier, value, valueIndex) =>
    select(index.equal(valueIndex), value, earlier),
  );
}
