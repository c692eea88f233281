import {
  BufferAttribute,
  BufferGeometry,
  Color,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  type Vector3,
} from 'three/webgpu';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import { createOverlayMesh, type OverlayMesh } from '../shaders/overlayMesh';
import type { GlyphAtlas } from './glyphAtlas';
import { layoutText, type TextAlignment } from './layoutText';
import { createTextShader, TEXT_ATTRIBUTE_SIZES, TEXT_INSTANCE_COUNT } from './textShader';

export interface TextLabel {
  /** Lines are separated by `\n`, and the block is centered vertically. */
  text: string;
  position: Vector3;
  sizePoints: number;
  color: string;
  /** Defaults to `center`. */
  align?: TextAlignment;
  trackingEm?: number;
  /** Along and above the baseline. */
  offsetPoints?: readonly [x: number, y: number];
  /** A world-space unit vector that the baseline follows. Without it, the text is horizontal. */
  direction?: Vector3;
}

export type TextStyle = Omit<TextLabel, 'text' | 'position' | 'direction'>;

interface TextBatchOptions {
  glyphAtlas: GlyphAtlas;
  uniforms: GlobeUniforms;
  renderOrder: number;
  maxGlyphCount: number;
  /** Hides each label while its position is past the horizon. */
  isOnSurface: boolean;
}

interface TextBatch {
  mesh: OverlayMesh;
  /** Replaces all labels, at full opacity. */
  setLabels(labels: readonly TextLabel[]): void;
  setLabelOpacity(labelIndex: number, opacity: number): void;
}

const VERTEX_STRIDE = Object.values<number>(TEXT_ATTRIBUTE_SIZES).reduce((sum, size) => sum + size);
const QUAD_CORNERS = [
  { xEdge: 'left', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'bottom' },
  { xEdge: 'right', yEdge: 'top' },
  { xEdge: 'left', yEdge: 'top' },
] as const;
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

function createTextGeometry(vertices: InterleavedBuffer, maxGlyphCount: number): BufferGeometry {
  const geometry = new BufferGeometry();
  let offset = 0;
  for (const [name, itemSize] of Object.entries(TEXT_ATTRIBUTE_SIZES)) {
    geometry.setAttribute(name, new InterleavedBufferAttribute(vertices, itemSize, offset));
    offset += itemSize;
  }
  const indices = new Uint32Array(maxGlyphCount * QUAD_INDICES.length).map(
    (_, index) =>
      Math.floor(index / QUAD_INDICES.length) * QUAD_CORNERS.length +
      QUAD_INDICES[index % QUAD_INDICES.length],
  );
  return geometry.setIndex(new BufferAttribute(indices, 1));
}

/** The label's vertices, interleaved in the order of `TEXT_ATTRIBUTE_SIZES`. */
function createLabelVertices(label: TextLabel): Float32Array {
  const { glyphs } = layoutText(label.text, label.align ?? 'center', label.trackingEm ?? 0);
  const labelValues = new Float32Array([
    ...label.position.toArray(),
    ...(label.direction?.toArray() ?? [0, 0, 0]),
    ...(label.offsetPoints ?? [0, 0]),
    ...new Color(label.color).toArray(),
    label.sizePoints,
  ]);
  const vertices = new Float32Array(glyphs.length * QUAD_CORNERS.length * VERTEX_STRIDE);
  let offset = 0;
  for (const { glyph, penXEm, baselineYEm } of glyphs) {
    for (const { xEdge, yEdge } of QUAD_CORNERS) {
      vertices.set(labelValues, offset);
      offset += labelValues.length;
      vertices[offset++] = (penXEm + glyph.quadEm[xEdge]) * label.sizePoints;
      vertices[offset++] = (baselineYEm + glyph.quadEm[yEdge]) * label.sizePoints;
      vertices[offset++] = glyph.uv[xEdge];
      vertices[offset++] = glyph.uv[yEdge];
    }
  }
  return vertices;
}

/** Draws labels of a constant screen size, each anchored to a world position, in one draw call. */
export function createTextBatch(options: TextBatchOptions): TextBatch {
  const { glyphAtlas, uniforms, renderOrder, maxGlyphCount, isOnSurface } = options;
  const maxVertexCount = maxGlyphCount * QUAD_CORNERS.length;
  const vertices = new InterleavedBuffer(
    new Float32Array(maxVertexCount * VERTEX_STRIDE),
    VERTEX_STRIDE,
  );
  const opacities = new BufferAttribute(new Float32Array(maxVertexCount), 1);
  const geometry = createTextGeometry(vertices, maxGlyphCount);
  geometry.setAttribute('labelOpacity', opacities);
  const shader = createTextShader(glyphAtlas, uniforms, isOnSurface);
  const mesh = createOverlayMesh(geometry, shader, renderOrder);
  mesh.count = TEXT_INSTANCE_COUNT;
  mesh.visible = false;

  const verticesByLabel = new WeakMap<TextLabel, Float32Array>();
  let firstVertexIndices = [0];

  function setLabels(labels: readonly TextLabel[]): void {
    const glyphCount = labels.reduce((sum, label) => sum + label.text.length, 0);
    if (glyphCount > maxGlyphCount) {
      throw new RangeError(`labels have ${glyphCount} glyphs; maxGlyphCount is ${maxGlyphCount}`);
    }
    firstVertexIndices = [0];
    let vertexCount = 0;
    for (const label of labels) {
      const labelVertices = verticesByLabel.get(label) ?? createLabelVertices(label);
      verticesByLabel.set(label, labelVertices);
      vertices.set(labelVertices, vertexCount * VERTEX_STRIDE);
      vertexCount += labelVertices.length / VERTEX_STRIDE;
      firstVertexIndices.push(vertexCount);
    }
    vertices.clearUpdateRanges();
    vertices.addUpdateRange(0, vertexCount * VERTEX_STRIDE);
    vertices.needsUpdate = true;
    opacities.array.fill(1);
    opacities.needsUpdate = true;
    geometry.setDrawRange(0, (vertexCount / QUAD_CORNERS.length) * QUAD_INDICES.length);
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

  return { mesh, setLabels, setLabelOpacity };
}
