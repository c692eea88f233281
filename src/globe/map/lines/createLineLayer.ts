import {
  BufferAttribute,
  BufferGeometry,
  Group,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three/webgpu';

import type { BoundingBox } from '@/domain/boundingBox';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../../globeLayer';
import {
  createOverlayMesh,
  disposeMesh,
  replaceGeometry,
  type OverlayMesh,
} from '../../shaders/overlayMesh';
import { ASSET_PATHS } from '../assetFormats';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import { getBoxOutline } from './boxOutline';
import { createLineShader } from './lineShader';
import { createLineIndices, encodeLineVertices, LINE_VERTEX_STRIDE } from './lineVertices';

/** From this scale on, the simplification of the coarse lines would show. */
const FINE_LINES_POINTS_PER_UNIT = 400;

function createLineGeometry(vertices: Int16Array): BufferGeometry {
  const buffer = new InterleavedBuffer(vertices, LINE_VERTEX_STRIDE);
  return new BufferGeometry()
    .setAttribute('positionAndKind', new InterleavedBufferAttribute(buffer, 4, 0, true))
    .setAttribute('tangentAndDistance', new InterleavedBufferAttribute(buffer, 4, 4, true))
    .setIndex(new BufferAttribute(createLineIndices(vertices), 1));
}

function createOutlineGeometry(box: BoundingBox, terrain: Terrain): BufferGeometry {
  const lines = getBoxOutline(box).map(positions => ({ kind: 'outline' as const, positions }));
  return createLineGeometry(encodeLineVertices(lines, terrain.getRadius));
}

/** Country borders, plate boundaries, faults and the outline of the chosen region. */
export async function createLineLayer(
  { assetReader, uniforms }: LayerContext,
  terrain: Terrain,
  cutaway: Cutaway,
): Promise<GlobeLayer> {
  const shader = createLineShader(cutaway, uniforms);

  async function loadMesh(path: string, renderOrder: number): Promise<OverlayMesh> {
    const vertices = new Int16Array(await assetReader.readBytes(path));
    return createOverlayMesh(createLineGeometry(vertices), shader, renderOrder);
  }

  const meshes = await Promise.all([
    loadMesh(ASSET_PATHS.coarseBorders, RENDER_ORDER.lines),
    loadMesh(ASSET_PATHS.fineBorders, RENDER_ORDER.lines),
    loadMesh(ASSET_PATHS.coarseTectonicLines, RENDER_ORDER.lines + 1),
    loadMesh(ASSET_PATHS.fineTectonicLines, RENDER_ORDER.lines + 1),
    createOverlayMesh(new BufferGeometry(), shader, RENDER_ORDER.lines + 2),
  ]);
  const [coarseBorders, fineBorders, coarseTectonicLines, fineTectonicLines, outline] = meshes;
  let isOverlayVisible = false;
  let drawnBox: BoundingBox | null = null;

  return {
    object: new Group().add(...meshes),

    setContent({ platesVisible, outlinedBox }) {
      isOverlayVisible = platesVisible;
      outline.visible = outlinedBox !== null;
      if (outlinedBox && outlinedBox !== drawnBox) {
        drawnBox = outlinedBox;
        replaceGeometry(outline, createOutlineGeometry(outlinedBox, terrain));
      }
    },

    updateFrame({ pointsPerUnit }) {
      const isFine = pointsPerUnit >= FINE_LINES_POINTS_PER_UNIT;
      coarseBorders.visible = !isFine;
      fineBorders.visible = isFine;
      coarseTectonicLines.visible = isOverlayVisible && !isFine;
      fineTectonicLines.visible = isOverlayVisible && isFine;
    },

    dispose: () => meshes.forEach(disposeMesh),
  };
}
