import {
  BufferAttribute,
  InstancedBufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  type BufferGeometry,
} from 'three/webgpu';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import { createOverlayMesh, type OverlayMesh, type OverlayShader } from '../shaders/overlayMesh';
import type { GlyphAtlas } from './glyphAtlas';
import {
  createLabelVertices,
  VERTEX_STRIDE,
  VERTICES_PER_GLYPH,
  type TextLabel,
} from './labelVertices';
import { createTextShader, TEXT_ATTRIBUTE_SIZES, TEXT_INSTANCE_COUNT } from './textShader';

interface TextBatchOptions {
  glyphAtlas: GlyphAtlas;
  uniforms: GlobeUniforms;
  renderOrder: number;
  maxGlyphCount: number;
  /** Hides each label while its position is past the horizon. Defaults to true. */
  isOnSurface?: boolean;
}

export interface TextBatch {
  mesh: OverlayMesh;
  /** Replaces all labels, at full opacity. A label is drawn only while the atlas has its glyphs. */
  setLabels(labels: readonly TextLabel[]): void;
  setLabelOpacity(labelIndex: number, opacity: number): void;
}

const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** three builds a shader once for all the meshes that share its nodes. */
const surfaceShaders = new WeakMap<GlyphAtlas, OverlayShader>();

function getTextShader({ glyphAtlas, uniforms, isOnSurface }: TextBatchOptions): OverlayShader {
  if (isOnSurface === false) {
    return createTextShader(glyphAtlas, uniforms, false);
  }
  const shader = surfaceShaders.get(glyphAtlas) ?? createTextShader(glyphAtlas, uniforms, true);
  surfaceShaders.set(glyphAtlas, shader);
  return shader;
}

function createTextGeometry(vertices: InterleavedBuffer, maxGlyphCount: number): BufferGeometry {
  // With `mesh.count` instead, three would build the shader again for each mesh.
  const geometry = new InstancedBufferGeometry();
  geometry.instanceCount = TEXT_INSTANCE_COUNT;
  let offset = 0;
  for (const [name, itemSize] of Object.entries(TEXT_ATTRIBUTE_SIZES)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(vertices, itemSize, offset));
    offset += itemSize;
  }
  const indices = new Uint32Array(maxGlyphCount * QUAD_INDICES.length).map(
    (_, index) =>
      Math.floor(index / QUAD_INDICES.length) * VERTICES_PER_GLYPH +
      QUAD_INDICES[index % QUAD_INDICES.length],
  );
  return geometry.setIndex(new BufferAttribute(indices, 1));
}

/** Draws labels of a constant screen size, each anchored to a world position, in one draw call. */
export function createTextBatch(options: TextBatchOptions): TextBatch {
  const { glyphAtlas, renderOrder, maxGlyphCount } = options;
  const maxVertexCount = maxGlyphCount * VERTICES_PER_GLYPH;
  const vertices = new InterleavedBuffer(
    new Float32Array(maxVertexCount * VERTEX_STRIDE),
    VERTEX_STRIDE,
  );
  const opacities = new BufferAttribute(new Float32Array(maxVertexCount), 1);
  const geometry = createTextGeometry(vertices, maxGlyphCount);
  geometry.setAttribute('labelOpacity', opacities);
  const mesh = createOverlayMesh(geometry, getTextShader(options), renderOrder);
  mesh.visible = false;

  let verticesByLabel = new WeakMap<TextLabel, Float32Array>();
  let currentLabels: readonly TextLabel[] = [];
  let firstVertexIndices = [0];

  function setLabels(labels: readonly TextLabel[]): void {
    const glyphCount = labels.reduce((sum, label) => sum + label.text.length, 0);
    if (glyphCount > maxGlyphCount) {
      throw new RangeError(`labels have ${glyphCount} glyphs; maxGlyphCount is ${maxGlyphCount}`);
    }
    currentLabels = labels;
    firstVertexIndices = [0];
    let vertexCount = 0;
    for (const label of labels) {
      const labelVertices =
        verticesByLabel.get(label) ?? createLabelVertices(label, glyphAtlas.font);
      verticesByLabel.set(label, labelVertices);
      vertices.set(labelVertices, vertexCount * VERTEX_STRIDE);
      vertexCount += labelVertices.length / VERTEX_STRIDE;
      firstVertexIndices.push(vertexCount);
    }
    vertices.clearUpdateRanges();
    vertices.addUpdateRange(0, vertexCount * VERTEX_STRIDE);
    vertices.needsUpdate = true;
    opacities.array.fill(1, 0, vertexCount);
    opacities.needsUpdate = true;
    geometry.setDrawRange(0, (vertexCount / VERTICES_PER_GLYPH) * QUAD_INDICES.length);
    mesh.visible = vertexCount > 0;
  }

  function setLabelOpacity(labelIndex: number, opacity: number): void {
    opacities.array.fill(
      opacity,
      firstVertexIndices[labelIndex],
      firstVertexIndices[labelIndex + 1],
    );
    opacities.needsUpdate = true;
  }

  glyphAtlas.fontListeners.add(() => {
    verticesByLabel = new WeakMap();
    setLabels(currentLabels);
  });

  return { mesh, setLabels, setLabelOpacity };
}
