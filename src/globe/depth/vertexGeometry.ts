import { BufferGeometry, Float32BufferAttribute } from 'three/webgpu';

/** Non-indexed triangles, with one attribute for each field of the non-empty `vertices`. */
export function createVertexGeometry(
  vertices: readonly Record<string, readonly number[]>[],
): BufferGeometry {
  const geometry = new BufferGeometry();
  for (const [name, { length: itemSize }] of Object.entries(vertices[0])) {
    const attribute = new Float32BufferAttribute(vertices.length * itemSize, itemSize);
    vertices.forEach((vertex, index) => attribute.set(vertex[name], index * itemSize));
    geometry.setAttribute(name, attribute);
  }
  return geometry;
}
