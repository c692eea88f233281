import { cos, float, int, mix, sin, vec2, vec4, vertexIndex } from 'three/tsl';
import { BufferGeometry, type Node } from 'three/webgpu';

import { createOverlayMesh, type OverlayMesh, type OverlayShader } from './overlayMesh';

// A sprite is one triangle around a circle, derived from the vertex index. It needs no vertex
// buffer, and half the vertices of a quad.
const VERTICES_PER_SPRITE = 3;
const CORNER_ANGLE = (2 * Math.PI) / VERTICES_PER_SPRITE;

export function getSpriteIndex(): Node<'int'> {
  return int(vertexIndex).div(VERTICES_PER_SPRITE);
}

/** This vertex's corner of the triangle that encloses the unit circle. */
export function getSpriteCorner(): Node<'vec2'> {
  const angle = float(int(vertexIndex).mod(VERTICES_PER_SPRITE)).mul(CORNER_ANGLE);
  return vec2(sin(angle), cos(angle)).mul(2);
}

/** Paints `color` over `backdrop`. `backdrop` and the result have premultiplied alpha. */
export function paintOver(
  backdrop: Node<'vec4'>,
  color: Node<'vec3'>,
  opacity: Node<'float'>,
): Node<'vec4'> {
  return mix(backdrop, vec4(color, 1), opacity);
}

export function setSpriteCount(mesh: OverlayMesh, spriteCount: number): void {
  mesh.geometry.setDrawRange(0, spriteCount * VERTICES_PER_SPRITE);
  mesh.visible = spriteCount > 0;
}

export function createSpriteMesh(shader: OverlayShader, renderOrder: number): OverlayMesh {
  const mesh = createOverlayMesh(new BufferGeometry(), shader, renderOrder);
  setSpriteCount(mesh, 0);
  return mesh;
}
