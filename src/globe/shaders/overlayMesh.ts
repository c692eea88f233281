import {
  DoubleSide,
  Mesh,
  NodeMaterial,
  Sphere,
  type BufferGeometry,
  type Node,
} from 'three/webgpu';

export type OverlayMesh = Mesh<BufferGeometry, NodeMaterial> & {
  /** Unlike three's `onAfterRender`, it is not called when the shader is only compiled. */
  onDrawn?: () => void;
};

export interface OverlayShader {
  /** Clip-space position. */
  vertexNode: Node<'vec4'>;
  /** sRGB colour with straight alpha. */
  fragmentNode: Node<'vec4'>;
}

/** `renderOrder` sorts the meshes. Without bounds, three would read every vertex to compute them. */
const UNUSED_BOUNDS = new Sphere();

/** A blended mesh that ignores the depth buffer, so its shader hides what is past the horizon. */
export function createOverlayMesh(
  geometry: BufferGeometry,
  { vertexNode, fragmentNode }: OverlayShader,
  renderOrder: number,
): OverlayMesh {
  const material = new NodeMaterial();
  material.vertexNode = vertexNode;
  material.fragmentNode = fragmentNode;
  // By default three hashes every node of the shader, again for each mesh that shares it.
  material.customProgramCacheKey = () => `${vertexNode.id}/${fragmentNode.id}`;
  material.transparent = true;
  material.depthTest = false;
  material.depthWrite = false;
  material.side = DoubleSide;
  material.forceSinglePass = true;

  geometry.boundingSphere = UNUSED_BOUNDS;
  const mesh = new Mesh(geometry, material);
  mesh.renderOrder = renderOrder;
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  return mesh;
}

export function replaceGeometry(mesh: OverlayMesh, geometry: BufferGeometry): void {
  mesh.geometry.dispose();
  mesh.geometry = geometry;
  geometry.boundingSphere = UNUSED_BOUNDS;
}

export function disposeMesh(mesh: OverlayMesh): void {
  mesh.geometry.dispose();
  mesh.material.dispose();
}
